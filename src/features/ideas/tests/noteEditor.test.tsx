import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildCategory,
  buildIdea,
  flushUpdates,
  pressButton,
  renderApp,
  selectOption,
  submitText,
  typeText,
} from '../../../../test';

const LONGEST_TITLE = `${'a'.repeat(119)}🌱`;

async function openNewNote() {
  const app = await renderApp();
  await pressButton('New note');
  return app;
}

async function openCategorisedNote() {
  const home = buildCategory({ name: 'Home' });
  const work = buildCategory({ name: 'Work' });
  const app = await renderApp({
    records: {
      categories: [home, work],
      ideas: [buildIdea({ categoryId: home.id })],
    },
  });
  await pressButton(/^Garden planner/);
  await pressButton('Edit');
  return { ...app, home, work };
}

describe('a new note', () => {
  it('starts with the title focused', async () => {
    await openNewNote();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  it('stores the title, the body and a pending address', async () => {
    const { repository } = await openNewNote();

    await typeText('Title', '  Garden\nplanner ');
    await typeText('Note', 'Three raised beds');
    await typeText('Add email address', 'Ana@Example.org');
    await pressButton('Save');

    expect(await repository.ideas.listAll()).toMatchObject([
      {
        kind: 'note',
        title: 'Garden planner',
        body: 'Three raised beds',
        sketch: null,
        responsibleEmails: ['ana@example.org'],
      },
    ]);
  });

  it('stores every character when Save follows the typing at once', async () => {
    const { repository } = await openNewNote();

    fireEvent.changeText(screen.getByLabelText('Title'), 'Call roofer');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await flushUpdates();

    expect(await repository.ideas.listAll()).toMatchObject([
      { title: 'Call roofer' },
    ]);
  });

  it('saves and navigates once when Save is tapped twice', async () => {
    await openNewNote();
    await typeText('Title', 'Call roofer');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getByText('1 idea')).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await openNewNote();

    await typeText('Title', '   ');
    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('saves a title of 119 letters and one emoji intact', async () => {
    const { repository } = await openNewNote();

    await typeText('Title', LONGEST_TITLE);
    await pressButton('Save');

    expect(await repository.ideas.listAll()).toMatchObject([
      { title: LONGEST_TITLE },
    ]);
  });

  it.each([
    ['Title', `${LONGEST_TITLE}a`, 'Use at most 120 characters'],
    ['Note', 'a'.repeat(20_001), 'Use at most 20,000 characters'],
  ])('rejects and keeps a %s above its limit', async (label, text, message) => {
    await openNewNote();

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('keeps its values when the write fails', async () => {
    const { repository } = await openNewNote();
    await typeText('Title', 'Call roofer');

    repository.failNextWrite();
    await pressButton('Save');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call roofer');
  });

  it('asks before Back discards typed text', async () => {
    await openNewNote();
    await typeText('Title', 'Call roofer');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('returns as a draft after the process is killed, and saves once', async () => {
    const { repository, relaunchApp } = await openNewNote();
    await typeText('Title', 'Order tiles');
    await advanceTime(1000);

    await relaunchApp();
    await pressButton('Continue draft');
    await pressButton('Save');

    expect(await repository.ideas.listAll()).toMatchObject([
      { title: 'Order tiles' },
    ]);
  });

  it('keeps its values while a category is created', async () => {
    await openNewNote();
    await typeText('Title', 'Garden planner');

    await pressButton('New category');
    await typeText('Name', 'Home');
    await submitText('Name');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Garden planner');
    expect(
      screen.getByRole('combobox', { name: 'Category' }),
    ).toHaveTextContent('Home');
  });
});

describe('a stored note', () => {
  it('keeps its category when it is saved unchanged', async () => {
    const { repository, home } = await openCategorisedNote();

    await pressButton('Save');

    expect(await repository.ideas.listAll()).toMatchObject([
      { categoryId: home.id },
    ]);
  });

  it('closes without a question when nothing changed', async () => {
    await openCategorisedNote();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it.each(['Work', 'Uncategorised'])('moves to %s', async name => {
    await openCategorisedNote();

    await selectOption('Category', name);
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: `${name}, change category` }),
    ).toBeOnTheScreen();
  });

  it('shows its new title in the list', async () => {
    await openCategorisedNote();

    await typeText('Title', 'Herb garden');
    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Herb garden/ }),
    ).toBeOnTheScreen();
  });
});
