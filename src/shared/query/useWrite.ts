import {
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { UseCase } from '../ports/useCase';
import { useRepository, useServices } from '../services';
import { hideToast, showToast } from '../ui';
import { invalidateAfterWrite } from './queryClient';

export type UseCaseRunner = <Input, Result>(
  operation: UseCase<Input, Result>,
  input: Input,
) => Promise<Result>;

/** Returns the function that runs a use case in a transaction, and does nothing else. */
export function useUseCaseRunner(): UseCaseRunner {
  const repository = useRepository();
  const { clock } = useServices();
  return useCallback(
    (operation, input) =>
      repository.runInTransaction(transaction =>
        operation({ transaction, now: clock.getNow().toISOString() }, input),
      ),
    [repository, clock],
  );
}

export interface WriteOptions<Input, Result> {
  /** The caller shows the failure itself, from `isError`, instead of a toast. */
  isErrorInline?: boolean;
  /** Updates the cache ahead of the write, and returns the function that reverts it. */
  applyOptimistically?: (input: Input) => () => void;
  /** Replaces the default refresh, which invalidates every query. */
  refreshQueries?: (
    queryClient: QueryClient,
    result: Result,
    input: Input,
  ) => Promise<void>;
  /** Runs after the failure is shown, also when the component has unmounted. */
  onFailed?: (input: Input) => void;
}

/** Runs `operation` as a mutation, refreshes the queries and reports a failure. */
export function useWrite<Input, Result>(
  operation: UseCase<Input, Result>,
  {
    isErrorInline = false,
    applyOptimistically,
    refreshQueries = queryClient => invalidateAfterWrite(queryClient),
    onFailed,
  }: WriteOptions<Input, Result> = {},
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const runUseCase = useUseCaseRunner();
  return useMutation({
    mutationFn: (input: Input) => runUseCase(operation, input),
    onMutate: input => {
      // An open Undo toast would overwrite this write.
      hideToast();
      return { revert: applyOptimistically?.(input) };
    },
    onSuccess: (result, input) => refreshQueries(queryClient, result, input),
    onError: (_error, input, optimisticUpdate) => {
      optimisticUpdate?.revert?.();
      if (!isErrorInline) {
        showToast(t('common.saveError'));
      }
      onFailed?.(input);
    },
  });
}
