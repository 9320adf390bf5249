import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, typeText } from '../../../../test';
import {
  dragPointer,
  getCanvas,
  rotatePhone,
  sendGestureEvent,
  startDrag,
  tapCanvas,
} from '../../../../test/sketchActions';
import type { Point, Stroke } from '../../../shared/domain/sketch';
import {
  generateZigzag,
  LINE_A,
  LINE_B,
  openNewSketch,
  openSavedSketch,
  saveAndReadIdea,
  saveAndReadPoints,
} from './sketchTestSupport';

function buildZigzagStroke(pointCount: number): Stroke {
  return { color: '#0F172A', width: 2, points: generateZigzag(pointCount) };
}

describe('pen', () => {
  it('draws a dot for each tap', async () => {
    const { repository } = await openNewSketch();

    await tapCanvas([10, 10]);
    await tapCanvas([40, 40]);

    expect(await saveAndReadPoints(repository)).toEqual([
      [[10, 10]],
      [[40, 40]],
    ]);
  });

  it('stores the selected colour and width with the size of the canvas', async () => {
    const { repository } = await openNewSketch();
    await pressByRole('radio', 'Red');
    await pressByRole('radio', 'Thick line');

    await dragPointer('pen', LINE_A);

    expect((await saveAndReadIdea(repository)).sketch).toEqual({
      width: 390,
      height: 600,
      strokes: [{ color: '#DC2626', width: 10, points: LINE_A }],
    });
  });

  it('stores a stroke of several batches as one stroke', async () => {
    const { repository } = await openNewSketch();

    await dragPointer('pen', generateZigzag(300));

    expect(await saveAndReadPoints(repository)).toEqual([generateZigzag(300)]);
  });

  it('keeps a stroke that leaves the canvas on its edge', async () => {
    const { repository } = await openNewSketch();

    await dragPointer('pen', [
      [50, 50],
      [50, -80],
    ]);

    expect(await saveAndReadPoints(repository)).toEqual([
      [
        [50, 50],
        [50, 0],
      ],
    ]);
  });

  it('adds no point at a second finger', async () => {
    const { repository } = await openNewSketch();
    const gesture = await startDrag('pen', LINE_A);
    const secondFinger = { x: 300, y: 500, numberOfPointers: 2 };

    await sendGestureEvent(() => gesture.update(secondFinger));
    await sendGestureEvent(() => gesture.cancel(secondFinger));

    expect(await saveAndReadPoints(repository)).toEqual([LINE_A]);
  });

  it('draws nothing when two fingers land together', async () => {
    await openNewSketch();
    const gesture = await startDrag('pen', [
      [50, 50],
      [52, 54],
    ]);

    await sendGestureEvent(() => gesture.cancel({ numberOfPointers: 2 }));

    expect(getCanvas()).toHaveAccessibleName('Canvas, 0 strokes');
  });

  it('drops a stroke that the system interrupts', async () => {
    const { repository } = await openNewSketch();
    const gesture = await startDrag('pen', generateZigzag(200));

    await sendGestureEvent(() => gesture.cancel());
    await dragPointer('pen', LINE_B);

    expect(await saveAndReadPoints(repository)).toEqual([LINE_B]);
  });
});

describe('eraser and history', () => {
  async function drawBothLinesAndSelectEraser() {
    const app = await openNewSketch();
    await dragPointer('pen', LINE_A);
    await dragPointer('pen', LINE_B);
    await pressByRole('radio', 'Eraser');
    return app;
  }

  it('erases a stroke between two eraser samples', async () => {
    const { repository } = await drawBothLinesAndSelectEraser();

    await dragPointer('eraser', [
      [0, 50],
      [100, 50],
    ]);

    expect(await saveAndReadPoints(repository)).toEqual([LINE_B]);
  });

  it('restores an erased stroke in its original order', async () => {
    const { repository } = await drawBothLinesAndSelectEraser();
    await dragPointer('eraser', [
      [0, 50],
      [100, 50],
    ]);

    await pressButton('Undo');

    expect(await saveAndReadPoints(repository)).toEqual([LINE_A, LINE_B]);
  });

  it('undoes all strokes of one eraser gesture in one step', async () => {
    await drawBothLinesAndSelectEraser();
    await dragPointer('eraser', [
      [0, 50],
      [250, 50],
      [250, 300],
    ]);
    expect(getCanvas()).toHaveAccessibleName('Canvas, 0 strokes');

    await pressButton('Undo');

    expect(getCanvas()).toHaveAccessibleName('Canvas, 2 strokes');
  });

  it('undoes and redoes Clear', async () => {
    await drawBothLinesAndSelectEraser();
    await pressButton('Clear canvas');

    await pressButton('Undo');
    expect(getCanvas()).toHaveAccessibleName('Canvas, 2 strokes');

    await pressButton('Redo');
    expect(getCanvas()).toHaveAccessibleName('Canvas, 0 strokes');
  });

  it('selects the pen when a colour is chosen', async () => {
    await drawBothLinesAndSelectEraser();

    await pressByRole('radio', 'Blue');

    expect(screen.getByRole('radio', { name: 'Pen' })).toBeChecked();
  });
});

describe('point limit', () => {
  it('warns from 4,500 points', async () => {
    await openSavedSketch([buildZigzagStroke(4499)]);
    expect(screen.queryByRole('alert')).toBeNull();

    await tapCanvas([10, 10]);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This sketch is almost full.',
    );
  });

  it('reports a full sketch after the first warning was closed', async () => {
    await openSavedSketch([buildZigzagStroke(4999)]);
    await pressButton('Close');
    expect(screen.queryByRole('alert')).toBeNull();

    await tapCanvas([10, 10]);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^This sketch is full\./,
    );
  });

  it('ends a stroke at the limit while the finger is still down', async () => {
    const { repository } = await openSavedSketch([buildZigzagStroke(4990)]);

    await startDrag('pen', generateZigzag(12));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^This sketch is full\./,
    );
    expect(await saveAndReadPoints(repository)).toEqual([
      generateZigzag(4990),
      generateZigzag(10),
    ]);
  });

  it('draws again after the eraser has freed points', async () => {
    const { repository } = await openSavedSketch([buildZigzagStroke(5000)]);

    await pressByRole('radio', 'Eraser');
    await dragPointer('eraser', LINE_A);
    await pressByRole('radio', 'Pen');
    await dragPointer('pen', LINE_B);

    expect(await saveAndReadPoints(repository)).toEqual([LINE_B]);
  });
});

describe('rotation', () => {
  const circle = Array.from({ length: 61 }, (_, index): Point => [
    195 + 150 * Math.cos((index * Math.PI) / 30),
    300 + 150 * Math.sin((index * Math.PI) / 30),
  ]);

  it('keeps a circle round and whole, and keeps the title', async () => {
    const { repository } = await openNewSketch();
    await typeText('Title', 'Pond');
    await dragPointer('pen', circle);

    await rotatePhone('landscape');
    await rotatePhone('portrait');

    expect(screen.getByTestId('finished-strokes').props).toMatchObject({
      minX: 0,
      minY: 0,
      vbWidth: 390,
      vbHeight: 600,
    });
    const { title, sketch } = await saveAndReadIdea(repository);
    const radii = sketch?.strokes[0].points.map(([x, y]) =>
      Math.round(Math.hypot(x - 195, y - 300)),
    );
    expect(title).toBe('Pond');
    expect(new Set(radii)).toEqual(new Set([150]));
  });

  it('enlarges the sketch for a stroke beside its original area', async () => {
    const { repository } = await openSavedSketch([
      { color: '#0F172A', width: 2, points: [[100, 500]] },
    ]);
    await rotatePhone('landscape');

    await dragPointer('pen', [
      [0, 130],
      [844, 130],
    ]);

    expect((await saveAndReadIdea(repository)).sketch).toMatchObject({
      width: 850,
      height: 600,
      strokes: [
        { points: [[425, 500]] },
        {
          points: [
            [3, 500],
            [847, 500],
          ],
        },
      ],
    });
  });
});
