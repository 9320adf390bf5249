import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildIdea,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test';

async function openBackupScreen(ideas = [buildIdea(), buildIdea()]) {
  const app = await renderApp({ records: { ideas } });
  await pressByRole('tab', 'Settings');
  await pressButton('Backup');
  return app;
}

it('warns that deleting the app deletes its data', async () => {
  await openBackupScreen();
  expect(
    screen.getByText(/deleting the app deletes its data/),
  ).toBeOnTheScreen();
});

it('shows what the backup will contain', async () => {
  await openBackupScreen();
  expect(screen.getByLabelText('Ideas, 2')).toBeOnTheScreen();
});

it('explains how to restore, and offers no backup, in an empty app', async () => {
  await openBackupScreen([]);
  expect(screen.getByText('On an iPhone')).toBeOnTheScreen();
  expect(screen.getByText('On an Android phone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
});

it('hands one dated JSON file to the share sheet', async () => {
  const idea = buildIdea();
  const { services } = await openBackupScreen([idea]);
  await pressButton('Save a backup');
  const [file] = services.share.sharedFiles;
  expect(file).toMatchObject({
    fileName: 'jotline-backup-2026-03-11.json',
    mimeType: 'application/json',
  });
  expect(JSON.parse(file.text)).toMatchObject({ version: 1, ideas: [idea] });
});

it('does not claim that the file was saved', async () => {
  await openBackupScreen();
  await pressButton('Save a backup');
  expect(screen.queryByText(/saved/i)).toBeNull();
});

it('opens one share sheet for two quick taps', async () => {
  const { services } = await openBackupScreen();
  const button = screen.getByRole('button', { name: 'Save a backup' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(services.share.sharedFiles).toHaveLength(1);
});

it('shows progress while the backup is being prepared', async () => {
  const { repository } = await openBackupScreen();
  void repository.runInTransaction(() => new Promise(() => {}));
  await pressButton('Save a backup');
  expect(
    screen.getByRole('progressbar', { name: 'Preparing the backup…' }),
  ).toBeOnTheScreen();
});

it('says when no app can take the file', async () => {
  const { services } = await openBackupScreen();
  services.share.isAppAvailable = false;
  await pressButton('Save a backup');
  expect(screen.getByText('No app available to share')).toBeOnTheScreen();
});

it('shares nothing when a read fails', async () => {
  const { services, repository } = await openBackupScreen();
  repository.failStatement(2);
  await pressButton('Save a backup');
  expect(
    screen.getByText('Could not prepare the backup. Try again.'),
  ).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
});

it('names a stored record that a restore would refuse', async () => {
  await openBackupScreen([buildIdea({ responsibleEmails: ['ana@'] })]);
  await pressButton('Save a backup');
  expect(screen.getByText(/Idea 1 · Garden planner/)).toBeOnTheScreen();
});
