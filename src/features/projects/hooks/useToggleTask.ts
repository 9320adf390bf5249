import { useCallback } from 'react';
import type { Task } from '../../../shared/domain/entities';
import { usePlanWrite } from '../../../shared/query';
import { setTaskDone } from '../application/taskUseCases';

/** The checkbox changes at once, and changes back if the write fails. */
export function useToggleTask() {
  const { mutate } = usePlanWrite<Task>(setTaskDone, {
    predictChange: task => ({
      projectId: task.projectId,
      before: { tasks: [{ ...task, done: !task.done }] },
      after: { tasks: [task] },
    }),
  });
  return useCallback(
    (task: Task) => {
      mutate({ ...task, done: !task.done });
    },
    [mutate],
  );
}
