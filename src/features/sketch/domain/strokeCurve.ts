import type { Point } from '../../../shared/domain/sketch';
import { calculateDistance, listSegments, type Segment } from './geometry';

export interface CubicCurve {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}

/** A sharper turn is drawn as a corner. */
const MAX_SMOOTH_TURN_ANGLE = Math.PI / 3;
/** How far a control point can lie from its segment. The curve bulges by 3/4 of that. */
const MAX_CONTROL_OFFSET = 0.36;
/** On a short arc the pointer took the same side as the curve, which can bulge further. */
const MAX_ARC_CONTROL_OFFSET = 0.9;
const MAX_ARC_LENGTH = 20;

function calculateDirection([start, end]: Segment): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/**
 * Returns the angle between `segment` and the tangent at its start, which
 * follows the circle through `neighbor` and both ends of `segment`.
 */
function calculateTangentAngle(
  neighbor: Point | undefined,
  segment: Segment,
): number {
  if (!neighbor) {
    return 0;
  }
  const incoming: Segment = [neighbor, segment[0]];
  const change = calculateDirection(incoming) - calculateDirection(segment);
  const turnAngle = Math.atan2(Math.sin(change), Math.cos(change));
  const length = calculateDistance(...segment);
  if (length === 0 || Math.abs(turnAngle) > MAX_SMOOTH_TURN_ANGLE) {
    return 0;
  }
  return (turnAngle * length) / (length + calculateDistance(...incoming));
}

/** Returns the control point at the start of `segment`. */
function calculateControlPoint(
  segment: Segment,
  tangentAngle: number,
  maxOffset: number,
): Point {
  const [x, y] = segment[0];
  const direction = calculateDirection(segment) + tangentAngle;
  const distance = Math.min(
    calculateDistance(...segment) / 3,
    maxOffset / Math.abs(Math.sin(tangentAngle)),
  );
  return [
    x + distance * Math.cos(direction),
    y + distance * Math.sin(direction),
  ];
}

/** Returns one curve per segment of `points`. The curves pass through every point. */
export function calculateCurves(points: readonly Point[]): CubicCurve[] {
  return listSegments(points).map(([start, end], index) => {
    const startAngle = calculateTangentAngle(points[index - 1], [start, end]);
    const endAngle = calculateTangentAngle(points[index + 2], [end, start]);
    const isShortArc =
      startAngle * endAngle < 0 &&
      calculateDistance(start, end) <= MAX_ARC_LENGTH;
    const maxOffset = isShortArc ? MAX_ARC_CONTROL_OFFSET : MAX_CONTROL_OFFSET;
    return {
      start,
      startControl: calculateControlPoint([start, end], startAngle, maxOffset),
      endControl: calculateControlPoint([end, start], endAngle, maxOffset),
      end,
    };
  });
}
