import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildProject,
  flushUpdates,
  pressButton,
  pressByRole,
  selectOption,
  typeText,
} from '../../../../test';
import { buildPlan } from './fixtures';
import { openProject, pressMenuAction } from './openProject';

async function openShiftSheet(plan?: Parameters<typeof openProject>[0]) {
  const app = await openProject(plan);
  await pressMenuAction(/^Shift dates/);
  return app;
}

describe('Shift dates', () => {
  it('moves open tasks by 14 days and leaves done tasks and empty dates', async () => {
    const { readPlan } = await openShiftSheet();

    await pressByRole('radio', 'Days');
    await typeText('Amount', '14');
    await pressButton('Shift 14 days later');

    expect((await readPlan()).tasks).toMatchObject([
      { done: true, startDate: '2026-03-02', dueDate: '2026-03-03' },
      { startDate: '2026-03-19', dueDate: '2026-03-23' },
      { startDate: null, dueDate: null },
      { startDate: '2026-04-03', dueDate: '2026-04-10' },
      { startDate: null, dueDate: null },
    ]);
  });

  it('previews the new dates and what moves', async () => {
    await openShiftSheet();

    await pressButton('Increase amount');

    expect(
      screen.getByLabelText('New dates: 2 Mar – 17 Apr 2026'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^Shifts 1 milestone and 2 tasks\./),
    ).toBeOnTheScreen();
  });

  it('shifts one milestone and leaves the project dates', async () => {
    const { readPlan } = await openShiftSheet();

    await selectOption('What to shift', 'Prepare');
    await pressByRole('radio', 'Earlier');
    await pressButton('Shift 1 week earlier');

    expect(await readPlan()).toMatchObject({
      project: { dueDate: '2026-04-03' },
      milestones: [{ dueDate: '2026-03-06' }, { dueDate: null }],
    });
  });

  it('warns once a milestone would leave the project dates', async () => {
    await openShiftSheet();
    await selectOption('What to shift', 'Prepare');
    expect(screen.queryByText('Outside the project’s dates')).toBeNull();

    await typeText('Amount', '10');

    expect(screen.getByText('Outside the project’s dates')).toBeOnTheScreen();
  });

  it('restores the dates on Undo', async () => {
    await openShiftSheet();
    await pressButton('Shift 1 week later');

    await pressButton('Undo');

    expect(screen.getByText('2 Mar – 3 Apr 2026')).toBeOnTheScreen();
    expect(screen.getByText('20 – 27 Mar')).toBeOnTheScreen();
  });

  it('shifts once after a double tap', async () => {
    const { readPlan } = await openShiftSheet();
    const button = screen.getByRole('button', { name: 'Shift 1 week later' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect((await readPlan()).project.dueDate).toBe('2026-04-10');
  });

  it('keeps the choices when the write fails', async () => {
    const { repository } = await openShiftSheet();
    await typeText('Amount', '3');
    repository.failNextWrite();

    await pressButton('Shift 3 weeks later');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3');
  });

  it('says that the due date stops at the start date', async () => {
    await openShiftSheet();

    await pressByRole('radio', 'Earlier');
    await typeText('Amount', '10');

    expect(screen.getByText(/due date stops at its start/)).toBeOnTheScreen();
  });

  it('refuses a shift past the year 2199', async () => {
    await openShiftSheet(
      buildPlan({ project: buildProject({ dueDate: '2199-12-30' }) }),
    );

    expect(screen.getByText(/within the years 1900 to 2199/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shift dates' })).toBeDisabled();
  });

  it('explains an amount that is not a whole number', async () => {
    await openShiftSheet();

    await typeText('Amount', '1,5');

    expect(
      screen.getByText('Enter a whole number from 1 to 999'),
    ).toBeOnTheScreen();
  });
});
