import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryKeys, useRead } from '../../../shared/query';
import {
  AppText,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
  SPACING,
} from '../../../shared/ui';
import { readRecordCounts } from '../application/readRecords';
import { ActionFooter } from '../components/ActionFooter';
import { buildExportErrorMessage } from '../components/errorMessages';
import { Introduction } from '../components/Introduction';
import { RecordCountList } from '../components/RecordCountList';
import { RestoreInstructions } from '../components/RestoreInstructions';
import { MAX_BACKUP_MEGABYTES, sumCounts } from '../domain/backupFormat';
import { useBackupExport } from '../hooks/useBackupExport';

function ExportFooter() {
  const { t } = useTranslation();
  const { exportBackup, progress, error } = useBackupExport();
  return (
    <ActionFooter
      icon={Share}
      label={t('backup.export.action')}
      onPress={exportBackup}
      progressLabel={t('backup.export.progress')}
      progress={progress}
      errorMessage={error && buildExportErrorMessage(t, error)}
    />
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote: string;
}

function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
      <AppText variant="secondary" color="textMuted">
        {footnote}
      </AppText>
    </View>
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
      <ScreenScrollView tabIndex={0}>
        <Introduction
          icon={Archive}
          title={t('backup.introduction.title')}
          message={t('backup.introduction.message')}
        />
        {hasRecords && (
          <Section
            title={t('backup.contents.title')}
            footnote={t('backup.contents.note', {
              megabytes: MAX_BACKUP_MEGABYTES,
            })}
          >
            <RecordCountList counts={countsQuery.data} />
          </Section>
        )}
        <Section
          title={t('backup.instructions.title')}
          footnote={t('backup.instructions.note')}
        >
          <RestoreInstructions />
        </Section>
        {!hasRecords && (
          <Section
            title={t('backup.export.action')}
            footnote={t('backup.contents.empty')}
          />
        )}
      </ScreenScrollView>
      {hasRecords && <ExportFooter />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
