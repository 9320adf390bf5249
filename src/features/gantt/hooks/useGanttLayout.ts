import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GanttZoom } from '../../../shared/domain/settings';
import { useHasLargeText } from '../../../shared/ui';
import { splitHeight } from '../domain/heightSplit';
import {
  calculateHeaderHeight,
  calculateMetrics,
  calculateRowHeight,
} from '../domain/metrics';
import type { GanttModel } from '../domain/rows';

export const UNSCHEDULED_HEADER_HEIGHT = 48;

/** What a card of the Unscheduled list typically adds to a chart row's height. */
const UNSCHEDULED_CARD_PADDING = 18;

/** From this window width the zoom control fits in the header, which leaves more rows visible. */
export const MIN_SINGLE_CONTROL_ROW_WIDTH = 600;

/** At the default font size. With it, the first layout event usually changes nothing. */
const CONTROL_ROW_HEIGHT = 56;

/** Sizes the chart and the Unscheduled list within the area that `handleLayout` measures. */
export function useGanttLayout(
  { rows, unscheduledItems }: GanttModel,
  zoom: GanttZoom,
) {
  const { fontScale, ...windowSize } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const controlRowCount =
    windowSize.width >= MIN_SINGLE_CONTROL_ROW_WIDTH ? 1 : 2;
  const [areaHeight, setAreaHeight] = useState(
    Math.round(
      windowSize.height - insets.top - controlRowCount * CONTROL_ROW_HEIGHT,
    ),
  );
  const [isListExpanded, setIsListExpanded] = useState(false);

  const rowHeight = calculateRowHeight(fontScale);
  // With large text, a card puts its action below its title.
  const listRowHeight =
    (useHasLargeText() ? 2 : 1) * rowHeight + UNSCHEDULED_CARD_PADDING;
  const listHeaderHeight =
    unscheduledItems.length > 0 ? UNSCHEDULED_HEADER_HEIGHT : 0;
  const { chartHeight, isListVisible, isExpandable } = splitHeight(
    {
      availableHeight: areaHeight - listHeaderHeight - insets.bottom,
      chartHeight: calculateHeaderHeight(fontScale) + rows.length * rowHeight,
      listHeight: unscheduledItems.length * listRowHeight,
      listRowHeight,
    },
    isListExpanded,
  );

  const width = windowSize.width - insets.left - insets.right;
  const metrics = useMemo(
    () => calculateMetrics({ width, height: chartHeight }, zoom, fontScale),
    [width, chartHeight, zoom, fontScale],
  );

  return {
    metrics,
    list: {
      isVisible: isListVisible,
      isExpandable,
      isExpanded: isListExpanded,
      onExpandedChange: setIsListExpanded,
    },
    handleLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      // A hidden screen can report an empty layout, which would unmount the rows.
      if (nativeEvent.layout.height > 0) {
        setAreaHeight(Math.round(nativeEvent.layout.height));
      }
    },
  };
}
