import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../../shared/domain/clamp';
import {
  getAutoScrollDirection,
  type BarDrag,
  type DragMode,
} from '../domain/barDrag';
import { MAX_DAY, MIN_DAY } from '../domain/daySpan';
import type { GestureContext } from './gestureContext';

const AUTO_SCROLL_POINTS_PER_MILLISECOND = 0.2;
const MAX_AUTO_SCROLL_DISTANCE = 12_000;

export function startDrag(
  { activeDrag }: GestureContext,
  rowIndex: number,
  mode: DragMode,
  pointerX: number,
) {
  'worklet';
  activeDrag.set({ rowIndex, mode, pointerX, autoScrollDirection: 0 });
}

/** Returns the drag in whole days. Days that scrolled under the finger count too. */
export function getBarDrag({
  activeDrag,
  touchStart,
  centerDay,
  metrics,
}: GestureContext): BarDrag | null {
  'worklet';
  const drag = activeDrag.get();
  const start = touchStart.get();
  if (drag === null || start === null) {
    return null;
  }
  const draggedDays = (drag.pointerX - start.x) / metrics.dayWidth;
  const scrolledDays = centerDay.get() - start.centerDay;
  return { mode: drag.mode, dayOffset: Math.round(draggedDays + scrolledDays) };
}

function setAutoScroll(
  { centerDay, metrics }: GestureContext,
  direction: number,
) {
  'worklet';
  if (direction === 0) {
    cancelAnimation(centerDay);
    return;
  }
  const targetDay = clamp(
    centerDay.get() + (direction * MAX_AUTO_SCROLL_DISTANCE) / metrics.dayWidth,
    MIN_DAY,
    MAX_DAY,
  );
  const distance = Math.abs(targetDay - centerDay.get()) * metrics.dayWidth;
  centerDay.set(
    withTiming(targetDay, {
      duration: distance / AUTO_SCROLL_POINTS_PER_MILLISECOND,
      easing: Easing.linear,
      // With reduced motion, the animation would jump to targetDay.
      reduceMotion: ReduceMotion.Never,
    }),
  );
}

export function updateDrag(context: GestureContext, pointerX: number) {
  'worklet';
  const drag = context.activeDrag.get();
  const start = context.touchStart.get();
  if (drag === null || start === null) {
    return;
  }
  const autoScrollDirection = getAutoScrollDirection(
    pointerX - context.metrics.labelWidth,
    pointerX - start.x,
    context.metrics.timelineWidth,
  );
  if (autoScrollDirection !== drag.autoScrollDirection) {
    setAutoScroll(context, autoScrollDirection);
  }
  context.activeDrag.set({ ...drag, pointerX, autoScrollDirection });
}

/** A cancelled drag drops the bar where it started. */
export function endDrag(context: GestureContext, isCancelled: boolean) {
  'worklet';
  const activeDrag = context.activeDrag.get();
  const barDrag = getBarDrag(context);
  if (activeDrag === null || barDrag === null) {
    return;
  }
  setAutoScroll(context, 0);
  context.activeDrag.set(null);
  scheduleOnRN(context.onDrop, activeDrag.rowIndex, {
    mode: barDrag.mode,
    dayOffset: isCancelled ? 0 : barDrag.dayOffset,
  });
}
