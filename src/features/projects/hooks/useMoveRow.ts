import { useCallback } from 'react';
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
  const { mutate: writeTaskMove } = usePlanWrite<
    Move & { siblings: readonly Task[] }
  >(moveTask, { predictChange: move => buildTaskMove(move.siblings, move) });
  const { mutate: writeMilestoneMove } = usePlanWrite<
    Move & { siblings: readonly Milestone[] }
  >(moveMilestone, {
    predictChange: move => buildMilestoneMove(move.siblings, move),
  });

  return useCallback(
    (row, toIndex, onSettled) => {
      const { item, siblings } = row;
      AccessibilityInfo.announceForAccessibility(
        describePosition(row, toIndex, t),
      );
      const move = { projectId: item.projectId, itemId: item.id, toIndex };
      if (isTaskList(siblings)) {
        writeTaskMove({ ...move, siblings }, { onSettled });
      } else {
        writeMilestoneMove({ ...move, siblings }, { onSettled });
      }
    },
    [t, writeTaskMove, writeMilestoneMove],
  );
}
