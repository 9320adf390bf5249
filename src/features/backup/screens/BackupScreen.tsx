import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryKeys, useRead } from '../../../shared/query';
import {
  AppText,
  Button,
  Card,
  InlineMessage,
  QueryFallbackScreen,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
  SPACING,
} from '../../../shared/ui';
import { readRecordCounts } from '../application/readRecords';
import { buildExportErrorMessage } from '../components/errorMessages';
import { Introduction } from '../components/Introduction';
import { ProgressBar } from '../components/ProgressBar';
import { RecordCountList } from '../components/RecordCountList';
import { RestoreInstructions } from '../components/RestoreInstructions';
import { MAX_BACKUP_MEGABYTES, sumCounts } from '../domain/backupFormat';
import { useBackupExport } from '../hooks/useBackupExport';

function ExportFooter() {
  const { t } = useTranslation();
  const { exportBackup, progress, isPreparing, error } = useBackupExport();
  return (
    <ScreenFooter>
      {error && (
        <InlineMessage
          kind="banner"
          message={buildExportErrorMessage(t, error)}
        />
      )}
      {isPreparing ? (
        <ProgressBar label={t('backup.export.progress')} fraction={progress} />
      ) : (
        <Button
          icon={Share}
          label={t('backup.export.action')}
          onPress={exportBackup}
        />
      )}
    </ScreenFooter>
  );
}

function Footnote({ children }: { children: string }) {
  return (
    <AppText variant="secondary" color="textMuted">
      {children}
    </AppText>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const countsQuery = useRead(queryKeys.recordCounts(), readRecordCounts);
  if (!countsQuery.isSuccess) {
    return (
      <QueryFallbackScreen query={countsQuery} title={t('backup.title')} />
    );
  }

  const hasRecords = sumCounts(countsQuery.data) > 0;
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <ScreenScrollView>
        <Introduction
          icon={Archive}
          title={t('backup.introduction.title')}
          message={t('backup.introduction.message')}
        />
        <SectionLabel>{t('backup.contents.title')}</SectionLabel>
        {hasRecords ? (
          <>
            <RecordCountList counts={countsQuery.data} />
            <Footnote>
              {t('backup.contents.note', { megabytes: MAX_BACKUP_MEGABYTES })}
            </Footnote>
          </>
        ) : (
          <Card>
            <Footnote>{t('backup.contents.empty')}</Footnote>
          </Card>
        )}
        <View style={styles.section}>
          <SectionLabel>{t('backup.instructions.title')}</SectionLabel>
          <RestoreInstructions />
          <Footnote>{t('backup.instructions.note')}</Footnote>
        </View>
      </ScreenScrollView>
      {hasRecords && <ExportFooter />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
