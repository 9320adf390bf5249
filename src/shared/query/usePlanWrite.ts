import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invertPlanChange, type PlanChange } from '../domain/planChange';
import type { UseCase } from '../ports/useCase';
import { showToast } from '../ui';
import { patchCachedPlan, refreshAfterPlanChange } from './planCache';
import { queryKeys } from './queryKeys';
import { useWrite } from './useWrite';
import { writePlanChange } from './writePlanChange';

interface PlanWriteOptions<Input> {
  isErrorInline?: boolean;
  /** The change to show before the write has finished. A failure reverts it. */
  predictChange?: (input: Input) => PlanChange;
  /** With this option, a successful write shows the message with Undo. */
  buildUndoMessage?: (change: PlanChange, input: Input) => string;
}

/** `useWrite` for a use case that changes rows of one plan through `writePlanChange`. */
export function usePlanWrite<Input>(
  operation: UseCase<Input, PlanChange>,
  {
    isErrorInline,
    predictChange,
    buildUndoMessage,
  }: PlanWriteOptions<Input> = {},
) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const undoWrite = useWrite(writePlanChange, {
    refreshQueries: refreshAfterPlanChange,
    onFailed: undoChange => {
      if (isOnlyPendingWrite()) {
        offerUndo(t('common.saveError'), undoChange);
      }
    },
  });

  /** A write that is queued behind the current one supersedes its Undo. */
  function isOnlyPendingWrite() {
    return queryClient.isMutating() === 1;
  }

  function applyPrediction(change: PlanChange) {
    patchCachedPlan(queryClient, change);
    return () => {
      patchCachedPlan(queryClient, invertPlanChange(change));
      // `change.before` can itself be the prediction of another failed write.
      void queryClient.invalidateQueries({
        queryKey: queryKeys.plan(change.projectId),
      });
    };
  }

  function offerUndo(message: string, undoChange: PlanChange) {
    showToast(message, {
      label: t('common.undo'),
      onPress: () => {
        undoWrite.mutate(undoChange);
      },
    });
  }

  return useWrite(operation, {
    isErrorInline,
    applyOptimistically:
      predictChange && (input => applyPrediction(predictChange(input))),
    refreshQueries: async (_queryClient, change, input) => {
      await refreshAfterPlanChange(queryClient, change);
      if (buildUndoMessage && isOnlyPendingWrite()) {
        offerUndo(buildUndoMessage(change, input), invertPlanChange(change));
      }
    },
  });
}
