import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildIdea,
  createFakeServices,
  flushUpdates,
  openFile,
  pressButton,
  renderApp,
  typeText,
} from '../../../../test';
import { buildBackupText, FIXTURE_TEXT, LATER } from './backupTestSupport';

const FIXTURE_FILE = { size: 4000, text: async () => FIXTURE_TEXT };

async function renderAppWithFile(text, records = {}) {
  const app = await renderApp({ records });
  await openFile(app.services, text);
  return app;
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('a valid backup', () => {
  it('shows its date and what would be added and updated', async () => {
    const idea = buildIdea();
    const ideas = [{ ...idea, updatedAt: LATER }, buildIdea(), buildIdea()];
    await renderAppWithFile(buildBackupText({ ideas }), { ideas: [idea] });
    expectHeading(/^Backup from 1[01] Mar 2026$/);
    expect(
      screen.getByLabelText('Ideas, 3, 2 to add · 1 to update'),
    ).toBeOnTheScreen();
  });

  it('changes nothing when the user goes back', async () => {
    const { repository } = await renderAppWithFile(FIXTURE_TEXT);
    await pressButton('Back');
    expect(await repository.ideas.count()).toBe(0);
  });

  it('shows the result after the confirmation', async () => {
    await renderAppWithFile(FIXTURE_TEXT);
    await pressButton('Restore');
    expectHeading('Backup restored');
    expect(screen.getByLabelText('Projects, 3, 3 added')).toBeOnTheScreen();
  });

  it('shows the result of the first of two quick taps', async () => {
    await renderAppWithFile(FIXTURE_TEXT);
    const button = screen.getByRole('button', { name: 'Restore' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(screen.getByLabelText('Ideas, 2, 2 added')).toBeOnTheScreen();
  });

  it('refreshes the screen beneath', async () => {
    await renderAppWithFile(FIXTURE_TEXT);
    await pressButton('Restore');
    await pressButton('Done');
    expect(screen.getByText('Greenhouse front')).toBeOnTheScreen();
  });

  it('has nothing to restore the second time', async () => {
    const { services } = await renderAppWithFile(FIXTURE_TEXT);
    await pressButton('Restore');
    await openFile(services, FIXTURE_TEXT);
    expectHeading('Nothing to restore');
  });

  it('shows progress and ignores Back during the restore', async () => {
    const { repository } = await renderAppWithFile(FIXTURE_TEXT);
    void repository.runInTransaction(() => new Promise(() => {}));
    await pressButton('Restore');
    await pressButton('Back');
    expect(
      screen.getByRole('progressbar', { name: 'Restoring…' }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write, and restores on the next try', async () => {
    const { repository } = await renderAppWithFile(FIXTURE_TEXT);
    repository.failNextWrite();
    await pressButton('Restore');
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
    await pressButton('Restore');
    expectHeading('Backup restored');
  });

  it('offers Retry when the local records cannot be read', async () => {
    const { repository, services } = await renderApp();
    repository.failReads();
    await openFile(services, FIXTURE_TEXT);
    repository.restoreReads();
    await pressButton('Retry');
    expectHeading('Restore this backup?');
  });
});

describe('a rejected file', () => {
  it.each([
    ['Could not read the file', null],
    ['This is not a Jotline backup', '{"name":"other"}'],
    ['This backup is incomplete or damaged', FIXTURE_TEXT.slice(0, 900)],
    ['This backup needs a newer Jotline', buildBackupText({ version: 2 })],
  ])('says "%s"', async (title, text) => {
    await renderAppWithFile(text);
    expectHeading(title);
  });

  it('states the size limit without reading a larger file', async () => {
    const { services } = await renderApp();
    const text = jest.fn();
    act(() => services.incomingFiles.sendFile({ size: 50_000_001, text }));
    await flushUpdates();
    expect(screen.getByText(/backups of up to 50 MB/)).toBeOnTheScreen();
    expect(text).not.toHaveBeenCalled();
  });

  it('names the invalid record and its field', async () => {
    await renderAppWithFile(
      FIXTURE_TEXT.replace('"dueDate":"2026-03-03"', '"dueDate":"2026-03-01"'),
    );
    expect(screen.getByText('Task 1 · Measure the plot')).toBeOnTheScreen();
    expect(
      screen.getByText('“dueDate” is missing or not valid.'),
    ).toBeOnTheScreen();
  });
});

describe('the arrival of a file', () => {
  it('opens the file that launched the app', async () => {
    const services = await createFakeServices();
    services.incomingFiles.sendFile(FIXTURE_FILE);
    await renderApp({ services });
    expectHeading('Restore this backup?');
  });

  it('defers the draft prompt until Restore closes', async () => {
    const services = await createFakeServices();
    await services.repository.runInTransaction(({ drafts }) =>
      drafts.save({
        target: { kind: 'note', recordId: 'draft' },
        title: 'Order tiles',
        updatedAt: LATER,
        values: {},
      }),
    );
    services.incomingFiles.sendFile(FIXTURE_FILE);
    await renderApp({ services });
    expect(
      screen.queryByText('Order tiles', { includeHiddenElements: true }),
    ).toBeNull();
    await pressButton('Back');
    expect(screen.getByText('Order tiles')).toBeOnTheScreen();
  });

  it('keeps the text of an open form', async () => {
    const { services } = await renderApp();
    await pressButton('New note');
    await typeText('Title', 'Call roofer');
    await openFile(services, FIXTURE_TEXT);
    await pressButton('Restore');
    await pressButton('Done');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call roofer');
  });

  it('switches to a second file without adding a screen', async () => {
    const { services } = await renderAppWithFile('Shopping list');
    await openFile(services, FIXTURE_TEXT);
    expectHeading('Restore this backup?');
    await pressButton('Back');
    expectHeading('No ideas yet');
  });

  it('reports a failed restore that a second file has covered', async () => {
    const { services, repository } = await renderAppWithFile(FIXTURE_TEXT);
    void repository.runInTransaction(
      () => new Promise(resolve => setTimeout(resolve, 2000)),
    );
    repository.failNextWrite();
    await pressButton('Restore');
    await openFile(services, 'Shopping list');
    await advanceTime(2000);
    expect(screen.getByText('Could not save. Try again.')).toBeOnTheScreen();
  });

  it('ignores a slow first file once a second one has arrived', async () => {
    const { services } = await renderApp();
    const text = () =>
      new Promise(resolve => setTimeout(resolve, 5000, 'Shopping list'));
    act(() => services.incomingFiles.sendFile({ size: 13, text }));
    await flushUpdates();
    expect(
      screen.getByRole('progressbar', { name: 'Checking the file…' }),
    ).toBeOnTheScreen();
    await openFile(services, FIXTURE_TEXT);
    await advanceTime(5000);
    expectHeading('Restore this backup?');
  });
});
