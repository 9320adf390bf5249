import { fireEvent, screen } from '@testing-library/react-native';
import {
  changeAppState,
  flushUpdates,
  pressButton,
  submitText,
  typeText,
} from '../../../../test';
import { openProject } from './openProject';

const INPUT_LABEL = 'Task title';
const LONG_LINE = 'a'.repeat(201);

async function typeInlineText(text: string) {
  const app = await openProject();
  await pressButton('Add task to Build beds');
  await typeText(INPUT_LABEL, text);
  return { ...app, readTitles: () => app.readTaskTitles('Build beds') };
}

function getInput() {
  return screen.getByLabelText(INPUT_LABEL);
}

describe('inline "Add task" row', () => {
  it('saves on Return and stays ready for the next task', async () => {
    const { readTitles } = await typeInlineText('Sow');

    await submitText(INPUT_LABEL);

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow']);
    expect(getInput()).toHaveDisplayValue('');
  });

  it('keeps the characters typed during the write', async () => {
    await typeInlineText('Sow');

    fireEvent(getInput(), 'submitEditing');
    fireEvent.changeText(getInput(), 'Wat');
    await flushUpdates();

    expect(getInput()).toHaveDisplayValue('Wat');
  });

  it('returns the text to the input when the write fails', async () => {
    const { repository } = await typeInlineText('Sow');
    repository.failNextWrite();

    fireEvent(getInput(), 'submitEditing');
    fireEvent.changeText(getInput(), 'Wat');
    await flushUpdates();

    expect(getInput()).toHaveDisplayValue('Sow\nWat');
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });

  it('creates one task for each pasted line', async () => {
    const { readTitles } = await typeInlineText('1. Sow\r\n\r\n- [ ] Water');

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow', 'Water']);
    expect(screen.getByText('2 tasks added')).toBeOnTheScreen();
  });

  it('removes all pasted tasks on Undo', async () => {
    const { readTitles } = await typeInlineText('Sow\nWater');

    await pressButton('Undo');

    expect(await readTitles()).toEqual(['Fill with soil']);
  });

  it('keeps an over-long line in the input and adds the others', async () => {
    const { readTitles } = await typeInlineText(`Sow\n${LONG_LINE}\nWater`);

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow', 'Water']);
    expect(getInput()).toHaveDisplayValue(LONG_LINE);
    expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
  });

  it('saves the text and closes on blur', async () => {
    const { readTitles } = await typeInlineText('Sow');

    fireEvent(getInput(), 'blur');
    await flushUpdates();

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow']);
    expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
  });

  it('saves the text in its own section when another row opens', async () => {
    const { readTitles } = await typeInlineText('Sow');

    await pressButton('Add task to Prepare');

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow']);
    expect(getInput()).toHaveDisplayValue('');
  });

  it('keeps the text while its row is unmounted', async () => {
    await typeInlineText('Sow');

    await pressButton('Collapse Build beds');
    await pressButton('Expand Build beds');

    expect(getInput()).toHaveDisplayValue('Sow');
  });

  it('saves the text on Back', async () => {
    const { readTitles } = await typeInlineText('Sow');

    await pressButton('Back');

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow']);
    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('asks before Back drops text that cannot be saved', async () => {
    await typeInlineText(LONG_LINE);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('offers the text as a task draft after the process is killed', async () => {
    const { relaunchApp, readTitles } = await typeInlineText('Sow');
    await changeAppState('background');
    await relaunchApp();

    await pressButton('Continue draft');
    await pressButton('Save');

    expect(await readTitles()).toEqual(['Fill with soil', 'Sow']);
  });

  it('removes the draft in the transaction that saves the task', async () => {
    const { repository } = await typeInlineText('Sow');
    await changeAppState('background');
    repository.statementLog.length = 0;

    await submitText(INPUT_LABEL);

    const writes = repository.statementLog.filter(
      sql => !sql.startsWith('SELECT'),
    );
    expect(writes.slice(0, writes.indexOf('COMMIT'))).toEqual([
      'BEGIN',
      expect.stringMatching(/^INSERT INTO tasks/),
      expect.stringMatching(/^DELETE FROM drafts/),
    ]);
  });

  it('keeps the draft when the write fails', async () => {
    const { repository } = await typeInlineText('Sow');
    await changeAppState('background');
    repository.failNextWrite();

    await submitText(INPUT_LABEL);

    expect(await repository.drafts.listSummaries()).toMatchObject([
      { title: 'Sow' },
    ]);
  });

  it('leaves no draft after a task is saved', async () => {
    const { repository } = await typeInlineText('Sow');
    await changeAppState('background');

    await submitText(INPUT_LABEL);

    expect(await repository.drafts.listSummaries()).toEqual([]);
  });
});
