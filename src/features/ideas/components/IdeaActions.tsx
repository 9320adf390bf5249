import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useWrite } from '../../../shared/query';
import { useShare } from '../../../shared/services';
import { ConfirmationSheet, IconButton, useSheet } from '../../../shared/ui';
import { deleteIdea } from '../application/deleteIdea';
import { buildIdeaShareText } from '../domain/buildIdeaShareText';
import type { IdeaDetail } from '../hooks/useIdeaDetail';
import { useOpenIdeaEditor } from '../hooks/useOpenIdeaEditor';

/** Share, Edit and Delete, for the header of the detail screen. */
export function IdeaActions({ idea, category }: IdeaDetail) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openEditor = useOpenIdeaEditor();
  const { shareText } = useShare();
  const deletion = useWrite(deleteIdea);
  const deleteSheet = useSheet();

  function shareIdea() {
    void shareText({
      subject: idea.title,
      text: buildIdeaShareText(idea, category, t),
    });
  }

  function deleteAndGoBack() {
    deletion.mutate(idea.id, {
      onSuccess: () => {
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <IconButton icon={Share} label={t('common.share')} onPress={shareIdea} />
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => {
          openEditor(idea.kind, { recordId: idea.id });
        }}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={deleteSheet.open}
      />
      <ConfirmationSheet
        controller={deleteSheet}
        title={t('ideas.delete.title')}
        message={
          idea.status === 'converted'
            ? t('ideas.delete.convertedMessage')
            : t('common.cannotBeUndone')
        }
        actions={[
          {
            label: t('ideas.delete.confirm'),
            variant: 'danger',
            onPress: deleteAndGoBack,
          },
        ]}
      />
    </>
  );
}
