import {
  addCalendarDays,
  hasDate,
  isDateRangeOrdered,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import type { Plan } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';
import { isOutsideProjectRange } from '../../../shared/domain/planRules';

export interface Shift {
  /** Null shifts the whole project. */
  milestoneId: string | null;
  /** A negative count shifts to earlier dates. */
  dayCount: number;
}

export type ShiftProblem = 'noDates' | 'outOfRange';

export interface ShiftResult {
  change: PlanChange;
  /** With a problem, `change` must not be written. */
  problem: ShiftProblem | null;
  /** The dated tasks that keep their dates because they are done. */
  doneTaskCount: number;
  isProjectStartKept: boolean;
  /** The project's due date stops at its start date instead of passing it. */
  isProjectDueClamped: boolean;
  /** A shift of one milestone leaves it or one of its tasks outside the project's dates. */
  isOutsideProject: boolean;
}

function shiftDates<Item extends DateRange>(
  item: Item,
  dayCount: number,
): Item {
  return {
    ...item,
    startDate: item.startDate && addCalendarDays(item.startDate, dayCount),
    dueDate: item.dueDate && addCalendarDays(item.dueDate, dayCount),
  };
}

function isOutsideCalendar({ startDate, dueDate }: DateRange): boolean {
  return [startDate, dueDate].some(
    date =>
      date !== null && (date < MIN_CALENDAR_DATE || date > MAX_CALENDAR_DATE),
  );
}

/** A project with a done task has begun, so its start date stays. */
function shiftProject({ project, tasks }: Plan, dayCount: number) {
  const isStartKept =
    project.startDate !== null && tasks.some(task => task.done);
  const shifted = shiftDates(project, dayCount);
  const startDate = isStartKept ? project.startDate : shifted.startDate;
  const isDueClamped = !isDateRangeOrdered({ ...shifted, startDate });
  const dueDate = isDueClamped ? startDate : shifted.dueDate;
  const isChanged =
    startDate !== project.startDate || dueDate !== project.dueDate;
  return {
    project: isChanged ? { ...project, startDate, dueDate } : undefined,
    isStartKept,
    isDueClamped,
  };
}

function findProblem(shiftedItems: readonly DateRange[]): ShiftProblem | null {
  if (shiftedItems.length === 0) {
    return 'noDates';
  }
  return shiftedItems.some(isOutsideCalendar) ? 'outOfRange' : null;
}

/** Moves the milestones and open tasks in scope. The preview and the write share it. */
export function calculateShift(
  plan: Plan,
  { milestoneId, dayCount }: Shift,
): ShiftResult {
  const isWholeProject = milestoneId === null;
  const milestones = plan.milestones
    .filter(milestone => isWholeProject || milestone.id === milestoneId)
    .filter(hasDate);
  const datedTasks = plan.tasks
    .filter(task => isWholeProject || task.milestoneId === milestoneId)
    .filter(hasDate);
  const tasks = datedTasks.filter(task => !task.done);
  const projectShift = isWholeProject ? shiftProject(plan, dayCount) : null;
  const after = {
    project: projectShift?.project,
    milestones: milestones.map(milestone => shiftDates(milestone, dayCount)),
    tasks: tasks.map(task => shiftDates(task, dayCount)),
  };

  return {
    change: {
      projectId: plan.project.id,
      before: { project: after.project && plan.project, milestones, tasks },
      after,
    },
    problem: findProblem([
      ...(after.project ? [after.project] : []),
      ...after.milestones,
      ...after.tasks,
    ]),
    doneTaskCount: datedTasks.length - tasks.length,
    isProjectStartKept: projectShift?.isStartKept ?? false,
    isProjectDueClamped: projectShift?.isDueClamped ?? false,
    isOutsideProject:
      !isWholeProject &&
      [...after.milestones, ...after.tasks].some(item =>
        isOutsideProjectRange(item, plan.project),
      ),
  };
}

export const MAX_SHIFT_AMOUNT = 999;

/** Returns null unless `text` is a whole number from 1 to MAX_SHIFT_AMOUNT. */
export function parseShiftAmount(text: string): number | null {
  const amount = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return amount >= 1 && amount <= MAX_SHIFT_AMOUNT ? amount : null;
}
