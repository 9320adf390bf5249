import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../../shared/domain/entities';
import { usePlanWrite } from '../../../../shared/query';
import { Button } from '../../../../shared/ui';
import { deleteTask } from '../../application/taskUseCases';
import { shortenTitle } from '../../domain/shortenTitle';

interface DeleteTaskButtonProps {
  task: Task;
  onDeleted: () => void;
}

/** Deletes without a question, because the toast offers Undo. */
export function DeleteTaskButton({ task, onDeleted }: DeleteTaskButtonProps) {
  const { t } = useTranslation();
  const deletion = usePlanWrite(deleteTask, {
    buildUndoMessage: () =>
      t('projects.deletion.done', { title: shortenTitle(task.title) }),
  });
  return (
    <Button
      variant="dangerLink"
      icon={Trash}
      label={t('projects.task.delete')}
      disabled={deletion.isPending || deletion.isSuccess}
      onPress={() => {
        deletion.mutate(task.id, { onSuccess: onDeleted });
      }}
    />
  );
}
