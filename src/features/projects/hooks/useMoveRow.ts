import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Milestone, Task } from '../../../shared/domain/entities';
import { usePlanWrite } from '../../../shared/query';
import { moveMilestone } from '../application/milestoneUseCases';
import { moveTask } from '../application/taskUseCases';
import {
  buildMilestoneMove,
  buildTaskMove,
  type Move,
} from '../domain/reorder';
import { describePosition, type MovableRow } from '../domain/reorderRows';

export type MoveRow = (
  row: MovableRow,
  toIndex: number,
  onSettled?: () => void,
) => void;

function isTaskList(items: MovableRow['siblings']): items is readonly Task[] {
  return items.some(item => 'milestoneId' in item);
}

/** The new order shows at once, and changes back if the write fails. */
export function useMoveRow(): MoveRow {
  const { t } = useTranslation();
  const taskWrite = usePlanWrite<Move & { siblings: readonly Task[] }>(
    moveTask,
    { predictChange: move => buildTaskMove(move.siblings, move) },
  );
  const milestoneWrite = usePlanWrite<
    Move & { siblings: readonly Milestone[] }
  >(moveMilestone, {
    predictChange: move => buildMilestoneMove(move.siblings, move),
  });

  return (row, toIndex, onSettled) => {
    const { item, siblings } = row;
    AccessibilityInfo.announceForAccessibility(
      describePosition(row, toIndex, t),
    );
    const move = { projectId: item.projectId, itemId: item.id, toIndex };
    if (isTaskList(siblings)) {
      taskWrite.mutate({ ...move, siblings }, { onSettled });
    } else {
      milestoneWrite.mutate({ ...move, siblings }, { onSettled });
    }
  };
}
