import { screen } from '@testing-library/react-native';
import {
  buildConvertedIdea,
  buildProject,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test';
import { buildGardenPlan, toRecords } from './fixtures';
import { openProject } from './openProject';

async function openProjectsTab(options?: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await pressByRole('tab', 'Projects');
}

describe('Projects list', () => {
  it('describes an active project with its progress and next task', async () => {
    await openProjectsTab({ records: toRecords(buildGardenPlan()) });

    expect(
      screen.getByRole('button', { name: /^Garden planner/ }),
    ).toHaveAccessibleName(
      'Garden planner, 2 Mar – 3 Apr 2026, Active, Tasks done: 1 of 5, 1 overdue, Next up, Order timber, 9 Mar',
    );
  });

  it('shows a dash for a project without tasks', async () => {
    await openProjectsTab({ records: { projects: [buildProject()] } });

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('marks a project that came from an idea', async () => {
    const { idea, project } = buildConvertedIdea();
    await openProjectsTab({ records: { ideas: [idea], projects: [project] } });

    expect(screen.getByText('From idea')).toBeOnTheScreen();
  });

  it('shows neither the next task nor the overdue count of an archived project', async () => {
    const plan = buildGardenPlan();
    plan.project.status = 'archived';
    await openProjectsTab({ records: toRecords(plan) });

    await pressByRole('radio', 'Archived');

    expect(
      screen.getByRole('button', { name: /^Garden planner/ }),
    ).toHaveAccessibleName(
      'Garden planner, 2 Mar – 3 Apr 2026, Archived, Tasks done: 1 of 5',
    );
  });

  it.each([
    ['Active', 'No projects yet'],
    ['Done', 'No finished projects'],
    ['Archived', 'Nothing archived'],
  ])('has its own empty state for %s', async (status, expected) => {
    await openProjectsTab();

    await pressByRole('radio', status);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it('moves a project to Done when its status is edited', async () => {
    await openProject();
    await pressButton('Edit');
    await pressByRole('radio', 'Done');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('No active projects')).toBeOnTheScreen();
    await pressByRole('radio', 'Done');
    expect(screen.getByText('Garden planner')).toBeOnTheScreen();
  });

  it('offers Retry after a read error', async () => {
    const { repository } = await renderApp({
      records: { projects: [buildProject()] },
    });
    repository.failReads(/FROM projects/);
    await pressByRole('tab', 'Projects');
    repository.restoreReads();

    await pressButton('Retry');

    expect(screen.getByText('Move office')).toBeOnTheScreen();
  });
});
