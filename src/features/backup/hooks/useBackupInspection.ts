import { useState } from 'react';
import { queryKeys, useReadOnce } from '../../../shared/query';
import { inspectBackupFile } from '../application/inspectBackupFile';
import type { OpenedFile } from './openedFileStore';

export function useBackupInspection({ id, file }: OpenedFile) {
  const [progress, setProgress] = useState(0);
  const query = useReadOnce(queryKeys.incomingBackup(id), repository =>
    inspectBackupFile(repository, file, setProgress),
  );
  return { query, progress };
}
