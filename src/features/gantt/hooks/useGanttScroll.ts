import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ScrollPosition } from '../domain/coordinates';
import type { GanttMetrics } from '../domain/metrics';
import {
  calculateMountedWindow,
  isSameWindow,
  type MountedWindow,
} from '../domain/mountedWindow';
import { clampPosition, type ScrollBounds } from '../domain/scrollTargets';

const SCROLL_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };

/** An animation over more screens than this would scroll faster than the mounted window updates. */
const MAX_ANIMATED_SCREEN_COUNT = 3;

export interface GanttScroll {
  centerDay: SharedValue<number>;
  topRow: SharedValue<number>;
  mountedWindow: MountedWindow;
  getPosition: () => ScrollPosition;
  scrollTo: (
    target: Partial<ScrollPosition>,
    options?: { isAnimated?: boolean },
  ) => void;
  /** Also centres the mounted window, so that the first render at a new zoom has the right days. */
  stopScrolling: () => void;
}

function countScreensBetween(
  from: ScrollPosition,
  to: ScrollPosition,
  metrics: GanttMetrics,
): number {
  const distanceX = Math.abs(to.centerDay - from.centerDay) * metrics.dayWidth;
  const distanceY = Math.abs(to.topRow - from.topRow) * metrics.rowHeight;
  return Math.max(
    distanceX / metrics.timelineWidth,
    distanceY / metrics.timelineHeight,
  );
}

/** Holds the scroll position on the UI runtime, and renders only when the mounted window moves. */
export function useGanttScroll(
  getOpeningPosition: () => ScrollPosition,
  metrics: GanttMetrics,
  bounds: ScrollBounds,
): GanttScroll {
  const [mountedPosition, setMountedPosition] = useState(() =>
    clampPosition(getOpeningPosition(), bounds),
  );
  const centerDay = useSharedValue(mountedPosition.centerDay);
  const topRow = useSharedValue(mountedPosition.topRow);

  const mountedWindow = useMemo(
    () => calculateMountedWindow(mountedPosition, metrics),
    [mountedPosition, metrics],
  );

  useAnimatedReaction(
    () => ({ centerDay: centerDay.get(), topRow: topRow.get() }),
    (position, previousPosition) => {
      if (
        previousPosition !== null &&
        !isSameWindow(
          calculateMountedWindow(position, metrics),
          calculateMountedWindow(previousPosition, metrics),
        )
      ) {
        scheduleOnRN(setMountedPosition, position);
      }
    },
  );

  const getPosition = useCallback(
    () => ({ centerDay: centerDay.get(), topRow: topRow.get() }),
    [centerDay, topRow],
  );

  const scrollTo = useCallback(
    (target: Partial<ScrollPosition>, { isAnimated = true } = {}) => {
      const from = getPosition();
      const to = clampPosition({ ...from, ...target }, bounds);
      const screenCount = countScreensBetween(from, to, metrics);
      if (!isAnimated || screenCount > MAX_ANIMATED_SCREEN_COUNT) {
        centerDay.set(to.centerDay);
        topRow.set(to.topRow);
      } else if (screenCount > 0) {
        centerDay.set(withTiming(to.centerDay, SCROLL_TIMING));
        topRow.set(withTiming(to.topRow, SCROLL_TIMING));
      }
    },
    [getPosition, centerDay, topRow, bounds, metrics],
  );

  // An edit or a taller viewport can leave the position outside the new bounds.
  useEffect(() => scrollTo({}), [scrollTo]);

  const stopScrolling = useCallback(() => {
    const position = getPosition();
    centerDay.set(position.centerDay);
    topRow.set(position.topRow);
    setMountedPosition(position);
  }, [getPosition, centerDay, topRow]);

  return {
    centerDay,
    topRow,
    mountedWindow,
    getPosition,
    scrollTo,
    stopScrolling,
  };
}
