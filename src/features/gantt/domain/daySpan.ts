import {
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  toDayNumber,
  type DateRange,
} from '../../../shared/domain/calendarDate';

/** Consecutive days as day numbers (see `toDayNumber`). Both ends are inclusive. */
export interface DaySpan {
  startDay: number;
  endDay: number;
}

export const MIN_DAY = toDayNumber(MIN_CALENDAR_DATE);
export const MAX_DAY = toDayNumber(MAX_CALENDAR_DATE);

/** A range with one date spans that day. Returns null for a range with none. */
export function toDaySpan({ startDate, dueDate }: DateRange): DaySpan | null {
  const firstDate = startDate ?? dueDate;
  if (firstDate === null) {
    return null;
  }
  return {
    startDay: toDayNumber(firstDate),
    endDay: toDayNumber(dueDate ?? firstDate),
  };
}

export function countDays({ startDay, endDay }: DaySpan): number {
  'worklet';
  return endDay - startDay + 1;
}

export function containsDay(span: DaySpan, day: number): boolean {
  return span.startDay <= day && day <= span.endDay;
}

/** Returns null when the spans share no day. */
export function intersectSpans(
  first: DaySpan,
  second: DaySpan,
): DaySpan | null {
  const startDay = Math.max(first.startDay, second.startDay);
  const endDay = Math.min(first.endDay, second.endDay);
  return startDay <= endDay ? { startDay, endDay } : null;
}
