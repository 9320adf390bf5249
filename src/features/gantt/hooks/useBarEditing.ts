import { useMemo, useState } from 'react';
import { applyBarDrag } from '../domain/barDrag';
import type { HitTestRows } from '../domain/hitTest';
import type { GanttMetrics } from '../domain/metrics';
import {
  getRowKey,
  getRowSpan,
  replaceItemDates,
  type GanttItem,
  type GanttRow,
} from '../domain/rows';
import { getCenterDayForBar } from '../domain/scrollTargets';
import type { GestureCallbacks } from '../gestures/gestureContext';
import type { GanttScroll } from './useGanttScroll';
import type { ItemActions } from './useItemActions';

function getItem(
  rows: readonly GanttRow[],
  rowIndex: number,
): GanttItem | null {
  const row = rows[rowIndex];
  return row && row.kind !== 'heading' ? row : null;
}

/** Holds the selection and the drag preview, and applies both to the mounted rows. */
export function useBarEditing(
  rows: readonly GanttRow[],
  metrics: GanttMetrics,
  { mountedWindow, scrollTo }: GanttScroll,
  { openForm, saveDrag }: ItemActions,
) {
  const [selectedId, setSelectedId] = useState<string>();
  const [previewItem, setPreviewItem] = useState<GanttItem | null>(null);
  const { startRowIndex, endRowIndex } = mountedWindow;

  const mountedRows = useMemo(
    () =>
      rows
        .slice(startRowIndex, endRowIndex)
        .map(row =>
          getRowKey(row) === previewItem?.record.id ? previewItem : row,
        ),
    [rows, startRowIndex, endRowIndex, previewItem],
  );

  const selectedOffset = mountedRows.findIndex(
    row => getRowKey(row) === selectedId,
  );
  const selectedItem = getItem(mountedRows, selectedOffset);
  const selectedRowIndex = selectedItem ? startRowIndex + selectedOffset : null;

  const hitTestRows = useMemo<HitTestRows>(
    () => ({
      startRowIndex,
      selectedRowIndex,
      spans: mountedRows.map(getRowSpan),
    }),
    [startRowIndex, selectedRowIndex, mountedRows],
  );

  const callbacks = useMemo<GestureCallbacks>(
    () => ({
      onTap: target => {
        const item = target && getItem(rows, target.rowIndex);
        const span = item && getRowSpan(item);
        if (span && target.part === 'arrow') {
          scrollTo({ centerDay: getCenterDayForBar(span, metrics) });
          return;
        }
        setSelectedId(undefined);
        if (item && (target.part === 'label' || target.part === 'bar')) {
          openForm(item);
        }
      },
      onSelect: rowIndex => {
        setSelectedId(getItem(rows, rowIndex)?.record.id);
      },
      onDrag: (rowIndex, drag) => {
        const item = getItem(rows, rowIndex);
        setPreviewItem(
          item && replaceItemDates(item, applyBarDrag(item.record, drag)),
        );
      },
      onDrop: (rowIndex, drag) => {
        const item = getItem(rows, rowIndex);
        if (item) {
          saveDrag(item, drag, () => {
            setPreviewItem(null);
          });
        }
      },
    }),
    [rows, metrics, scrollTo, openForm, saveDrag],
  );

  return {
    mountedRows,
    selectedItem,
    selectedRowIndex,
    hitTestRows,
    callbacks,
  };
}
