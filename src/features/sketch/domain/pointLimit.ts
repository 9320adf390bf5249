import { LIMIT_WARNING_RATIO } from '../../../shared/domain/limits';
import {
  countStrokePoints,
  MAX_SKETCH_POINT_COUNT,
  type Stroke,
} from '../../../shared/domain/sketch';

export type SketchCapacity = 'available' | 'almostFull' | 'full';

export function countRemainingPoints(strokes: readonly Stroke[]): number {
  return Math.max(MAX_SKETCH_POINT_COUNT - countStrokePoints(strokes), 0);
}

export function getSketchCapacity(strokes: readonly Stroke[]): SketchCapacity {
  const usedRatio = countStrokePoints(strokes) / MAX_SKETCH_POINT_COUNT;
  if (usedRatio >= 1) {
    return 'full';
  }
  return usedRatio >= LIMIT_WARNING_RATIO ? 'almostFull' : 'available';
}
