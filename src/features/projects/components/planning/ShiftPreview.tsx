import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinParts } from '../../../../shared/domain/joinParts';
import type { PlanRows } from '../../../../shared/domain/planChange';
import { useDateFormatter } from '../../../../shared/i18n';
import {
  AppText,
  createThemedStyles,
  InlineMessage,
  RADII,
  SectionLabel,
  SPACING,
} from '../../../../shared/ui';
import { describeContents } from '../../domain/describeContents';
import type { ShiftResult } from '../../domain/shift';

/** The preview shows the project if it moves, else the first milestone or task that does. */
function selectLeadingItem({ project, milestones, tasks }: PlanRows) {
  return project ?? milestones?.[0] ?? tasks?.[0];
}

export function ShiftPreview({ result }: { result: ShiftResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRange } = useDateFormatter();
  const { change, doneTaskCount: count } = result;
  const oldItem = selectLeadingItem(change.before);
  const newItem = selectLeadingItem(change.after);
  if (!oldItem || !newItem) {
    return null;
  }
  const oldDates = formatRange(oldItem, { shouldIncludeYear: true }) ?? '';
  const newDates = formatRange(newItem, { shouldIncludeYear: true }) ?? '';
  const contents = describeContents(change.after, t);
  const explanation = joinParts(
    [
      contents && t('planning.shift.moves', { contents }),
      count > 0 && t('planning.shift.doneTasksStay', { count }),
      result.isProjectStartKept && t('planning.shift.startStays'),
    ],
    ' ',
  );

  return (
    <View aria-live="polite" style={styles.panel}>
      <SectionLabel>{t('planning.shift.preview')}</SectionLabel>
      <View>
        <AppText variant="secondary" weight="semibold" numberOfLines={1}>
          {newItem.title}
        </AppText>
        <View style={styles.dates}>
          <AppText
            aria-label={t('planning.shift.oldDates', { dates: oldDates })}
            variant="secondary"
            color="textMuted"
            style={styles.oldDates}
          >
            {oldDates}
          </AppText>
          <AppText
            aria-label={t('planning.shift.newDates', { dates: newDates })}
            variant="secondary"
            weight="semibold"
            color="primaryText"
            style={styles.newDates}
          >
            {newDates}
          </AppText>
        </View>
      </View>
      {explanation !== '' && (
        <AppText variant="secondary" color="textOnMuted">
          {explanation}
        </AppText>
      )}
      {result.isOutsideProject && (
        <InlineMessage
          kind="warning"
          message={t('common.plan.outsideProject')}
        />
      )}
      {result.isProjectDueClamped && (
        <InlineMessage
          kind="warning"
          message={t('planning.shift.dueClamped')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 6,
    padding: SPACING.gap,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  newDates: { flexShrink: 1 },
  oldDates: { flexShrink: 1, textDecorationLine: 'line-through' },
}));
