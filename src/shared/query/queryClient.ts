import { QueryClient, type Query } from '@tanstack/react-query';

/** All data is local and changes only through the app, so only a write makes it stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Runs after every write. The focused screen reads again now, a covered screen
 * when it regains focus, and results that no screen shows are dropped.
 */
export async function invalidateAfterWrite(
  queryClient: QueryClient,
  currentQuery?: Query,
): Promise<void> {
  const predicate = (query: Query) =>
    query !== currentQuery && !query.isStatic();
  // A read that is under way could deliver rows from before the write.
  await queryClient.cancelQueries({ predicate });
  queryClient.removeQueries({
    predicate: query => predicate(query) && query.getObserversCount() === 0,
  });
  void queryClient.invalidateQueries({ predicate });
}
