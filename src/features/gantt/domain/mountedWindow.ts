import {
  getVisibleDays,
  type ScrollPosition,
  type TimelineSide,
} from './coordinates';
import type { DaySpan } from './daySpan';
import type { GanttMetrics } from './metrics';

const ROW_STEP = 4;
const ROW_OVERSCAN = 4;
const STEP_WIDTH = 84;
const OVERSCAN_WIDTH = 120;
const ORIGIN_STEP_DAYS = 2048;

/** The rows and days that are mounted: the visible ones and a margin around them. */
export interface MountedWindow extends DaySpan {
  startRowIndex: number;
  /** Exclusive. It can exceed the row count. */
  endRowIndex: number;
  /**
   * The day at x = 0 of the scrolling layers. It stays near the window because
   * native transforms are 32-bit floats, which lose whole pixels by the year 2199.
   */
  originDay: number;
  /** These days are on screen at every position that has this window. */
  coreDays: DaySpan;
}

/** The result changes in steps, so most scroll frames need no React render. */
export function calculateMountedWindow(
  { centerDay, topRow }: ScrollPosition,
  metrics: GanttMetrics,
): MountedWindow {
  'worklet';
  const stepDays = Math.ceil(STEP_WIDTH / metrics.dayWidth);
  const marginDays = Math.ceil(OVERSCAN_WIDTH / metrics.dayWidth);
  const steppedDay = Math.floor(centerDay / stepDays) * stepDays;
  const visibleDays = getVisibleDays(steppedDay, metrics);

  const steppedRow = Math.floor(topRow / ROW_STEP) * ROW_STEP;
  const visibleRowCount = Math.ceil(metrics.timelineHeight / metrics.rowHeight);

  return {
    startDay: visibleDays.startDay - marginDays,
    endDay: visibleDays.endDay + stepDays + marginDays,
    startRowIndex: Math.max(steppedRow - ROW_OVERSCAN, 0),
    endRowIndex: steppedRow + visibleRowCount + ROW_STEP + ROW_OVERSCAN,
    originDay: Math.round(steppedDay / ORIGIN_STEP_DAYS) * ORIGIN_STEP_DAYS,
    coreDays: {
      startDay: visibleDays.startDay + stepDays + 1,
      endDay: visibleDays.endDay - 1,
    },
  };
}

export function isSameWindow(
  first: MountedWindow,
  second: MountedWindow,
): boolean {
  'worklet';
  return (
    first.startDay === second.startDay &&
    first.endRowIndex === second.endRowIndex
  );
}

/** Returns the side on which the bar of `span` can leave the screen within this window. */
export function getArrowSide(
  span: DaySpan,
  { coreDays }: MountedWindow,
): TimelineSide | null {
  if (span.endDay < coreDays.startDay) {
    return 'left';
  }
  return span.startDay > coreDays.endDay ? 'right' : null;
}
