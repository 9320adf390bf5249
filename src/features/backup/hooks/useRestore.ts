import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../shared/query';
import { showToast } from '../../../shared/ui';
import { restoreBackup } from '../application/restoreBackup';
import type { Records } from '../domain/backupFormat';

export function useRestore(records: Records) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const write = useWrite(restoreBackup, { isErrorInline: true });
  // A ref, because a second tap can arrive before the next render.
  const isRestoringRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // Every other screen would wait for the transaction, so Back does nothing until it ends.
  usePreventRemove(write.isPending, () => undefined);

  async function runRestore() {
    if (isRestoringRef.current) {
      return;
    }
    isRestoringRef.current = true;
    setProgress(0);
    try {
      await write.mutateAsync({ records, onProgress: setProgress });
    } catch {
      isRestoringRef.current = false;
      // A second file has replaced the content that would show the failure.
      if (!isMountedRef.current) {
        showToast(t('common.saveError'));
      }
    }
  }

  return {
    startRestore: () => void runRestore(),
    progress: write.isPending ? progress : null,
    hasFailed: write.isError,
    result: write.data,
  };
}
