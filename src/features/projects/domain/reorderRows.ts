import type { TFunction } from 'i18next';
import { clamp } from '../../../shared/domain/clamp';
import type { Milestone, Plan, Task } from '../../../shared/domain/entities';
import { groupTasksByMilestone } from '../../../shared/domain/planRules';

export type ReorderMode = 'tasks' | 'milestones';

export interface MovableRow {
  type: 'movable';
  key: string;
  item: Milestone | Task;
  /** The index of `item` in `siblings`. */
  index: number;
  siblings: readonly Milestone[] | readonly Task[];
}

/** All rows have one height, so a row's offset follows from its index. */
export type ReorderRow =
  MovableRow | { type: 'heading'; key: string; milestone: Milestone | null };

function buildMovableRows(siblings: MovableRow['siblings']): MovableRow[] {
  return siblings.map((item, index) => ({
    type: 'movable',
    key: item.id,
    item,
    index,
    siblings,
  }));
}

export function buildReorderRows(plan: Plan, mode: ReorderMode): ReorderRow[] {
  if (mode === 'milestones') {
    return buildMovableRows(plan.milestones);
  }
  return groupTasksByMilestone(plan)
    .filter(section => section.tasks.length > 0)
    .flatMap(({ milestone, tasks }): ReorderRow[] => [
      { type: 'heading', key: `heading:${milestone?.id ?? null}`, milestone },
      ...buildMovableRows(tasks),
    ]);
}

/** Returns the index among the siblings after a drag of `rowOffset` rows. */
export function calculateDropIndex(row: MovableRow, rowOffset: number): number {
  const index = row.index + Math.round(rowOffset);
  return clamp(index, 0, row.siblings.length - 1);
}

/** Returns by how many rows `row` moves while `draggedRow` is over `toIndex`. */
export function calculateDisplacement(
  row: MovableRow,
  draggedRow: MovableRow,
  toIndex: number,
): number {
  if (row.siblings !== draggedRow.siblings) {
    return 0;
  }
  if (row === draggedRow) {
    return toIndex - row.index;
  }
  if (row.index > draggedRow.index && row.index <= toIndex) {
    return -1;
  }
  return row.index < draggedRow.index && row.index >= toIndex ? 1 : 0;
}

/** Returns -1 at the top edge of the viewport, 1 at its bottom edge, and 0 between the edge zones. */
export function calculateEdgeScrollFactor(
  pointerY: number,
  viewportHeight: number,
): number {
  const zoneHeight = viewportHeight / 6;
  const topDepth = Math.max(0, zoneHeight - pointerY);
  const bottomDepth = Math.max(0, pointerY - (viewportHeight - zoneHeight));
  return clamp((bottomDepth - topDepth) / zoneHeight, -1, 1);
}

/** "Order timber, 3 of 8" */
export function describePosition(
  { item, siblings }: MovableRow,
  index: number,
  t: TFunction,
): string {
  return t('planning.reorder.position', {
    title: item.title,
    number: index + 1,
    total: siblings.length,
  });
}
