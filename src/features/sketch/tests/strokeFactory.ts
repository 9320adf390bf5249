import type { Point, Stroke } from '../../../shared/domain/sketch';

export function buildStroke(
  points: Point[],
  overrides: Partial<Stroke> = {},
): Stroke {
  return { color: '#0F172A', width: 2, points, ...overrides };
}

/** Returns a zigzag, of which simplification removes no point. */
export function generateZigzag(pointCount: number, top = 10): Point[] {
  return Array.from({ length: pointCount }, (_, index) => [
    10 + (300 * index) / pointCount,
    top + (index % 2) * 20,
  ]);
}
