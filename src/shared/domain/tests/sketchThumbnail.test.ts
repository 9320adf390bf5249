import { buildSketch } from '../../../../test/factories';
import { buildSketchThumbnail } from '../sketchThumbnail';

function buildLineSketch(points) {
  return buildSketch({ strokes: [{ color: '#0F172A', width: 10, points }] });
}

describe('buildSketchThumbnail', () => {
  it('crops to the strokes and their width', () => {
    const sketch = buildLineSketch([
      [100, 200],
      [150, 220],
    ]);

    expect(buildSketchThumbnail(sketch)).toMatchObject({
      width: 60,
      height: 30,
      strokes: [
        {
          points: [
            [5, 5],
            [55, 25],
          ],
        },
      ],
    });
  });

  it('drops a point that is invisible at thumbnail size', () => {
    const sketch = buildLineSketch([
      [5, 5],
      [150, 6],
      [295, 5],
    ]);

    expect(buildSketchThumbnail(sketch).strokes[0].points).toHaveLength(2);
  });
});
