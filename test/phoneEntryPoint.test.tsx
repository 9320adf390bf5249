import { configure, render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { installFakeAndroidSqliteModule } from '../src/shared/infrastructure/native/tests/fakeAndroidSqliteModule';
import { flushUpdates, pressButton, typeText } from './userActions';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCountry: () => 'GB',
}));

// Each SQL statement crosses the fake bridge in its own turn of the event loop.
configure({ asyncUtilTimeout: 10_000 });

let PhoneApp;

/** Mounts the registered component, as Android does for each new activity. */
async function launchActivity(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<PhoneApp />);
  await flushUpdates();
}

beforeAll(async () => {
  await installFakeAndroidSqliteModule();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  PhoneApp = getComponent();
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

describe('index.js over fake native modules', () => {
  it('lists a saved note after the next launch', async () => {
    await launchActivity();
    await pressButton('New note');
    await typeText('Title', 'Call roofer');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Convert to project' });
    screen.unmount();

    await launchActivity();

    expect(
      await screen.findByRole('button', { name: /^Call roofer, Note/ }),
    ).toBeOnTheScreen();
  });

  it('opens the file of a second activity in the same process', async () => {
    await launchActivity('unreadable:first.json');
    screen.unmount();

    await launchActivity('unreadable:second.json');

    expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  });
});
