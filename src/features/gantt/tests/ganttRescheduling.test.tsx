import { screen } from '@testing-library/react-native';
import { buildMilestone, buildTask, pressButton } from '../../../../test';
import {
  DAY_WIDTH,
  dragBar,
  getBarFrame,
  getRow,
  INCLUDE_HIDDEN,
  performRowAction,
  project,
  renderGantt,
  selectBar,
  swipe,
  tapAt,
  TIMELINE,
  touchDown,
} from './ganttDriver';

const DATES = { startDate: '2026-03-11', dueDate: '2026-03-15' };
const task = buildTask({ projectId: project.id, ...DATES });

async function renderTask() {
  const { repository } = await renderGantt({ tasks: [task] });
  return { repository, readTask: () => repository.tasks.findById(task.id) };
}

function getHandlePoint(end: 'start' | 'due') {
  const { left, right, y } = getBarFrame(task);
  return { x: end === 'start' ? left - 12 : right + 12, y };
}

describe('dragging a bar', () => {
  it('moves it by whole days after a long press', async () => {
    const { readTask } = await renderTask();

    await dragBar(task, 3 * DAY_WIDTH + 4);

    expect(await readTask()).toMatchObject({
      startDate: '2026-03-14',
      dueDate: '2026-03-18',
    });
    expect(
      screen.getByText('“Order timber” moved to 14 – 18 Mar'),
    ).toBeOnTheScreen();
  });

  it('shows the new dates before the drop', async () => {
    await renderTask();
    const touch = touchDown(getBarFrame(task));

    await touch.hold();
    await touch.moveBy(-2 * DAY_WIDTH);

    expect(
      screen.getByText('9 – 13 Mar · 5 days', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });

  it('scrolls the dates while the finger rests at the edge', async () => {
    const { readTask } = await renderTask();
    const frame = getBarFrame(task);

    await dragBar(task, TIMELINE.right - frame.x);

    // The finger alone moves the bar by 11 days, to 22 March.
    expect((await readTask()).startDate > '2026-03-25').toBe(true);
  });

  it('keeps the bar under the finger while the dates scroll', async () => {
    await renderTask();
    const frame = getBarFrame(task);
    const touch = touchDown(frame);

    await touch.hold();
    await touch.moveBy(TIMELINE.right - frame.x);

    expect(Math.abs(getBarFrame(task).x - TIMELINE.right)).toBeLessThan(
      2 * DAY_WIDTH,
    );
  });

  it('is undone with Undo', async () => {
    const { readTask } = await renderTask();
    const frame = getBarFrame(task);
    await dragBar(task, 3 * DAY_WIDTH);

    await pressButton('Undo');

    expect(await readTask()).toMatchObject(DATES);
    expect(getBarFrame(task)).toEqual(frame);
  });

  it('changes nothing when the system cancels the gesture', async () => {
    const { readTask } = await renderTask();
    const frame = getBarFrame(task);
    const touch = touchDown(frame);
    await touch.hold();
    await touch.moveBy(3 * DAY_WIDTH);

    await touch.cancel();

    expect(await readTask()).toEqual(task);
    expect(getBarFrame(task)).toEqual(frame);
  });

  it('returns the bar and shows the error when the write fails', async () => {
    const { repository } = await renderTask();
    const frame = getBarFrame(task);
    repository.failNextWrite();

    await dragBar(task, 3 * DAY_WIDTH);

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(getBarFrame(task)).toEqual(frame);
  });

  it('moves a milestone without its tasks', async () => {
    const milestone = buildMilestone({ projectId: project.id, ...DATES });
    const { repository } = await renderGantt({
      milestones: [milestone],
      tasks: [{ ...task, milestoneId: milestone.id }],
    });

    await dragBar(milestone, DAY_WIDTH);

    expect(await repository.projects.findPlan(project.id)).toMatchObject({
      milestones: [{ startDate: '2026-03-12', dueDate: '2026-03-16' }],
      tasks: [DATES],
    });
  });

  it('only scrolls without a long press', async () => {
    const { readTask } = await renderTask();

    await swipe(getBarFrame(task), 3 * DAY_WIDTH);

    expect(await readTask()).toEqual(task);
  });
});

describe('the handles of a selected bar', () => {
  it('change the start date', async () => {
    const { readTask } = await renderTask();
    await selectBar(task);

    await swipe(getHandlePoint('start'), -2 * DAY_WIDTH);

    expect(await readTask()).toMatchObject({
      ...DATES,
      startDate: '2026-03-09',
    });
    expect(
      screen.getByText('“Order timber” now starts on 9 Mar'),
    ).toBeOnTheScreen();
  });

  it('change the due date', async () => {
    const { readTask } = await renderTask();
    await selectBar(task);

    await swipe(getHandlePoint('due'), 4 * DAY_WIDTH);

    expect(await readTask()).toMatchObject({ ...DATES, dueDate: '2026-03-19' });
  });

  it('stop the due date at the start date', async () => {
    const { readTask } = await renderTask();
    await selectBar(task);

    await swipe(getHandlePoint('due'), -9 * DAY_WIDTH);

    expect(await readTask()).toMatchObject({ ...DATES, dueDate: '2026-03-11' });
  });

  it('ignore a vertical swipe', async () => {
    const { readTask } = await renderTask();
    await selectBar(task);

    await swipe(getHandlePoint('due'), DAY_WIDTH, 60);

    expect(await readTask()).toEqual(task);
  });

  it('disappear after a tap on an empty part of the chart', async () => {
    await renderTask();
    await selectBar(task);
    expect(
      screen.getByTestId('gantt-due-handle', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();

    await tapAt({ x: TIMELINE.right - 10, y: getBarFrame(task).y });

    expect(screen.queryByTestId('gantt-due-handle', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('screen reader actions', () => {
  it.each([
    ['Move one day earlier', '10 Mar 2026 – 14 Mar 2026'],
    ['Move one day later', '12 Mar 2026 – 16 Mar 2026'],
    ['Start one day earlier', '10 Mar 2026 – 15 Mar 2026'],
    ['Start one day later', '12 Mar 2026 – 15 Mar 2026'],
    ['Due one day earlier', '11 Mar 2026 – 14 Mar 2026'],
    ['Due one day later', '11 Mar 2026 – 16 Mar 2026'],
  ])('"%s" gives %s', async (actionLabel, expectedDates) => {
    await renderTask();

    await performRowAction(task, actionLabel);

    expect(getRow(task)).toHaveAccessibleName(
      `Order timber, Task, ${expectedDates}, Open`,
    );
  });
});
