import { findDeletedIds, type PlanChange } from '../domain/planChange';
import type { WriteContext } from '../ports/useCase';

/** Stores `change`, and returns it with `updatedAt` set on the rows in `after`. */
export async function writePlanChange(
  { transaction, now }: WriteContext,
  { projectId, before, after }: PlanChange,
): Promise<PlanChange> {
  const project = after.project && { ...after.project, updatedAt: now };
  const milestones = (after.milestones ?? []).map(milestone => ({
    ...milestone,
    updatedAt: now,
  }));
  const tasks = (after.tasks ?? []).map(task => ({ ...task, updatedAt: now }));

  // In this order, no task ever refers to a milestone that is not stored.
  await transaction.projects.save(project ? [project] : []);
  await transaction.milestones.save(milestones);
  await transaction.tasks.save(tasks);
  await transaction.tasks.deleteByIds(findDeletedIds(before.tasks, tasks));
  await transaction.milestones.deleteByIds(
    findDeletedIds(before.milestones, milestones),
  );

  return { projectId, before, after: { project, milestones, tasks } };
}
