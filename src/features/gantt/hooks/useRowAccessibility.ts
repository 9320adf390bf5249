import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';
import { clamp } from '../../../shared/domain/clamp';
import type { BarDrag } from '../domain/barDrag';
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

/** A new object for each request, so that the same row can be focused again. */
export interface FocusRequest {
  rowIndex: number;
}

export interface RowActions {
  list: (row: GanttRow) => AccessibilityActionInfo[];
  perform: (row: GanttRow, actionName: string) => void;
}

/** The screen reader actions that are equivalent to the chart's gestures. */
export function useRowAccessibility(
  rowCount: number,
  { timelineHeight, rowHeight }: GanttMetrics,
  { getPosition, scrollTo }: GanttScroll,
  { openForm, saveDrag }: ItemActions,
) {
  const { t } = useTranslation();
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const pageRowCount = Math.max(Math.floor(timelineHeight / rowHeight), 1);
  const hasPages = rowCount > pageRowCount;

  function scrollByPage(direction: number) {
    const topRow = Math.round(getPosition().topRow) + direction * pageRowCount;
    const rowIndex = clamp(topRow, 0, rowCount - 1);
    scrollTo({ topRow: rowIndex }, { isAnimated: false });
    setFocusRequest({ rowIndex });
  }

  // `scrollByPage` changes with the zoom. Behind a ref, it does not make every label render.
  const scrollByPageRef = useRef(scrollByPage);
  useLayoutEffect(() => {
    scrollByPageRef.current = scrollByPage;
  });

  const rowActions = useMemo<RowActions>(() => {
    const actions = ROW_ACTIONS.map(({ name, type, labelKey }) => ({
      type,
      info: { name, label: t(labelKey) },
    }));
    return {
      list: row => {
        const isAvailable = {
          open: row.kind !== 'heading',
          page: hasPages,
          drag: getRowSpan(row) !== null,
        };
        return actions
          .filter(({ type }) => isAvailable[type])
          .map(({ info }) => info);
      },
      perform: (row, actionName) => {
        const action = ROW_ACTIONS.find(({ name }) => name === actionName);
        if (action?.type === 'page') {
          scrollByPageRef.current(action.direction);
        } else if (action?.type === 'open' && row.kind !== 'heading') {
          openForm(row);
        } else if (action?.type === 'drag' && row.kind !== 'heading') {
          saveDrag(row, action);
        }
      },
    };
  }, [t, hasPages, openForm, saveDrag]);

  return { focusRequest, rowActions };
}
