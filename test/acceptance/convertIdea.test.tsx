import { screen } from '@testing-library/react-native';
import { buildIdea, pressButton, renderApp } from '..';

async function convertGardenIdea() {
  const idea = buildIdea({
    title: 'Garden planner',
    body: 'Three raised beds',
  });
  await renderApp({ records: { ideas: [idea] } });
  await pressButton(/^Garden planner/);
  await pressButton('Convert to project');
  await pressButton('Convert');
}

describe('convert an idea', () => {
  it('opens a project with the same title and a link card', async () => {
    await convertGardenIdea();

    expect(
      screen.getByRole('heading', { name: 'Garden planner' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^From idea, Garden planner/ }),
    ).toBeOnTheScreen();
  });

  it('hides Convert on the idea', async () => {
    await convertGardenIdea();

    await pressButton(/^From idea/);

    expect(
      screen.getByRole('button', { name: 'Open linked project' }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Convert to project' }),
    ).toBeNull();
  });

  it('shows the "Project" badge in the ideas list', async () => {
    await convertGardenIdea();

    await pressButton('Back');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Garden planner.*, Project,/ }),
    ).toBeOnTheScreen();
  });
});
