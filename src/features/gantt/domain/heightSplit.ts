/** An expanded Unscheduled list leaves the chart at least this fraction of the height. */
const MIN_CHART_HEIGHT_RATIO = 0.4;

interface ContentHeights {
  /** The height that the chart and the Unscheduled list share. */
  availableHeight: number;
  chartHeight: number;
  listHeight: number;
  listRowHeight: number;
}

export interface HeightSplit {
  chartHeight: number;
  isListVisible: boolean;
  /** False when the list fits without shrinking the chart. */
  isExpandable: boolean;
}

/** The chart takes the height that it needs, until the user expands the list. */
export function splitHeight(
  { availableHeight, chartHeight, listHeight, listRowHeight }: ContentHeights,
  isExpanded: boolean,
): HeightSplit {
  const fullChartHeight = Math.min(chartHeight, availableHeight);
  const reducedChartHeight = Math.max(
    availableHeight - listHeight,
    availableHeight * MIN_CHART_HEIGHT_RATIO,
  );
  const isExpandable = reducedChartHeight < fullChartHeight;
  if (isExpandable && isExpanded) {
    return {
      chartHeight: reducedChartHeight,
      isListVisible: true,
      isExpandable,
    };
  }
  return {
    chartHeight: fullChartHeight,
    isListVisible:
      !isExpandable || availableHeight - fullChartHeight >= listRowHeight,
    isExpandable,
  };
}
