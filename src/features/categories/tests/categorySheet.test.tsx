import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';
import {
  buildIdea,
  flushUpdates,
  openFile,
  pressButton,
  renderApp,
  typeText,
} from '../../../../test';

async function openNewNote() {
  await renderApp();
  await pressButton('New note');
  jest.clearAllMocks();
}

describe('the keyboard', () => {
  it('closes before the sheet mounts', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openNewNote();

    fireEvent.press(screen.getByRole('button', { name: 'New category' }));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    await flushUpdates();
  });

  it('opens for the name once the sheet is shown', async () => {
    await openNewNote();

    await pressButton('New category');

    const focusedInputs = TextInput.prototype.focus.mock.contexts;
    expect(focusedInputs.map(input => input.props['aria-label'])).toEqual([
      'Name',
    ]);
  });
});

describe('a file that is opened above the sheet on Android', () => {
  let platformReplacement;

  beforeEach(async () => {
    const { services } = await renderApp({ records: { ideas: [buildIdea()] } });
    await pressButton('Manage categories');
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('New category');
    await typeText('Name', 'Garden');
    await openFile(services, 'Shopping list');
  });

  afterEach(() => {
    platformReplacement.restore();
  });

  it('hides the sheet, which would take the Back button', () => {
    expect(
      screen.queryByLabelText('Name', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('shows the sheet again with its text after Back', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });
});
