import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui';
import type { IdeaDetail } from '../hooks/useIdeaDetail';

/** Converts the idea, or opens its project once it has one. */
export function ProjectButton({ idea, linkedProjectId }: IdeaDetail) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (linkedProjectId === undefined) {
    return (
      <Button
        icon={Layers}
        label={t('ideas.detail.convert')}
        onPress={() => {
          navigation.navigate('ProjectForm', { ideaId: idea.id });
        }}
      />
    );
  }
  return (
    <Button
      icon={Layers}
      label={t('ideas.detail.openProject')}
      onPress={() => {
        // The project links back to the idea, so `pop` keeps the stack from growing.
        navigation.navigate(
          'ProjectDetail',
          { projectId: linkedProjectId },
          { pop: true },
        );
      }}
    />
  );
}
