import { MAX_TITLE_LENGTH } from '../../../shared/domain/limits';
import { buildExcerpt } from '../../../shared/domain/text';
import type { CollectionName } from './backupFormat';
import { isJsonObject } from './valueRules';

export type BackupErrorCode =
  | 'unreadable'
  | 'tooLarge'
  | 'notBackup'
  | 'damaged'
  | 'newerVersion'
  | 'invalidRecord';

export interface RecordViolation {
  reason: 'invalidValue' | 'duplicateValue' | 'missingReference';
  /** The JSON key, such as `dueDate` or `originSnapshot.title`. */
  field: string;
}

export interface InvalidRecord extends RecordViolation {
  collectionName: CollectionName;
  index: number;
  /** Empty when the record has no usable title or name. */
  title: string;
}

/** A file that cannot be restored, or records that cannot be written as one. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly invalidRecord: InvalidRecord | null = null,
  ) {
    super(
      `Backup rejected: code=${code}, invalidRecord=${JSON.stringify(invalidRecord)}`,
    );
  }
}

export function createInvalidRecordError(
  collectionName: CollectionName,
  index: number,
  record: unknown,
  violation: RecordViolation,
): BackupError {
  const title = isJsonObject(record) ? (record.title ?? record.name) : null;
  return new BackupError('invalidRecord', {
    ...violation,
    collectionName,
    index,
    title:
      typeof title === 'string' ? buildExcerpt(title, MAX_TITLE_LENGTH) : '',
  });
}
