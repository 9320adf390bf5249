import type { CalendarDate, DateRange } from './calendarDate';
import type { Milestone, Plan, Task } from './entities';

export interface Progress {
  doneCount: number;
  taskCount: number;
}

/** The tasks of one milestone, or the tasks without one (`milestone` is null). */
export interface PlanSection {
  milestone: Milestone | null;
  tasks: Task[];
}

export function calculateProgress(tasks: readonly Task[]): Progress {
  return {
    doneCount: tasks.filter(task => task.done).length,
    taskCount: tasks.length,
  };
}

/** Returns null when `taskCount` is 0. */
export function calculateProgressPercent({
  doneCount,
  taskCount,
}: Progress): number | null {
  return taskCount === 0 ? null : Math.round((100 * doneCount) / taskCount);
}

export function isMilestoneDone({ doneCount, taskCount }: Progress): boolean {
  return taskCount > 0 && doneCount === taskCount;
}

export function isTaskOverdue(
  { dueDate, done }: Pick<Task, 'dueDate' | 'done'>,
  today: CalendarDate,
): boolean {
  return !done && dueDate !== null && dueDate < today;
}

export function isMilestoneOverdue(
  { dueDate }: Pick<Milestone, 'dueDate'>,
  progress: Progress,
  today: CalendarDate,
): boolean {
  return isTaskOverdue({ dueDate, done: isMilestoneDone(progress) }, today);
}

export function isOutsideProjectRange(
  item: DateRange,
  project: DateRange,
): boolean {
  return [item.startDate, item.dueDate].some(
    date =>
      date !== null &&
      ((project.startDate !== null && date < project.startDate) ||
        (project.dueDate !== null && date > project.dueDate)),
  );
}

/** Returns one section per milestone, then the section without a milestone. */
export function groupTasksByMilestone({
  milestones,
  tasks,
}: Pick<Plan, 'milestones' | 'tasks'>): PlanSection[] {
  const sectionsByMilestoneId = new Map<string | null, PlanSection>();
  for (const milestone of [...milestones, null]) {
    sectionsByMilestoneId.set(milestone?.id ?? null, { milestone, tasks: [] });
  }
  for (const task of tasks) {
    sectionsByMilestoneId.get(task.milestoneId)?.tasks.push(task);
  }
  return [...sectionsByMilestoneId.values()];
}
