import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import {
  buildTask,
  createFakeServices,
  pressButton,
  pressByRole,
} from '../../../../test';
import {
  getBarFrame,
  getRow,
  getRowCenterY,
  getTodayLineX,
  INCLUDE_HIDDEN,
  openGantt,
  performRowAction,
  project,
  queryBar,
  renderGantt,
  ROW_HEIGHT,
  swipe,
  tapAt,
  TIMELINE,
  touchDown,
} from './ganttDriver';

const MARCH = {
  projectId: project.id,
  startDate: '2026-03-10',
  dueDate: '2026-03-13',
};
const task = buildTask(MARCH);
const EMPTY_POINT = { x: 360, y: 70 };

function buildTasks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ ...MARCH, title: `Task ${index}` }),
  );
}

function expectOnTimeline(x: number) {
  expect(x).toBeGreaterThan(TIMELINE.left);
  expect(x).toBeLessThan(TIMELINE.right);
}

describe('the opening position', () => {
  it('shows today when it is inside the project', async () => {
    await renderGantt({ tasks: [task] });

    expectOnTimeline(getTodayLineX());
  });

  it('shows the project when today is outside it', async () => {
    const services = await createFakeServices();
    services.clock.setNow(new Date(2028, 0, 1));

    await renderGantt({ tasks: [task] }, services);

    expectOnTimeline(getBarFrame(task).x);
  });
});

describe('scrolling', () => {
  it('moves the bars on both axes', async () => {
    const tasks = buildTasks(40);
    await renderGantt({ tasks });
    const { x, y } = getBarFrame(tasks[5]);

    await swipe(EMPTY_POINT, -50, -ROW_HEIGHT);

    expect(getBarFrame(tasks[5]).x).toBeCloseTo(x - 50);
    expect(getBarFrame(tasks[5]).y).toBeCloseTo(y - ROW_HEIGHT);
  });

  it('continues with momentum after a release', async () => {
    await renderGantt({ tasks: [task] });
    const { x } = getBarFrame(task);
    const touch = touchDown(EMPTY_POINT);

    await touch.moveBy(-20);
    await touch.release(-200);

    expect(getBarFrame(task).x).toBeLessThan(x - 40);
  });

  it('opens nothing with a tap that stops the momentum', async () => {
    await renderGantt({ tasks: [task] });
    const touch = touchDown(EMPTY_POINT);
    await touch.moveBy(-20);
    await touch.release(-200);

    await tapAt({ x: 40, y: getRowCenterY(task) });

    expect(screen.queryByDisplayValue(task.title)).not.toBeOnTheScreen();
  });

  it('returns to today with "Today"', async () => {
    await renderGantt({ tasks: [task] });
    const openingX = getTodayLineX();
    await swipe(EMPTY_POINT, -500);

    await pressButton('Today');

    expect(getTodayLineX()).toBeCloseTo(openingX);
  });

  it('scrolls to a bar in 2199 with its arrow', async () => {
    const lateTask = buildTask({
      ...MARCH,
      startDate: '2199-06-01',
      dueDate: '2199-06-03',
    });
    await renderGantt({ tasks: [lateTask] });

    await tapAt({ x: TIMELINE.right - 20, y: getRowCenterY(lateTask) });

    expectOnTimeline(getBarFrame(lateTask).x);
    expect(screen.getByText('June 2199', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('keeps the position after a visit to a form', async () => {
    await renderGantt({ tasks: [task] });
    await swipe(EMPTY_POINT, -40);
    const frame = getBarFrame(task);

    await tapAt(frame);
    await pressButton('Back');

    expect(getBarFrame(task)).toEqual(frame);
  });

  it('pages through the rows with screen reader actions', async () => {
    const tasks = buildTasks(100);
    await renderGantt({ tasks });

    await performRowAction(tasks[0], 'Show the next rows');

    expect(getRowCenterY(tasks[13])).toBe(TIMELINE.top + ROW_HEIGHT / 2);
  });
});

describe('zoom', () => {
  it.each([
    ['Day', 176],
    ['Week', 40],
    ['Month', 12],
  ])('%s draws 4 days %i pt wide', async (zoomName, expectedWidth) => {
    await renderGantt({ tasks: [task] });

    await pressByRole('radio', zoomName);

    expect(getBarFrame(task).width).toBe(expectedWidth);
  });

  it('keeps the centre date', async () => {
    await renderGantt({ tasks: [task] });
    const centerX = (TIMELINE.left + TIMELINE.right) / 2;
    await swipe(EMPTY_POINT, centerX - getBarFrame(task).x);

    await pressByRole('radio', 'Day');

    expect(getBarFrame(task).x).toBeCloseTo(centerX);
  });

  it('is remembered after a restart', async () => {
    const { relaunchApp } = await renderGantt({ tasks: [task] });
    await pressByRole('radio', 'Month');

    await relaunchApp();
    await openGantt();

    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  });
});

describe('a large plan', () => {
  it('mounts only the rows near the viewport', async () => {
    const tasks = buildTasks(3000);
    await renderGantt({ tasks });

    await swipe(EMPTY_POINT, 0, -1500 * ROW_HEIGHT);

    expect(getRow(tasks[1500])).toBeOnTheScreen();
    expect(queryBar(tasks[0])).toBeNull();
    expect(screen.getAllByTestId(/^gantt-label-/).length).toBeLessThan(30);
  });

  it('draws a task of 174 years in an Svg less than twice as wide as the window', async () => {
    const longTask = buildTask({ ...MARCH, dueDate: '2199-12-31' });

    await renderGantt({ tasks: [longTask] });

    expect(queryBar(longTask).findByType(Svg).props.width).toBeLessThan(780);
  });
});
