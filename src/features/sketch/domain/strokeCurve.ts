import type { Point } from '../../../shared/domain/sketch';
import { calculateDistance, listSegments } from './geometry';

export interface CubicCurve {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}

const MAX_SMOOTH_TURN_ANGLE = Math.PI / 3;
/** The distance of a control point from its segment. The curve bulges by at most 3/4 of it. */
const MAX_CONTROL_OFFSET = 0.36;
const NO_HANDLE: Point = [0, 0];

function calculateDirection(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** Returns the vector from `point` to its next control point. Ends and corners have none. */
function calculateHandle(
  previous: Point | undefined,
  point: Point,
  next: Point | undefined,
): Point {
  if (!previous || !next) {
    return NO_HANDLE;
  }
  const direction = calculateDirection(previous, point);
  const change = calculateDirection(point, next) - direction;
  const turnAngle = Math.atan2(Math.sin(change), Math.cos(change));
  if (Math.abs(turnAngle) > MAX_SMOOTH_TURN_ANGLE) {
    return NO_HANDLE;
  }
  const length = Math.min(
    calculateDistance(previous, point) / 3,
    calculateDistance(point, next) / 3,
    MAX_CONTROL_OFFSET / Math.abs(Math.sin(turnAngle / 2)),
  );
  const tangent = direction + turnAngle / 2;
  return [length * Math.cos(tangent), length * Math.sin(tangent)];
}

/** Returns one curve per segment of `points`. The curves pass through every point. */
export function calculateCurves(points: readonly Point[]): CubicCurve[] {
  const handles = points.map((point, index) =>
    calculateHandle(points[index - 1], point, points[index + 1]),
  );
  return listSegments(points).map(([start, end], index) => {
    const startHandle = handles[index] ?? NO_HANDLE;
    const endHandle = handles[index + 1] ?? NO_HANDLE;
    return {
      start,
      startControl: [start[0] + startHandle[0], start[1] + startHandle[1]],
      endControl: [end[0] - endHandle[0], end[1] - endHandle[1]],
      end,
    };
  });
}
