import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  createFakeServices,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  selectOption,
  typeText,
} from '../../../../test';
import { getListedTitles } from './listedTitles';

async function renderCategorisedIdeas() {
  const home = buildCategory({ name: 'Home' });
  await renderApp({
    records: {
      categories: [home, buildCategory({ name: 'Work' })],
      ideas: [
        buildIdea({ title: 'Garden planner', categoryId: home.id }),
        buildIdea({ title: 'Night train' }),
      ],
    },
  });
}

async function startNote(title: string) {
  await pressButton('New idea');
  await pressButton(/Write it down/);
  await typeText('Title', title);
}

async function saveAndReturnToList() {
  await pressButton('Save');
  await pressButton('Back');
}

describe('the list', () => {
  it('sorts by createdAt, newest first', async () => {
    const ideas = [
      buildIdea({ title: 'Newer', createdAt: '2026-02-20T12:00:00.000Z' }),
      buildIdea({
        title: 'Older',
        createdAt: '2026-02-10T12:00:00.000Z',
        updatedAt: '2026-03-10T12:00:00.000Z',
      }),
    ];

    await renderApp({ records: { ideas } });

    expect(getListedTitles()).toEqual(['Newer', 'Older']);
  });

  it('shows the excerpt, category, Project badge and date on a card', async () => {
    const home = buildCategory({ name: 'Home' });
    const { idea, project } = buildConvertedIdea({
      body: 'Three\nraised beds',
      categoryId: home.id,
    });

    await renderApp({
      records: { categories: [home], ideas: [idea], projects: [project] },
    });

    expect(
      screen.getByRole('button', {
        name: 'Garden planner, Note, Home, Project, 1 Mar',
      }),
    ).toHaveTextContent(/Three raised beds.*Home.*Project.*1 Mar/);
  });

  it('counts the ideas beyond the first page', async () => {
    const ideas = Array.from({ length: 120 }, () => buildIdea());

    await renderApp({ records: { ideas } });

    expect(screen.getByText('120 ideas')).toBeOnTheScreen();
  });

  it('loads on Retry after a read error', async () => {
    const services = await createFakeServices();
    services.repository.failReads(/FROM ideas/);
    await renderApp({ services, records: { ideas: [buildIdea()] } });

    services.repository.restoreReads();
    await pressButton('Retry');

    expect(getListedTitles()).toEqual(['Garden planner']);
  });
});

describe('the category filter', () => {
  it.each([
    ['Home', 'Garden planner'],
    ['Uncategorised', 'Night train'],
  ])('for %s lists only "%s"', async (name, expectedTitle) => {
    await renderCategorisedIdeas();

    await pressByRole('radio', name);

    expect(getListedTitles()).toEqual([expectedTitle]);
  });

  it('has its own state for a category without ideas', async () => {
    await renderCategorisedIdeas();

    await pressByRole('radio', 'Work');

    expect(screen.getByText('No ideas here')).toBeOnTheScreen();
  });

  it('resets to All when its category is deleted', async () => {
    await renderCategorisedIdeas();
    await pressByRole('radio', 'Home');

    await pressButton('Manage categories');
    await pressButton('Delete Home');
    await pressButton('Delete category');
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(getListedTitles()).toHaveLength(2);
  });
});

describe('a new idea', () => {
  it('starts in the filtered category, which stays selected', async () => {
    await renderCategorisedIdeas();
    await pressByRole('radio', 'Work');

    await startNote('Welcome pack');
    await saveAndReturnToList();

    expect(screen.getByRole('radio', { name: 'Work' })).toBeChecked();
    expect(getListedTitles()).toEqual(['Welcome pack']);
  });

  it('clears a search that would hide it', async () => {
    await renderCategorisedIdeas();
    await typeText('Search ideas', 'garden');

    await startNote('Welcome pack');
    await saveAndReturnToList();

    expect(getListedTitles()).toContain('Welcome pack');
  });

  it('clears a category filter that would hide it', async () => {
    await renderCategorisedIdeas();
    await pressByRole('radio', 'Home');

    await startNote('Welcome pack');
    await selectOption('Category', 'Work');
    await saveAndReturnToList();

    expect(getListedTitles()).toContain('Welcome pack');
  });
});

describe('a long press on a card', () => {
  async function longPressCard(name: RegExp) {
    fireEvent(screen.getByRole('button', { name }), 'longPress');
    await flushUpdates();
  }

  it('changes the category without leaving the list', async () => {
    await renderCategorisedIdeas();
    await longPressCard(/^Night train,/);

    const options = within(screen.getByLabelText('Category'));
    fireEvent.press(options.getByRole('radio', { name: 'Work' }));
    await flushUpdates();

    expect(
      screen.getByRole('button', { name: /^Night train, Note, Work,/ }),
    ).toBeOnTheScreen();
  });

  it('names the idea in the sheet', async () => {
    await renderCategorisedIdeas();

    await longPressCard(/^Night train,/);

    expect(screen.getByText('Category for “Night train”')).toBeOnTheScreen();
  });

  it('is explained under the Uncategorised filter', async () => {
    await renderCategorisedIdeas();

    await pressByRole('radio', 'Uncategorised');

    expect(screen.getByText(/^Touch and hold an idea/)).toBeOnTheScreen();
  });
});
