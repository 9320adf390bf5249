import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { buildMilestone, buildTask, pressButton } from '../../../../test';
import { LIGHT_COLORS } from '../../../shared/ui/theme/colors';
import {
  getBarFrame,
  getRow,
  getRowCenterY,
  performRowAction,
  project,
  queryBar,
  renderGantt,
  tapAt,
} from './ganttDriver';

const projectId = project.id;
const CURRENT = { projectId, startDate: '2026-03-11', dueDate: '2026-03-15' };
const PAST = { projectId, startDate: '2026-03-05', dueDate: '2026-03-09' };

function getBarPaint(record) {
  return queryBar(record).findByType(Rect).props;
}

describe('rows', () => {
  it('tell a screen reader their title, dates and state, in plan order', async () => {
    const milestone = buildMilestone(CURRENT);
    const milestoneId = milestone.id;
    const tasks = [
      buildTask({ projectId, title: 'Buy seeds', startDate: '2026-05-02' }),
      buildTask({ ...PAST, milestoneId, title: 'Measure', done: true }),
      buildTask({ ...PAST, milestoneId, title: 'Order timber' }),
    ];

    await renderGantt({ milestones: [milestone], tasks });

    expect(
      screen
        .getAllByTestId(/^gantt-label-/)
        .map(row => row.props['aria-label']),
    ).toEqual([
      'Prepare, Milestone, 11 Mar 2026 – 15 Mar 2026, Open, Tasks done: 1 of 2',
      'Measure, Task, 5 Mar 2026 – 9 Mar 2026, Done',
      'Order timber, Task, 5 Mar 2026 – 9 Mar 2026, Overdue',
      'Without milestone',
      'Buy seeds, Task, From 2 May 2026, Open, Outside the project’s dates',
    ]);
  });

  it('draw a done task in grey', async () => {
    const task = buildTask({ ...PAST, done: true });

    await renderGantt({ tasks: [task] });

    expect(getBarPaint(task).fill).toBe(LIGHT_COLORS.ganttDoneFill);
  });

  it('outline an overdue task in red', async () => {
    const task = buildTask(PAST);

    await renderGantt({ tasks: [task] });

    expect(getBarPaint(task).stroke).toBe(LIGHT_COLORS.danger);
  });
});

describe('opening a form', () => {
  const milestone = buildMilestone(CURRENT);
  const task = buildTask({ ...CURRENT, dueDate: '2026-03-11' });

  beforeEach(() => renderGantt({ milestones: [milestone], tasks: [task] }));

  it('works with a tap on a bar', async () => {
    await tapAt(getBarFrame(milestone));

    expect(screen.getByDisplayValue('Prepare')).toBeOnTheScreen();
  });

  it('works with a tap 21 pt from the centre of a one-day bar', async () => {
    const { x, y } = getBarFrame(task);

    await tapAt({ x: x + 21, y });

    expect(screen.getByDisplayValue('Order timber')).toBeOnTheScreen();
  });

  it('works with a tap on a label', async () => {
    await tapAt({ x: 40, y: getRowCenterY(task) });

    expect(screen.getByDisplayValue('Order timber')).toBeOnTheScreen();
  });

  it('works with a screen reader', async () => {
    await performRowAction(task, 'Edit');

    expect(screen.getByDisplayValue('Order timber')).toBeOnTheScreen();
  });
});

describe('Unscheduled', () => {
  const undatedTask = buildTask({ projectId, title: 'Choose a rain barrel' });

  it('opens the form of an item', async () => {
    await renderGantt({ tasks: [buildTask(CURRENT), undatedTask] });

    await pressButton(/^Choose a rain barrel.*Set dates$/);

    expect(screen.getByDisplayValue('Choose a rain barrel')).toBeOnTheScreen();
  });

  it('expands from its title below a chart that fills the screen', async () => {
    const datedTasks = Array.from({ length: 30 }, () => buildTask(CURRENT));
    await renderGantt({ tasks: [...datedTasks, undatedTask] });
    expect(screen.queryByText('Choose a rain barrel')).not.toBeOnTheScreen();

    await pressButton(/Unscheduled/);

    expect(getRow(undatedTask)).toBeOnTheScreen();
  });

  it('replaces the chart when no item has a date', async () => {
    await renderGantt({ tasks: [undatedTask] });

    expect(screen.getByText('No dates yet')).toBeOnTheScreen();
    expect(getRow(undatedTask)).toBeOnTheScreen();
  });
});

describe('a project without items', () => {
  it('offers to add a task', async () => {
    await renderGantt({});
    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();

    await pressButton('Add task');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  it('shows the error, and the chart again after Retry', async () => {
    const task = buildTask(CURRENT);
    const { repository } = await renderGantt({ tasks: [task] });
    // A failed write makes the view read the plan again.
    repository.failNextWrite();
    repository.failReads(/FROM projects/);
    await performRowAction(task, 'Move one day later');
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();

    repository.restoreReads();
    await pressButton('Retry');

    expect(getRow(task)).toBeOnTheScreen();
  });
});
