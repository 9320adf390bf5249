import { useCallback, useState } from 'react';
import type { BarDrag } from '../domain/barDrag';
import { clamp } from '../domain/daySpan';
import type { GanttMetrics } from '../domain/metrics';
import { getRowSpan, type GanttRow } from '../domain/rows';
import type { GanttScroll } from './useGanttScroll';
import type { ItemActions } from './useItemActions';

type RowAction = { name: string; labelKey: string } & (
  | { type: 'open' }
  | { type: 'page'; direction: 1 | -1 }
  | ({ type: 'drag' } & BarDrag)
);

const ROW_ACTIONS = [
  { name: 'activate', labelKey: 'common.edit', type: 'open' },
  {
    name: 'nextPage',
    labelKey: 'gantt.actions.nextPage',
    type: 'page',
    direction: 1,
  },
  {
    name: 'previousPage',
    labelKey: 'gantt.actions.previousPage',
    type: 'page',
    direction: -1,
  },
  {
    name: 'moveEarlier',
    labelKey: 'gantt.actions.moveEarlier',
    type: 'drag',
    mode: 'move',
    dayOffset: -1,
  },
  {
    name: 'moveLater',
    labelKey: 'gantt.actions.moveLater',
    type: 'drag',
    mode: 'move',
    dayOffset: 1,
  },
  {
    name: 'startEarlier',
    labelKey: 'gantt.actions.startEarlier',
    type: 'drag',
    mode: 'start',
    dayOffset: -1,
  },
  {
    name: 'startLater',
    labelKey: 'gantt.actions.startLater',
    type: 'drag',
    mode: 'start',
    dayOffset: 1,
  },
  {
    name: 'dueEarlier',
    labelKey: 'gantt.actions.dueEarlier',
    type: 'drag',
    mode: 'due',
    dayOffset: -1,
  },
  {
    name: 'dueLater',
    labelKey: 'gantt.actions.dueLater',
    type: 'drag',
    mode: 'due',
    dayOffset: 1,
  },
] as const satisfies RowAction[];

/** Returns the screen reader actions that stand in for the gestures on `row`. */
export function listRowActions(row: GanttRow, isScrollable: boolean) {
  const isAvailable = {
    open: row.kind !== 'heading',
    page: isScrollable,
    drag: getRowSpan(row) !== null,
  };
  return ROW_ACTIONS.filter(action => isAvailable[action.type]);
}

/** A new object for each request, so that the same row can be focused again. */
export interface FocusRequest {
  rowIndex: number;
}

export function useRowAccessibility(
  rows: readonly GanttRow[],
  { timelineHeight, rowHeight }: GanttMetrics,
  { getPosition, scrollTo }: GanttScroll,
  { openForm, saveDrag }: ItemActions,
) {
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const pageRowCount = Math.max(Math.floor(timelineHeight / rowHeight), 1);

  const performAction = useCallback(
    (row: GanttRow, actionName: string) => {
      const action = ROW_ACTIONS.find(({ name }) => name === actionName);
      if (action?.type === 'page') {
        const topRow =
          Math.round(getPosition().topRow) + action.direction * pageRowCount;
        const rowIndex = clamp(topRow, 0, rows.length - 1);
        scrollTo({ topRow: rowIndex }, { isAnimated: false });
        setFocusRequest({ rowIndex });
      } else if (action && row.kind !== 'heading') {
        if (action.type === 'open') {
          openForm(row);
        } else {
          saveDrag(row, action);
        }
      }
    },
    [rows.length, pageRowCount, getPosition, scrollTo, openForm, saveDrag],
  );

  return { focusRequest, performAction };
}
