import { screen } from '@testing-library/react-native';
import {
  buildCategory,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test';

async function openSettings() {
  const categories = [
    buildCategory({ name: 'Home' }),
    buildCategory({ name: 'Work' }),
  ];
  const app = await renderApp({ records: { categories } });
  await pressByRole('tab', 'Settings');
  return app;
}

describe('the language', () => {
  it('follows the system at first', async () => {
    await openSettings();

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it.each([
    ['Français', 'Langue'],
    ['Español', 'Idioma'],
  ])('switches to %s', async (name, expectedHeading) => {
    await openSettings();

    await pressByRole('radio', name);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });

  it('is kept across a relaunch', async () => {
    const { relaunchApp } = await openSettings();
    await pressByRole('radio', 'Deutsch');

    await relaunchApp();

    expect(screen.getByText('Noch keine Ideen')).toBeOnTheScreen();
  });

  it('reverts when it cannot be stored', async () => {
    const { services } = await openSettings();
    services.settingsStorage.shouldFailWrites = true;

    await pressByRole('radio', 'Deutsch');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});

describe('the other sections', () => {
  it('count the categories', async () => {
    await openSettings();

    expect(
      screen.getByRole('button', { name: /^Categories/ }),
    ).toHaveTextContent(/2$/);
  });

  it('link to the backup screen', async () => {
    await openSettings();

    await pressButton('Backup');

    expect(screen.getByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
  });

  it('state that the data stays on the device', async () => {
    await openSettings();

    expect(
      screen.getByText('Your data stays on this device'),
    ).toBeOnTheScreen();
  });

  it('show the version', async () => {
    await openSettings();

    expect(screen.getByText(/^Jotline \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});
