import type { IncomingFile } from '../../../shared/ports/incomingFiles';
import type { RepositoryReader } from '../../../shared/ports/repository';
import { BackupError } from '../domain/backupError';
import { MAX_BACKUP_BYTE_COUNT, type Backup } from '../domain/backupFormat';
import type { ProgressListener } from '../domain/batchRunner';
import { parseBackup } from '../domain/parseBackup';
import { planRestore, type RestoreSummary } from '../domain/planRestore';
import { readAllRecords } from './readRecords';

export interface BackupInspection {
  backup: Backup;
  summary: RestoreSummary;
}

/** Validates `file` and calculates what restoring it would change. It writes nothing. */
export async function inspectBackupFile(
  repository: RepositoryReader,
  file: IncomingFile,
  onProgress: ProgressListener,
): Promise<BackupInspection> {
  const result = await file.readText(MAX_BACKUP_BYTE_COUNT);
  if (result.status !== 'read') {
    throw new BackupError(result.status);
  }
  const backup = await parseBackup(result.text, onProgress);
  const localRecords = await readAllRecords(repository);
  return { backup, summary: planRestore(localRecords, backup.records).summary };
}
