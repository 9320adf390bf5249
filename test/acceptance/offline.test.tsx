import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, typeText } from '..';

// While offline, TanStack Query pauses every query and mutation by default.
beforeEach(() => onlineManager.setOnline(false));
afterEach(() => onlineManager.setOnline(true));

describe('works offline', () => {
  it('creates, edits and deletes an idea', async () => {
    await renderApp();

    await pressButton('New note');
    await typeText('Title', 'Call roofer');
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Call roofer' }),
    ).toBeOnTheScreen();

    await pressButton('Edit');
    await typeText('Title', 'Call plumber');
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Call plumber' }),
    ).toBeOnTheScreen();

    await pressButton('Delete');
    await pressButton('Delete idea');
    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  });
});
