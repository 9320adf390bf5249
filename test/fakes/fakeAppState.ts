import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** The AppState mock of the React Native preset emits no events. */
export function installFakeAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  };
}

export function emitAppState(status: AppStateStatus) {
  AppState.currentState = status;
  [...listeners].forEach(listener => listener(status));
}
