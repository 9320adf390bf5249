import { render, screen } from '@testing-library/react-native';
import { saveRecords, type Records } from '../dev/seeds/records';
import { App } from '../src/app/App';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { flushUpdates } from './userActions';

interface RenderAppOptions {
  records?: Records;
  services?: FakeServices;
}

/** Saves `records`, and starts the whole app on fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = options.services ?? (await createFakeServices());
  const { repository } = services;
  if (options.records) {
    await saveRecords(repository, options.records);
  }

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }

  /** Simulates a killed process, whose clean-up effects and timers write nothing. */
  async function relaunchApp() {
    const { runInTransaction } = repository;
    repository.runInTransaction = () => new Promise(() => {});
    screen.unmount();
    await flushUpdates();
    repository.runInTransaction = runInTransaction;
    await launchApp();
  }

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await launchApp();
  return { services, repository, relaunchApp };
}
