import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../shared/ui';

const MIN_HEIGHT = 32;

interface ScrollIndicatorProps {
  topRow: SharedValue<number>;
  maxTopRow: number;
  rowCount: number;
  trackHeight: number;
}

/** Shows which part of the rows is on screen. `maxTopRow` must be above 0. */
export function ScrollIndicator({
  topRow,
  maxTopRow,
  rowCount,
  trackHeight,
}: ScrollIndicatorProps) {
  const styles = useStyles();
  const height = Math.max(trackHeight * (1 - maxTopRow / rowCount), MIN_HEIGHT);
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateY: (topRow.get() / maxTopRow) * (trackHeight - height) },
    ],
  }));
  return <Animated.View style={[styles.indicator, { height }, translation]} />;
}

const useStyles = createThemedStyles(colors => ({
  indicator: {
    position: 'absolute',
    top: 0,
    right: 2,
    width: 3,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: colors.textMuted,
  },
}));
