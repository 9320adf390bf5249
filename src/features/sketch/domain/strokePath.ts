import type { Point, Stroke } from '../../../shared/domain/sketch';
import { calculateCurves } from './strokeCurve';

/** Consecutive strokes of one colour and width, as the data of one SVG path. */
export interface StrokeGroup extends Pick<Stroke, 'color' | 'width'> {
  pathData: string;
  pointCount: number;
}

/** Bounds the path data that is parsed again when a stroke joins the last group. */
const GROUP_POINT_COUNT = 250;
/** A round cap on a very short line is a dot. Not every renderer caps a line of length 0. */
const DOT_COMMAND = 'l0.01 0';

const pathDataByStroke = new WeakMap<Stroke, string>();

function formatPoint([x, y]: Point): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns SVG path data that joins `points` with straight lines. */
export function buildPolylinePath(points: readonly Point[]): string {
  'worklet';
  if (points.length === 0) {
    return '';
  }
  return `M${points.map(formatPoint).join('L')}${DOT_COMMAND}`;
}

/** Returns SVG path data for a smooth curve through `points`. */
export function buildCurvePath(points: readonly Point[]): string {
  if (points.length < 3) {
    return buildPolylinePath(points);
  }
  return calculateCurves(points)
    .map(({ start, startControl, endControl, end }, index) => {
      const moveCommand = index === 0 ? `M${formatPoint(start)}` : '';
      const coordinates = [startControl, endControl, end].map(formatPoint);
      return `${moveCommand}C${coordinates.join(' ')}`;
    })
    .join('');
}

function getStrokePath(stroke: Stroke): string {
  const pathData =
    pathDataByStroke.get(stroke) ?? buildCurvePath(stroke.points);
  pathDataByStroke.set(stroke, pathData);
  return pathData;
}

/** Each path is a native view, so a sketch of 1,000 strokes is drawn as a few groups. */
export function groupStrokes(strokes: readonly Stroke[]): StrokeGroup[] {
  const groups: StrokeGroup[] = [];
  for (const stroke of strokes) {
    const { color, width, points } = stroke;
    let group = groups[groups.length - 1];
    if (
      group?.color !== color ||
      group.width !== width ||
      group.pointCount >= GROUP_POINT_COUNT
    ) {
      group = { color, width, pathData: '', pointCount: 0 };
      groups.push(group);
    }
    group.pathData += getStrokePath(stroke);
    group.pointCount += points.length;
  }
  return groups;
}
