import {
  buildIdea,
  buildSketch,
  pressButton,
  renderApp,
} from '../../../../test';
import { rotatePhone } from '../../../../test/sketchActions';
import type { Point, Stroke } from '../../../shared/domain/sketch';
import type { Repository } from '../../../shared/ports/repository';

export const LINE_A: Point[] = [
  [50, 0],
  [50, 100],
];
export const LINE_B: Point[] = [
  [200, 200],
  [300, 200],
];

export async function openNewSketch(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('New sketch');
  await rotatePhone('portrait');
  return app;
}

export async function openSavedSketch(strokes: Stroke[]) {
  const sketch = buildSketch({ width: 390, height: 600, strokes });
  const app = await renderApp({
    records: { ideas: [buildIdea({ title: 'Greenhouse', sketch })] },
  });
  await pressButton(/^Greenhouse/);
  await pressButton('Edit');
  await rotatePhone('portrait');
  return app;
}

export async function saveAndReadIdea(repository: Repository) {
  await pressButton('Save');
  const [idea] = await repository.ideas.listAll();
  return idea;
}

/** Returns the points of each stored stroke. */
export async function saveAndReadPoints(repository: Repository) {
  const idea = await saveAndReadIdea(repository);
  return idea.sketch?.strokes.map(stroke => stroke.points);
}

/** Returns a zigzag, of which simplification removes no point. */
export function generateZigzag(pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) => [
    10 + (index % 100) * 3,
    10 + Math.floor(index / 100) * 10 + (index % 2) * 30,
  ]);
}
