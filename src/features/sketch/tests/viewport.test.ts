import {
  calculateCropBounds,
  expandSketchToStrokes,
  fitCanvasViewport,
  toSketchPoint,
  toViewBox,
  updateCanvasViewport,
} from '../domain/viewport';
import { generateCircle } from './handwritingFixture';
import { buildStroke } from './strokeFactory';

const PORTRAIT = { width: 390, height: 600 };
const LANDSCAPE = { width: 800, height: 200 };
// With its line width, the circle spans 20 to 370 and 125 to 475.
const circle = buildStroke(generateCircle([195, 300], 174));

describe('canvas viewport', () => {
  it('shows a drawing that fits where it was drawn', () => {
    expect(toViewBox(fitCanvasViewport([circle], PORTRAIT))).toBe(
      '0 0 390 600',
    );
  });

  it('scales a circle equally on both axes to fit a landscape canvas', () => {
    expect(toViewBox(fitCanvasViewport([circle], LANDSCAPE))).toBe(
      '-605 100 1600 400',
    );
  });

  it('centres a small drawing that is off the canvas, without enlarging it', () => {
    const dot = buildStroke([[100, 500]]);

    expect(toViewBox(fitCanvasViewport([dot], LANDSCAPE))).toBe(
      '-300 400 800 200',
    );
  });

  it('returns to the first viewport after two rotations', () => {
    const portrait = fitCanvasViewport([circle], PORTRAIT);
    const landscape = updateCanvasViewport(portrait, [circle], LANDSCAPE);

    expect(updateCanvasViewport(landscape, [circle], PORTRAIT)).toEqual(
      portrait,
    );
  });

  it('stays in position when a stroke reaches both corners of the canvas', () => {
    const viewport = fitCanvasViewport([circle], LANDSCAPE);
    const diagonal = buildStroke([
      toSketchPoint([0, 0], viewport),
      toSketchPoint([800, 200], viewport),
    ]);

    expect(updateCanvasViewport(viewport, [circle, diagonal], LANDSCAPE)).toBe(
      viewport,
    );
  });

  it('fits again when undo restores a stroke that is off the canvas', () => {
    const emptyViewport = fitCanvasViewport([], LANDSCAPE);

    expect(updateCanvasViewport(emptyViewport, [circle], LANDSCAPE).scale).toBe(
      0.5,
    );
  });

  it('returns to full size when the sketch is cleared', () => {
    const viewport = fitCanvasViewport([circle], LANDSCAPE);

    expect(toViewBox(updateCanvasViewport(viewport, [], LANDSCAPE))).toBe(
      '0 0 800 200',
    );
  });
});

describe('expandSketchToStrokes', () => {
  it('returns a sketch that contains its strokes unchanged', () => {
    const sketch = { ...PORTRAIT, strokes: [circle] };

    expect(expandSketchToStrokes(sketch)).toBe(sketch);
  });

  it('scales a sketch down to a size of 20,000', () => {
    const strokes = [
      buildStroke([
        [100, 100],
        [199_999, 100],
      ]),
    ];

    expect(expandSketchToStrokes({ ...PORTRAIT, strokes })).toEqual({
      width: 20_000,
      height: 60,
      strokes: [
        buildStroke([
          [10, 10],
          [19_999.9, 10],
        ]),
      ],
    });
  });

  it('enlarges the sketch and moves every stroke by the same offset', () => {
    const strokes = [
      buildStroke([[100, 100]]),
      buildStroke([
        [-49, 10],
        [499, 10],
      ]),
    ];

    expect(expandSketchToStrokes({ ...PORTRAIT, strokes })).toEqual({
      width: 550,
      height: 600,
      strokes: [
        buildStroke([[150, 100]]),
        buildStroke([
          [1, 10],
          [549, 10],
        ]),
      ],
    });
  });
});

describe('calculateCropBounds', () => {
  it('adds a margin around the strokes', () => {
    expect(calculateCropBounds([circle])).toEqual({
      x: -5,
      y: 100,
      width: 400,
      height: 400,
    });
  });

  it('keeps a minimum size around a dot', () => {
    expect(calculateCropBounds([buildStroke([[100, 100]])])).toEqual({
      x: 30,
      y: 30,
      width: 140,
      height: 140,
    });
  });
});
