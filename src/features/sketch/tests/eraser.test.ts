import { findTouchedStrokes } from '../domain/eraser';
import { buildStroke } from './strokeFactory';

const verticalLine = buildStroke([
  [50, 0],
  [50, 100],
]);

describe('findTouchedStrokes', () => {
  it('finds a stroke that lies between two eraser samples', () => {
    expect(
      findTouchedStrokes(
        [verticalLine],
        [
          [0, 50],
          [100, 50],
        ],
        10,
      ),
    ).toEqual([verticalLine]);
  });

  it('finds a stroke under a tap', () => {
    expect(
      findTouchedStrokes(
        [verticalLine],
        [
          [55, 50],
          [55, 50],
        ],
        10,
      ),
    ).toEqual([verticalLine]);
  });

  it('finds a dot beside the path', () => {
    const dot = buildStroke([[50, 58]]);

    expect(
      findTouchedStrokes(
        [dot],
        [
          [0, 50],
          [100, 50],
        ],
        10,
      ),
    ).toEqual([dot]);
  });

  it('counts the width of a stroke', () => {
    const thickLine = { ...verticalLine, width: 10 as const };

    expect(
      findTouchedStrokes(
        [verticalLine, thickLine],
        [
          [64, 0],
          [64, 100],
        ],
        10,
      ),
    ).toEqual([thickLine]);
  });

  it('ignores a path on the same line beyond the end of the stroke', () => {
    expect(
      findTouchedStrokes(
        [verticalLine],
        [
          [50, 120],
          [50, 200],
        ],
        10,
      ),
    ).toEqual([]);
  });

  it('ignores a path inside the bounding box that misses the stroke', () => {
    const diagonal = buildStroke([
      [0, 0],
      [100, 100],
    ]);

    expect(
      findTouchedStrokes(
        [diagonal],
        [
          [70, 10],
          [90, 30],
        ],
        10,
      ),
    ).toEqual([]);
  });
});
