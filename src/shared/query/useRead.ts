import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RepositoryReader } from '../ports/repository';
import { useRepository } from '../services';

type ReadFunction<Data> = (repository: RepositoryReader) => Promise<Data>;

/** Reads for a screen, and again after a write as soon as that screen has focus. */
export function useRead<Data>(
  queryKey: QueryKey,
  read: ReadFunction<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'placeholderData' | 'structuralSharing'
  >,
): UseQueryResult<Data> {
  const repository = useRepository();
  return useQuery({
    ...options,
    queryKey,
    queryFn: () => read(repository),
    enabled: useIsFocused(),
  });
}

/** Reads when the component mounts. Later writes do not change the result. */
export function useReadOnce<Data>(
  queryKey: QueryKey,
  read: ReadFunction<Data>,
): UseQueryResult<Data> {
  const repository = useRepository();
  return useQuery({
    queryKey,
    queryFn: () => read(repository),
    staleTime: 'static',
    gcTime: 0,
  });
}
