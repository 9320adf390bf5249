import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, renderApp, submitText, typeText } from '..';

describe('save a note', () => {
  it('lists the note under the category that was created in its editor', async () => {
    await renderApp();

    await pressButton('New note');
    await typeText('Title', 'Garden planner');
    await pressButton('New category');
    await typeText('Name', 'Home');
    await submitText('Name');
    await pressButton('Save');
    await pressButton('Back');
    await pressByRole('radio', 'Home');

    expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
    expect(
      screen.getByRole('button', { name: 'Garden planner, Note, Home, Today' }),
    ).toBeOnTheScreen();
  });
});
