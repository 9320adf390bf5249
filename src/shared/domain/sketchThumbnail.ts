import simplify from 'simplify-js';
import type { Point, Sketch, Stroke } from './sketch';

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

// About half a point at the size of a list thumbnail.
const TOLERANCE_PER_UNIT_OF_SIZE = 1 / 150;

/** Returns the box around `strokes`, line widths included. `strokes` is not empty. */
export function calculateStrokeBounds(strokes: readonly Stroke[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { points, width } of strokes) {
    for (const [x, y] of points) {
      left = Math.min(left, x - width / 2);
      top = Math.min(top, y - width / 2);
      right = Math.max(right, x + width / 2);
      bottom = Math.max(bottom, y + width / 2);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns `sketch` cropped to its strokes, with only the points that a thumbnail shows. */
export function buildSketchThumbnail({ strokes }: Sketch): Sketch {
  const bounds = calculateStrokeBounds(strokes);
  const tolerance =
    Math.max(bounds.width, bounds.height) * TOLERANCE_PER_UNIT_OF_SIZE;
  return {
    width: Math.ceil(bounds.width),
    height: Math.ceil(bounds.height),
    strokes: strokes.map(stroke => ({
      ...stroke,
      points: simplify(
        stroke.points.map(([x, y]) => ({ x: x - bounds.x, y: y - bounds.y })),
        tolerance,
      ).map(({ x, y }): Point => [Math.round(x), Math.round(y)]),
    })),
  };
}
