import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from '../../../shared/domain/clamp';
import { joinParts } from '../../../shared/domain/joinParts';
import { useDateFormatter } from '../../../shared/i18n';
import {
  AppText,
  createThemedStyles,
  RADII,
  SHADOWS,
} from '../../../shared/ui';
import { getDayX } from '../domain/coordinates';
import { countDays } from '../domain/daySpan';
import { MAX_AXIS_FONT_SCALE, type GanttMetrics } from '../domain/metrics';
import { getRowSpan, isMarker, type GanttItem } from '../domain/rows';

/** Above the first row, this height leaves the month's name uncovered. */
const HEIGHT = 28;
const MARGIN = 4;

interface SelectedDatesProps {
  item: GanttItem;
  rowIndex: number;
  centerDay: SharedValue<number>;
  topRow: SharedValue<number>;
  metrics: GanttMetrics;
}

/** The dates of the selected bar, above its visible part, where the finger does not cover them. */
export function SelectedDates({
  item,
  rowIndex,
  centerDay,
  topRow,
  metrics,
}: SelectedDatesProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const width = useSharedValue(0);
  const span = getRowSpan(item);

  const placement = useAnimatedStyle(() => {
    const { headerHeight, rowHeight, labelWidth, timelineWidth } = metrics;
    if (span === null || width.get() === 0) {
      return { opacity: 0 };
    }
    const startX = Math.max(
      getDayX(span.startDay, centerDay.get(), metrics),
      0,
    );
    const endX = Math.min(
      getDayX(span.endDay + 1, centerDay.get(), metrics),
      timelineWidth,
    );
    const translateX = clamp(
      labelWidth + (startX + endX - width.get()) / 2,
      MARGIN,
      labelWidth + timelineWidth - width.get() - MARGIN,
    );
    const rowY = headerHeight + (rowIndex - topRow.get()) * rowHeight;
    return {
      opacity: startX < endX ? 1 : 0,
      transform: [{ translateX }, { translateY: rowY - HEIGHT }],
    };
  });

  const dayCountText =
    span &&
    !isMarker(item.record) &&
    t('gantt.dayCount', { count: countDays(span) });

  return (
    <Animated.View
      aria-hidden
      onLayout={({ nativeEvent }) => {
        width.set(nativeEvent.layout.width);
      }}
      style={[styles.pill, placement]}
    >
      <AppText
        variant="secondary"
        weight="semibold"
        color="textOnPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      >
        {joinParts([formatRange(item.record), dayCountText], ' · ')}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: HEIGHT,
    maxWidth: '96%',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.toastBackground,
    boxShadow: SHADOWS.segment,
    pointerEvents: 'none',
  },
}));
