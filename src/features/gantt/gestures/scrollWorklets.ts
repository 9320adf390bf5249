import { withDecay, type SharedValue } from 'react-native-reanimated';
import { clampPosition } from '../domain/scrollTargets';
import type { GestureContext } from './gestureContext';

/** A movement this many times larger on one axis scrolls that axis only. */
const AXIS_LOCK_RATIO = 3;

/** In points a second. A slower release stops at once, so the next tap counts. */
const MIN_MOMENTUM_VELOCITY = 50;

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

function startAxisMomentum(
  offset: SharedValue<number>,
  velocity: number,
  pointsPerUnit: number,
  limits: [min: number, max: number],
  momentumCount: SharedValue<number>,
) {
  'worklet';
  if (Math.abs(velocity) < MIN_MOMENTUM_VELOCITY) {
    return;
  }
  momentumCount.set(momentumCount.get() + 1);
  offset.set(
    withDecay({ velocity: -velocity / pointsPerUnit, clamp: limits }, () =>
      momentumCount.set(momentumCount.get() - 1),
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
