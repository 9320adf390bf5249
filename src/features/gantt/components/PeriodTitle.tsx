import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { fromDayNumber } from '../../../shared/domain/calendarDate';
import { clamp } from '../../../shared/domain/clamp';
import { useDateFormatter } from '../../../shared/i18n';
import { AppText } from '../../../shared/ui';
import { getDayX } from '../domain/coordinates';
import { type DaySpan } from '../domain/daySpan';
import { MAX_AXIS_FONT_SCALE, type GanttMetrics } from '../domain/metrics';

/** A title fades as it is pushed out, so that no fragment of it remains at the edge. */
const FADE_DISTANCE = 48;

interface PeriodTitleProps extends DaySpan {
  pattern: string;
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

/** The name of a month or year. It stays at the left edge until the next one pushes it out. */
export const PeriodTitle = memo(function PeriodTitle({
  startDay,
  endDay,
  pattern,
  centerDay,
  metrics,
}: PeriodTitleProps) {
  const { formatPattern } = useDateFormatter();
  const titleWidth = useSharedValue(0);

  const translation = useAnimatedStyle(() => {
    const startX = getDayX(startDay, centerDay.get(), metrics);
    const endX = getDayX(endDay + 1, centerDay.get(), metrics);
    const translateX = clamp(startX, 0, endX - titleWidth.get());
    const opacity = clamp(1 + translateX / FADE_DISTANCE, 0, 1);
    return { opacity, transform: [{ translateX }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => {
        titleWidth.set(nativeEvent.layout.width);
      }}
      style={[styles.title, translation]}
    >
      <AppText
        variant="secondary"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      >
        {formatPattern(fromDayNumber(startDay), pattern)}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  title: { position: 'absolute', top: 4, left: 0, paddingHorizontal: 8 },
});
