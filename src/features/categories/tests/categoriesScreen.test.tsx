import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildCategory,
  buildIdea,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../../test';

/** Opens the screen with "Ärzte" (blue, two ideas) and "Büro" (green, none). */
async function openCategories() {
  const office = buildCategory({ name: 'Büro', color: '#22C55E' });
  const doctors = buildCategory({ name: 'Ärzte', color: '#3B82F6' });
  const app = await renderApp({
    records: {
      categories: [office, doctors],
      ideas: [
        buildIdea({ categoryId: doctors.id }),
        buildIdea({ categoryId: doctors.id }),
      ],
    },
  });
  await pressButton('Manage categories');
  return app;
}

async function addCategory(name: string) {
  await pressButton('New category');
  await typeText('Name', name);
  await pressButton('Save');
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+ ideas?$/ })
    .map(row => row.props.accessibilityLabel);
}

describe('the list', () => {
  it('sorts by the rules of the language, and counts the ideas', async () => {
    await openCategories();

    expect(getRowLabels()).toEqual(['Ärzte, 2 ideas', 'Büro, 0 ideas']);
  });

  it('loads on Retry after a read error', async () => {
    const { repository } = await renderApp({
      records: { ideas: [buildIdea()] },
    });
    repository.failReads();
    await pressButton('Manage categories');

    repository.restoreReads();
    await pressButton('Retry');

    expect(screen.getByText('No categories yet')).toBeOnTheScreen();
  });
});

describe('a new category', () => {
  it('appears in the list with its name trimmed', async () => {
    await openCategories();

    await addCategory(' Recipes ');

    expect(getRowLabels()).toContain('Recipes, 0 ideas');
  });

  it('starts with the least used colour', async () => {
    await openCategories();

    await pressButton('New category');

    expect(screen.getByRole('radio', { name: 'Orange' })).toBeChecked();
  });

  it.each([
    [' ärzte ', 'A category with this name already exists'],
    ['A\u0308rzte', 'A category with this name already exists'],
    ['  ', 'Enter a name'],
    ['a'.repeat(41), 'Use at most 40 characters'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await openCategories();

    await addCategory(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('accepts a name that differs only by an accent', async () => {
    await openCategories();

    await addCategory('Arzte');

    expect(getRowLabels()).toContain('Arzte, 0 ideas');
  });

  it('keeps its name when the write fails', async () => {
    const { repository } = await openCategories();
    repository.failNextWrite();

    await addCategory('Recipes');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Recipes');
  });

  it('opens on Retry after a read error', async () => {
    const { repository } = await openCategories();
    repository.failReads();
    await pressButton('New category');

    repository.restoreReads();
    await pressButton('Retry');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('returns as a draft after the process is killed', async () => {
    const { relaunchApp } = await openCategories();
    await pressButton('New category');
    await typeText('Name', 'Recipes');
    await advanceTime(1000);

    await relaunchApp();
    await pressButton('Continue draft');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Recipes');
  });
});

describe('a stored category', () => {
  it('keeps its ideas when renamed, also to its own name in another case', async () => {
    await openCategories();

    await pressButton('Ärzte, 2 ideas');
    await typeText('Name', 'ÄRZTE');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['ÄRZTE, 2 ideas', 'Büro, 0 ideas']);
  });

  it('changes its colour and keeps its createdAt', async () => {
    const { repository } = await openCategories();

    await pressButton('Ärzte, 2 ideas');
    await pressByRole('radio', 'Pink');
    await pressButton('Save');

    const categories = await repository.categories.listAll();
    expect(categories.find(({ name }) => name === 'Ärzte')).toMatchObject({
      color: '#EC4899',
      createdAt: '2026-03-01T12:00:00.000Z',
    });
  });
});

describe('deleting a category', () => {
  it.each([
    ['Ärzte', 'Its 2 ideas are kept and move to Uncategorised.'],
    ['Büro', 'There are no ideas in this category.'],
  ])(
    'states what happens to the ideas of %s',
    async (name, expectedMessage) => {
      await openCategories();

      await pressButton(`Delete ${name}`);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('moves its ideas to Uncategorised', async () => {
    const { repository } = await openCategories();

    await pressButton('Delete Ärzte');
    await pressButton('Delete category');

    expect(getRowLabels()).toEqual(['Büro, 0 ideas']);
    expect(await repository.ideas.listAll()).toMatchObject([
      { categoryId: null },
      { categoryId: null },
    ]);
  });

  it('reports a failed write', async () => {
    const { repository } = await openCategories();
    await pressButton('Delete Ärzte');

    repository.failNextWrite();
    await pressButton('Delete category');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});
