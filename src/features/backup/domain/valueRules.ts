import {
  isCalendarDate,
  type Timestamp,
} from '../../../shared/domain/calendarDate';
import { isEmailAddress } from '../../../shared/domain/emailAddresses';
import { MAX_EMAIL_COUNT } from '../../../shared/domain/limits';
import {
  countStrokePoints,
  MAX_SKETCH_POINT_COUNT,
  STROKE_WIDTHS,
  type Sketch,
  type Stroke,
} from '../../../shared/domain/sketch';

const ID_PATTERN = /^[\w-]{1,64}$/;
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;
// Far beyond any canvas, and low enough that no drawing arithmetic overflows.
const MAX_COORDINATE = 100_000;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

export function isColor(value: unknown): value is string {
  return typeof value === 'string' && COLOR_PATTERN.test(value);
}

export function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}

/** Converts an ISO 8601 instant with any UTC offset. Returns undefined for other values. */
export function parseTimestamp(value: unknown): Timestamp | undefined {
  if (
    typeof value !== 'string' ||
    !isCalendarDate(TIMESTAMP_PATTERN.exec(value)?.[1])
  ) {
    return undefined;
  }
  // Date.parse is specified only for a T before the time and a colon in the offset.
  const time = Date.parse(
    value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  );
  return Number.isNaN(time) ? undefined : new Date(time).toISOString();
}

export function isEmailList(value: unknown): value is string[] {
  return (
    Array.isArray(value) &&
    value.length <= MAX_EMAIL_COUNT &&
    new Set(value).size === value.length &&
    value.every(item => typeof item === 'string' && isEmailAddress(item))
  );
}

function isCoordinate(value: unknown): boolean {
  return typeof value === 'number' && Math.abs(value) <= MAX_COORDINATE;
}

function isCanvasLength(value: unknown): boolean {
  return isInteger(value) && value > 0 && isCoordinate(value);
}

function isPoint(value: unknown): boolean {
  return (
    Array.isArray(value) && value.length === 2 && value.every(isCoordinate)
  );
}

function isStroke(value: unknown): value is Stroke {
  return (
    isJsonObject(value) &&
    isColor(value.color) &&
    STROKE_WIDTHS.some(width => width === value.width) &&
    Array.isArray(value.points) &&
    value.points.length > 0 &&
    value.points.every(isPoint)
  );
}

export function isSketch(value: unknown): value is Sketch {
  return (
    isJsonObject(value) &&
    isCanvasLength(value.width) &&
    isCanvasLength(value.height) &&
    Array.isArray(value.strokes) &&
    value.strokes.length > 0 &&
    value.strokes.every(isStroke) &&
    countStrokePoints(value.strokes) <= MAX_SKETCH_POINT_COUNT
  );
}

export function stripUnknownSketchKeys(sketch: Sketch): Sketch {
  return {
    width: sketch.width,
    height: sketch.height,
    strokes: sketch.strokes.map(({ color, width, points }) => ({
      color,
      width,
      points,
    })),
  };
}
