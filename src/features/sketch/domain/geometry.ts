import { clamp } from '../../../shared/domain/clamp';
import type { Point } from '../../../shared/domain/sketch';

export type Segment = [start: Point, end: Point];

export function calculateDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function clampPoint([x, y]: Point, maxX: number, maxY: number): Point {
  'worklet';
  return [clamp(x, 0, maxX), clamp(y, 0, maxY)];
}

/** One decimal is finer than a pixel and keeps the stored JSON short. */
export function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 10) / 10, Math.round(y * 10) / 10];
}

/** Returns the segments of a polyline. A single point gives one of length 0. */
export function listSegments(points: readonly Point[]): Segment[] {
  const segmentCount = Math.max(points.length - 1, 1);
  return points
    .slice(0, segmentCount)
    .map((start, index) => [start, points[index + 1] ?? start]);
}

export function calculatePolylineLength(points: readonly Point[]): number {
  return listSegments(points).reduce(
    (length, [start, end]) => length + calculateDistance(start, end),
    0,
  );
}

export function calculateDistanceToSegment(
  point: Point,
  [start, end]: Segment,
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return calculateDistance(point, start);
  }
  const dotProduct =
    (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const ratio = clamp(dotProduct / squaredLength, 0, 1);
  return calculateDistance(point, [
    start[0] + ratio * deltaX,
    start[1] + ratio * deltaY,
  ]);
}

/** The sign tells on which side of the segment's line `point` lies. */
function calculateCrossProduct([start, end]: Segment, point: Point): number {
  return (
    (end[0] - start[0]) * (point[1] - start[1]) -
    (end[1] - start[1]) * (point[0] - start[0])
  );
}

function isCrossingLine([start, end]: Segment, line: Segment): boolean {
  return (
    calculateCrossProduct(line, start) * calculateCrossProduct(line, end) < 0
  );
}

export function calculateSegmentDistance(
  first: Segment,
  second: Segment,
): number {
  if (isCrossingLine(first, second) && isCrossingLine(second, first)) {
    return 0;
  }
  return Math.min(
    calculateDistanceToSegment(first[0], second),
    calculateDistanceToSegment(first[1], second),
    calculateDistanceToSegment(second[0], first),
    calculateDistanceToSegment(second[1], first),
  );
}
