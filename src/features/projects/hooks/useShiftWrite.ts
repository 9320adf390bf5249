import { useRef } from 'react';
import { usePlanWrite } from '../../../shared/query';
import type { SheetController } from '../../../shared/ui';
import { shiftSchedule } from '../application/shiftSchedule';
import type { ShiftRequest } from './useShiftOptions';

/** The sheet stays open until the write succeeds, so a failure keeps its choices. */
export function useShiftWrite(sheet: SheetController) {
  const write = usePlanWrite<ShiftRequest>(shiftSchedule, {
    isErrorInline: true,
    buildUndoMessage: (_change, { undoMessage }) => undoMessage,
  });
  // A ref, because a second tap can arrive before the next render.
  const isLockedRef = useRef(false);

  function unlock() {
    isLockedRef.current = false;
  }

  return {
    isPending: write.isPending,
    hasFailed: write.isError,

    confirm: (request: ShiftRequest) => {
      if (!isLockedRef.current) {
        isLockedRef.current = true;
        write.mutate(request, {
          onSuccess: () => {
            sheet.close(unlock);
          },
          onError: unlock,
        });
      }
    },

    cancel: () => {
      if (!isLockedRef.current) {
        sheet.close(write.reset);
      }
    },
  };
}
