import fc from 'fast-check';
import {
  getOffscreenSide,
  getSpanFrame,
  getVisibleDays,
} from '../domain/coordinates';
import { countDays, intersectSpans } from '../domain/daySpan';
import {
  calculateMountedWindow,
  getArrowSide,
  isSameWindow,
} from '../domain/mountedWindow';
import { listPeriods } from '../domain/timeAxis';
import {
  buildMetrics,
  metricsArbitrary,
  parseDay,
  parseSpan,
  positionArbitrary,
} from './fixtures';

function assertForAllWindows(check) {
  fc.assert(
    fc.property(positionArbitrary, metricsArbitrary, (position, metrics) => {
      check(calculateMountedWindow(position, metrics), position, metrics);
    }),
  );
}

describe('calculateMountedWindow', () => {
  it('contains every visible day', () => {
    assertForAllWindows((window, { centerDay }, metrics) => {
      const visibleDays = getVisibleDays(centerDay, metrics);

      expect(intersectSpans(window, visibleDays)).toEqual(visibleDays);
    });
  });

  it('contains every visible row', () => {
    assertForAllWindows((window, { topRow }, { timelineHeight, rowHeight }) => {
      expect(window.startRowIndex).toBeLessThanOrEqual(topRow);
      expect(window.endRowIndex).toBeGreaterThan(
        topRow + timelineHeight / rowHeight,
      );
    });
  });

  it('is at most 500 pt wider than the timeline', () => {
    assertForAllWindows((window, _position, { dayWidth, timelineWidth }) => {
      expect(countDays(window) * dayWidth).toBeLessThanOrEqual(
        timelineWidth + 500,
      );
    });
  });

  it('has at most 13 rows more than the timeline', () => {
    assertForAllWindows((window, _position, { timelineHeight, rowHeight }) => {
      expect(window.endRowIndex - window.startRowIndex).toBeLessThanOrEqual(
        timelineHeight / rowHeight + 13,
      );
    });
  });

  it('keeps coordinates exact to 0.01 pt in a 32-bit float, in any year', () => {
    assertForAllWindows(({ originDay }, { centerDay }, { dayWidth }) => {
      const translation = (originDay - centerDay) * dayWidth;

      expect(Math.abs(Math.fround(translation) - translation)).toBeLessThan(
        0.01,
      );
    });
  });

  it('mounts a bar from 1 March to 30 April across a viewport on 15 April', () => {
    const metrics = buildMetrics('day');
    const position = { centerDay: parseDay('2026-04-15'), topRow: 0 };
    const window = calculateMountedWindow(position, metrics);

    const mountedSpan = intersectSpans(
      parseSpan('2026-03-01', '2026-04-30'),
      window,
    );

    expect(mountedSpan).toEqual(parseSpan('2026-04-09', '2026-04-22'));
    expect(getSpanFrame(mountedSpan, 0, metrics.dayWidth).width).toBe(616);
  });
});

describe('isSameWindow', () => {
  it('agrees with a comparison of all fields', () => {
    const offsetArbitrary = fc.integer({ min: -6, max: 6 });
    fc.assert(
      fc.property(
        positionArbitrary,
        metricsArbitrary,
        offsetArbitrary,
        fc.nat(6),
        ({ centerDay, topRow }, metrics, dayOffset, rowOffset) => {
          const first = calculateMountedWindow({ centerDay, topRow }, metrics);
          const second = calculateMountedWindow(
            { centerDay: centerDay + dayOffset, topRow: topRow + rowOffset },
            metrics,
          );

          return (
            isSameWindow(first, second) ===
            (JSON.stringify(first) === JSON.stringify(second))
          );
        },
      ),
    );
  });
});

describe('getArrowSide', () => {
  it('names the side of every one-day bar that is off screen', () => {
    assertForAllWindows((window, { centerDay }, metrics) => {
      const spans = listPeriods(window, 'day', 1).filter(span =>
        getOffscreenSide(span, centerDay, metrics),
      );

      expect(spans.map(span => getArrowSide(span, window))).toEqual(
        spans.map(span => getOffscreenSide(span, centerDay, metrics)),
      );
    });
  });
});
