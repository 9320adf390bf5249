import type { Milestone, Plan, Project, Task } from './entities';

export interface PlanRows {
  project?: Project;
  milestones?: readonly Milestone[];
  tasks?: readonly Task[];
}

/**
 * The rows of one plan that a write touches. A row only in `after` is created,
 * a row only in `before` is deleted, and a row in both is updated.
 */
export interface PlanChange {
  projectId: string;
  before: PlanRows;
  after: PlanRows;
}

interface PositionedRow {
  id: string;
  position: number;
}

export function invertPlanChange(change: PlanChange): PlanChange {
  return { ...change, before: change.after, after: change.before };
}

export function findDeletedIds(
  before: readonly PositionedRow[] = [],
  after: readonly PositionedRow[] = [],
): string[] {
  const remainingIds = new Set(after.map(row => row.id));
  return before.map(row => row.id).filter(id => !remainingIds.has(id));
}

function applyRowChanges<Row extends PositionedRow>(
  rows: Row[],
  before: readonly Row[] = [],
  after: readonly Row[] = [],
): Row[] {
  const changedIds = new Set([...before, ...after].map(row => row.id));
  if (changedIds.size === 0) {
    return rows;
  }
  return rows
    .filter(row => !changedIds.has(row.id))
    .concat(after)
    .sort((first, second) => first.position - second.position);
}

/** Returns `plan` as a new read would find it after `change`. */
export function applyPlanChange(
  plan: Plan,
  { before, after }: PlanChange,
): Plan {
  return {
    ...plan,
    project: after.project ?? plan.project,
    milestones: applyRowChanges(
      plan.milestones,
      before.milestones,
      after.milestones,
    ),
    tasks: applyRowChanges(plan.tasks, before.tasks, after.tasks),
  };
}
