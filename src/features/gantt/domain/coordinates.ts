import { countDays, type DaySpan } from './daySpan';
import type { GanttMetrics } from './metrics';

/**
 * Both values are fractional. They count days and rows instead of points, so a
 * change of zoom, orientation or font size keeps the centre date and the top row.
 */
export interface ScrollPosition {
  centerDay: number;
  topRow: number;
}

export interface HorizontalFrame {
  left: number;
  width: number;
}

export type TimelineSide = 'left' | 'right';

/** A bar that shows less than this many points counts as off screen. */
const MIN_VISIBLE_BAR_WIDTH = 2;

/** Returns the distance from the timeline's left edge to the start of `day`. */
export function getDayX(
  day: number,
  centerDay: number,
  metrics: GanttMetrics,
): number {
  'worklet';
  return (day - centerDay) * metrics.dayWidth + metrics.timelineWidth / 2;
}

/** Returns the frame of `span`, measured from the start of `originDay`. */
export function getSpanFrame(
  span: DaySpan,
  originDay: number,
  dayWidth: number,
): HorizontalFrame {
  return {
    left: (span.startDay - originDay) * dayWidth,
    width: countDays(span) * dayWidth,
  };
}

export function getVisibleDays(
  centerDay: number,
  metrics: GanttMetrics,
): DaySpan {
  'worklet';
  const halfDayCount = metrics.timelineWidth / metrics.dayWidth / 2;
  return {
    startDay: Math.floor(centerDay - halfDayCount),
    endDay: Math.ceil(centerDay + halfDayCount) - 1,
  };
}

/** Returns null while the bar of `span` is on screen. */
export function getOffscreenSide(
  span: DaySpan,
  centerDay: number,
  metrics: GanttMetrics,
): TimelineSide | null {
  'worklet';
  if (getDayX(span.endDay + 1, centerDay, metrics) < MIN_VISIBLE_BAR_WIDTH) {
    return 'left';
  }
  const startX = getDayX(span.startDay, centerDay, metrics);
  return startX > metrics.timelineWidth - MIN_VISIBLE_BAR_WIDTH
    ? 'right'
    : null;
}
