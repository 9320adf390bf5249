import fc from 'fast-check';
import type { Point } from '../../../shared/domain/sketch';
import {
  calculateDistanceToSegment,
  listSegments,
  roundPoint,
} from '../domain/geometry';
import { calculateCurves } from '../domain/strokeCurve';
import { buildCurvePath, groupStrokes } from '../domain/strokePath';
import {
  appendSamples,
  finishStrokePoints,
  SAMPLE_BATCH_SIZE,
} from '../domain/strokePoints';
import { generateCircle, generateHandwriting } from './handwritingFixture';
import { buildStroke } from './strokeFactory';

const MAX_DEVIATION = 1;

/** Simplifies `samples` in overlapping batches, as the canvas does. */
function recordStroke(samples: Point[]) {
  let points: Point[] = [];
  for (let index = 0; index < samples.length; index += SAMPLE_BATCH_SIZE - 1) {
    points = appendSamples(
      points,
      samples.slice(index, index + SAMPLE_BATCH_SIZE),
    );
  }
  return points.map(roundPoint);
}

function flattenCurves(points: Point[]): Point[] {
  return calculateCurves(points).flatMap(
    ({ start, startControl, endControl, end }) =>
      [0, 0.125, 0.25, 0.5, 0.75, 0.875, 1].map((t): Point => {
        const evaluateAxis = (axis: 0 | 1) =>
          (1 - t) ** 3 * start[axis] +
          3 * (1 - t) ** 2 * t * startControl[axis] +
          3 * (1 - t) * t ** 2 * endControl[axis] +
          t ** 3 * end[axis];
        return [evaluateAxis(0), evaluateAxis(1)];
      }),
  );
}

/** Both lists follow the same path, so each search starts at the previous match. */
function findDistantPoints(points: Point[], polyline: Point[]) {
  const segments = listSegments(polyline);
  let matchIndex = 0;
  return points.filter(point => {
    for (let offset = 0; offset < segments.length; offset += 1) {
      const index = (matchIndex + offset) % segments.length;
      if (calculateDistanceToSegment(point, segments[index]) <= MAX_DEVIATION) {
        matchIndex = index;
        return false;
      }
    }
    return true;
  });
}

function expectCurveNearSamples(samples: Point[]) {
  const curve = flattenCurves(recordStroke(samples));

  expect(findDistantPoints(samples, curve)).toEqual([]);
  expect(findDistantPoints(curve, samples)).toEqual([]);
}

describe('stroke simplification', () => {
  it.each([1, 2, 3])(
    'fits two minutes of handwriting in 5,000 points (seed %i)',
    seed => {
      const points = generateHandwriting(120, seed).flatMap(recordStroke);

      expect(points.length).toBeLessThan(5000);
    },
  );

  it('keeps only the ends of a straight line', () => {
    expect(
      appendSamples(
        [],
        [
          [0, 0],
          [10, 0.2],
          [20, 0],
        ],
      ),
    ).toEqual([
      [0, 0],
      [20, 0],
    ]);
  });

  it('stores the sample that two batches share once', () => {
    const points = appendSamples(
      [
        [0, 0],
        [20, 0],
      ],
      [
        [20, 0],
        [20, 30],
      ],
    );

    expect(points).toEqual([
      [0, 0],
      [20, 0],
      [20, 30],
    ]);
  });

  it('reduces a tap that moved 1 pt to a dot', () => {
    expect(
      finishStrokePoints(
        [
          [10, 10],
          [11, 10],
        ],
        'ended',
      ),
    ).toEqual([[10, 10]]);
  });

  it('keeps a dash of 3 pt', () => {
    expect(
      finishStrokePoints(
        [
          [10, 10],
          [13, 10],
        ],
        'ended',
      ),
    ).toHaveLength(2);
  });
});

describe('stroke curve', () => {
  it('stays within 1 pt of two minutes of handwriting', () => {
    generateHandwriting(120, 1).forEach(expectCurveNearSamples);
  });

  it('stays within 1 pt of a path with arbitrary speeds and turns', () => {
    const step = fc.record({
      length: fc.integer({ min: 1, max: 60 }),
      turnDegrees: fc.oneof(
        fc.integer({ min: -8, max: 8 }),
        fc.integer({ min: -90, max: 90 }),
      ),
    });

    fc.assert(
      fc.property(
        fc.array(step, { minLength: 2, maxLength: 60, size: 'max' }),
        steps => {
          let [x, y, angle] = [0, 0, 0];
          const samples = steps.map(({ length, turnDegrees }): Point => {
            angle += (turnDegrees * Math.PI) / 180;
            x += length * Math.cos(angle);
            y += length * Math.sin(angle);
            return [x, y];
          });
          expectCurveNearSamples(samples);
        },
      ),
      { seed: 1 },
    );
  });

  it.each([10, 26, 70])(
    'draws a circle of radius %i without flat sides',
    radius => {
      const curve = flattenCurves(recordStroke(generateCircle([0, 0], radius)));
      // The first and the last segment have only one neighbour to follow.
      const radii = curve.slice(7, -7).map(([x, y]) => Math.hypot(x, y));

      expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.2);
    },
  );

  it('keeps a right angle sharp', () => {
    expect(
      buildCurvePath([
        [0, 0],
        [30, 0],
        [30, 30],
      ]),
    ).toBe('M0 0C10 0 20 0 30 0C30 10 30 20 30 30');
  });

  it('passes through a gentle bend with one tangent', () => {
    expect(
      buildCurvePath([
        [0, 0],
        [9, 1],
        [18, 0],
      ]),
    ).toBe('M0 0C3 0.33 5.98 1 9 1C12.02 1 15 0.33 18 0');
  });

  it('draws a single point as a dot', () => {
    expect(buildCurvePath([[10, 10]])).toBe('M10 10l0.01 0');
  });
});

describe('groupStrokes', () => {
  it('keeps the drawing order of strokes with different styles', () => {
    const groups = groupStrokes([
      buildStroke([[10, 10]]),
      buildStroke([[10, 10]]),
      buildStroke([[10, 10]], { color: '#DC2626' }),
      buildStroke([[10, 10]]),
      buildStroke([[10, 10]], { width: 10 }),
    ]);

    expect(groups).toMatchObject([
      { color: '#0F172A', width: 2, pointCount: 2 },
      { color: '#DC2626', width: 2, pointCount: 1 },
      { color: '#0F172A', width: 2, pointCount: 1 },
      { color: '#0F172A', width: 10, pointCount: 1 },
    ]);
  });

  it('draws 5,000 dots as 20 paths', () => {
    const dots = Array.from({ length: 5000 }, () => buildStroke([[10, 10]]));

    expect(groupStrokes(dots)).toHaveLength(20);
  });
});
