import type { DateRange } from '../../../shared/domain/calendarDate';
import type { Milestone, Task } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';
import type { WriteContext } from '../../../shared/ports/useCase';
import { requireRecord } from '../../../shared/query/requireRecord';
import { writePlanChange } from '../../../shared/query/writePlanChange';
import type { GanttItem } from '../domain/rows';

export interface RescheduleInput {
  item: GanttItem;
  dates: DateRange;
}

function buildTaskChange(task: Task, dates: DateRange): PlanChange {
  return {
    projectId: task.projectId,
    before: { tasks: [task] },
    after: { tasks: [{ ...task, ...dates }] },
  };
}

function buildMilestoneChange(
  milestone: Milestone,
  dates: DateRange,
): PlanChange {
  return {
    projectId: milestone.projectId,
    before: { milestones: [milestone] },
    after: { milestones: [{ ...milestone, ...dates }] },
  };
}

export function predictReschedule({
  item,
  dates,
}: RescheduleInput): PlanChange {
  return item.kind === 'task'
    ? buildTaskChange(item.record, dates)
    : buildMilestoneChange(item.record, dates);
}

/** Sets the dates of one task or milestone. A milestone's tasks keep theirs. */
export async function rescheduleItem(
  context: WriteContext,
  { item, dates }: RescheduleInput,
): Promise<PlanChange> {
  const { tasks, milestones } = context.transaction;
  const { id } = item.record;

  // Undo restores the stored row, because `item.record` can be an optimistic copy.
  if (item.kind === 'task') {
    const task = await requireRecord(tasks, 'Task', id);
    return writePlanChange(context, buildTaskChange(task, dates));
  }
  const milestone = await requireRecord(milestones, 'Milestone', id);
  return writePlanChange(context, buildMilestoneChange(milestone, dates));
}
