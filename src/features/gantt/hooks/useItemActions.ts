import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanChange } from '../../../shared/domain/planChange';
import { useDateFormatter } from '../../../shared/i18n';
import { usePlanWrite } from '../../../shared/query';
import {
  predictReschedule,
  rescheduleItem,
  type RescheduleInput,
} from '../application/rescheduleItem';
import {
  applyBarDrag,
  isSameDateRange,
  type BarDrag,
  type DragMode,
} from '../domain/barDrag';
import { isMarker, type GanttItem } from '../domain/rows';
import { useOpenItemForm } from './useOpenItemForm';

const UNDO_MESSAGE_KEYS = {
  move: 'gantt.undoMessage.move',
  start: 'gantt.undoMessage.start',
  due: 'gantt.undoMessage.due',
} as const;

interface DragInput extends RescheduleInput {
  mode: DragMode;
}

export interface ItemActions {
  openForm: (item: GanttItem) => void;
  /** Calls `onSettled` when the plan shows the outcome, whether saved or not. */
  saveDrag: (item: GanttItem, drag: BarDrag, onSettled?: () => void) => void;
}

export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const { formatShortDate, formatRange } = useDateFormatter();
  const openForm = useOpenItemForm();

  function buildUndoMessage(
    _change: PlanChange,
    { item, dates, mode }: DragInput,
  ) {
    const start = dates.startDate ? formatShortDate(dates.startDate) : '';
    const due = dates.dueDate ? formatShortDate(dates.dueDate) : '';
    // A marker's date is shown without the "From" or "Due" of `formatRange`.
    const range = isMarker(dates) ? null : formatRange(dates);
    return t(UNDO_MESSAGE_KEYS[mode], {
      title: item.record.title,
      dates: range ?? (start || due),
      start,
      due,
    });
  }

  const { mutate } = usePlanWrite<DragInput>(rescheduleItem, {
    predictChange: predictReschedule,
    buildUndoMessage,
  });

  return useMemo(
    () => ({
      openForm,
      saveDrag: (item, drag, onSettled) => {
        const dates = applyBarDrag(item.record, drag);
        if (isSameDateRange(dates, item.record)) {
          onSettled?.();
        } else {
          mutate({ item, dates, mode: drag.mode }, { onSettled });
        }
      },
    }),
    [openForm, mutate],
  );
}
