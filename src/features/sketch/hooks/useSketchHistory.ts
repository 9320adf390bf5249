import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import type { Sketch } from '../../../shared/domain/sketch';
import {
  createSketchHistory,
  reduceSketchHistory,
} from '../domain/sketchHistory';
import { expandSketchToStrokes } from '../domain/viewport';

export type SketchHistoryController = ReturnType<typeof useSketchHistory>;

/** Edits `initialSketch`. `onChange` receives a sketch that can be stored, or null without strokes. */
export function useSketchHistory(
  initialSketch: Sketch | null,
  onChange: (sketch: Sketch | null) => void,
) {
  const [{ past, present, future }, dispatch] = useReducer(
    reduceSketchHistory,
    initialSketch,
    createSketchHistory,
  );
  const reportedSketchRef = useRef(present);

  const reportChange = useEffectEvent((sketch: Sketch) => {
    onChange(
      sketch.strokes.length === 0 ? null : expandSketchToStrokes(sketch),
    );
  });

  useEffect(() => {
    if (present !== reportedSketchRef.current) {
      reportedSketchRef.current = present;
      reportChange(present);
    }
  }, [present]);

  return {
    strokes: present.strokes,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    canClear: present.strokes.length > 0,
    dispatch,
  };
}
