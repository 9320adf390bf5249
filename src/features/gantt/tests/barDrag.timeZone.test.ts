import fc from 'fast-check';
import {
  isCalendarDate,
  isDateRangeOrdered,
} from '../../../shared/domain/calendarDate';
import { applyBarDrag, getAutoScrollDirection } from '../domain/barDrag';
import { countDays, toDaySpan } from '../domain/daySpan';
import { buildRange, rangeArbitrary } from './fixtures';

const dayOffsetArbitrary = fc.oneof(
  fc.integer({ min: -40, max: 40 }),
  fc.integer({ min: -200_000, max: 200_000 }),
);
const dragArbitrary = fc.record({
  mode: fc.constantFrom('move', 'start', 'due'),
  dayOffset: dayOffsetArbitrary,
});

describe('applyBarDrag', () => {
  it.each([
    ['move', 7, '2026-03-27', '2026-04-03'],
    ['start', -3, '2026-03-17', '2026-03-27'],
    ['due', 4, '2026-03-20', '2026-03-31'],
    ['start', 30, '2026-03-27', '2026-03-27'],
    ['due', -30, '2026-03-20', '2026-03-20'],
  ])(
    '%s by %i days turns 20 to 27 March into %s to %s',
    (mode, dayOffset, startDate, dueDate) => {
      expect(
        applyBarDrag(buildRange('2026-03-20', '2026-03-27'), {
          mode,
          dayOffset,
        }),
      ).toEqual({ startDate, dueDate });
    },
  );

  it('keeps the empty date of a moved marker', () => {
    expect(
      applyBarDrag(buildRange(null, '2026-03-20'), {
        mode: 'move',
        dayOffset: 2,
      }),
    ).toEqual(buildRange(null, '2026-03-22'));
  });

  it('sets both dates of a resized marker', () => {
    expect(
      applyBarDrag(buildRange(null, '2026-03-20'), {
        mode: 'start',
        dayOffset: -2,
      }),
    ).toEqual(buildRange('2026-03-18', '2026-03-20'));
  });

  it('keeps a marker that is resized inwards', () => {
    expect(
      applyBarDrag(buildRange('2026-03-20', null), {
        mode: 'due',
        dayOffset: -2,
      }),
    ).toEqual(buildRange('2026-03-20', null));
  });

  it('never puts dueDate before startDate', () => {
    fc.assert(
      fc.property(rangeArbitrary, dragArbitrary, (range, drag) =>
        isDateRangeOrdered(applyBarDrag(range, drag)),
      ),
    );
  });

  it('keeps both dates within 1900 to 2199', () => {
    fc.assert(
      fc.property(rangeArbitrary, dragArbitrary, (range, drag) =>
        Object.values(applyBarDrag(range, drag)).every(
          date => date === null || isCalendarDate(date),
        ),
      ),
    );
  });

  it('keeps the day count of a moved bar', () => {
    fc.assert(
      fc.property(rangeArbitrary, dayOffsetArbitrary, (range, dayOffset) => {
        fc.pre(toDaySpan(range) !== null);

        const movedRange = applyBarDrag(range, { mode: 'move', dayOffset });

        expect(countDays(toDaySpan(movedRange))).toBe(
          countDays(toDaySpan(range)),
        );
      }),
    );
  });
});

describe('getAutoScrollDirection', () => {
  it.each([
    [10, -50, -1],
    [250, 50, 1],
    [130, 50, 0],
    [10, 5, 0],
    [250, -5, 0],
  ])(
    'at x = %i of 260 after a translation of %i is %i',
    (pointerX, translationX, expectedDirection) => {
      expect(getAutoScrollDirection(pointerX, translationX, 260)).toBe(
        expectedDirection,
      );
    },
  );
});
