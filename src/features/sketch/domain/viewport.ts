import type { Point, Sketch, Stroke } from '../../../shared/domain/sketch';
import {
  calculateStrokeBounds,
  type Bounds,
} from '../../../shared/domain/sketchThumbnail';
import { roundPoint } from './geometry';

export interface Size {
  width: number;
  height: number;
}

/** The part of a sketch that a view of `size` shows. */
export interface Viewport {
  size: Size;
  /** The sketch coordinates of the view's top left corner. */
  origin: Point;
  /** View points per sketch unit, equal on both axes. */
  scale: number;
}

/** The fraction of a view that a fitted drawing fills. */
const FILL_RATIO = 0.875;
/** Keeps a dot or a short line from being enlarged to fill a cropped view. */
const MIN_CROP_SIZE = 140;
/** Each rotation can multiply the size of a sketch, and a backup admits only a bounded one. */
const MAX_SKETCH_SIZE = 20_000;
/** Covers the rounding of a point that was drawn on the edge of the canvas. */
const EDGE_TOLERANCE = 0.1;

export function toSketchPoint(
  [x, y]: Point,
  { origin, scale }: Viewport,
): Point {
  return roundPoint([origin[0] + x / scale, origin[1] + y / scale]);
}

export function toViewBox({ size, origin, scale }: Viewport): string {
  return [...origin, size.width / scale, size.height / scale].join(' ');
}

function centerBounds(bounds: Bounds, { width, height }: Size): Bounds {
  return {
    x: bounds.x - (width - bounds.width) / 2,
    y: bounds.y - (height - bounds.height) / 2,
    width,
    height,
  };
}

/** Returns the scale at which `content` just fits into `container`. */
export function calculateFitScale(content: Size, container: Size): number {
  return Math.min(
    container.width / content.width,
    container.height / content.height,
  );
}

/** Returns the area that a cropped view shows: the strokes and a margin. */
export function calculateCropBounds(strokes: readonly Stroke[]): Bounds {
  const bounds = calculateStrokeBounds(strokes);
  return centerBounds(bounds, {
    width: Math.max(bounds.width / FILL_RATIO, MIN_CROP_SIZE),
    height: Math.max(bounds.height / FILL_RATIO, MIN_CROP_SIZE),
  });
}

function areStrokesVisible(
  strokes: readonly Stroke[],
  { size, origin, scale }: Viewport,
): boolean {
  const left = origin[0] - EDGE_TOLERANCE;
  const top = origin[1] - EDGE_TOLERANCE;
  const right = origin[0] + size.width / scale + EDGE_TOLERANCE;
  const bottom = origin[1] + size.height / scale + EDGE_TOLERANCE;
  return strokes.every(({ points }) =>
    points.every(
      ([x, y]) => x >= left && x <= right && y >= top && y <= bottom,
    ),
  );
}

/** Shows `strokes` where they were drawn if they fit, else centred and scaled down. */
export function fitCanvasViewport(
  strokes: readonly Stroke[],
  size: Size,
): Viewport {
  const unscaled: Viewport = { size, origin: [0, 0], scale: 1 };
  if (areStrokesVisible(strokes, unscaled)) {
    return unscaled;
  }
  const bounds = calculateStrokeBounds(strokes);
  const scale = Math.min(FILL_RATIO * calculateFitScale(bounds, size), 1);
  const { x, y } = centerBounds(bounds, {
    width: size.width / scale,
    height: size.height / scale,
  });
  return { size, origin: [x, y], scale };
}

/**
 * Keeps `viewport`, so that the drawing never moves under the finger. It is
 * fitted again for a new `size`, an emptied sketch or a stroke that it hides.
 */
export function updateCanvasViewport(
  viewport: Viewport,
  strokes: readonly Stroke[],
  size: Size,
): Viewport {
  const isUnscaled =
    viewport.scale === 1 && viewport.origin.every(value => value === 0);
  const isUsable =
    strokes.length === 0 ? isUnscaled : areStrokesVisible(strokes, viewport);
  return viewport.size === size && isUsable
    ? viewport
    : fitCanvasViewport(strokes, size);
}

/**
 * After a rotation the canvas shows more than the sketch's own area. Returns
 * `sketch` enlarged so that each point is within 0 to `width` and 0 to `height`.
 */
export function expandSketchToStrokes(sketch: Sketch): Sketch {
  if (
    areStrokesVisible(sketch.strokes, {
      size: sketch,
      origin: [0, 0],
      scale: 1,
    })
  ) {
    return sketch;
  }
  const bounds = calculateStrokeBounds(sketch.strokes);
  const left = Math.min(Math.floor(bounds.x), 0);
  const top = Math.min(Math.floor(bounds.y), 0);
  const width =
    Math.max(Math.ceil(bounds.x + bounds.width), sketch.width) - left;
  const height =
    Math.max(Math.ceil(bounds.y + bounds.height), sketch.height) - top;
  const scale = Math.min(MAX_SKETCH_SIZE / Math.max(width, height), 1);
  return {
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
    strokes: sketch.strokes.map(stroke => ({
      ...stroke,
      points: stroke.points.map(([x, y]) =>
        roundPoint([(x - left) * scale, (y - top) * scale]),
      ),
    })),
  };
}
