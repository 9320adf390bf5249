import fc from 'fast-check';
import { findHitTarget } from '../domain/hitTest';
import {
  buildMetrics,
  dayArbitrary,
  metricsArbitrary,
  parseDay,
  parseSpan,
} from './fixtures';

const metrics = buildMetrics('week');

// 11 March starts at x = 270, and row 100 starts at y = 52.
const position = { centerDay: parseDay('2026-03-11'), topRow: 100 };
const rows = {
  startRowIndex: 100,
  selectedRowIndex: null,
  spans: [
    parseSpan('2026-03-06', '2026-03-15'),
    null,
    parseSpan('2026-01-01', '2026-01-02'),
    parseSpan('2199-01-01', '2199-01-02'),
  ],
};

describe('findHitTarget', () => {
  it.each([
    ['a label', 20, 60, { rowIndex: 100, part: 'label' }],
    ['a bar', 225, 95, { rowIndex: 100, part: 'bar' }],
    [
      'the label of a row without a bar',
      20,
      100,
      { rowIndex: 101, part: 'label' },
    ],
    ['a left arrow', 180, 150, { rowIndex: 102, part: 'arrow' }],
    ['a right arrow', 360, 200, { rowIndex: 103, part: 'arrow' }],
  ])('finds %s', (_name, x, y, expectedTarget) => {
    expect(findHitTarget({ x, y }, rows, position, metrics)).toEqual(
      expectedTarget,
    );
  });

  it.each([
    ['in the header', 270, 30],
    ['beside an unselected bar', 210, 60],
    ['in the timeline of a row without a bar', 270, 100],
    ['opposite an arrow', 390, 150],
    ['below the last row', 20, 300],
  ])('finds nothing %s', (_name, x, y) => {
    expect(findHitTarget({ x, y }, rows, position, metrics)).toBeNull();
  });

  it.each([
    [175, undefined],
    [176, 'start'],
    [219, 'start'],
    [220, 'bar'],
    [320, 'bar'],
    [321, 'due'],
    [364, 'due'],
    [365, undefined],
  ])(
    'at x = %i finds %s of a selected bar from 220 to 320',
    (x, expectedPart) => {
      const selectedRows = { ...rows, selectedRowIndex: 100 };

      expect(
        findHitTarget({ x, y: 60 }, selectedRows, position, metrics)?.part,
      ).toBe(expectedPart);
    },
  );

  it('gives a one-day bar a hit area of 44 by 44 pt', () => {
    const offsetArbitrary = fc.double({ min: -21.9, max: 21.9, noNaN: true });
    fc.assert(
      fc.property(
        dayArbitrary,
        metricsArbitrary,
        offsetArbitrary,
        offsetArbitrary,
        (day, anyMetrics, offsetX, offsetY) => {
          const { labelWidth, timelineWidth, headerHeight, rowHeight } =
            anyMetrics;
          const point = {
            x: labelWidth + timelineWidth / 2 + offsetX,
            y: headerHeight + rowHeight / 2 + offsetY,
          };
          const spans = [{ startDay: day, endDay: day }];

          const target = findHitTarget(
            point,
            { startRowIndex: 0, selectedRowIndex: 0, spans },
            { centerDay: day + 0.5, topRow: 0 },
            anyMetrics,
          );

          expect(target).toEqual({ rowIndex: 0, part: 'bar' });
        },
      ),
    );
  });
});
