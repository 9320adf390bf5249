import {
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  toLocalNoon,
} from '../../domain/calendarDate';

/** Computed on each call, because the device's time zone can change. */
export function getCalendarBounds() {
  return {
    minimumDate: toLocalNoon(MIN_CALENDAR_DATE),
    maximumDate: toLocalNoon(MAX_CALENDAR_DATE),
  };
}
