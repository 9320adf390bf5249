export { combineQueries } from './combineQueries';
export { refreshAfterPlanChange } from './planCache';
export { createQueryClient } from './queryClient';
export { queryKeys } from './queryKeys';
export { usePlan } from './usePlan';
export { usePlanWrite } from './usePlanWrite';
export { useRead, useReadOnce } from './useRead';
export { useUseCaseRunner, useWrite, type WriteOptions } from './useWrite';
