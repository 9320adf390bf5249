import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  countRecords,
  MAX_BACKUP_BYTE_COUNT,
  sumCounts,
  type Backup,
} from './backupFormat';
import {
  createBatchRunner,
  type BatchRunner,
  type ProgressListener,
} from './batchRunner';
import { validateRecords } from './validateRecords';

// One pass validates the records, and one serialises them.
const PASS_COUNT = 2;

/** Counts without encoding, which would hold another copy of `text` in memory. */
export function countUtf8Bytes(text: string): number {
  const multiByteUnits = text.replace(/[^\u0080-\uFFFF]+/g, '');
  // Each half of a surrogate pair takes two bytes.
  const threeByteUnits = multiByteUnits.replace(
    /[\u0080-\u07FF\uD800-\uDFFF]+/g,
    '',
  );
  return text.length + multiByteUnits.length + threeByteUnits.length;
}

/** Returns a JSON array with one record on each line. */
async function serializeCollection(
  records: readonly object[],
  runInBatches: BatchRunner,
): Promise<string> {
  const lines: string[] = [];
  await runInBatches(records, batch => {
    lines.push(...batch.map(record => `\n${JSON.stringify(record)}`));
  });
  return `[${lines.join(',')}\n]`;
}

/** Returns the text of the file. Throws a BackupError if a restore would refuse it. */
export async function serializeBackup(
  { createdAt, records }: Backup,
  onProgress: ProgressListener,
): Promise<string> {
  const runInBatches = createBatchRunner(
    PASS_COUNT * sumCounts(countRecords(records)),
    onProgress,
  );
  await validateRecords(records, runInBatches);

  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"version":${BACKUP_VERSION}`,
    `"createdAt":"${createdAt}"`,
  ];
  for (const name of COLLECTION_NAMES) {
    const json = await serializeCollection(records[name], runInBatches);
    members.push(`"${name}":${json}`);
  }
  const text = `{\n${members.join(',\n')}\n}\n`;

  if (countUtf8Bytes(text) > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge');
  }
  return text;
}
