import type { Sketch, Stroke } from '../../../shared/domain/sketch';
import { countRemainingPoints } from './pointLimit';
import type { Size } from './viewport';

/** The sketches share their stroke objects, so a step costs one array. */
export interface SketchHistory {
  past: Sketch[];
  present: Sketch;
  future: Sketch[];
}

export type SketchAction =
  | { type: 'draw'; stroke: Stroke; canvasSize: Size }
  | { type: 'erase'; strokes: readonly Stroke[] }
  | { type: 'clear' | 'undo' | 'redo' };

const MAX_UNDO_STEP_COUNT = 200;

export function createSketchHistory(sketch: Sketch | null): SketchHistory {
  return {
    past: [],
    present: sketch ?? { width: 0, height: 0, strokes: [] },
    future: [],
  };
}

function pushSketch(
  { past, present }: SketchHistory,
  sketch: Sketch,
): SketchHistory {
  return {
    past: [...past, present].slice(-MAX_UNDO_STEP_COUNT),
    present: sketch,
    future: [],
  };
}

/** Cuts `stroke` at the point limit. The first stroke sets the sketch's size. */
function addStroke(
  history: SketchHistory,
  stroke: Stroke,
  canvasSize: Size,
): SketchHistory {
  const { strokes } = history.present;
  const points = stroke.points.slice(0, countRemainingPoints(strokes));
  if (points.length === 0) {
    return history;
  }
  const { width, height } = strokes.length === 0 ? canvasSize : history.present;
  return pushSketch(history, {
    width: Math.ceil(width),
    height: Math.ceil(height),
    strokes: [...strokes, { ...stroke, points }],
  });
}

function removeStrokes(
  history: SketchHistory,
  removedStrokes: readonly Stroke[],
): SketchHistory {
  const { present } = history;
  const removedSet = new Set(removedStrokes);
  const strokes = present.strokes.filter(stroke => !removedSet.has(stroke));
  return strokes.length === present.strokes.length
    ? history
    : pushSketch(history, { ...present, strokes });
}

function undoStep(history: SketchHistory): SketchHistory {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  return previous
    ? {
        past: past.slice(0, -1),
        present: previous,
        future: [present, ...future],
      }
    : history;
}

function redoStep(history: SketchHistory): SketchHistory {
  const [next, ...future] = history.future;
  return next
    ? { past: [...history.past, history.present], present: next, future }
    : history;
}

/** An action that changes nothing returns `history` itself and adds no undo step. */
export function reduceSketchHistory(
  history: SketchHistory,
  action: SketchAction,
): SketchHistory {
  switch (action.type) {
    case 'draw':
      return addStroke(history, action.stroke, action.canvasSize);
    case 'erase':
      return removeStrokes(history, action.strokes);
    case 'clear':
      return removeStrokes(history, history.present.strokes);
    case 'undo':
      return undoStep(history);
    case 'redo':
      return redoStep(history);
  }
}
