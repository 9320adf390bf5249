import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../../shared/ui';

/** A swipe has begun by then, so scrolling does not flash the row under the finger. */
const DELAY_MS = 60;
const PRESSED_OPACITY = 0.1;

interface PressedRowHighlightProps {
  pressedRowIndex: SharedValue<number | null>;
  rowHeight: number;
}

export function PressedRowHighlight({
  pressedRowIndex,
  rowHeight,
}: PressedRowHighlightProps) {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const rowIndex = pressedRowIndex.get();
    return {
      opacity:
        rowIndex === null
          ? 0
          : withDelay(
              DELAY_MS,
              withTiming(PRESSED_OPACITY, { duration: DELAY_MS }),
              ReduceMotion.Never,
            ),
      transform: [{ translateY: (rowIndex ?? 0) * rowHeight }],
    };
  });
  return (
    <Animated.View
      style={[styles.highlight, { height: rowHeight }, placement]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  highlight: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.text,
  },
}));
