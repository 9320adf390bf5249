import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { getDayX } from '../domain/coordinates';
import type { GanttMetrics } from '../domain/metrics';

interface DayLayerProps extends PropsWithChildren {
  originDay: number;
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

function TranslatedDays({
  originDay,
  centerDay,
  metrics,
  children,
}: DayLayerProps) {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: getDayX(originDay, centerDay.get(), metrics) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, translation]}>
      {children}
    </Animated.View>
  );
}

/** Scrolls sideways. Its children are positioned from the start of `originDay`. */
export function DayLayer(props: DayLayerProps) {
  // An animated style updates a frame after the children. A new key changes both in one commit.
  const key = `${props.originDay}:${props.metrics.dayWidth}`;
  return <TranslatedDays key={key} {...props} />;
}

interface RowLayerProps extends PropsWithChildren {
  topRow: SharedValue<number>;
  rowCount: number;
  rowHeight: number;
}

/** Scrolls vertically. Its children are positioned from the top of the first row. */
export function RowLayer({
  topRow,
  rowCount,
  rowHeight,
  children,
}: RowLayerProps) {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateY: -topRow.get() * rowHeight }],
  }));
  // TalkBack explores by touch only within a parent's bounds, so the layer has its full height.
  return (
    <Animated.View
      style={[styles.rowLayer, { height: rowCount * rowHeight }, translation]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rowLayer: { position: 'absolute', top: 0, left: 0, right: 0 },
});
