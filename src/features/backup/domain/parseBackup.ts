import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  countRecords,
  mapCollections,
  sumCounts,
  type Backup,
} from './backupFormat';
import { createBatchRunner, type ProgressListener } from './batchRunner';
import { validateRecords } from './validateRecords';
import { isInteger, isJsonObject, parseTimestamp } from './valueRules';

function parseJson(text: string): unknown {
  // trim also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    const isDamaged = json === '' || json.includes(`"${BACKUP_FORMAT}"`);
    throw new BackupError(isDamaged ? 'damaged' : 'notBackup');
  }
}

function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new BackupError('damaged');
  }
  return value;
}

/** Validates the whole of `text`, and throws a BackupError that names the first fault. */
export async function parseBackup(
  text: string,
  onProgress: ProgressListener,
): Promise<Backup> {
  const root = parseJson(text);
  if (!isJsonObject(root) || root.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (isInteger(root.version) && root.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  const createdAt = parseTimestamp(root.createdAt);
  if (root.version !== BACKUP_VERSION || createdAt === undefined) {
    throw new BackupError('damaged');
  }

  const values = mapCollections(name => requireArray(root[name]));
  const recordCount = sumCounts(countRecords(values));
  return {
    createdAt,
    records: await validateRecords(
      values,
      createBatchRunner(recordCount, onProgress),
    ),
  };
}
