import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreBackup } from '../application/restoreBackup';
import { mapCollections, type Records } from '../domain/backupFormat';
import { parseBackup } from '../domain/parseBackup';

export const EARLIER = '2026-02-01T12:00:00.000Z';
export const LATER = '2026-03-05T12:00:00.000Z';

export const FIXTURE_TEXT = readFileSync(
  join(__dirname, '../../../../test/fixtures/backup-v1.json'),
  'utf8',
);

export function ignoreProgress() {}

export function buildRecords(records = {}): Records {
  return { ...mapCollections(() => []), ...records };
}

/** Returns the text of a backup with `members`, which are not validated. */
export function buildBackupText(members = {}) {
  return JSON.stringify({
    format: 'jotline-backup',
    version: 1,
    createdAt: '2026-03-10T12:00:00.000Z',
    ...buildRecords(members),
  });
}

export async function restoreText(
  repository,
  text,
  onProgress = ignoreProgress,
) {
  const { records } = await parseBackup(text, ignoreProgress);
  return repository.runInTransaction(transaction =>
    restoreBackup(
      { transaction, now: '2026-03-11T10:00:00.000Z' },
      { records, onProgress },
    ),
  );
}
