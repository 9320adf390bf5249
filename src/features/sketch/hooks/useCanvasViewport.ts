import { useState } from 'react';
import type { Stroke } from '../../../shared/domain/sketch';
import {
  fitCanvasViewport,
  updateCanvasViewport,
  type Size,
} from '../domain/viewport';

export function useCanvasViewport(strokes: readonly Stroke[], size: Size) {
  const [previousViewport, setPreviousViewport] = useState(() =>
    fitCanvasViewport(strokes, size),
  );
  const viewport = updateCanvasViewport(previousViewport, strokes, size);
  if (viewport !== previousViewport) {
    setPreviousViewport(viewport);
  }
  return viewport;
}
