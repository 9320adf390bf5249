import { screen } from '@testing-library/react-native';
import { buildIdea, pressButton, pressByRole, renderApp } from '..';

async function chooseGerman() {
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', 'Deutsch');
}

describe('change language', () => {
  it('switches the labels to German without a restart', async () => {
    await renderApp();

    await chooseGerman();

    expect(
      screen.getByRole('heading', { name: 'Einstellungen' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Ideen' })).toBeOnTheScreen();
  });

  it('switches the date format to German without a restart', async () => {
    const idea = buildIdea({ createdAt: '2026-03-06T12:00:00.000Z' });
    await renderApp({ records: { ideas: [idea] } });
    expect(screen.getByText('6 Mar')).toBeOnTheScreen();

    await chooseGerman();
    await pressByRole('tab', 'Ideen');
    await pressButton('Garden planner, Notiz, 6. März');

    expect(screen.getByText('6. März 2026')).toBeOnTheScreen();
  });
});
