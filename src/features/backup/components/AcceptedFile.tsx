import { useTranslation } from 'react-i18next';
import { Button, ScreenFooter } from '../../../shared/ui';
import type { BackupInspection } from '../application/inspectBackupFile';
import { hasChanges } from '../domain/planRestore';
import { useRestore } from '../hooks/useRestore';
import { ActionFooter } from './ActionFooter';
import { RestoreOverview } from './RestoreOverview';

interface AcceptedFileProps extends BackupInspection {
  onClose: () => void;
}

/** Asks whether to restore a valid backup, and then shows the result. */
export function AcceptedFile({ backup, summary, onClose }: AcceptedFileProps) {
  const { t } = useTranslation();
  const { startRestore, progress, hasFailed, result } = useRestore(
    backup.records,
  );
  const initialStage = hasChanges(summary) ? 'confirmation' : 'upToDate';
  const stage = result ? 'restored' : initialStage;

  return (
    <>
      <RestoreOverview
        stage={stage}
        createdAt={backup.createdAt}
        summary={result ?? summary}
      />
      {stage === 'confirmation' ? (
        <ActionFooter
          label={t('backup.restore.action')}
          onPress={startRestore}
          progressLabel={t('backup.restore.progress')}
          progress={progress}
          errorMessage={hasFailed ? t('common.saveError') : null}
        />
      ) : (
        <ScreenFooter>
          <Button label={t('common.done')} onPress={onClose} />
        </ScreenFooter>
      )}
    </>
  );
}
