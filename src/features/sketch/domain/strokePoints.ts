import simplify from 'simplify-js';
import { clamp } from '../../../shared/domain/clamp';
import type { Point } from '../../../shared/domain/sketch';
import { calculatePolylineLength } from './geometry';

/** Tells what followed the last sample of a batch. */
export type BatchKind = 'continued' | 'ended' | 'secondPointer' | 'cancelled';

export interface SampleBatch {
  id: number;
  kind: BatchKind;
  /** Pointer positions in canvas coordinates. */
  samples: Point[];
}

/** The number of pointer samples that are simplified together. */
export const SAMPLE_BATCH_SIZE = 128;

/** Leaves a margin for the curve's bulge and for rounding within 1 pt of the samples. */
const SIMPLIFICATION_TOLERANCE = 0.65;
/** A finger moves a little during a tap. */
const MAX_DOT_LENGTH = 1.5;
/** A shorter stroke that a second pointer ends is the start of a pinch or a resting hand. */
const MIN_INTERRUPTED_STROKE_LENGTH = 24;

function simplifySamples(samples: readonly Point[]): Point[] {
  // highQuality skips the radial pass, whose error adds to the tolerance.
  const highQuality = true;
  return simplify(
    samples.map(([x, y]) => ({ x, y })),
    SIMPLIFICATION_TOLERANCE,
    highQuality,
  ).map(({ x, y }) => [x, y]);
}

/**
 * Simplifies `samples` and appends them to `points`. A stroke arrives in
 * batches, and each batch repeats the last sample of the one before.
 */
export function appendSamples(
  points: readonly Point[],
  samples: readonly Point[],
): Point[] {
  return [...points.slice(0, -1), ...simplifySamples(samples)];
}

/** Batches shrink near the point limit, so that a stroke ends at the finger and not behind it. */
export function calculateBatchSize(remainingPointCount: number): number {
  return clamp(remainingPointCount + 1, 2, SAMPLE_BATCH_SIZE);
}

/** Returns the points to store: one for a tap, and none for an unintended line. */
export function finishStrokePoints(points: Point[], kind: BatchKind): Point[] {
  const length = calculatePolylineLength(points);
  const isUnintended =
    kind === 'cancelled' ||
    (kind === 'secondPointer' && length < MIN_INTERRUPTED_STROKE_LENGTH);
  if (isUnintended) {
    return [];
  }
  return length <= MAX_DOT_LENGTH ? points.slice(0, 1) : points;
}
