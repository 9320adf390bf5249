import { Dimensions } from 'react-native';
import { assertNoConsoleErrors, recordConsoleErrors } from './consoleErrors';
import { installFakeAppState } from './fakes/fakeAppState';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// SafeAreaProvider renders no children until it has metrics.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./fakes/FakeModal').FakeModal,
}));

// react-native-modal reads the deprecated InteractionManager.
const logWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('InteractionManager has been deprecated')) {
    logWarning(...values);
  }
};

beforeEach(() => {
  recordConsoleErrors();
  installFakeAppState();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

afterEach(assertNoConsoleErrors);
