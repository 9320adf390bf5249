import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { createThemedStyles, Icon } from '../../../shared/ui';
import { getOffscreenSide } from '../domain/coordinates';
import type { DaySpan } from '../domain/daySpan';
import type { GanttMetrics } from '../domain/metrics';

const SIZE = 24;
const MARGIN = 8;

interface OffscreenArrowProps extends DaySpan {
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

/** Points to a bar that is off screen. It appears and changes sides without a render. */
export function OffscreenArrow({
  startDay,
  endDay,
  centerDay,
  metrics,
}: OffscreenArrowProps) {
  const styles = useStyles();
  const side = useDerivedValue(() =>
    getOffscreenSide({ startDay, endDay }, centerDay.get(), metrics),
  );
  const rightX = metrics.timelineWidth - SIZE - 2 * MARGIN;

  // Derived from `side` alone, so that scrolling does not update every row's native view.
  const placement = useAnimatedStyle(() => ({
    opacity: side.get() === null ? 0 : 1,
    transform: [
      { translateX: side.get() === 'left' ? 0 : rightX },
      { scaleX: side.get() === 'left' ? -1 : 1 },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.arrow, placement]}>
      <Icon icon={ChevronRight} size={16} color="textOnMuted" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  arrow: {
    width: SIZE,
    height: SIZE,
    marginLeft: MARGIN,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
