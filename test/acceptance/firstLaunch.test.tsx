import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp } from '..';

describe('first launch', () => {
  it('opens on the empty Ideas tab, with no sign-in prompt', async () => {
    await renderApp();

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New note' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'New sketch' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/sign in|log in|account/i)).not.toBeOnTheScreen();
  });

  it('shows the empty Projects tab', async () => {
    await renderApp();

    await pressByRole('tab', 'Projects');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('has no categories', async () => {
    await renderApp();

    await pressByRole('tab', 'Settings');
    await pressButton(/^Categories/);

    expect(screen.getByText('No categories yet')).toBeOnTheScreen();
  });
});
