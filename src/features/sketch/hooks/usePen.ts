import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '../../../shared/domain/sketch';
import { buildCurvePath } from '../domain/strokePath';
import {
  appendSamples,
  calculateBatchSize,
  finishStrokePoints,
  type SampleBatch,
} from '../domain/strokePoints';
import type { Size } from '../domain/viewport';
import { usePenSamples } from './usePenSamples';

interface PenOptions {
  isEnabled: boolean;
  canvasSize: Size;
  remainingPointCount: number;
  /** Receives the simplified points in canvas coordinates. */
  onStroke: (points: Point[]) => void;
}

/**
 * Turns batches of samples into strokes, with one render per stroke. Until
 * then, `simplifiedPath` and `samplePath` together draw the active stroke.
 */
export function usePen({
  isEnabled,
  canvasSize,
  remainingPointCount,
  onStroke,
}: PenOptions) {
  const activeStrokeRef = useRef({
    points: [] as Point[],
    pathData: '',
    batchId: 0,
  });
  const [finishedBatchId, setFinishedBatchId] = useState(0);
  const simplifiedPath = useSharedValue('');
  const drawnBatchId = useSharedValue(0);
  const batchSize = useSharedValue(calculateBatchSize(remainingPointCount));

  const publishActiveStroke = useCallback(() => {
    const { points, pathData, batchId } = activeStrokeRef.current;
    simplifiedPath.set(pathData);
    drawnBatchId.set(batchId);
    batchSize.set(calculateBatchSize(remainingPointCount - points.length));
  }, [batchSize, drawnBatchId, remainingPointCount, simplifiedPath]);

  // The active stroke stays on screen until the render that adds it to the sketch.
  useEffect(publishActiveStroke, [finishedBatchId, publishActiveStroke]);

  function handleBatch({ id, kind, samples }: SampleBatch) {
    const previous = activeStrokeRef.current;
    const points = appendSamples(previous.points, samples);
    if (kind === 'continued' && points.length < remainingPointCount) {
      const newPoints = points.slice(Math.max(previous.points.length - 1, 0));
      const pathData = previous.pathData + buildCurvePath(newPoints);
      activeStrokeRef.current = { points, pathData, batchId: id };
      publishActiveStroke();
      return;
    }
    activeStrokeRef.current = { points: [], pathData: '', batchId: id };
    onStroke(finishStrokePoints(points, kind));
    setFinishedBatchId(id);
  }

  const { gesture, samplePath } = usePenSamples({
    isEnabled: isEnabled && remainingPointCount > 0,
    canvasSize,
    batchSize,
    drawnBatchId,
    onBatch: handleBatch,
  });

  return { gesture, simplifiedPath, samplePath };
}
