import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMilestone,
  buildTask,
  createFakeServices,
  flushUpdates,
} from '../../../../test';
import {
  DAY_WIDTH,
  getBarFrame,
  getPosition,
  getRow,
  getTodayLineX,
  INCLUDE_HIDDEN,
  project,
  renderGantt,
  TIMELINE,
} from './ganttDriver';

const projectId = project.id;

async function createServicesAt(now: Date) {
  const services = await createFakeServices();
  services.clock.setNow(now);
  return services;
}

describe('dates in the Gantt view', () => {
  it('reads a due date of 2026-03-01 as 1 March', async () => {
    const task = buildTask({ projectId, dueDate: '2026-03-01', done: true });

    await renderGantt({ tasks: [task] });

    expect(getRow(task)).toHaveAccessibleName(
      'Order timber, Task, Due 1 Mar 2026, Done',
    );
  });

  it('draws 5 day columns across the change to daylight saving time', async () => {
    const task = buildTask({
      projectId,
      startDate: '2026-03-27',
      dueDate: '2026-03-31',
    });

    await renderGantt(
      { tasks: [task] },
      await createServicesAt(new Date(2026, 2, 27, 10)),
    );

    expect(getBarFrame(task).width).toBe(5 * DAY_WIDTH);
  });

  it('draws a bar from 1 March to 30 April across a viewport in mid-April', async () => {
    const milestone = buildMilestone({
      projectId,
      startDate: '2026-03-01',
      dueDate: '2026-04-30',
    });

    await renderGantt(
      { milestones: [milestone] },
      await createServicesAt(new Date(2026, 3, 12, 10)),
    );

    expect(getBarFrame(milestone).left).toBeLessThan(TIMELINE.left);
    expect(getBarFrame(milestone).right).toBeGreaterThan(TIMELINE.right);
  });

  it('starts German weeks on Monday, with no gap at the year end', async () => {
    const services = await createServicesAt(new Date(2026, 11, 31, 10));
    services.settingsStorage.values.language = 'de';
    const task = buildTask({
      projectId,
      startDate: '2026-12-28',
      dueDate: '2027-01-04',
    });

    await renderGantt(
      { projects: [{ ...project, dueDate: '2027-03-01' }], tasks: [task] },
      services,
    );

    const { left } = getBarFrame(task);
    const getTickX = (text: string) =>
      getPosition(screen.getByText(text, INCLUDE_HIDDEN)).x + TIMELINE.left;
    expect(getTickX('21')).toBeCloseTo(left - 7 * DAY_WIDTH);
    expect(getTickX('4')).toBeCloseTo(left + 7 * DAY_WIDTH);
  });
});

describe('at midnight', () => {
  const task = buildTask({
    projectId,
    startDate: '2026-03-09',
    dueDate: '2026-03-10',
  });

  async function renderBeforeMidnight() {
    const services = await createServicesAt(new Date(2026, 2, 10, 23, 59));
    await renderGantt({ tasks: [task] }, services);
    return async function passMidnight() {
      services.clock.setNow(new Date(2026, 2, 11, 0, 1));
      await advanceTime(120_000);
      await flushUpdates();
    };
  }

  it('marks a task that was due the day before as overdue', async () => {
    const passMidnight = await renderBeforeMidnight();
    expect(getRow(task)).toHaveAccessibleName(/Open$/);

    await passMidnight();

    expect(getRow(task)).toHaveAccessibleName(/Overdue$/);
  });

  it('moves the today line by one day', async () => {
    const passMidnight = await renderBeforeMidnight();
    const previousX = getTodayLineX();

    await passMidnight();

    expect(getTodayLineX()).toBeCloseTo(previousX + DAY_WIDTH);
  });
});
