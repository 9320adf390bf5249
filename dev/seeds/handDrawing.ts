import type {
  Point,
  Sketch,
  Stroke,
  StrokeWidth,
} from '../../src/shared/domain/sketch';
import type { Random } from './random';

/** A stroke before wobble. `path` is pairs of coordinates: `x,y x,y`. */
export type Shape = [color: string, path: string, width?: StrokeWidth];

// A path with more corners is drawn as a smooth curve.
const MAX_POLYLINE_CORNER_COUNT = 5;
const SAMPLE_SPACING = 12;
const CORNER_JITTER = 1.5;
const MAX_BOW_PER_UNIT_OF_LENGTH = 0.035;

export function traceRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
) {
  const [right, bottom] = [x + width, y + height];
  return `${x},${y} ${right},${y} ${right},${bottom} ${x},${bottom} ${x},${y}`;
}

/** The radius drifts and the end overlaps the start, as in a circle drawn by hand. */
export function traceCircle(x: number, y: number, radius: number) {
  return Array.from({ length: 20 }, (_, index) => {
    const angle = (index * Math.PI) / 9;
    const distance = radius * (0.96 + index / 250 + Math.sin(2 * angle) / 30);
    return `${x + distance * Math.cos(angle)},${y + distance * Math.sin(angle)}`;
  }).join(' ');
}

/** Samples a slightly bowed line, without its start point. */
function sampleSegment(start: Point, end: Point, random: Random): Point[] {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const sampleCount = Math.ceil(Math.hypot(deltaX, deltaY) / SAMPLE_SPACING);
  const bow = (2 * random.nextFraction() - 1) * MAX_BOW_PER_UNIT_OF_LENGTH;
  return Array.from({ length: sampleCount }, (_, index) => {
    const progress = (index + 1) / sampleCount;
    const offset = bow * Math.sin(Math.PI * progress ** 1.3);
    return [
      start[0] + deltaX * progress - deltaY * offset,
      start[1] + deltaY * progress + deltaX * offset,
    ];
  });
}

/** One pass of Chaikin's corner cutting. */
function cutCorners(corners: Point[]): Point[] {
  return corners.flatMap(([x, y], index): Point[] => {
    const neighbours = [corners[index - 1], corners[index + 1]];
    return neighbours.map(neighbour =>
      neighbour
        ? [(3 * x + neighbour[0]) / 4, (3 * y + neighbour[1]) / 4]
        : [x, y],
    );
  });
}

function samplePolyline(corners: Point[], random: Random): Point[] {
  const addJitter = (value: number) =>
    value + CORNER_JITTER * (2 * random.nextFraction() - 1);
  return corners
    .map(([x, y]): Point => [addJitter(x), addJitter(y)])
    .flatMap((corner, index, jitteredCorners) => {
      const start = jitteredCorners[index - 1];
      return start ? sampleSegment(start, corner, random) : [corner];
    });
}

function drawStroke([color, path, width = 5]: Shape, random: Random): Stroke {
  const corners = path
    .split(' ')
    .map(pair => pair.split(',').map(Number) as Point);
  const points =
    corners.length > MAX_POLYLINE_CORNER_COUNT
      ? cutCorners(cutCorners(corners))
      : samplePolyline(corners, random);
  const roundCoordinate = (value: number) => Math.round(value * 10) / 10;
  return {
    color,
    width,
    points: points.map(([x, y]) => [roundCoordinate(x), roundCoordinate(y)]),
  };
}

export function drawSketch(shapes: readonly Shape[], random: Random): Sketch {
  const strokes = shapes.map(shape => drawStroke(shape, random));
  return { width: 390, height: 520, strokes };
}
