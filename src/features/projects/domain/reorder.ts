import type { Milestone, Task } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';

export interface Move {
  projectId: string;
  itemId: string;
  /** The index of the item among its siblings after the move. */
  toIndex: number;
}

/**
 * Reassigns the existing positions in the new order, so that only the rows
 * between the old and the new index change. Equal positions become distinct.
 */
function reassignPositions<Item extends Milestone | Task>(
  siblings: readonly Item[],
  { itemId, toIndex }: Move,
) {
  const reorderedItems = siblings.filter(item => item.id !== itemId);
  reorderedItems.splice(
    toIndex,
    0,
    ...siblings.filter(item => item.id === itemId),
  );

  const before: Item[] = [];
  const after: Item[] = [];
  let position = -1;
  reorderedItems.forEach((item, index) => {
    position = Math.max(position + 1, siblings[index]?.position ?? 0);
    if (item.position !== position) {
      before.push(item);
      after.push({ ...item, position });
    }
  });
  return { before, after };
}

export function buildMilestoneMove(
  milestones: readonly Milestone[],
  move: Move,
): PlanChange {
  const { before, after } = reassignPositions(milestones, move);
  return {
    projectId: move.projectId,
    before: { milestones: before },
    after: { milestones: after },
  };
}

export function buildTaskMove(
  sectionTasks: readonly Task[],
  move: Move,
): PlanChange {
  const { before, after } = reassignPositions(sectionTasks, move);
  return {
    projectId: move.projectId,
    before: { tasks: before },
    after: { tasks: after },
  };
}
