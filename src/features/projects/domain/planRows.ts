import type { Milestone, Plan, Task } from '../../../shared/domain/entities';
import {
  calculateProgress,
  groupTasksByMilestone,
  type PlanSection,
  type Progress,
} from '../../../shared/domain/planRules';

/** One row of the Project detail list. `isFirst` marks the top of a section's card. */
export type PlanRow = { key: string } & (
  | { type: 'emptyPlan' }
  | {
      type: 'section';
      milestone: Milestone | null;
      progress: Progress;
      isCollapsed: boolean;
    }
  | { type: 'task'; task: Task; isFirst: boolean }
  | { type: 'addTask'; milestone: Milestone | null; isFirst: boolean }
);

// FlashList skips a cell whose row is the same object, so unchanged tasks keep theirs.
const taskRowCache = new WeakMap<Task, PlanRow & { type: 'task' }>();

function getTaskRow(task: Task, isFirst: boolean): PlanRow {
  let row = taskRowCache.get(task);
  if (row?.isFirst !== isFirst) {
    row = { type: 'task', key: task.id, task, isFirst };
    taskRowCache.set(task, row);
  }
  return row;
}

function buildAddTaskRow(
  milestone: Milestone | null,
  isFirst: boolean,
): PlanRow {
  return {
    type: 'addTask',
    key: `add:${milestone?.id ?? null}`,
    milestone,
    isFirst,
  };
}

function buildSectionRows(
  { milestone, tasks }: PlanSection,
  collapsedIds: ReadonlySet<string | null>,
): PlanRow[] {
  const milestoneId = milestone?.id ?? null;
  const isCollapsed = collapsedIds.has(milestoneId);
  const header: PlanRow = {
    type: 'section',
    key: `section:${milestoneId}`,
    milestone,
    progress: calculateProgress(tasks),
    isCollapsed,
  };
  if (isCollapsed) {
    return [header];
  }
  return [
    header,
    ...tasks.map((task, index) => getTaskRow(task, index === 0)),
    buildAddTaskRow(milestone, tasks.length === 0),
  ];
}

/** `collapsedIds` holds milestone ids, and null for the tasks without a milestone. */
export function buildPlanRows(
  plan: Plan,
  collapsedIds: ReadonlySet<string | null>,
): PlanRow[] {
  if (plan.milestones.length === 0 && plan.tasks.length === 0) {
    return [{ type: 'emptyPlan', key: 'empty' }, buildAddTaskRow(null, true)];
  }
  return groupTasksByMilestone(plan).flatMap(section =>
    buildSectionRows(section, collapsedIds),
  );
}
