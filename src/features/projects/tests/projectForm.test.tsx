import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildIdea,
  buildSketch,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../../../../test';
import { ANA } from './fixtures';

async function openNewProjectForm() {
  const app = await renderApp();
  await pressByRole('tab', 'Projects');
  await pressButton('New project');
  return app;
}

async function openConversionForm(idea = buildIdea()) {
  const app = await renderApp({ records: { ideas: [idea] } });
  await pressButton(/^Garden planner/);
  await pressButton('Convert to project');
  return { ...app, idea };
}

describe('project form', () => {
  it('stores all characters when Save follows typing at once', async () => {
    const { repository } = await openNewProjectForm();

    fireEvent.changeText(screen.getByLabelText('Title'), 'Call roofer');
    await pressButton('Save');

    expect(await repository.projects.listAll()).toMatchObject([
      { title: 'Call roofer' },
    ]);
  });

  it('saves a title of 119 letters and one emoji intact', async () => {
    const { repository } = await openNewProjectForm();
    const title = `${'a'.repeat(119)}🌱`;

    await typeText('Title', title);
    await pressButton('Save');

    expect(await repository.projects.listAll()).toMatchObject([{ title }]);
  });

  it('keeps a title of 121 code points and names the limit', async () => {
    await openNewProjectForm();
    const title = `${'a'.repeat(120)}🌱`;

    await typeText('Title', title);
    await pressButton('Save');

    expect(screen.getByText('Use at most 120 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });
});

describe('conversion form', () => {
  it('copies the title, body and addresses of a note', async () => {
    const { repository } = await openConversionForm(
      buildIdea({ body: 'Three beds', responsibleEmails: [ANA] }),
    );

    await pressButton('Convert');

    expect(await repository.projects.listAll()).toMatchObject([
      {
        title: 'Garden planner',
        description: 'Three beds',
        responsibleEmails: [ANA],
      },
    ]);
  });

  it('leaves the description of a sketch empty', async () => {
    await openConversionForm(buildIdea({ sketch: buildSketch() }));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('creates one project and navigates once after a double tap', async () => {
    const { repository } = await openConversionForm();
    const button = screen.getByRole('button', { name: 'Convert' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    await pressButton('Back');

    expect(await repository.projects.count()).toBe(1);
    expect(
      screen.getByRole('button', { name: 'Open linked project' }),
    ).toBeOnTheScreen();
  });

  it('changes nothing when the second statement fails', async () => {
    const { repository, idea } = await openConversionForm();
    repository.failStatement(2);

    await pressButton('Convert');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(await repository.projects.count()).toBe(0);
    expect(await repository.ideas.findById(idea.id)).toEqual(idea);
  });

  it('saves a restored draft as a standalone project when its idea is gone', async () => {
    const { repository, idea, relaunchApp } = await openConversionForm();
    await typeText('Description', 'Start in spring');
    await advanceTime(1000);
    await repository.runInTransaction(({ ideas }) =>
      ideas.deleteByIds([idea.id]),
    );
    await relaunchApp();

    await pressButton('Continue draft');
    await pressButton('Save');

    expect(await repository.projects.listAll()).toMatchObject([
      { title: 'Garden planner', description: 'Start in spring', ideaId: null },
    ]);
  });
});
