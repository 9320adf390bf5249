import fc from 'fast-check';
import {
  fromDayNumber,
  toLocalNoon,
} from '../../../shared/domain/calendarDate';
import { getSpanFrame } from '../domain/coordinates';
import { containsDay, toDaySpan } from '../domain/daySpan';
import { DAY_WIDTHS } from '../domain/metrics';
import {
  listPeriods,
  listSpansOutsideProject,
  listWeekends,
} from '../domain/timeAxis';
import { buildRange, parseDay, parseSpan, spanArbitrary } from './fixtures';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function getWeekday(day: number) {
  return toLocalNoon(fromDayNumber(day)).getDay();
}

describe('bar frames', () => {
  it.each([
    ['2026-03-01', '2026-03-10', 10],
    ['2026-03-27', '2026-03-31', 5],
    ['2026-10-23', '2026-10-27', 5],
  ])(
    'spans %s to %s over %i day columns',
    (startDate, dueDate, columnCount) => {
      const span = toDaySpan(buildRange(startDate, dueDate));

      expect(getSpanFrame(span, span.startDay, 44).width).toBe(
        columnCount * 44,
      );
      expect(listPeriods(span, 'day', MONDAY)).toHaveLength(columnCount);
    },
  );

  it('puts 1 March 2028 790 days after 1 January 2026, on the March grid line', () => {
    const originDay = parseDay('2026-01-01');
    const span = parseSpan('2028-03-01', '2028-03-05');
    const months = listPeriods(
      parseSpan('2026-01-01', '2028-03-20'),
      'month',
      MONDAY,
    );

    const barFrame = getSpanFrame(span, originDay, DAY_WIDTHS.month);
    const marchFrame = getSpanFrame(months.at(-1), originDay, DAY_WIDTHS.month);

    expect(barFrame.left).toBe(790 * DAY_WIDTHS.month);
    expect(marchFrame.left).toBe(barFrame.left);
  });
});

describe('listPeriods', () => {
  it('has no gap between the weeks at the year end', () => {
    expect(
      listPeriods(parseSpan('2026-12-28', '2027-01-04'), 'week', MONDAY),
    ).toEqual([
      parseSpan('2026-12-28', '2027-01-03'),
      parseSpan('2027-01-04', '2027-01-10'),
    ]);
  });

  it('gives February 2028 its leap day', () => {
    expect(
      listPeriods(parseSpan('2028-02-10', '2028-02-10'), 'month', MONDAY),
    ).toEqual([parseSpan('2028-02-01', '2028-02-29')]);
  });

  it('covers the days with adjacent periods', () => {
    const unitArbitrary = fc.constantFrom('day', 'week', 'month', 'year');
    fc.assert(
      fc.property(spanArbitrary, unitArbitrary, (days, unit) => {
        const periods = listPeriods(days, unit, MONDAY);

        expect(containsDay(periods[0], days.startDay)).toBe(true);
        expect(containsDay(periods.at(-1), days.endDay)).toBe(true);
        expect(periods.slice(1).map(period => period.startDay)).toEqual(
          periods.slice(0, -1).map(period => period.endDay + 1),
        );
      }),
    );
  });

  it('starts every week on firstWeekday', () => {
    fc.assert(
      fc.property(spanArbitrary, fc.nat(6), (days, firstWeekday) =>
        listPeriods(days, 'week', firstWeekday).every(
          week => getWeekday(week.startDay) === firstWeekday,
        ),
      ),
    );
  });

  it('starts every month on its first day', () => {
    fc.assert(
      fc.property(spanArbitrary, days =>
        listPeriods(days, 'month', MONDAY).every(month =>
          fromDayNumber(month.startDay).endsWith('-01'),
        ),
      ),
    );
  });
});

describe('listWeekends', () => {
  it('contains exactly the Saturdays and Sundays', () => {
    fc.assert(
      fc.property(spanArbitrary, days => {
        const weekends = listWeekends(days);

        return listPeriods(days, 'day', MONDAY).every(
          ({ startDay }) =>
            weekends.some(weekend => containsDay(weekend, startDay)) ===
            [SATURDAY, SUNDAY].includes(getWeekday(startDay)),
        );
      }),
    );
  });
});

describe('listSpansOutsideProject', () => {
  const march = parseSpan('2026-03-01', '2026-03-31');

  it('returns the days before startDate and after dueDate', () => {
    expect(
      listSpansOutsideProject(march, buildRange('2026-03-05', '2026-03-20')),
    ).toEqual([
      parseSpan('2026-03-01', '2026-03-04'),
      parseSpan('2026-03-21', '2026-03-31'),
    ]);
  });

  it('returns nothing for a project without dates', () => {
    expect(listSpansOutsideProject(march, buildRange(null, null))).toEqual([]);
  });

  it('returns all days when the project ended before them', () => {
    expect(
      listSpansOutsideProject(march, buildRange(null, '2020-01-01')),
    ).toEqual([march]);
  });
});
