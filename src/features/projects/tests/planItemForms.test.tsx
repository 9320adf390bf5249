import { screen } from '@testing-library/react-native';
import {
  pickDate,
  pressButton,
  pressByRole,
  selectOption,
  submitText,
  typeText,
} from '../../../../test';
import { openProject } from './openProject';

describe('task form', () => {
  it('adds a task from the floating button', async () => {
    await openProject();
    await pressButton('New task');

    await typeText('Title', 'Buy seeds');
    await pressButton('Save');

    expect(
      screen.getByRole('checkbox', { name: 'Buy seeds' }),
    ).toBeOnTheScreen();
  });

  it('moves a task to the end of another milestone', async () => {
    const { readTaskTitles } = await openProject();
    await pressButton(/^Order timber/);

    await selectOption('Milestone', 'Build beds');
    await pressButton('Save');

    expect(await readTaskTitles('Build beds')).toEqual([
      'Fill with soil',
      'Order timber',
    ]);
  });

  it('removes the overdue mark when Done is ticked', async () => {
    await openProject();
    await pressButton(/^Order timber/);
    expect(screen.getByText('Overdue')).toBeOnTheScreen();

    await pressByRole('checkbox', 'Done');

    expect(screen.queryByText('Overdue')).toBeNull();
  });

  it('keeps the values when the write fails', async () => {
    const { repository } = await openProject();
    await pressButton('New task');
    await typeText('Title', 'Buy seeds');
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy seeds');
  });

  it('deletes a task without asking about its unsaved changes', async () => {
    const { readTaskTitles } = await openProject();
    await pressButton(/^Order timber/);
    await typeText('Notes', 'Oak');

    await pressButton('Delete task');

    expect(screen.getByText('“Order timber” deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(await readTaskTitles('Prepare')).toEqual([
      'Measure the plot',
      'Clear the lawn',
    ]);
  });

  it('restores a deleted task to its position on Undo', async () => {
    const { readTaskTitles } = await openProject();
    await pressButton(/^Order timber/);
    await pressButton('Delete task');

    await pressButton('Undo');

    expect(
      screen.getByRole('checkbox', { name: 'Order timber' }),
    ).toBeOnTheScreen();
    expect(await readTaskTitles('Prepare')).toEqual([
      'Measure the plot',
      'Order timber',
      'Clear the lawn',
    ]);
  });

  it('accepts a pasted address list and reports its duplicate', async () => {
    await openProject();
    await pressButton('New task');

    await typeText(
      'Add email address',
      'A@example.org; "Doe, B" <b@example.org>, a@example.org',
    );

    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(2);
    expect(screen.getByText('a@example.org')).toBeOnTheScreen();
    expect(screen.getByText('b@example.org')).toBeOnTheScreen();
    expect(
      screen.getByText('This address is already on the list'),
    ).toBeOnTheScreen();
  });

  it('refuses an eleventh address and keeps the ten', async () => {
    await openProject();
    await pressButton('New task');
    const addresses = [...'abcdefghij'].map(name => `${name}@example.org`);
    await typeText('Add email address', addresses.join(', '));

    await typeText('Add email address', 'k@example.org');
    await submitText('Add email address');

    expect(
      screen.getByText('You can add up to 10 addresses'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(
      10,
    );
  });
});

describe('milestone form', () => {
  async function askToDeleteMilestone() {
    const app = await openProject();
    await pressButton(/^Prepare,/);
    await pressButton('Delete milestone');
    return app;
  }

  it('saves a milestone outside the project range with a warning', async () => {
    await openProject();
    await pressButton('Add milestone');
    await typeText('Title', 'Harvest');

    await pickDate(/^Due date/, '2026-08-01');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {
        name: 'Harvest, Due 1 Aug, Outside the project’s dates',
      }),
    ).toBeOnTheScreen();
  });

  it('deletes a milestone and keeps its tasks', async () => {
    const { readTaskTitles } = await askToDeleteMilestone();

    await pressButton('Delete milestone, keep tasks');

    expect(screen.queryByText('Prepare')).toBeNull();
    expect(await readTaskTitles()).toHaveLength(4);
  });

  it('deletes a milestone with its tasks', async () => {
    const { repository } = await askToDeleteMilestone();

    await pressButton('Delete milestone and 3 tasks');

    expect(await repository.tasks.count()).toBe(2);
  });

  it('restores the milestone and its tasks on Undo', async () => {
    const { readTaskTitles } = await askToDeleteMilestone();
    await pressButton('Delete milestone and 3 tasks');

    await pressButton('Undo');

    expect(await readTaskTitles('Prepare')).toHaveLength(3);
  });
});
