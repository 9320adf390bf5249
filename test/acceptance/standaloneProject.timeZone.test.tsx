import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressByRole, renderApp, typeText } from '..';

async function saveWithDueDateBeforeStart() {
  const app = await renderApp();
  await pressByRole('tab', 'Projects');
  await pressButton('New project');
  await typeText('Title', 'Move office');
  await pickDate(/^Start date/, '2026-03-01');
  await pickDate(/^Due date/, '2026-02-20');
  await pressButton('Save');
  return app;
}

describe('standalone project', () => {
  it('blocks a due date before the start date', async () => {
    const { repository } = await saveWithDueDateBeforeStart();

    expect(
      screen.getByText('Due date must be on or after start date'),
    ).toBeOnTheScreen();
    expect(await repository.projects.count()).toBe(0);
  });

  it('saves the corrected project with no origin card', async () => {
    await saveWithDueDateBeforeStart();

    await pickDate(/^Due date/, '2026-03-31');
    await pressButton('Save');

    expect(
      screen.getByRole('heading', { name: 'Move office' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 – 31 Mar 2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^From .*idea/ })).toBeNull();
  });
});
