import {
  fromDayNumber,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import { clamp } from '../../../shared/domain/clamp';
import { getVisibleDays, type ScrollPosition } from './coordinates';
import {
  containsDay,
  countDays,
  MAX_DAY,
  MIN_DAY,
  toDaySpan,
  type DaySpan,
} from './daySpan';
import type { GanttMetrics } from './metrics';
import type { GanttRow } from './rows';

const SCROLL_MARGIN_DAYS = 45;

/** The gap in points between the timeline's left edge and a start date scrolled to it. */
const START_INSET = 12;

export interface ScrollBounds {
  minCenterDay: number;
  maxCenterDay: number;
  maxTopRow: number;
}

/** The project's dates. A missing one is taken from `itemSpan`. */
export function calculateProjectSpan(
  project: DateRange,
  itemSpan: DaySpan,
): DaySpan {
  const { startDay, endDay } = toDaySpan(project) ?? itemSpan;
  return {
    startDay: project.startDate
      ? startDay
      : Math.min(startDay, itemSpan.startDay),
    endDay: project.dueDate ? endDay : Math.max(endDay, itemSpan.endDay),
  };
}

/** The day bounds do not depend on the zoom, so a zoom change never moves the centre. */
export function calculateScrollBounds(
  spans: readonly DaySpan[],
  rowCount: number,
  metrics: GanttMetrics,
): ScrollBounds {
  const startDay = Math.min(...spans.map(span => span.startDay));
  const endDay = Math.max(...spans.map(span => span.endDay));
  return {
    minCenterDay: Math.max(startDay - SCROLL_MARGIN_DAYS, MIN_DAY),
    maxCenterDay: Math.min(endDay + SCROLL_MARGIN_DAYS, MAX_DAY) + 1,
    maxTopRow: Math.max(
      rowCount - metrics.timelineHeight / metrics.rowHeight,
      0,
    ),
  };
}

export function clampPosition(
  { centerDay, topRow }: ScrollPosition,
  bounds: ScrollBounds,
): ScrollPosition {
  'worklet';
  return {
    centerDay: clamp(centerDay, bounds.minCenterDay, bounds.maxCenterDay),
    topRow: clamp(topRow, 0, bounds.maxTopRow),
  };
}

function getCenterDayStartingAt(day: number, metrics: GanttMetrics): number {
  return day + (metrics.timelineWidth / 2 - START_INSET) / metrics.dayWidth;
}

/** Centres a bar that fits in the timeline, and shows the start of a longer one. */
export function getCenterDayForBar(
  span: DaySpan,
  metrics: GanttMetrics,
): number {
  return Math.min(
    span.startDay + countDays(span) / 2,
    getCenterDayStartingAt(span.startDay, metrics),
  );
}

/** Centres today, unless that would show empty days before a running project. */
export function getCenterDayForToday(
  todayDay: number,
  projectSpan: DaySpan,
  metrics: GanttMetrics,
): number {
  const centerDay = todayDay + 0.5;
  return todayDay < projectSpan.startDay
    ? centerDay
    : Math.max(
        centerDay,
        getCenterDayStartingAt(projectSpan.startDay, metrics),
      );
}

export function getOpeningCenterDay(
  todayDay: number,
  projectSpan: DaySpan,
  metrics: GanttMetrics,
): number {
  return containsDay(projectSpan, todayDay)
    ? getCenterDayForToday(todayDay, projectSpan, metrics)
    : getCenterDayStartingAt(projectSpan.startDay, metrics);
}

/** Compares the date strings, because the predicate can visit every row. */
function createBarOverlapPredicate({ startDay, endDay }: DaySpan) {
  const minDate = fromDayNumber(startDay);
  const maxDate = fromDayNumber(endDay);
  return (row: GanttRow): boolean => {
    if (row.kind === 'heading') {
      return false;
    }
    const firstDate = row.record.startDate ?? row.record.dueDate;
    return (
      firstDate !== null &&
      firstDate <= maxDate &&
      (row.record.dueDate ?? firstDate) >= minDate
    );
  };
}

/**
 * Keeps `position` if it shows a bar. Otherwise it moves vertically to the first task
 * from the centre date on, or else to any visible bar, so a long plan shows no empty grid.
 */
export function moveToRowsWithBars(
  position: ScrollPosition,
  rows: readonly GanttRow[],
  metrics: GanttMetrics,
): ScrollPosition {
  const visibleDays = getVisibleDays(position.centerDay, metrics);
  const hasVisibleBar = createBarOverlapPredicate(visibleDays);
  const bottomRow =
    position.topRow + metrics.timelineHeight / metrics.rowHeight;
  if (rows.slice(Math.ceil(position.topRow), bottomRow).some(hasVisibleBar)) {
    return position;
  }
  const hasUpcomingBar = createBarOverlapPredicate({
    ...visibleDays,
    startDay: Math.floor(position.centerDay),
  });
  const taskIndex = rows.findIndex(
    row => row.kind === 'task' && hasUpcomingBar(row),
  );
  const rowIndex = taskIndex === -1 ? rows.findIndex(hasVisibleBar) : taskIndex;
  return rowIndex === -1 ? position : { ...position, topRow: rowIndex };
}
