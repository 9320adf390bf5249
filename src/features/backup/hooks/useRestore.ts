import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { queryKeys, useReadOnce, useWrite } from '../../../shared/query';
import { inspectBackupFile } from '../application/inspectBackupFile';
import { restoreBackup } from '../application/restoreBackup';
import type { Backup } from '../domain/backupFormat';
import type { OpenedFile } from './openedFileStore';

/** Inspects the opened file on mount, and restores it on request. */
export function useRestore({ id, file }: OpenedFile) {
  const [progress, setProgress] = useState(0);
  const inspection = useReadOnce(queryKeys.incomingBackup(id), repository =>
    inspectBackupFile(repository, file, setProgress),
  );
  const write = useWrite(restoreBackup);
  // A ref, because a second tap can arrive before the next render.
  const isRestoringRef = useRef(false);

  // Every other screen would wait for the transaction, so Back does nothing until it ends.
  usePreventRemove(write.isPending, () => undefined);

  function startRestore({ records }: Backup) {
    if (isRestoringRef.current) {
      return;
    }
    isRestoringRef.current = true;
    setProgress(0);
    write.mutate(
      { records, onProgress: setProgress },
      {
        onSettled: () => {
          isRestoringRef.current = false;
        },
      },
    );
  }

  return {
    inspection,
    progress,
    startRestore,
    isRestoring: write.isPending,
    result: write.data,
  };
}
