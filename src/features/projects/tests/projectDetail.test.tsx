import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildConvertedIdea,
  buildProject,
  buildSketch,
  buildTask,
  flushUpdates,
  pressButton,
  pressByRole,
} from '../../../../test';
import { buildPlan } from './fixtures';
import { openProject, pressMenuAction } from './openProject';

describe('Project detail', () => {
  it('shows the empty state of a plan without tasks', async () => {
    await openProject(buildPlan());

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('names an overdue task in words', async () => {
    await openProject();

    expect(
      screen.getByRole('button', { name: /^Order timber, Overdue · 9 Mar/ }),
    ).toBeOnTheScreen();
  });

  it('names a task outside the project range in words', async () => {
    const project = buildProject({ dueDate: '2026-03-31' });
    const task = buildTask({ projectId: project.id, dueDate: '2026-04-01' });
    await openProject(buildPlan({ project, tasks: [task] }));

    expect(
      screen.getByRole('button', {
        name: 'Order timber, Due 1 Apr, Outside the project’s dates',
      }),
    ).toBeOnTheScreen();
  });

  it('hides the tasks of a collapsed section and keeps its count', async () => {
    await openProject();

    await pressButton('Collapse Prepare');

    expect(screen.queryByText('Order timber')).toBeNull();
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  it('reverts the checkbox when the write fails', async () => {
    const { repository } = await openProject();
    repository.failNextWrite();

    await pressByRole('checkbox', 'Order timber');

    expect(
      screen.getByRole('checkbox', { name: 'Order timber' }),
    ).not.toBeChecked();
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });

  it('does not read the plan again after a tick', async () => {
    const { repository } = await openProject();
    repository.statementLog.length = 0;

    await pressByRole('checkbox', 'Order timber');

    expect(
      screen.getByRole('checkbox', { name: 'Order timber' }),
    ).toBeChecked();
    expect(repository.statementLog.join('\n')).not.toContain('project_id = ?');
  });

  it('stores two ticks that follow each other at once', async () => {
    const { readPlan } = await openProject();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Order timber' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Clear the lawn' }));
    await flushUpdates();

    expect((await readPlan()).tasks.filter(task => task.done)).toHaveLength(3);
    expect(screen.getByText('3 of 5')).toBeOnTheScreen();
  });

  it('lists all addresses after "Show more"', async () => {
    const responsibleEmails = ['a', 'b', 'c'].map(
      name => `${name}@example.org`,
    );
    await openProject(
      buildPlan({ project: buildProject({ responsibleEmails }) }),
    );

    await pressButton('Show more');

    expect(screen.getByText('c@example.org')).toBeOnTheScreen();
  });

  it('says when no app can share', async () => {
    const { services } = await openProject();
    services.share.isAppAvailable = false;

    await pressButton('Share');

    expect(screen.getByText('No app available to share')).toBeOnTheScreen();
  });

  it('offers Retry when the plan cannot be read', async () => {
    const { repository } = await openProject();
    await pressButton('Edit');
    repository.failReads(/FROM tasks/);
    await pressButton('Save');
    repository.restoreReads();

    await pressButton('Retry');

    expect(screen.getByText('Order timber')).toBeOnTheScreen();
  });
});

describe('origin card', () => {
  it('shows the live idea rather than the snapshot', async () => {
    const { idea, project } = buildConvertedIdea({ body: 'Two beds' });
    await openProject(
      buildPlan({ project, originIdea: { ...idea, body: 'Three beds' } }),
    );

    expect(screen.getByText('Garden planner · Three beds')).toBeOnTheScreen();
  });

  it('does not grow the stack between an idea and its project', async () => {
    const { idea, project } = buildConvertedIdea();
    await openProject(buildPlan({ project, originIdea: idea }));
    await pressButton(/^From idea/);
    await pressButton('Open linked project');
    await pressButton(/^From idea/);
    await pressButton('Open linked project');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  it('opens the drawing of a deleted sketch', async () => {
    const { project } = buildConvertedIdea(
      { sketch: buildSketch() },
      { ideaId: null },
    );
    await openProject(buildPlan({ project }));

    await pressButton(/^From a deleted idea/);

    expect(screen.getByRole('img', { name: 'Sketch' })).toBeOnTheScreen();
  });
});

describe('project deletion', () => {
  it('states how many milestones and tasks it deletes', async () => {
    await openProject();

    await pressMenuAction('Delete project');

    expect(
      screen.getByText(
        'This also deletes 2 milestones and 5 tasks. This cannot be undone.',
      ),
    ).toBeOnTheScreen();
  });

  it('returns to the list without the project', async () => {
    await openProject();
    await pressMenuAction('Delete project');

    await pressButton('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('Send next steps', () => {
  it('shares the open tasks of the chosen person', async () => {
    const { services } = await openProject();
    await pressMenuAction(/^Send next steps/);

    await pressButton(/^tom@example.org/);

    expect(services.share.sharedTexts).toEqual([
      {
        subject: 'Garden planner',
        text: expect.stringContaining('Next steps for tom@example.org'),
      },
    ]);
  });

  it('explains what to do when nobody is responsible', async () => {
    await openProject(buildPlan());

    await pressMenuAction(/^Send next steps/);

    expect(screen.getByText(/^Nobody is responsible yet/)).toBeOnTheScreen();
  });
});
