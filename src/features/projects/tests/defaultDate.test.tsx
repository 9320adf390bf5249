import { screen } from '@testing-library/react-native';
import {
  buildMilestone,
  buildProject,
  pressButton,
  selectOption,
} from '../../../../test';
import { buildPlan } from './fixtures';
import { openProject } from './openProject';

async function openProjectStartingOn(startDate: string) {
  const project = buildProject({ startDate });
  const milestone = buildMilestone({
    projectId: project.id,
    title: 'Joinery',
    startDate: '2026-06-15',
  });
  await openProject(buildPlan({ project, milestones: [milestone] }));
}

describe('the picker of an item without dates', () => {
  it('opens on the start of a project that has not begun', async () => {
    await openProjectStartingOn('2026-05-04');
    await pressButton('Add milestone');

    await pressButton('Start date, No date');

    expect(screen.getByLabelText('Date picker')).toHaveDisplayValue(
      '2026-05-04',
    );
  });

  it('opens on today in a project that has begun', async () => {
    await openProjectStartingOn('2026-01-05');
    await pressButton('New task');

    await pressButton('Start date, No date');

    expect(screen.getByLabelText('Date picker')).toHaveDisplayValue(
      '2026-03-11',
    );
  });

  it('opens on the start of the selected milestone', async () => {
    await openProjectStartingOn('2026-05-04');
    await pressButton('New task');
    await selectOption('Milestone', 'Joinery');

    await pressButton('Due date, No date');

    expect(screen.getByLabelText('Date picker')).toHaveDisplayValue(
      '2026-06-15',
    );
  });
});
