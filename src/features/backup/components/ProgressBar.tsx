import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, createThemedStyles, RADII } from '../../../shared/ui';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labelLine}>
        <AppText variant="secondary" weight="semibold" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('common.percent', { percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // As high as the button that it replaces.
  container: { minHeight: 50, justifyContent: 'center', gap: 8 },
  labelLine: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryText,
  },
}));
