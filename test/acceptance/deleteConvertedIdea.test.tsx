import { screen } from '@testing-library/react-native';
import { buildConvertedIdea, pressButton, pressByRole, renderApp } from '..';

async function deleteIdeaAndOpenProject() {
  const { idea, project } = buildConvertedIdea({ body: 'Three raised beds' });
  await renderApp({ records: { ideas: [idea], projects: [project] } });
  await pressButton(/^Garden planner/);
  await pressButton('Delete');
  await pressButton('Delete idea');
  await pressByRole('tab', 'Projects');
  await pressButton(/^Garden planner/);
}

describe('delete a converted idea', () => {
  it('keeps the project, whose origin card shows the snapshot', async () => {
    await deleteIdeaAndOpenProject();

    expect(
      screen.getByRole('button', {
        name: 'From a deleted idea, Garden planner · Three raised beds',
      }),
    ).toBeOnTheScreen();
  });

  it('opens the whole snapshot text from the card', async () => {
    await deleteIdeaAndOpenProject();

    await pressButton(/^From a deleted idea/);

    expect(screen.getByText('Three raised beds')).toBeOnTheScreen();
  });
});
