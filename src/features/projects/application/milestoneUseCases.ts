import type { PlanChange } from '../../../shared/domain/planChange';
import type { WriteContext } from '../../../shared/ports/useCase';
import { requireRecord } from '../../../shared/query/requireRecord';
import { writePlanChange } from '../../../shared/query/writePlanChange';
import { toScheduledFields, type ScheduledValues } from '../domain/formValues';
import { buildMilestoneMove, type Move } from '../domain/reorder';

interface SaveMilestoneInput {
  projectId: string;
  milestoneId: string;
  values: ScheduledValues;
}

/** Updates a milestone, or creates it after the project's other milestones. */
export async function saveMilestone(
  context: WriteContext,
  { projectId, milestoneId, values }: SaveMilestoneInput,
): Promise<PlanChange> {
  const { milestones } = context.transaction;
  const storedMilestone = await milestones.findById(milestoneId);
  const milestone = {
    ...toScheduledFields(values),
    id: milestoneId,
    projectId,
    position:
      storedMilestone?.position ??
      (await milestones.getNextPosition(projectId)),
    updatedAt: context.now,
  };
  return writePlanChange(context, {
    projectId,
    before: { milestones: storedMilestone ? [storedMilestone] : [] },
    after: { milestones: [milestone] },
  });
}

interface DeleteMilestoneInput {
  milestoneId: string;
  /** Kept tasks follow the other tasks without a milestone. */
  shouldKeepTasks: boolean;
}

export async function deleteMilestone(
  context: WriteContext,
  { milestoneId, shouldKeepTasks }: DeleteMilestoneInput,
): Promise<PlanChange> {
  const { transaction } = context;
  const milestone = await requireRecord(
    transaction.milestones,
    'Milestone',
    milestoneId,
  );
  const { projectId } = milestone;
  const tasks = await transaction.tasks.listBySection(projectId, milestoneId);
  const nextPosition = await transaction.tasks.getNextPosition(projectId, null);
  const keptTasks = (shouldKeepTasks ? tasks : []).map((task, index) => ({
    ...task,
    milestoneId: null,
    position: nextPosition + index,
  }));
  return writePlanChange(context, {
    projectId,
    before: { milestones: [milestone], tasks },
    after: { tasks: keptTasks },
  });
}

export async function moveMilestone(
  context: WriteContext,
  move: Move,
): Promise<PlanChange> {
  const milestones = await context.transaction.milestones.listByProject(
    move.projectId,
  );
  return writePlanChange(context, buildMilestoneMove(milestones, move));
}
