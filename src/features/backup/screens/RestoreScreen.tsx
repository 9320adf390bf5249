import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  Illustration,
  QueryFallback,
  Screen,
  ScreenFooter,
  ScreenHeader,
} from '../../../shared/ui';
import { ProgressBar } from '../components/ProgressBar';
import { RejectedFile } from '../components/RejectedFile';
import { RestoreOverview } from '../components/RestoreOverview';
import { BackupError } from '../domain/backupError';
import { hasChanges } from '../domain/planRestore';
import { useOpenedFile, type OpenedFile } from '../hooks/openedFileStore';
import { useRestore } from '../hooks/useRestore';

function InspectionProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration icon={FileSearch} />}
      title={t('backup.restore.inspection.title')}
      message={t('backup.restore.inspection.message')}
    >
      <ProgressBar
        label={t('backup.restore.inspection.progress')}
        fraction={fraction}
      />
    </EmptyState>
  );
}

interface RestoreContentProps {
  openedFile: OpenedFile;
  onClose: () => void;
}

function RestoreContent({ openedFile, onClose }: RestoreContentProps) {
  const { t } = useTranslation();
  const { inspection, progress, startRestore, isRestoring, result } =
    useRestore(openedFile);

  if (inspection.isPending) {
    return <InspectionProgress fraction={progress} />;
  }
  if (inspection.isError) {
    return inspection.error instanceof BackupError ? (
      <RejectedFile error={inspection.error} onClose={onClose} />
    ) : (
      <QueryFallback query={inspection} />
    );
  }

  const { backup, summary } = inspection.data;
  if (result || !hasChanges(summary)) {
    return (
      <>
        <RestoreOverview
          stage={result ? 'restored' : 'upToDate'}
          createdAt={backup.createdAt}
          summary={result ?? summary}
        />
        <ScreenFooter>
          <Button label={t('common.done')} onPress={onClose} />
        </ScreenFooter>
      </>
    );
  }
  return (
    <>
      <RestoreOverview
        stage="confirmation"
        createdAt={backup.createdAt}
        summary={summary}
      />
      <ScreenFooter>
        {isRestoring ? (
          <ProgressBar
            label={t('backup.restore.progress')}
            fraction={progress}
          />
        ) : (
          <Button
            label={t('backup.restore.action')}
            onPress={() => startRestore(backup)}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const openedFile = useOpenedFile();
  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} />
      <RestoreContent
        key={openedFile.id}
        openedFile={openedFile}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
}
