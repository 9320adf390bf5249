import {
  hasDate,
  type CalendarDate,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import type { Milestone, Plan, Task } from '../../../shared/domain/entities';
import {
  calculateProgress,
  groupTasksByMilestone,
  isMilestoneDone,
  isMilestoneOverdue,
  isTaskOverdue,
  type Progress,
} from '../../../shared/domain/planRules';
import { toDaySpan, type DaySpan } from './daySpan';

export type GanttItem =
  | { kind: 'milestone'; record: Milestone; progress: Progress }
  | { kind: 'task'; record: Task };

/** The heading row precedes the tasks without a milestone. */
export type GanttRow = GanttItem | { kind: 'heading' };

export type ItemStatus = 'open' | 'overdue' | 'done';

export interface GanttModel {
  rows: GanttRow[];
  unscheduledItems: GanttItem[];
  /** From the earliest to the latest date in `rows`. Null when `rows` is empty. */
  itemSpan: DaySpan | null;
}

// Compares the date strings, so that only two of them are parsed.
function calculateItemSpan(records: readonly DateRange[]): DaySpan | null {
  const extent: DateRange = { startDate: null, dueDate: null };
  for (const { startDate, dueDate } of records) {
    const firstDate = startDate ?? dueDate;
    const lastDate = dueDate ?? startDate;
    if (firstDate && (!extent.startDate || firstDate < extent.startDate)) {
      extent.startDate = firstDate;
    }
    if (lastDate && (!extent.dueDate || lastDate > extent.dueDate)) {
      extent.dueDate = lastDate;
    }
  }
  return toDaySpan(extent);
}

export function buildGanttModel(
  plan: Pick<Plan, 'milestones' | 'tasks'>,
): GanttModel {
  const rows: GanttRow[] = [];
  const unscheduledItems: GanttItem[] = [];

  for (const { milestone, tasks } of groupTasksByMilestone(plan)) {
    const hasDatedTask = tasks.some(hasDate);
    if (milestone) {
      const progress = calculateProgress(tasks);
      const item: GanttItem = {
        kind: 'milestone',
        record: milestone,
        progress,
      };
      if (hasDate(milestone) || hasDatedTask) {
        rows.push(item);
      }
      if (!hasDate(milestone)) {
        unscheduledItems.push(item);
      }
    } else if (hasDatedTask && rows.length > 0) {
      rows.push({ kind: 'heading' });
    }
    for (const task of tasks) {
      const list = hasDate(task) ? rows : unscheduledItems;
      list.push({ kind: 'task', record: task });
    }
  }

  const itemSpan = calculateItemSpan([...plan.milestones, ...plan.tasks]);
  return { rows, unscheduledItems, itemSpan };
}

export function getRowKey(row: GanttRow): string {
  return row.kind === 'heading' ? row.kind : row.record.id;
}

/** Returns null for a row without a bar. */
export function getRowSpan(row: GanttRow): DaySpan | null {
  return row.kind === 'heading' ? null : toDaySpan(row.record);
}

export function replaceItemDates(item: GanttItem, dates: DateRange): GanttItem {
  return item.kind === 'task'
    ? { ...item, record: { ...item.record, ...dates } }
    : { ...item, record: { ...item.record, ...dates } };
}

/** An item with exactly one date is drawn as a marker instead of a bar. */
export function isMarker({ startDate, dueDate }: DateRange): boolean {
  return (startDate === null) !== (dueDate === null);
}

export function getItemStatus(
  item: GanttItem,
  today: CalendarDate,
): ItemStatus {
  const isTask = item.kind === 'task';
  if (isTask ? item.record.done : isMilestoneDone(item.progress)) {
    return 'done';
  }
  const isOverdue = isTask
    ? isTaskOverdue(item.record, today)
    : isMilestoneOverdue(item.record, item.progress, today);
  return isOverdue ? 'overdue' : 'open';
}
