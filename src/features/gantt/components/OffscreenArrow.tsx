import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../shared/ui';
import { getOffscreenSide, type TimelineSide } from '../domain/coordinates';
import type { DaySpan } from '../domain/daySpan';
import type { GanttMetrics } from '../domain/metrics';

const SIZE = 24;
const MARGIN = 8;

interface OffscreenArrowProps extends DaySpan {
  side: TimelineSide;
  centerY: number;
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

/** Points to a bar, and is visible while that bar is off screen on `side`. */
export const OffscreenArrow = memo(function OffscreenArrow({
  startDay,
  endDay,
  side,
  centerY,
  centerDay,
  metrics,
}: OffscreenArrowProps) {
  const styles = useStyles();
  const visibility = useAnimatedStyle(() => ({
    opacity:
      getOffscreenSide({ startDay, endDay }, centerDay.get(), metrics) === side
        ? 1
        : 0,
  }));
  return (
    <Animated.View
      style={[
        styles.arrow,
        styles[side],
        { top: centerY - SIZE / 2 },
        visibility,
      ]}
    >
      <View style={styles.chevron} />
    </Animated.View>
  );
});

const useStyles = createThemedStyles(colors => ({
  arrow: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  left: { left: MARGIN, transform: [{ scaleX: -1 }] },
  right: { right: MARGIN },
  // Two borders instead of an icon, since an `Svg` in each row costs a bitmap on Android.
  chevron: {
    width: 7,
    height: 7,
    marginRight: 3,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.textOnMuted,
    transform: [{ rotate: '45deg' }],
  },
}));
