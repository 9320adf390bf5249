import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// Room for a second line of text or an error message below the row.
const BOTTOM_MARGIN = 56;

/**
 * Scrolls the row at `rowIndex` into view when that index changes and when the
 * keyboard shrinks the list. A negative `rowIndex` reveals nothing.
 */
export function useRevealRow<Row>(rowIndex: number) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    const list = listRef.current;
    const layout = rowIndex < 0 ? undefined : list?.getLayout(rowIndex);
    if (!list || !layout || viewportHeight === 0) {
      return;
    }
    const rowBottom = list.getFirstItemOffset() + layout.y + layout.height;
    const margin = Math.min(BOTTOM_MARGIN, viewportHeight / 4);
    const offset = rowBottom + margin - viewportHeight;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: true });
    }
  }, [rowIndex, viewportHeight]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setViewportHeight(nativeEvent.layout.height);
  }

  return { listRef, handleLayout };
}
