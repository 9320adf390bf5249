import { queryKeys } from './queryKeys';
import { useRead } from './useRead';

/** The one query behind Project detail and the Gantt view. Its data is null for an unknown id. */
export function usePlan(projectId: string) {
  return useRead(
    queryKeys.plan(projectId),
    repository => repository.projects.findPlan(projectId),
    // Patches already keep unchanged rows identical, and a deep comparison is slow at 3,000 tasks.
    { structuralSharing: false },
  );
}
