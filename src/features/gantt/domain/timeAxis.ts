import {
  fromDayNumber,
  toDayNumber,
  type CalendarDate,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import type { GanttZoom } from '../../../shared/domain/settings';
import { containsDay, intersectSpans, type DaySpan } from './daySpan';

export type TimeUnit = 'day' | 'week' | 'month' | 'year';

/** The mounted days, with all that is needed to draw them. */
export interface TimeAxis extends DaySpan {
  originDay: number;
  todayDay: number;
  dayWidth: number;
  zoom: GanttZoom;
}

/** Weekdays count from 0 for Sunday, as in date-fns. */
const THURSDAY = 4;
const SATURDAY = 6;
const DAYS_PER_WEEK = 7;

/** From the first day of a unit, this many days later is always in the next unit. */
const MAX_DAY_COUNTS: Record<TimeUnit, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 31,
  year: 366,
};

function getUnitStartDay(
  day: number,
  unit: TimeUnit,
  firstWeekday: number,
): number {
  switch (unit) {
    case 'day':
      return day;
    case 'week': {
      // Day number 0 is a Thursday.
      const offset = THURSDAY - firstWeekday;
      return (
        Math.floor((day + offset) / DAYS_PER_WEEK) * DAYS_PER_WEEK - offset
      );
    }
    case 'month':
      return toDayNumber(
        `${fromDayNumber(day).slice(0, 7)}-01` as CalendarDate,
      );
    case 'year':
      return toDayNumber(
        `${fromDayNumber(day).slice(0, 4)}-01-01` as CalendarDate,
      );
  }
}

/** Returns each whole day, week, month or year that overlaps `days`. */
export function listPeriods(
  days: DaySpan,
  unit: TimeUnit,
  firstWeekday: number,
): DaySpan[] {
  const periods: DaySpan[] = [];
  let startDay = getUnitStartDay(days.startDay, unit, firstWeekday);
  while (startDay <= days.endDay) {
    const nextStartDay = getUnitStartDay(
      startDay + MAX_DAY_COUNTS[unit],
      unit,
      firstWeekday,
    );
    periods.push({ startDay, endDay: nextStartDay - 1 });
    startDay = nextStartDay;
  }
  return periods;
}

/** Returns each Saturday and Sunday pair that overlaps `days`. */
export function listWeekends(days: DaySpan): DaySpan[] {
  return listPeriods(days, 'week', SATURDAY)
    .map(({ startDay }) => ({ startDay, endDay: startDay + 1 }))
    .filter(weekend => weekend.endDay >= days.startDay);
}

/** Returns the parts of `days` before the project's start and after its due date. */
export function listSpansOutsideProject(
  days: DaySpan,
  { startDate, dueDate }: DateRange,
): DaySpan[] {
  return [
    startDate && { startDay: -Infinity, endDay: toDayNumber(startDate) - 1 },
    dueDate && { startDay: toDayNumber(dueDate) + 1, endDay: Infinity },
  ].flatMap(span => (span && intersectSpans(span, days)) ?? []);
}

/** Returns the middle of today's column, or null when today is not mounted. */
export function getTodayX(axis: TimeAxis): number | null {
  return containsDay(axis, axis.todayDay)
    ? (axis.todayDay + 0.5 - axis.originDay) * axis.dayWidth
    : null;
}
