import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../../shared/domain/entities';
import {
  calculateProgressPercent,
  type Progress,
} from '../../../../shared/domain/planRules';
import { useDateFormatter } from '../../../../shared/i18n';
import {
  AppText,
  COMPACT_FONT_SCALE,
  ProgressRing,
  RecordTitle,
  SPACING,
  useHasLargeText,
} from '../../../../shared/ui';
import { useProgressText } from '../../hooks/useProgressText';
import { StatusBadge } from '../StatusBadge';

interface ProjectSummaryBlockProps {
  project: Project;
  progress: Progress;
}

/** The title, status, dates and progress. */
export function ProjectSummaryBlock({
  project,
  progress,
}: ProjectSummaryBlockProps) {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const progressText = useProgressText(progress);
  const percent = calculateProgressPercent(progress);
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.block, !hasLargeText && styles.row]}>
      <View style={[styles.heading, !hasLargeText && styles.fill]}>
        <RecordTitle>{project.title}</RecordTitle>
        <View style={styles.details}>
          <StatusBadge status={project.status} />
          <AppText variant="secondary" color="textMuted" style={styles.dates}>
            {formatRange(project, { shouldIncludeYear: true }) ??
              t('projects.noDates')}
          </AppText>
        </View>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={progressText.label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? 0}
        style={[styles.progress, hasLargeText && styles.inlineProgress]}
      >
        <ProgressRing isAnimated size={56} percent={percent} />
        {percent !== null && (
          <AppText
            variant="caption"
            weight="semibold"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {progressText.text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  heading: { gap: 6, paddingTop: 4 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  dates: { flexShrink: 1 },
  progress: { alignItems: 'center', gap: 2 },
  inlineProgress: { flexDirection: 'row', gap: SPACING.gap },
});
