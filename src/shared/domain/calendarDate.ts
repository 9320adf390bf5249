/** A day without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string & { readonly brand: 'CalendarDate' };

/** An instant, as an ISO 8601 string in UTC. String order is time order. */
export type Timestamp = string;

export interface DateRange {
  startDate: CalendarDate | null;
  dueDate: CalendarDate | null;
}

export const MIN_CALENDAR_DATE = '1900-01-01' as CalendarDate;
export const MAX_CALENDAR_DATE = '2199-12-31' as CalendarDate;

const MILLISECONDS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function formatCalendarDate(year: number, monthIndex: number, day: number) {
  const monthText = String(monthIndex + 1).padStart(2, '0');
  const dayText = String(day).padStart(2, '0');
  return `${year}-${monthText}-${dayText}` as CalendarDate;
}

function splitCalendarDate(
  date: CalendarDate,
): [year: number, monthIndex: number, day: number] {
  return [
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
  ];
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatCalendarDate(
    instant.getFullYear(),
    instant.getMonth(),
    instant.getDate(),
  );
}

/** Noon exists on every day, while a daylight saving change can skip midnight. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(...splitCalendarDate(date), 12);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: CalendarDate): number {
  return Date.UTC(...splitCalendarDate(date)) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  const utcMidnight = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return formatCalendarDate(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
  );
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Accepts an existing day from MIN_CALENDAR_DATE to MAX_CALENDAR_DATE. */
export function isCalendarDate(value: unknown): value is CalendarDate {
  return (
    typeof value === 'string' &&
    CALENDAR_DATE_PATTERN.test(value) &&
    value >= MIN_CALENDAR_DATE &&
    value <= MAX_CALENDAR_DATE &&
    fromDayNumber(toDayNumber(value as CalendarDate)) === value
  );
}

export function hasDate({ startDate, dueDate }: DateRange): boolean {
  return startDate !== null || dueDate !== null;
}

export function isDateRangeOrdered({ startDate, dueDate }: DateRange): boolean {
  return startDate === null || dueDate === null || startDate <= dueDate;
}
