import { useEffect, useMemo } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { HitTestRows } from '../domain/hitTest';
import { endDrag, getBarDrag, updateDrag } from './dragWorklets';
import type {
  ActiveDrag,
  GestureCallbacks,
  GestureContext,
  TouchStart,
} from './gestureContext';
import { scrollBy, startMomentum } from './scrollWorklets';
import {
  handleLongPress,
  handlePanStart,
  handleTap,
  handleTouchDown,
} from './touchWorklets';

const LONG_PRESS_MS = 350;
const MAX_TAP_DISTANCE = 10;

interface GanttGesturesOptions extends Pick<
  GestureContext,
  'centerDay' | 'topRow' | 'metrics' | 'bounds'
> {
  rows: HitTestRows;
  callbacks: GestureCallbacks;
}

function useGestureContext({
  centerDay,
  topRow,
  metrics,
  bounds,
  rows,
  callbacks,
}: GanttGesturesOptions): GestureContext {
  const hitTestRows = useSharedValue(rows);
  const momentumCount = useSharedValue(0);
  const touchStart = useSharedValue<TouchStart | null>(null);
  const activeDrag = useSharedValue<ActiveDrag | null>(null);

  useEffect(() => hitTestRows.set(rows), [hitTestRows, rows]);

  return useMemo(
    () => ({
      ...callbacks,
      metrics,
      bounds,
      centerDay,
      topRow,
      hitTestRows,
      momentumCount,
      touchStart,
      activeDrag,
    }),
    [
      callbacks,
      metrics,
      bounds,
      centerDay,
      topRow,
      hitTestRows,
      momentumCount,
      touchStart,
      activeDrag,
    ],
  );
}

/**
 * One detector over the viewport receives every touch, and `findHitTarget` finds
 * its row. Android would not deliver touches to rows outside a scrolled layer's bounds.
 */
export function useGanttGestures(options: GanttGesturesOptions) {
  const context = useGestureContext(options);
  const pressedRowIndex = useSharedValue<number | null>(null);

  const tap = useTapGesture({
    testID: 'gantt-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: event => {
      handleTouchDown(context, event);
      pressedRowIndex.set(context.touchStart.get()?.target?.rowIndex ?? null);
    },
    onActivate: () => handleTap(context),
    onFinalize: () => pressedRowIndex.set(null),
  });

  const longPress = useLongPressGesture({
    testID: 'gantt-long-press',
    minDuration: LONG_PRESS_MS,
    onActivate: () => handleLongPress(context),
  });

  const pan = usePanGesture({
    testID: 'gantt-pan',
    onActivate: event => handlePanStart(context, event),
    onUpdate: event => {
      if (context.activeDrag.get() === null) {
        scrollBy(context, event.changeX, event.changeY);
      } else {
        updateDrag(context, event.x);
      }
    },
    onDeactivate: event => {
      if (context.activeDrag.get() === null && !event.canceled) {
        startMomentum(context, event.velocityX, event.velocityY);
      }
    },
    onFinalize: event => endDrag(context, event.canceled),
  });

  useAnimatedReaction(
    () => getBarDrag(context),
    (barDrag, previousBarDrag) => {
      const rowIndex = context.activeDrag.get()?.rowIndex;
      if (
        barDrag !== null &&
        rowIndex !== undefined &&
        barDrag.dayOffset !== previousBarDrag?.dayOffset
      ) {
        scheduleOnRN(context.onDrag, rowIndex, barDrag);
      }
    },
  );

  const gesture = useCompetingGestures(
    useSimultaneousGestures(longPress, pan),
    tap,
  );
  return { gesture, pressedRowIndex };
}
