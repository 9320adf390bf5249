import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../../test';
import { typeAndWaitForDraft } from '../../../../test/drafts/draftTestSupport';
import { blockDatabase } from '../../../../test/faults/blockDatabase';
import {
  openProject,
  openProjectAction,
  openRecord,
  SAMPLE_RECORDS,
  secondTask,
  task,
} from '../../../../test/faults/sampleRecords';

async function renderProject() {
  const app = await renderApp({ records: SAMPLE_RECORDS });
  await openProject();
  return app;
}

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

function getCheckbox({ title }: { title: string }) {
  return screen.getByRole('checkbox', { name: title });
}

function toggleTask({ title }: { title: string }) {
  return pressByRole('checkbox', title);
}

async function shiftProject() {
  await openProjectAction('Shift dates');
  await pressButton('Shift 1 week later');
}

async function pasteTasks() {
  await pressButton('Add task to Prepare');
  await typeText('Task title', 'Sand\nPaint');
}

describe('an optimistic update', () => {
  it('shows a tick before the write, and reverts it after a failure', async () => {
    const { repository } = await renderProject();
    const unblockDatabase = blockDatabase(repository);
    repository.failNextWrite();

    await toggleTask(task);
    expect(getCheckbox(task)).toBeChecked();
    await unblockDatabase();

    expect(getCheckbox(task)).not.toBeChecked();
  });

  it('shows a new order before the write, and reverts it after a failure', async () => {
    const { repository } = await renderProject();
    await openProjectAction('Reorder');
    const unblockDatabase = blockDatabase(repository);
    repository.failNextWrite();

    await openRecord(task);
    await pressButton('Move down');
    expect(screen.getByLabelText('Order timber, 2 of 2')).toBeOnTheScreen();
    await unblockDatabase();

    expect(screen.getByLabelText('Order timber, 1 of 2')).toBeOnTheScreen();
  });

  it('reverts only the failed one of two overlapping writes', async () => {
    const { repository } = await renderProject();
    const unblockDatabase = blockDatabase(repository);
    repository.failNextWrite();

    await toggleTask(task);
    await toggleTask(secondTask);
    await unblockDatabase();

    expect(getCheckbox(task)).not.toBeChecked();
    expect(getCheckbox(secondTask)).toBeChecked();
  });

  it('ends on the stored state after three overlapping taps', async () => {
    const { repository } = await renderProject();
    const unblockDatabase = blockDatabase(repository);

    await toggleTask(task);
    await toggleTask(task);
    await toggleTask(task);
    await unblockDatabase();

    expect(getCheckbox(task)).toBeChecked();
    expect(await repository.tasks.findById(task.id)).toMatchObject({
      done: true,
    });
  });
});

describe('the Undo toast', () => {
  it('closes as soon as the next write starts', async () => {
    const { repository } = await renderProject();
    await shiftProject();
    expect(queryUndoButton()).toBeOnTheScreen();
    blockDatabase(repository);

    await toggleTask(task);

    expect(queryUndoButton()).not.toBeOnTheScreen();
  });

  it('stays during a draft write, and closes when that form is saved', async () => {
    await renderProject();
    await shiftProject();
    await openRecord(task);
    await typeAndWaitForDraft('Title', 'Order tiles');
    expect(queryUndoButton()).toBeOnTheScreen();

    await pressButton('Save');

    expect(queryUndoButton()).not.toBeOnTheScreen();
  });

  it('does not appear when a later write is already queued', async () => {
    const { repository } = await renderProject();
    const unblockDatabase = blockDatabase(repository);

    await pasteTasks();
    await toggleTask(task);
    await unblockDatabase();

    expect(getCheckbox({ title: 'Paint' })).toBeOnTheScreen();
    expect(queryUndoButton()).not.toBeOnTheScreen();
  });

  it('appears for the last of two overlapping writes, and undoes only that one', async () => {
    const { repository } = await renderProject();
    const unblockDatabase = blockDatabase(repository);
    await toggleTask(task);
    await pasteTasks();
    await unblockDatabase();

    await pressButton('Undo');

    expect(await repository.tasks.listAll()).toMatchObject([
      { done: true },
      { done: false },
    ]);
  });

  it('does not return after a failed Undo when a later write is queued', async () => {
    const { repository } = await renderProject();
    await shiftProject();
    const unblockDatabase = blockDatabase(repository);
    repository.failNextWrite();

    await pressButton('Undo');
    await toggleTask(task);
    await unblockDatabase();

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(queryUndoButton()).not.toBeOnTheScreen();
  });
});
