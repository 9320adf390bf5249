import { screen } from '@testing-library/react-native';
import { buildMilestone, buildTask } from '..';
import {
  DAY_WIDTH,
  getBarFrame,
  getTodayLineX,
  project,
  queryBar,
  renderGantt,
} from '../../src/features/gantt/tests/ganttDriver';

describe('Gantt view', () => {
  const projectId = project.id;
  const milestone = buildMilestone({
    projectId,
    startDate: '2026-03-01',
    dueDate: '2026-03-10',
  });
  const task = buildTask({ projectId, title: 'Choose a rain barrel' });

  beforeEach(() => renderGantt({ milestones: [milestone], tasks: [task] }));

  it('spans the milestone bar from 1 to 10 March', () => {
    const { width, right } = getBarFrame(milestone);

    expect(width).toBe(10 * DAY_WIDTH);
    // The today line is in the middle of 11 March.
    expect(right).toBeCloseTo(getTodayLineX() - DAY_WIDTH / 2);
  });

  it('lists the task without dates under Unscheduled', () => {
    expect(
      screen.getByRole('heading', { name: 'Unscheduled' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Choose a rain barrel.*Set dates$/ }),
    ).toBeOnTheScreen();
    expect(queryBar(task)).toBeNull();
  });
});
