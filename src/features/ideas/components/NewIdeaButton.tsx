import { useTranslation } from 'react-i18next';
import { IDEA_KINDS, type IdeaKind } from '../../../shared/domain/entities';
import {
  CardGroup,
  FloatingButton,
  ListRow,
  Sheet,
  useSheet,
} from '../../../shared/ui';
import { KIND_APPEARANCES } from './kindAppearances';

/** The floating button, and its sheet that offers a note or a sketch. */
export function NewIdeaButton({
  onCreate,
}: {
  onCreate: (kind: IdeaKind) => void;
}) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t('ideas.newIdea.title');
  return (
    <>
      <FloatingButton label={title} onPress={sheet.open} />
      <Sheet controller={sheet} title={title}>
        {IDEA_KINDS.map(kind => {
          const { icon, nameKey, hintKey } = KIND_APPEARANCES[kind];
          return (
            <CardGroup key={kind}>
              <ListRow
                icon={icon}
                title={t(nameKey)}
                subtitle={t(hintKey)}
                onPress={() => {
                  sheet.close(() => {
                    onCreate(kind);
                  });
                }}
              />
            </CardGroup>
          );
        })}
      </Sheet>
    </>
  );
}
