import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openFile, pressButton, typeText } from '../../../../test';
import {
  DRAFT_TIMEOUT_MS,
  renderForm,
  typeAndWaitForDraft,
} from '../../../../test/drafts/draftTestSupport';
import { blockDatabase } from '../../../../test/faults/blockDatabase';
import {
  getInputValue,
  openConversionForm,
  openNoteEditor,
  openTaskForm,
} from '../../../../test/faults/formScenarios';
import { note, task } from '../../../../test/faults/sampleRecords';

/** Types a title and presses Save while the database is busy. */
async function renderPendingSave() {
  const app = await renderForm(openNoteEditor);
  await typeAndWaitForDraft('Title', 'Order');
  const unblockDatabase = blockDatabase(app.repository);
  await pressButton('Save');
  return { ...app, unblockDatabase };
}

describe('during a save', () => {
  it('stores text that is typed before the form closes', async () => {
    const { repository, unblockDatabase, listDraftTitles } =
      await renderPendingSave();

    await typeText('Title', 'Order tiles');
    await unblockDatabase();

    expect(
      screen.getByRole('heading', { name: 'Order tiles' }),
    ).toBeOnTheScreen();
    expect(await repository.ideas.count()).toBe(2);
    expect(await listDraftTitles()).toEqual([]);
  });

  it('stays open with the error when that text is invalid', async () => {
    const { unblockDatabase, listDraftTitles } = await renderPendingSave();

    await typeText('Add email address', 'ana@');
    await unblockDatabase();

    expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
    expect(await listDraftTitles()).toEqual(['Order']);
  });

  it('ignores Back, and closes once when the save ends', async () => {
    const { unblockDatabase } = await renderPendingSave();

    await pressButton('Back');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    await unblockDatabase();

    expect(screen.getByRole('heading', { name: 'Order' })).toBeOnTheScreen();
  });

  it('ignores Back in an unchanged form, so that a failure is seen', async () => {
    const { repository } = await renderForm(openConversionForm);
    const unblockDatabase = blockDatabase(repository);
    repository.failNextWrite();
    await pressButton('Convert');

    await pressButton('Back');
    await unblockDatabase();

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});

it('removes the draft in the transaction that saves the record', async () => {
  const { repository } = await renderForm(openNoteEditor);
  await typeAndWaitForDraft('Title', 'Order tiles');
  repository.statementLog.length = 0;

  await pressButton('Save');

  expect(
    repository.statementLog.filter(sql => !sql.startsWith('SELECT')),
  ).toEqual([
    'BEGIN',
    expect.stringMatching(/^UPDATE ideas/),
    expect.stringMatching(/^DELETE FROM drafts/),
    'COMMIT',
  ]);
});

it('leaves no draft when a task is deleted with a draft write pending', async () => {
  const { repository, listDraftTitles } = await renderForm(openTaskForm);
  await typeAndWaitForDraft('Title', 'Order');
  const unblockDatabase = blockDatabase(repository);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Order tiles');
  await pressButton('Delete task');
  await advanceTime(DRAFT_TIMEOUT_MS);
  await unblockDatabase();

  expect(await repository.tasks.findById(task.id)).toBeNull();
  expect(await listDraftTitles()).toEqual([]);
});

it('saves over a record that a restore has updated under the open form', async () => {
  const { repository, services } = await renderForm(openNoteEditor);
  await typeText('Title', 'Order tiles');
  const restoredNote = {
    ...note,
    title: 'Restored',
    categoryId: null,
    updatedAt: '2026-03-10T12:00:00.000Z',
  };
  await openFile(
    services,
    JSON.stringify({
      format: 'jotline-backup',
      version: 1,
      createdAt: restoredNote.updatedAt,
      ideas: [restoredNote],
      categories: [],
      projects: [],
      milestones: [],
      tasks: [],
    }),
  );
  await pressButton('Restore');
  await pressButton('Done');
  expect(getInputValue('Title')).toBe('Order tiles');

  await pressButton('Save');

  expect(await repository.ideas.count()).toBe(2);
  expect(await repository.ideas.findById(note.id)).toMatchObject({
    title: 'Order tiles',
  });
});
