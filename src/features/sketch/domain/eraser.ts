import type { Stroke } from '../../../shared/domain/sketch';
import { calculateSegmentDistance, type Segment } from './geometry';

/** In canvas points. */
export const ERASER_RADIUS = 10;

function isApartOnAxis(
  first: Segment,
  second: Segment,
  gap: number,
  axis: 0 | 1,
): boolean {
  const firstMin = Math.min(first[0][axis], first[1][axis]);
  const firstMax = Math.max(first[0][axis], first[1][axis]);
  const secondMin = Math.min(second[0][axis], second[1][axis]);
  const secondMax = Math.max(second[0][axis], second[1][axis]);
  return secondMin - firstMax > gap || firstMin - secondMax > gap;
}

/** A cheap test that rules out most segments before their distance is calculated. */
function areBoxesApart(first: Segment, second: Segment, gap: number): boolean {
  return (
    isApartOnAxis(first, second, gap, 0) || isApartOnAxis(first, second, gap, 1)
  );
}

/** Returns the strokes that an eraser of `radius` touches as it moves along `path`. */
export function findTouchedStrokes(
  strokes: readonly Stroke[],
  path: Segment,
  radius: number,
): Stroke[] {
  return strokes.filter(({ points, width }) => {
    const maxDistance = radius + width / 2;
    return points.some((point, index) => {
      const segment: Segment = [point, points[index + 1] ?? point];
      return (
        !areBoxesApart(segment, path, maxDistance) &&
        calculateSegmentDistance(segment, path) <= maxDistance
      );
    });
  });
}
