import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useRepository, useServices, useShare } from '../../../shared/services';
import { createBackupFile } from '../application/createBackupFile';

/** Builds the backup file and hands it to the share sheet. */
export function useBackupExport() {
  const repository = useRepository();
  const { clock } = useServices();
  const { shareFile } = useShare();
  const [progress, setProgress] = useState(0);
  const creation = useMutation({
    mutationFn: () => createBackupFile(repository, clock.getNow(), setProgress),
  });

  function exportBackup() {
    setProgress(0);
    // A callback of `mutate` runs only for the last tap, and only while the screen is mounted.
    creation.mutate(undefined, { onSuccess: file => void shareFile(file) });
  }

  return {
    exportBackup,
    progress: creation.isPending ? progress : null,
    error: creation.error,
  };
}
