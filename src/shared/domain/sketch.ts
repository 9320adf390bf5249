export const STROKE_WIDTHS = [2, 5, 10] as const;
export const MAX_SKETCH_POINT_COUNT = 5000;

export type StrokeWidth = (typeof STROKE_WIDTHS)[number];
export type Point = [x: number, y: number];

export interface Stroke {
  color: string;
  width: StrokeWidth;
  /** A stroke with one point is a dot. */
  points: Point[];
}

/** `width` and `height` are integers in the coordinate space of the points. */
export interface Sketch {
  width: number;
  height: number;
  strokes: Stroke[];
}

export function countStrokePoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.points.length, 0);
}
