import { toCalendarDate } from '../../../shared/domain/calendarDate';
import type { Repository } from '../../../shared/ports/repository';
import type { SharedFile } from '../../../shared/ports/share';
import { BACKUP_FORMAT } from '../domain/backupFormat';
import type { ProgressListener } from '../domain/batchRunner';
import { serializeBackup } from '../domain/serializeBackup';
import { readAllRecords } from './readRecords';

export async function createBackupFile(
  repository: Repository,
  now: Date,
  onProgress: ProgressListener,
): Promise<SharedFile> {
  // The transaction prevents a write between two of the reads.
  const records = await repository.runInTransaction(readAllRecords);
  return {
    fileName: `${BACKUP_FORMAT}-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    text: await serializeBackup(
      { createdAt: now.toISOString(), records },
      onProgress,
    ),
  };
}
