import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyState,
  Illustration,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../../shared/ui';
import { AcceptedFile } from '../components/AcceptedFile';
import { ProgressBar } from '../components/ProgressBar';
import { RejectedFile } from '../components/RejectedFile';
import { BackupError } from '../domain/backupError';
import { useOpenedFile, type OpenedFile } from '../hooks/openedFileStore';
import { useBackupInspection } from '../hooks/useBackupInspection';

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
  const { query, progress } = useBackupInspection(openedFile);
  if (query.isPending) {
    return <InspectionProgress fraction={progress} />;
  }
  if (query.isSuccess) {
    return <AcceptedFile {...query.data} onClose={onClose} />;
  }
  return query.error instanceof BackupError ? (
    <RejectedFile error={query.error} onClose={onClose} />
  ) : (
    <QueryFallback query={query} />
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
