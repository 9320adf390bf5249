import { screen } from '@testing-library/react-native';
import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  buildSketch,
  pressButton,
  pressByRole,
  renderApp,
  submitText,
  typeText,
} from '../../../../test';
import type { Idea } from '../../../shared/domain/entities';

async function openIdea(overrides: Partial<Idea> = {}) {
  const app = await renderApp({
    records: {
      categories: [buildCategory({ name: 'Home' })],
      ideas: [buildIdea(overrides)],
    },
  });
  await pressButton(/^Garden planner/);
  return app;
}

async function openConvertedIdea() {
  const { idea, project } = buildConvertedIdea({}, { title: 'New garden' });
  await renderApp({ records: { ideas: [idea], projects: [project] } });
  await pressButton(/^Garden planner/);
}

describe('the content', () => {
  it('shows the body, the addresses and both dates of a note', async () => {
    await openIdea({
      body: 'Three raised beds',
      responsibleEmails: ['ana@example.org'],
      createdAt: '2026-03-02T12:00:00.000Z',
      updatedAt: '2026-03-06T12:00:00.000Z',
    });

    expect(screen.getByText('Three raised beds')).toHaveProp(
      'selectable',
      true,
    );
    expect(screen.getByText('ana@example.org')).toBeOnTheScreen();
    expect(screen.getByText('2 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText('6 Mar 2026')).toBeOnTheScreen();
  });

  it('shows the drawing of a sketch', async () => {
    await openIdea({ sketch: buildSketch() });

    expect(
      screen.getByRole('img', { name: 'Sketch: Garden planner' }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after a read error', async () => {
    const { repository } = await renderApp({
      records: { ideas: [buildIdea()] },
    });
    repository.failReads();
    await pressButton(/^Garden planner/);

    repository.restoreReads();
    await pressButton('Retry');

    expect(
      screen.getByRole('heading', { name: 'Garden planner' }),
    ).toBeOnTheScreen();
  });

  it('says so when the idea no longer exists', async () => {
    const idea = buildIdea();
    const { repository } = await renderApp({ records: { ideas: [idea] } });
    await repository.runInTransaction(({ ideas }) =>
      ideas.deleteByIds([idea.id]),
    );

    await pressButton(/^Garden planner/);

    expect(screen.getByText('No longer here')).toBeOnTheScreen();
  });
});

describe('the category chip', () => {
  it('changes the category in place', async () => {
    await openIdea();

    await pressButton('Uncategorised, change category');
    await pressByRole('radio', 'Home');

    expect(
      screen.getByRole('button', { name: 'Home, change category' }),
    ).toBeOnTheScreen();
  });

  it('creates a category and assigns it', async () => {
    await openIdea();

    await pressButton('Uncategorised, change category');
    await pressButton('New category');
    await typeText('Name', 'Garden');
    await submitText('Name');

    expect(
      screen.getByRole('button', { name: 'Garden, change category' }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { repository } = await openIdea();
    await pressButton('Uncategorised, change category');

    repository.failNextWrite();
    await pressByRole('radio', 'Home');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('passes the text, with the title as its subject', async () => {
    const { services } = await openIdea({ body: 'Three raised beds' });

    await pressButton('Share');

    expect(services.share.sharedTexts).toEqual([
      {
        subject: 'Garden planner',
        text: 'Garden planner\n\nThree raised beds',
      },
    ]);
  });

  it('says so when no app can share', async () => {
    const { services } = await openIdea();
    services.share.isAppAvailable = false;

    await pressButton('Share');

    expect(screen.getByText('No app available to share')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('keeps the idea after Cancel', async () => {
    const { repository } = await openIdea();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await repository.ideas.count()).toBe(1);
  });

  it('stays on the idea when the write fails', async () => {
    const { repository } = await openIdea();
    await pressButton('Delete');

    repository.failNextWrite();
    await pressButton('Delete idea');

    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', { name: 'Garden planner' }),
    ).toBeOnTheScreen();
  });

  it('explains what the project keeps of a converted idea', async () => {
    await openConvertedIdea();

    await pressButton('Delete');

    expect(
      screen.getByText(/keeps this idea as it was when you converted it/),
    ).toBeOnTheScreen();
  });
});

describe('Open linked project', () => {
  it('shows the project', async () => {
    await openConvertedIdea();

    await pressButton('Open linked project');

    expect(
      screen.getByRole('heading', { name: 'New garden' }),
    ).toBeOnTheScreen();
  });
});
