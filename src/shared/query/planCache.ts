import type { Query, QueryClient } from '@tanstack/react-query';
import type { Plan } from '../domain/entities';
import { applyPlanChange, type PlanChange } from '../domain/planChange';
import { invalidateAfterWrite } from './queryClient';
import { queryKeys } from './queryKeys';

/**
 * Applies `change` to the cached plan and returns its query. A plan that is
 * stale or being read is left alone, since patching would mark it as current.
 */
export function patchCachedPlan(
  queryClient: QueryClient,
  change: PlanChange,
): Query | undefined {
  const queryKey = queryKeys.plan(change.projectId);
  const query = queryClient.getQueryCache().find({ queryKey });
  const plan = queryClient.getQueryData<Plan | null>(queryKey);
  if (
    !plan ||
    query?.state.isInvalidated ||
    query?.state.fetchStatus !== 'idle'
  ) {
    return undefined;
  }
  queryClient.setQueryData(queryKey, applyPlanChange(plan, change));
  return query;
}

/** Like `invalidateAfterWrite`, but a large plan is patched instead of read again. */
export function refreshAfterPlanChange(
  queryClient: QueryClient,
  change: PlanChange,
): Promise<void> {
  return invalidateAfterWrite(
    queryClient,
    patchCachedPlan(queryClient, change),
  );
}
