import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  toCalendarDate,
  type Timestamp,
} from '../../../shared/domain/calendarDate';
import { joinParts } from '../../../shared/domain/joinParts';
import { useDateFormatter } from '../../../shared/i18n';
import {
  ScreenScrollView,
  SectionLabel,
  useAnnouncement,
} from '../../../shared/ui';
import { sumCounts, type CollectionName } from '../domain/backupFormat';
import type { RestoreSummary } from '../domain/planRestore';
import { Introduction } from './Introduction';
import { RecordCountList } from './RecordCountList';

const PENDING_KEYS = {
  addedKey: 'backup.changes.toAdd',
  updatedKey: 'backup.changes.toUpdate',
} as const;

const STAGES = {
  confirmation: {
    ...PENDING_KEYS,
    icon: ArchiveRestore,
    tone: 'accent',
    titleKey: 'backup.restore.confirmation.title',
    messageKey: 'backup.restore.confirmation.message',
  },
  upToDate: {
    ...PENDING_KEYS,
    icon: CircleCheck,
    tone: 'success',
    titleKey: 'backup.restore.upToDate.title',
    messageKey: 'backup.restore.upToDate.message',
  },
  restored: {
    addedKey: 'backup.changes.added',
    updatedKey: 'backup.changes.updated',
    icon: CircleCheck,
    tone: 'success',
    titleKey: 'backup.restore.restored.title',
    messageKey: 'backup.restore.restored.message',
  },
} as const;

interface RestoreOverviewProps {
  stage: keyof typeof STAGES;
  createdAt: Timestamp;
  summary: RestoreSummary;
}

/** What a backup contains, and what restoring it changes or has changed. */
export const RestoreOverview = memo(function RestoreOverview({
  stage,
  createdAt,
  summary: { backupCounts, addedCounts, updatedCounts },
}: RestoreOverviewProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { icon, tone, titleKey, messageKey, addedKey, updatedKey } =
    STAGES[stage];
  const date = formatDate(toCalendarDate(new Date(createdAt)));
  useAnnouncement(t(titleKey));

  function describeChanges(name: CollectionName): string {
    const changes = [
      addedCounts[name] > 0 && t(addedKey, { value: addedCounts[name] }),
      updatedCounts[name] > 0 && t(updatedKey, { value: updatedCounts[name] }),
    ];
    return joinParts(changes, ' · ') || t('backup.changes.none');
  }

  return (
    // The key scrolls each stage to its heading.
    <ScreenScrollView key={stage} tabIndex={0}>
      <Introduction
        icon={icon}
        tone={tone}
        title={t(titleKey)}
        message={t(messageKey)}
      />
      {sumCounts(backupCounts) > 0 && (
        <>
          <SectionLabel>{t('backup.restore.contents', { date })}</SectionLabel>
          <RecordCountList
            counts={backupCounts}
            buildDetail={describeChanges}
          />
        </>
      )}
    </ScreenScrollView>
  );
});
