import fc from 'fast-check';
import { buildTask } from '../../../../test/factories';
import { applyPlanChange } from '../../../shared/domain/planChange';
import { buildTaskMove } from '../domain/reorder';
import { calculateEdgeScrollFactor } from '../domain/reorderRows';
import { buildPlan } from './fixtures';

const projectId = 'project';

function buildTasks(positions: number[]) {
  return positions.map(position => buildTask({ projectId, position }));
}

describe('buildTaskMove', () => {
  it('rewrites only two of 3,000 tasks for a move by one row', () => {
    const tasks = buildTasks(Array.from({ length: 3000 }, (_, i) => 2 * i));

    const { after } = buildTaskMove(tasks, {
      projectId,
      itemId: tasks[10].id,
      toIndex: 9,
    });

    expect(after.tasks).toMatchObject([
      { id: tasks[10].id, position: 18 },
      { id: tasks[9].id, position: 20 },
    ]);
  });

  it('moves one task and keeps the others in order, also with equal positions', () => {
    const positionLists = fc.array(fc.nat(20), { minLength: 1 });
    fc.assert(
      fc.property(positionLists, fc.nat(), fc.nat(), (positions, from, to) => {
        const tasks = buildTasks([...positions].sort((a, b) => a - b));
        const itemId = tasks[from % tasks.length].id;
        const toIndex = to % tasks.length;

        const change = buildTaskMove(tasks, { projectId, itemId, toIndex });

        const ids = applyPlanChange(buildPlan({ tasks }), change).tasks.map(
          task => task.id,
        );
        expect(ids[toIndex]).toBe(itemId);
        expect(ids.filter(id => id !== itemId)).toEqual(
          tasks.map(task => task.id).filter(id => id !== itemId),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('calculateEdgeScrollFactor', () => {
  it.each([
    [-40, -1],
    [50, -0.5],
    [300, 0],
    [550, 0.5],
    [700, 1],
  ])('at y=%i of 600 returns %d', (pointerY, expected) => {
    expect(calculateEdgeScrollFactor(pointerY, 600)).toBe(expected);
  });
});
