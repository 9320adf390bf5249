import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useDateFormatter } from '../../../shared/i18n';
import {
  AppText,
  createThemedStyles,
  RADII,
  SHADOWS,
} from '../../../shared/ui';
import { countDays } from '../domain/daySpan';
import { MAX_AXIS_FONT_SCALE, type GanttMetrics } from '../domain/metrics';
import { getRowSpan, isMarker, type GanttItem } from '../domain/rows';

const HEIGHT = 44;

interface SelectedDatesProps {
  item: GanttItem;
  rowIndex: number;
  topRow: SharedValue<number>;
  metrics: GanttMetrics;
}

/** The dates of the selected bar, above its row, where the finger does not cover them. */
export function SelectedDates({
  item,
  rowIndex,
  topRow,
  metrics,
}: SelectedDatesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { headerHeight, rowHeight, labelWidth } = metrics;

  const translation = useAnimatedStyle(() => {
    const rowY = headerHeight + (rowIndex - topRow.get()) * rowHeight;
    return { transform: [{ translateY: rowY - HEIGHT }] };
  });

  const span = getRowSpan(item);
  const dayCountText =
    span &&
    !isMarker(item.record) &&
    t('gantt.dayCount', { count: countDays(span) });

  return (
    <Animated.View aria-hidden style={[styles.row, translation]}>
      <View style={[styles.spacer, { flexBasis: labelWidth }]} />
      <View style={styles.pill}>
        <AppText
          variant="secondary"
          weight="semibold"
          color="textOnPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        >
          {[formatRange(item.record), dayCountText].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.spacer} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 4,
    right: 4,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  spacer: { flexGrow: 1, flexShrink: 1 },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.toastBackground,
    boxShadow: SHADOWS.segment,
  },
}));
