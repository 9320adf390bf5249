import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Illustration,
  useAnnouncement,
} from '../../../shared/ui';
import type { BackupError } from '../domain/backupError';
import { MAX_BACKUP_MEGABYTES } from '../domain/backupFormat';
import { buildRecordName, buildViolationMessage } from './errorMessages';

const ERROR_KEYS = {
  unreadable: {
    title: 'backup.errors.unreadable.title',
    message: 'backup.errors.unreadable.message',
  },
  tooLarge: {
    title: 'backup.errors.tooLarge.title',
    message: 'backup.errors.tooLarge.message',
  },
  notBackup: {
    title: 'backup.errors.notBackup.title',
    message: 'backup.errors.notBackup.message',
  },
  damaged: {
    title: 'backup.errors.damaged.title',
    message: 'backup.errors.damaged.message',
  },
  newerVersion: {
    title: 'backup.errors.newerVersion.title',
    message: 'backup.errors.newerVersion.message',
  },
  invalidRecord: {
    title: 'backup.errors.invalidRecord.title',
    message: 'backup.errors.invalidRecord.message',
  },
} as const;

interface RejectedFileProps {
  error: BackupError;
  onClose: () => void;
}

export function RejectedFile({ error, onClose }: RejectedFileProps) {
  const { t } = useTranslation();
  const { code, invalidRecord } = error;
  const title = t(ERROR_KEYS[code].title);
  const cause = t(ERROR_KEYS[code].message, {
    megabytes: MAX_BACKUP_MEGABYTES,
  });
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<Illustration icon={FileExclamationPoint} tone="danger" />}
      title={title}
      message={`${cause} ${t('backup.errors.nothingChanged')}`}
    >
      {invalidRecord && (
        <Card>
          <AppText weight="semibold">
            {buildRecordName(t, invalidRecord)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {buildViolationMessage(t, invalidRecord)}
          </AppText>
        </Card>
      )}
      <Button label={t('common.close')} onPress={onClose} />
    </EmptyState>
  );
}
