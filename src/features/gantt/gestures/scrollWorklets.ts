import {
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { calculateMomentum } from '../domain/momentum';
import { clampPosition } from '../domain/scrollTargets';
import type { GestureContext } from './gestureContext';

/** A movement this many times larger on one axis scrolls that axis only. */
const AXIS_LOCK_RATIO = 3;

/** Drops the sideways drift of a thumb, which moves in an arc. */
function removeDrift(value: number, crossAxisValue: number): number {
  'worklet';
  return Math.abs(crossAxisValue) > AXIS_LOCK_RATIO * Math.abs(value)
    ? 0
    : value;
}

export function scrollBy(
  { centerDay, topRow, metrics, bounds }: GestureContext,
  changeX: number,
  changeY: number,
) {
  'worklet';
  const position = clampPosition(
    {
      centerDay:
        centerDay.get() - removeDrift(changeX, changeY) / metrics.dayWidth,
      topRow: topRow.get() - removeDrift(changeY, changeX) / metrics.rowHeight,
    },
    bounds,
  );
  centerDay.set(position.centerDay);
  topRow.set(position.topRow);
}

// `withDecay` slows down once per frame, so it would travel less on a 120 Hz screen.
function startAxisMomentum(
  offset: SharedValue<number>,
  fingerVelocity: number,
  pointsPerUnit: number,
  [minOffset, maxOffset]: [number, number],
  momentumCount: SharedValue<number>,
) {
  'worklet';
  const momentum = calculateMomentum(
    -fingerVelocity,
    (minOffset - offset.get()) * pointsPerUnit,
    (maxOffset - offset.get()) * pointsPerUnit,
  );
  if (momentum === null) {
    return;
  }
  momentumCount.set(momentumCount.get() + 1);
  offset.set(
    withTiming(
      offset.get() + momentum.distance / pointsPerUnit,
      {
        duration: momentum.durationMilliseconds,
        easing: Easing.out(Easing.cubic),
        // The system's scroll views also keep their momentum with reduced motion.
        reduceMotion: ReduceMotion.Never,
      },
      () => {
        momentumCount.set(momentumCount.get() - 1);
      },
    ),
  );
}

export function startMomentum(
  { centerDay, topRow, metrics, bounds, momentumCount }: GestureContext,
  velocityX: number,
  velocityY: number,
) {
  'worklet';
  startAxisMomentum(
    centerDay,
    removeDrift(velocityX, velocityY),
    metrics.dayWidth,
    [bounds.minCenterDay, bounds.maxCenterDay],
    momentumCount,
  );
  startAxisMomentum(
    topRow,
    removeDrift(velocityY, velocityX),
    metrics.rowHeight,
    [0, bounds.maxTopRow],
    momentumCount,
  );
}
