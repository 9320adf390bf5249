import type { UseQueryResult } from '@tanstack/react-query';

type QueryStatus = Pick<
  UseQueryResult,
  'isPending' | 'isError' | 'isSuccess'
> & {
  refetch: () => unknown;
};

/** Returns one status for a screen that needs all of `queries`. */
export function combineQueries(queries: readonly QueryStatus[]): QueryStatus {
  const failedQueries = queries.filter(query => query.isError);
  return {
    isPending: queries.some(query => query.isPending),
    isError: failedQueries.length > 0,
    isSuccess: queries.every(query => query.isSuccess),
    refetch: () => failedQueries.map(query => query.refetch()),
  };
}
