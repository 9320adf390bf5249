import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findHitTarget, type Point } from '../domain/hitTest';
import { startDrag } from './dragWorklets';
import type { GestureContext } from './gestureContext';

/** Stops any scrolling. A touch that stops momentum opens and selects nothing. */
export function handleTouchDown(context: GestureContext, { x, y }: Point) {
  'worklet';
  if (context.activeDrag.get() !== null) {
    return;
  }
  const didStopMomentum = context.momentumCount.get() > 0;
  cancelAnimation(context.centerDay);
  cancelAnimation(context.topRow);

  const centerDay = context.centerDay.get();
  const target = findHitTarget(
    { x, y },
    context.hitTestRows.get(),
    { centerDay, topRow: context.topRow.get() },
    context.metrics,
  );
  context.touchStart.set(didStopMomentum ? null : { x, y, centerDay, target });
}

export function handleTap(context: GestureContext) {
  'worklet';
  const start = context.touchStart.get();
  if (start !== null) {
    scheduleOnRN(context.onTap, start.target);
  }
}

export function handleLongPress(context: GestureContext) {
  'worklet';
  const start = context.touchStart.get();
  if (start?.target?.part === 'bar' && context.activeDrag.get() === null) {
    startDrag(context, start.target.rowIndex, 'move', start.x);
    scheduleOnRN(context.onSelect, start.target.rowIndex);
  }
}

/** A sideways pan on the selected bar or its handles drags. Any other pan scrolls. */
export function handlePanStart(context: GestureContext, { x, y }: Point) {
  'worklet';
  const start = context.touchStart.get();
  if (start === null || context.activeDrag.get() !== null) {
    return;
  }
  const { target } = start;
  if (
    target === null ||
    target.rowIndex !== context.hitTestRows.get().selectedRowIndex ||
    target.part === 'label' ||
    target.part === 'arrow' ||
    Math.abs(y - start.y) > Math.abs(x - start.x)
  ) {
    context.touchStart.set(null);
    return;
  }
  const mode = target.part === 'bar' ? 'move' : target.part;
  startDrag(context, target.rowIndex, mode, x);
}
