import {
  addCalendarDays,
  fromDayNumber,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import { clamp } from '../../../shared/domain/clamp';
import { MAX_DAY, MIN_DAY, toDaySpan } from './daySpan';

/** `move` changes both dates. `start` and `due` change one end of the bar. */
export type DragMode = 'move' | 'start' | 'due';

export interface BarDrag {
  mode: DragMode;
  dayOffset: number;
}

const AUTO_SCROLL_EDGE_WIDTH = 24;

/**
 * Returns the dates after a drag, limited so that due is never before start and
 * both stay in the calendar. A moved marker keeps its empty date, and a resized
 * one gains it.
 */
export function applyBarDrag(
  { startDate, dueDate }: DateRange,
  { mode, dayOffset }: BarDrag,
): DateRange {
  const span = toDaySpan({ startDate, dueDate });
  if (span === null) {
    return { startDate, dueDate };
  }
  const { startDay, endDay } = span;
  const offset = clamp(
    dayOffset,
    mode === 'due' ? startDay - endDay : MIN_DAY - startDay,
    mode === 'start' ? endDay - startDay : MAX_DAY - endDay,
  );
  if (mode === 'move' || offset === 0) {
    return {
      startDate: startDate && addCalendarDays(startDate, offset),
      dueDate: dueDate && addCalendarDays(dueDate, offset),
    };
  }
  return {
    startDate: fromDayNumber(mode === 'start' ? startDay + offset : startDay),
    dueDate: fromDayNumber(mode === 'due' ? endDay + offset : endDay),
  };
}

export function isSameDateRange(first: DateRange, second: DateRange): boolean {
  return (
    first.startDate === second.startDate && first.dueDate === second.dueDate
  );
}

/**
 * Returns -1 or 1 while a drag pushes against the timeline's left or right edge,
 * else 0. `pointerX` is measured from the left edge, and `translationX` from the
 * start of the drag.
 */
export function getAutoScrollDirection(
  pointerX: number,
  translationX: number,
  timelineWidth: number,
): number {
  'worklet';
  if (translationX < 0 && pointerX < AUTO_SCROLL_EDGE_WIDTH) {
    return -1;
  }
  const isAtRightEdge = pointerX > timelineWidth - AUTO_SCROLL_EDGE_WIDTH;
  return translationX > 0 && isAtRightEdge ? 1 : 0;
}
