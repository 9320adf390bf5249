import fc from 'fast-check';
import {
  getDayX,
  getOffscreenSide,
  getVisibleDays,
} from '../domain/coordinates';
import { containsDay } from '../domain/daySpan';
import {
  calculateProjectSpan,
  calculateScrollBounds,
  clampPosition,
  getCenterDayForBar,
  getCenterDayForToday,
  getOpeningCenterDay,
  moveToRowsWithBars,
} from '../domain/scrollTargets';
import {
  buildMetrics,
  buildRange,
  dayArbitrary,
  metricsArbitrary,
  parseDay,
  parseSpan,
  positionArbitrary,
  spanArbitrary,
} from './fixtures';

const metrics = buildMetrics('week');

describe('calculateProjectSpan', () => {
  const itemSpan = parseSpan('2026-03-05', '2026-03-20');

  it.each([
    ['2026-03-10', '2026-03-15', parseSpan('2026-03-10', '2026-03-15')],
    ['2026-03-01', null, parseSpan('2026-03-01', '2026-03-20')],
    [null, '2026-03-31', parseSpan('2026-03-05', '2026-03-31')],
    ['2026-04-01', null, parseSpan('2026-04-01', '2026-04-01')],
    [null, null, itemSpan],
  ])(
    'completes the dates %s and %s from the items',
    (startDate, dueDate, expectedSpan) => {
      expect(
        calculateProjectSpan(buildRange(startDate, dueDate), itemSpan),
      ).toEqual(expectedSpan);
    },
  );
});

describe('getOpeningCenterDay', () => {
  const projectSpan = parseSpan('2026-01-01', '2026-12-31');

  it.each([
    ['2026-06-15', '2026-06-15'],
    ['2025-06-15', '2026-01-01'],
    ['2027-06-15', '2026-01-01'],
  ])('on %s shows %s of a project in 2026', (today, expectedDate) => {
    const centerDay = getOpeningCenterDay(
      parseDay(today),
      projectSpan,
      metrics,
    );

    expect(
      containsDay(getVisibleDays(centerDay, metrics), parseDay(expectedDate)),
    ).toBe(true);
  });

  it('starts at the left edge when the project has just begun', () => {
    const centerDay = getOpeningCenterDay(
      parseDay('2026-01-02'),
      projectSpan,
      metrics,
    );

    expect(getDayX(projectSpan.startDay, centerDay, metrics)).toBeCloseTo(12);
  });
});

describe('getCenterDayForToday', () => {
  it('shows today within the scroll bounds, for any project', () => {
    fc.assert(
      fc.property(
        dayArbitrary,
        spanArbitrary,
        metricsArbitrary,
        (today, span, anyMetrics) => {
          const todaySpan = { startDay: today, endDay: today };
          const bounds = calculateScrollBounds(
            [span, todaySpan],
            1,
            anyMetrics,
          );

          const { centerDay } = clampPosition(
            {
              centerDay: getCenterDayForToday(today, span, anyMetrics),
              topRow: 0,
            },
            bounds,
          );

          return containsDay(getVisibleDays(centerDay, anyMetrics), today);
        },
      ),
    );
  });
});

describe('calculateScrollBounds', () => {
  const spans = [parseSpan('2026-03-01', '2026-03-31')];

  it.each([
    [3, 0],
    [25, 15],
  ])(
    'lets %i rows scroll by %i in a timeline of 10',
    (rowCount, expectedMaxTopRow) => {
      expect(calculateScrollBounds(spans, rowCount, metrics).maxTopRow).toBe(
        expectedMaxTopRow,
      );
    },
  );

  it('keeps the centre date when the zoom changes', () => {
    fc.assert(
      fc.property(
        positionArbitrary,
        metricsArbitrary,
        metricsArbitrary,
        (input, before, after) => {
          const position = clampPosition(
            input,
            calculateScrollBounds(spans, 1, before),
          );

          const { centerDay } = clampPosition(
            position,
            calculateScrollBounds(spans, 1, after),
          );

          expect(getDayX(position.centerDay, centerDay, after)).toBe(
            after.timelineWidth / 2,
          );
        },
      ),
    );
  });
});

describe('off-screen arrows', () => {
  it.each([
    ['2026-03-01', '2026-04-01', 'left'],
    ['2026-03-01', '2026-04-02', null],
    ['2026-03-01', '2026-04-30', null],
    ['2026-04-27', '2026-04-30', null],
    ['2026-04-28', '2199-12-31', 'right'],
  ])(
    'for %s to %s point %s when 2 to 27 April are visible',
    (start, end, expectedSide) => {
      expect(
        getOffscreenSide(
          parseSpan(start, end),
          parseDay('2026-04-15'),
          metrics,
        ),
      ).toBe(expectedSide);
    },
  );

  it('scroll to a position that shows the start of the bar', () => {
    fc.assert(
      fc.property(spanArbitrary, metricsArbitrary, (span, anyMetrics) => {
        const centerDay = getCenterDayForBar(span, anyMetrics);

        return containsDay(
          getVisibleDays(centerDay, anyMetrics),
          span.startDay,
        );
      }),
    );
  });
});

describe('moveToRowsWithBars', () => {
  const rows = Array.from({ length: 50 }, (_, index) => ({
    kind: 'task',
    record: buildRange(`${2000 + index}-03-01`, `${2000 + index}-03-10`),
  }));

  it.each([
    ['keeps the rows when one of them has a visible bar', '2005-03-05', 0],
    ['moves to the first row with a visible bar', '2030-03-05', 30],
    ['moves to a visible bar before the centre date', '2030-03-15', 30],
    ['keeps the rows when no row has a visible bar', '2030-09-05', 0],
  ])('%s', (_name, centerDate, expectedTopRow) => {
    const position = { centerDay: parseDay(centerDate), topRow: 0 };

    expect(moveToRowsWithBars(position, rows, metrics).topRow).toBe(
      expectedTopRow,
    );
  });
});
