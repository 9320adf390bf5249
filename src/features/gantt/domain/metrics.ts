import { clamp } from '../../../shared/domain/clamp';
import type { GanttZoom } from '../../../shared/domain/settings';

export const DAY_WIDTHS: Record<GanttZoom, number> = {
  day: 44,
  week: 10,
  month: 3,
};

export const MIN_TARGET_SIZE = 44;
const LABEL_LINE_HEIGHT = 16;
export const LABEL_LINE_COUNT = 2;

/** Text on the time axis has a fixed width to fit in, so it grows less than row labels. */
export const MAX_AXIS_FONT_SCALE = 1.3;
export const MAX_LABEL_FONT_SCALE = 2;

const ROW_PADDING = 12;
const HEADER_HEIGHT = 52;
const LABEL_WIDTH_RATIO = 0.35;
const MAX_LABEL_WIDTH_RATIO = 0.55;
const MAX_LABEL_WIDTH = 220;

export interface Size {
  width: number;
  height: number;
}

/** The chart's dimensions in points. The timeline is the area that holds the bars. */
export interface GanttMetrics {
  dayWidth: number;
  rowHeight: number;
  headerHeight: number;
  labelWidth: number;
  timelineWidth: number;
  timelineHeight: number;
}

export function calculateRowHeight(fontScale: number): number {
  const textHeight =
    LABEL_LINE_COUNT *
    LABEL_LINE_HEIGHT *
    Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  return Math.max(MIN_TARGET_SIZE, Math.ceil(textHeight) + ROW_PADDING);
}

export function calculateHeaderHeight(fontScale: number): number {
  return Math.ceil(HEADER_HEIGHT * clamp(fontScale, 1, MAX_AXIS_FONT_SCALE));
}

export function calculateMetrics(
  viewport: Size,
  zoom: GanttZoom,
  fontScale: number,
): GanttMetrics {
  const baseLabelWidth = Math.min(
    viewport.width * LABEL_WIDTH_RATIO,
    MAX_LABEL_WIDTH,
  );
  const labelWidth = Math.round(
    Math.min(
      baseLabelWidth * Math.max(fontScale, 1),
      viewport.width * MAX_LABEL_WIDTH_RATIO,
    ),
  );
  const headerHeight = calculateHeaderHeight(fontScale);
  return {
    dayWidth: DAY_WIDTHS[zoom],
    rowHeight: calculateRowHeight(fontScale),
    headerHeight,
    labelWidth,
    timelineWidth: viewport.width - labelWidth,
    timelineHeight: Math.max(viewport.height - headerHeight, 0),
  };
}
