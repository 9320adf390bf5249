import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCategory,
  buildIdea,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../../test';
import { getListedTitles } from './listedTitles';

async function renderIdeas() {
  const home = buildCategory({ name: 'Home' });
  await renderApp({
    records: {
      categories: [home],
      ideas: [
        buildIdea({ title: 'Küche', body: 'Green tiles', categoryId: home.id }),
        buildIdea({ title: 'Straße', body: 'Green lane' }),
        ...['Œuvre', '50% off', 'a_b', 'axb'].map(title =>
          buildIdea({ title }),
        ),
      ],
    },
  });
}

describe('the search', () => {
  it.each([
    ['kuche', 'Küche'],
    ['strasse', 'Straße'],
    ['oeuvre', 'Œuvre'],
    ['„green tiles“', 'Küche'],
    ['%', '50% off'],
    ['_', 'a_b'],
    ['  TILES küche ', 'Küche'],
  ])('for "%s" finds only "%s"', async (searchText, expectedTitle) => {
    await renderIdeas();

    await typeText('Search ideas', searchText);

    expect(getListedTitles()).toEqual([expectedTitle]);
  });

  it('combines with the category filter', async () => {
    await renderIdeas();

    await pressByRole('radio', 'Home');
    await typeText('Search ideas', 'green');

    expect(getListedTitles()).toEqual(['Küche']);
  });

  it('keeps the previous results until the new ones arrive', async () => {
    await renderIdeas();
    await typeText('Search ideas', 'kuche');

    fireEvent.changeText(screen.getByLabelText('Search ideas'), 'strasse');

    expect(getListedTitles()).toEqual(['Küche']);
  });

  it('has its own state for no results', async () => {
    await renderIdeas();

    await typeText('Search ideas', 'zebra');

    expect(screen.getByText('No matching ideas')).toBeOnTheScreen();
    expect(screen.queryByText('No ideas yet')).not.toBeOnTheScreen();
  });

  it('offers all categories when the filtered one has no result', async () => {
    await renderIdeas();
    await pressByRole('radio', 'Home');
    await typeText('Search ideas', 'lane');

    await pressButton('Search all ideas');

    expect(getListedTitles()).toEqual(['Straße']);
  });

  it.each(['Clear search', 'Show all ideas'])(
    'is reset by "%s"',
    async name => {
      await renderIdeas();
      await typeText('Search ideas', 'zebra');

      await pressButton(name);

      expect(getListedTitles()).toHaveLength(6);
    },
  );

  it('survives a visit to a detail screen, with the category filter', async () => {
    await renderIdeas();
    await pressByRole('radio', 'Home');
    await typeText('Search ideas', 'green');

    await pressButton(/^Küche/);
    await pressButton('Back');

    expect(screen.getByLabelText('Search ideas')).toHaveDisplayValue('green');
    expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
  });
});
