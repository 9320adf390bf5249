import type { TFunction } from 'i18next';
import { joinParts } from '../../../shared/domain/joinParts';
import { BackupError, type InvalidRecord } from '../domain/backupError';
import { MAX_BACKUP_MEGABYTES } from '../domain/backupFormat';
import { COLLECTION_LABELS } from './collectionLabels';

const REASON_KEYS = {
  invalidValue: 'backup.reasons.invalidValue',
  duplicateValue: 'backup.reasons.duplicateValue',
  missingReference: 'backup.reasons.missingReference',
} as const;

/** "Task 12 · Order timber", counting from 1 within the record's collection. */
export function buildRecordName(
  t: TFunction,
  { collectionName, index, title }: InvalidRecord,
): string {
  const { recordKey } = COLLECTION_LABELS[collectionName];
  return joinParts([t(recordKey, { number: index + 1 }), title], ' · ');
}

export function buildViolationMessage(
  t: TFunction,
  { reason, field }: InvalidRecord,
): string {
  return t(REASON_KEYS[reason], { field });
}

export function buildExportErrorMessage(t: TFunction, error: Error): string {
  if (!(error instanceof BackupError)) {
    return t('backup.export.failed');
  }
  return error.invalidRecord
    ? t('backup.export.invalidRecord', {
        recordName: buildRecordName(t, error.invalidRecord),
      })
    : t('backup.export.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
}
