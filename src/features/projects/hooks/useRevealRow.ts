import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useLayoutHeight } from './useLayoutHeight';

// Small enough to keep the row below an Undo toast.
const BOTTOM_MARGIN = 16;

/**
 * Scrolls the row at `rowIndex` into view when it moves or grows, and when the
 * keyboard shrinks the list. A negative `rowIndex` reveals nothing.
 */
export function useRevealRow<Row>(rowIndex: number, rowHeight: number) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [viewportHeight, handleLayout] = useLayoutHeight();

  useEffect(() => {
    const list = listRef.current;
    const layout = rowIndex < 0 ? undefined : list?.getLayout(rowIndex);
    if (!list || !layout || viewportHeight === 0) {
      return;
    }
    const rowBottom = list.getFirstItemOffset() + layout.y + rowHeight;
    const offset = rowBottom + BOTTOM_MARGIN - viewportHeight;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: true });
    }
  }, [rowIndex, rowHeight, viewportHeight]);

  return { listRef, handleLayout };
}
