import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../../shared/domain/entities';
import { joinParts } from '../../../../shared/domain/joinParts';
import { useRootNavigation } from '../../../../shared/navigation/routes';
import { useWrite } from '../../../../shared/query';
import { ConfirmationSheet, type SheetController } from '../../../../shared/ui';
import { deleteProject } from '../../application/projectUseCases';
import { describeContents } from '../../domain/describeContents';
import { shortenTitle } from '../../domain/shortenTitle';

interface DeleteProjectSheetProps {
  plan: Plan;
  controller: SheetController;
}

export function DeleteProjectSheet({
  plan,
  controller,
}: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deletion = useWrite(deleteProject);
  const title = shortenTitle(plan.project.title);
  const contents = describeContents(plan, t);

  function confirmDeletion() {
    deletion.mutate(plan.project.id, {
      onSuccess: () => {
        navigation.goBack();
      },
    });
  }

  return (
    <ConfirmationSheet
      controller={controller}
      title={t('projects.deletion.question', { title })}
      message={joinParts(
        [
          contents && t('projects.deletion.contents', { contents }),
          t('common.cannotBeUndone'),
          plan.originIdea && t('projects.deletion.ideaStays'),
        ],
        ' ',
      )}
      actions={[
        {
          label: t('projects.deletion.project'),
          variant: 'danger',
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
