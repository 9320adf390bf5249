import fc from 'fast-check';
import {
  fromDayNumber,
  toDayNumber,
  type CalendarDate,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import { GANTT_ZOOMS, type GanttZoom } from '../../../shared/domain/settings';
import { MAX_DAY, MIN_DAY } from '../domain/daySpan';
import { calculateMetrics } from '../domain/metrics';

fc.configureGlobal({ seed: 20260311, numRuns: 200 });

export function parseDay(date: string) {
  return toDayNumber(date as CalendarDate);
}

export function parseSpan(startDate: string, endDate: string) {
  return { startDay: parseDay(startDate), endDay: parseDay(endDate) };
}

export function buildRange(startDate: string | null, dueDate: string | null) {
  return { startDate, dueDate } as DateRange;
}

/** Ten rows of 44 pt below a 52 pt header, and a 260 pt timeline beside 140 pt labels. */
export function buildMetrics(zoom: GanttZoom) {
  return calculateMetrics({ width: 400, height: 492 }, zoom, 1);
}

export const dayArbitrary = fc.integer({ min: MIN_DAY, max: MAX_DAY });

export const spanArbitrary = fc
  .tuple(dayArbitrary, fc.nat(800))
  .map(([startDay, extraDayCount]) => ({
    startDay,
    endDay: Math.min(startDay + extraDayCount, MAX_DAY),
  }));

export const rangeArbitrary = fc
  .tuple(spanArbitrary, fc.boolean(), fc.boolean())
  .map(([span, hasStart, hasDue]) => ({
    startDate: hasStart ? fromDayNumber(span.startDay) : null,
    dueDate: hasDue ? fromDayNumber(span.endDay) : null,
  }));

export const metricsArbitrary = fc
  .tuple(
    fc.record({
      width: fc.integer({ min: 320, max: 1366 }),
      height: fc.integer({ min: 200, max: 1366 }),
    }),
    fc.constantFrom(...GANTT_ZOOMS),
    fc.constantFrom(0.85, 1, 1.3, 2),
  )
  .map(([viewport, zoom, fontScale]) =>
    calculateMetrics(viewport, zoom, fontScale),
  );

export const positionArbitrary = fc.record({
  centerDay: fc
    .tuple(dayArbitrary, fc.nat(99))
    .map(([day, hundredths]) => day + hundredths / 100),
  topRow: fc.nat(300_000).map(hundredths => hundredths / 100),
});
