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

/** Stands in for the height of the screen's controls until the first layout event. */
const ESTIMATED_CONTROLS_HEIGHT = 100;

/** Sizes the chart and the Unscheduled list within the area that `handleLayout` measures. */
export function useGanttLayout(
  { rows, unscheduledItems }: GanttModel,
  zoom: GanttZoom,
) {
  const { fontScale, ...windowSize } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [areaHeight, setAreaHeight] = useState(
    windowSize.height - insets.top - ESTIMATED_CONTROLS_HEIGHT,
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
      setAreaHeight(nativeEvent.layout.height);
    },
  };
}
