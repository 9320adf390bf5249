import { useTranslation } from 'react-i18next';
import type { IdeaKind } from '../../../shared/domain/entities';
import { Button, EmptyState } from '../../../shared/ui';
import { KIND_APPEARANCES } from './kindAppearances';
import { NoIdeasIllustration } from './NoIdeasIllustration';

export function NoIdeasState({
  onCreate,
}: {
  onCreate: (kind: IdeaKind) => void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<NoIdeasIllustration />}
      title={t('ideas.empty.title')}
      message={t('ideas.empty.message')}
    >
      <Button
        icon={KIND_APPEARANCES.note.icon}
        label={t('ideas.newNote')}
        onPress={() => {
          onCreate('note');
        }}
      />
      <Button
        variant="secondary"
        icon={KIND_APPEARANCES.sketch.icon}
        label={t('ideas.newSketch')}
        onPress={() => {
          onCreate('sketch');
        }}
      />
    </EmptyState>
  );
}
