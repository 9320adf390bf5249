import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '..';
import {
  getInputValue,
  openMilestoneForm,
  openNewIdea,
  openNoteEditor,
  openTaskForm,
} from '../faults/formScenarios';
import { note, openRecord, task } from '../faults/sampleRecords';
import {
  DRAFT_TIMEOUT_MS,
  queryDraftPrompt,
  renderAfterKill,
  renderForm,
  typeAndWaitForDraft,
} from './draftTestSupport';

const openNewNote = () => openNewIdea('Note');

describe('one draft', () => {
  it('is offered with its title, kind and date', async () => {
    await renderAfterKill(openNewNote);

    expect(screen.getByText('Order tiles')).toBeOnTheScreen();
    expect(screen.getByText(/^Note · Today/)).toBeOnTheScreen();
  });

  it('is offered as Untitled without a title', async () => {
    await renderAfterKill(openNewNote, { label: 'Note' });

    expect(screen.getByText('Untitled')).toBeOnTheScreen();
  });

  it('is removed by Discard draft', async () => {
    const { listDraftTitles } = await renderAfterKill(openNewNote);

    await pressButton('Discard draft');

    expect(queryDraftPrompt()).not.toBeOnTheScreen();
    expect(await listDraftTitles()).toEqual([]);
  });

  it('is offered again only at the next launch after Decide later', async () => {
    const { relaunchApp } = await renderAfterKill(openNewNote);

    await pressButton('Decide later');
    await openRecord(note);
    await pressButton('Back');
    expect(queryDraftPrompt()).not.toBeOnTheScreen();

    await relaunchApp();
    expect(queryDraftPrompt()).toBeOnTheScreen();
  });

  it('fills the form of its record after Decide later', async () => {
    await renderAfterKill(openNoteEditor);

    await pressButton('Decide later');
    await openNoteEditor();

    expect(getInputValue('Title')).toBe('Order tiles');
  });

  it('is offered at the next launch when Discard in its form failed', async () => {
    const { repository, relaunchApp } = await renderForm(openNewNote);
    await typeAndWaitForDraft('Title', 'Order tiles');
    await pressButton('Back');
    repository.failStatement(1);

    await pressButton('Discard');
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();

    await relaunchApp();
    expect(queryDraftPrompt()).toBeOnTheScreen();
  });

  it('does not block the app when the drafts cannot be read', async () => {
    const { repository, relaunchApp } = await renderAfterKill(openNewNote);
    repository.failReads(/FROM drafts/);

    await relaunchApp();

    expect(queryDraftPrompt()).not.toBeOnTheScreen();
    expect(screen.getByText(note.title)).toBeOnTheScreen();
  });
});

describe('a continued draft', () => {
  it('survives a second kill', async () => {
    const { relaunchApp } = await renderAfterKill(openNewNote);
    await pressButton('Continue draft');
    await advanceTime(DRAFT_TIMEOUT_MS);

    await relaunchApp();
    await pressButton('Continue draft');

    expect(getInputValue('Title')).toBe('Order tiles');
  });

  it('asks before Back discards it', async () => {
    await renderAfterKill(openNewNote);
    await pressButton('Continue draft');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('is removed without a question once its change is reverted', async () => {
    const { listDraftTitles } = await renderAfterKill(openNoteEditor);
    await pressButton('Continue draft');

    await typeText('Title', note.title);
    await pressButton('Back');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(await listDraftTitles()).toEqual([]);
  });
});

describe('several drafts', () => {
  /** Leaves a draft of the task, and a newer one of its milestone. */
  async function renderWithTwoDrafts() {
    const app = await renderAfterKill(openTaskForm);
    await pressButton('Decide later');
    app.services.clock.setNow(new Date(2026, 2, 11, 11));
    await openMilestoneForm();
    await typeAndWaitForDraft('Title', 'Groundwork');
    await app.relaunchApp();
    return app;
  }

  it('are offered one at a time, newest first', async () => {
    await renderWithTwoDrafts();
    expect(screen.getByText('Groundwork')).toBeOnTheScreen();
    expect(screen.queryByText('Order tiles')).not.toBeOnTheScreen();

    await pressButton('Discard draft');

    expect(screen.getByText('Order tiles')).toBeOnTheScreen();
  });

  it('wait while a continued draft is open', async () => {
    await renderWithTwoDrafts();

    await pressButton('Continue draft');
    await pressButton('Save');
    expect(queryDraftPrompt()).not.toBeOnTheScreen();

    await pressButton('Back');
    expect(queryDraftPrompt()).toBeOnTheScreen();
  });

  it('leave out a draft that was saved before its turn', async () => {
    await renderWithTwoDrafts();
    await pressButton('Continue draft');
    await pressButton('Save');

    await openRecord(task);
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Ideas' })).toBeOnTheScreen();
    expect(queryDraftPrompt()).not.toBeOnTheScreen();
  });
});
