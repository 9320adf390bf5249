import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Milestone } from '../../../../shared/domain/entities';
import { usePlanWrite } from '../../../../shared/query';
import {
  Button,
  ConfirmationSheet,
  useSheet,
  type ConfirmationAction,
} from '../../../../shared/ui';
import { deleteMilestone } from '../../application/milestoneUseCases';
import { shortenTitle } from '../../domain/shortenTitle';

interface DeleteMilestoneButtonProps {
  milestone: Milestone;
  taskCount: number;
  onDeleted: () => void;
}

export function DeleteMilestoneButton({
  milestone,
  taskCount: count,
  onDeleted,
}: DeleteMilestoneButtonProps) {
  const { t } = useTranslation();
  const title = shortenTitle(milestone.title);
  const sheet = useSheet();
  const deletion = usePlanWrite(deleteMilestone, {
    buildUndoMessage: () => t('projects.deletion.done', { title }),
  });

  function buildAction(
    label: string,
    shouldKeepTasks: boolean,
  ): ConfirmationAction {
    return {
      label,
      variant: shouldKeepTasks ? 'primary' : 'danger',
      onPress: () => {
        deletion.mutate(
          { milestoneId: milestone.id, shouldKeepTasks },
          { onSuccess: onDeleted },
        );
      },
    };
  }

  const question =
    count === 0
      ? {
          message: t('projects.milestone.hasNoTasks'),
          actions: [buildAction(t('common.delete'), false)],
        }
      : {
          message: t('projects.milestone.hasTasks', { count }),
          actions: [
            buildAction(t('projects.milestone.keepTasks', { count }), true),
            buildAction(t('projects.milestone.deleteTasks', { count }), false),
          ],
        };

  return (
    <>
      <Button
        variant="dangerLink"
        icon={Trash}
        label={t('projects.milestone.delete')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        controller={sheet}
        title={t('projects.deletion.question', { title })}
        {...question}
      />
    </>
  );
}
