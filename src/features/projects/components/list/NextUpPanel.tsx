import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTaskOverdue } from '../../../../shared/domain/planRules';
import type { Task } from '../../../../shared/domain/entities';
import { useDateFormatter } from '../../../../shared/i18n';
import { useToday } from '../../../../shared/services';
import {
  AppText,
  createThemedStyles,
  RADII,
  SPACING,
  useHasLargeText,
} from '../../../../shared/ui';

export function NextUpPanel({
  title,
  dueDate,
}: Pick<Task, 'title' | 'dueDate'>) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormatter();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isOverdue = isTaskOverdue({ dueDate, done: false }, useToday());
  return (
    <View style={styles.panel}>
      <AppText variant="sectionLabel" color="textMuted">
        {t('projects.list.nextUp')}
      </AppText>
      <View style={!hasLargeText && styles.row}>
        <AppText
          variant="secondary"
          weight="semibold"
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.title}
        >
          {title}
        </AppText>
        {dueDate && (
          <AppText
            variant="caption"
            weight="semibold"
            color={isOverdue ? 'danger' : 'primaryText'}
          >
            {formatRelativeDate(dueDate)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 4,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  title: { flexShrink: 1 },
}));
