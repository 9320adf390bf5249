import type { Stroke } from '../../../shared/domain/sketch';
import { getSketchCapacity } from '../domain/pointLimit';
import {
  createSketchHistory,
  reduceSketchHistory,
  type SketchAction,
} from '../domain/sketchHistory';
import { buildStroke, generateZigzag } from './strokeFactory';

const strokeA = buildStroke([[10, 10]]);
const strokeB = buildStroke([[40, 40]]);
const UNDO: SketchAction = { type: 'undo' };
const REDO: SketchAction = { type: 'redo' };
const CLEAR: SketchAction = { type: 'clear' };

function drawStroke(
  stroke: Stroke,
  canvasSize = { width: 390, height: 600 },
): SketchAction {
  return { type: 'draw', stroke, canvasSize };
}

function applyActions(...actions: SketchAction[]) {
  return actions.reduce(reduceSketchHistory, createSketchHistory(null));
}

describe('sketch history', () => {
  it('restores an erased stroke at its original index', () => {
    const history = applyActions(drawStroke(strokeA), drawStroke(strokeB));
    const erase: SketchAction = {
      type: 'erase',
      strokes: history.present.strokes.slice(0, 1),
    };

    const erased = reduceSketchHistory(history, erase);

    expect(erased.present.strokes).toEqual([strokeB]);
    expect(reduceSketchHistory(erased, UNDO).present.strokes).toEqual([
      strokeA,
      strokeB,
    ]);
  });

  it('undoes a clear', () => {
    const history = applyActions(
      drawStroke(strokeA),
      drawStroke(strokeB),
      CLEAR,
      UNDO,
    );

    expect(history.present.strokes).toEqual([strokeA, strokeB]);
  });

  it('redoes the undone steps in order', () => {
    const history = applyActions(
      drawStroke(strokeA),
      drawStroke(strokeB),
      UNDO,
      UNDO,
      REDO,
    );

    expect(history.present.strokes).toEqual([strokeA]);
  });

  it('drops the redo steps at a new stroke', () => {
    const history = applyActions(
      drawStroke(strokeA),
      UNDO,
      drawStroke(strokeB),
      REDO,
    );

    expect(history.present.strokes).toEqual([strokeB]);
  });

  it.each<SketchAction>([UNDO, REDO, CLEAR, { type: 'erase', strokes: [] }])(
    'adds no step when $type changes nothing',
    action => {
      expect(applyActions(action)).toEqual(createSketchHistory(null));
    },
  );

  it('takes an integer size from the canvas of the first stroke', () => {
    const history = applyActions(
      drawStroke(strokeA, { width: 392.7, height: 600 }),
      drawStroke(strokeB, { width: 800, height: 240 }),
    );

    expect(history.present).toMatchObject({ width: 393, height: 600 });
  });
});

describe('point limit', () => {
  it('ends the stroke that reaches 5,000 points and keeps the earlier strokes', () => {
    const firstStroke = buildStroke(generateZigzag(4998));
    const lastStroke = buildStroke([
      [1, 1],
      [2, 9],
      [3, 1],
      [4, 9],
    ]);

    const history = applyActions(
      drawStroke(firstStroke),
      drawStroke(lastStroke),
    );

    expect(history.present.strokes).toEqual([
      firstStroke,
      buildStroke([
        [1, 1],
        [2, 9],
      ]),
    ]);
  });

  it('adds no stroke to a full sketch', () => {
    const history = applyActions(drawStroke(buildStroke(generateZigzag(5000))));

    expect(reduceSketchHistory(history, drawStroke(strokeA))).toBe(history);
  });

  it.each([
    [4499, 'available'],
    [4500, 'almostFull'],
    [4999, 'almostFull'],
    [5000, 'full'],
  ])('reports %i points as %s', (pointCount, expected) => {
    expect(getSketchCapacity([buildStroke(generateZigzag(pointCount))])).toBe(
      expected,
    );
  });
});
