import { createId } from '../../../shared/domain/createId';
import type { Task } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';
import type { WriteContext } from '../../../shared/ports/useCase';
import { requireRecord } from '../../../shared/query/requireRecord';
import { writePlanChange } from '../../../shared/query/writePlanChange';
import {
  toScheduledFields,
  toTaskValues,
  type TaskValues,
} from '../domain/formValues';
import { buildTaskMove, type Move } from '../domain/reorder';

/** Returns null for a deleted milestone, which a draft can still name. */
async function resolveMilestoneId(
  { transaction }: WriteContext,
  milestoneId: string | null,
): Promise<string | null> {
  const milestone =
    milestoneId === null
      ? null
      : await transaction.milestones.findById(milestoneId);
  return milestone?.id ?? null;
}

interface SaveTaskInput {
  projectId: string;
  taskId: string;
  values: TaskValues;
}

/** Updates or creates a task. A task that is new to its section goes last. */
export async function saveTask(
  context: WriteContext,
  { projectId, taskId, values }: SaveTaskInput,
): Promise<PlanChange> {
  const { transaction, now } = context;
  const storedTask = await transaction.tasks.findById(taskId);
  const milestoneId = await resolveMilestoneId(context, values.milestoneId);
  const task: Task = {
    ...toScheduledFields(values),
    id: taskId,
    projectId,
    milestoneId,
    notes: values.notes,
    done: values.done,
    doneAt: values.done ? (storedTask?.doneAt ?? now) : null,
    position:
      storedTask?.milestoneId === milestoneId
        ? storedTask.position
        : await transaction.tasks.getNextPosition(projectId, milestoneId),
    updatedAt: now,
  };
  return writePlanChange(context, {
    projectId,
    before: { tasks: storedTask ? [storedTask] : [] },
    after: { tasks: [task] },
  });
}

interface AddTasksInput {
  projectId: string;
  milestoneId: string | null;
  titles: readonly string[];
}

/** Creates one task per title, at the end of a section. */
export async function addTasks(
  context: WriteContext,
  input: AddTasksInput,
): Promise<PlanChange> {
  const { projectId, titles } = input;
  const milestoneId = await resolveMilestoneId(context, input.milestoneId);
  const nextPosition = await context.transaction.tasks.getNextPosition(
    projectId,
    milestoneId,
  );
  const tasks = titles.map((title, index): Task => ({
    ...toScheduledFields(toTaskValues(null)),
    id: createId(),
    projectId,
    milestoneId,
    title,
    notes: '',
    done: false,
    doneAt: null,
    position: nextPosition + index,
    updatedAt: context.now,
  }));
  return writePlanChange(context, { projectId, before: {}, after: { tasks } });
}

export async function setTaskDone(
  context: WriteContext,
  { id, done }: Pick<Task, 'id' | 'done'>,
): Promise<PlanChange> {
  const task = await requireRecord(context.transaction.tasks, 'Task', id);
  const doneAt = done ? context.now : null;
  return writePlanChange(context, {
    projectId: task.projectId,
    before: { tasks: [task] },
    after: { tasks: [{ ...task, done, doneAt }] },
  });
}

export async function deleteTask(
  context: WriteContext,
  taskId: string,
): Promise<PlanChange> {
  const task = await requireRecord(context.transaction.tasks, 'Task', taskId);
  return writePlanChange(context, {
    projectId: task.projectId,
    before: { tasks: [task] },
    after: {},
  });
}

/** Moves a task within its section. */
export async function moveTask(
  context: WriteContext,
  move: Move,
): Promise<PlanChange> {
  const { tasks } = context.transaction;
  const { milestoneId } = await requireRecord(tasks, 'Task', move.itemId);
  const sectionTasks = await tasks.listBySection(move.projectId, milestoneId);
  return writePlanChange(context, buildTaskMove(sectionTasks, move));
}
