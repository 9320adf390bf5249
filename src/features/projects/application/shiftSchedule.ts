import type { PlanChange } from '../../../shared/domain/planChange';
import type { WriteContext } from '../../../shared/ports/useCase';
import { writePlanChange } from '../../../shared/query/writePlanChange';
import { calculateShift, type Shift } from '../domain/shift';

export async function shiftSchedule(
  context: WriteContext,
  { projectId, ...shift }: Shift & { projectId: string },
): Promise<PlanChange> {
  const plan = await context.transaction.projects.findPlan(projectId);
  if (plan === null) {
    throw new Error(`Project not found: projectId=${projectId}`);
  }
  const { change, problem } = calculateShift(plan, shift);
  if (problem !== null) {
    throw new Error(
      `Shift is not possible: problem=${problem}, dayCount=${shift.dayCount}`,
    );
  }
  return writePlanChange(context, change);
}
