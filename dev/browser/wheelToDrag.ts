const VIEWPORT_SELECTOR = '[data-testid="gantt-viewport"]';
const IDLE_TIMEOUT_MS = 120;
// Gesture Handler activates a pan, and drops the taps, within this distance.
const ACTIVATION_DISTANCE = 20;

interface Drag {
  target: Element;
  clientX: number;
  clientY: number;
}

/** The Gantt view scrolls by a pan gesture, which a mouse wheel does not drive. */
export function convertWheelToDrag() {
  let drag: Drag | null = null;
  let idleTimer = 0;
  // setPointerCapture throws for an id that is not the id of a real pointer.
  let pointerId = 1;

  function dispatchPointerEvent(type: string, { target, ...position }: Drag) {
    const buttons = type === 'pointerup' ? 0 : 1;
    const options = { pointerId, pointerType: 'mouse', buttons, bubbles: true };
    target.dispatchEvent(new PointerEvent(type, { ...options, ...position }));
  }

  function startDrag(target: Element, { clientX, clientY }: WheelEvent) {
    const newDrag = { target, clientX, clientY };
    dispatchPointerEvent('pointerdown', newDrag);
    newDrag.clientY += ACTIVATION_DISTANCE;
    dispatchPointerEvent('pointermove', newDrag);
    return newDrag;
  }

  function endDrag() {
    if (drag) {
      // A last move without displacement leaves no velocity for momentum.
      dispatchPointerEvent('pointermove', drag);
      dispatchPointerEvent('pointerup', drag);
      drag = null;
    }
  }

  function handleWheel(event: WheelEvent) {
    const viewport = (event.target as Element).closest(VIEWPORT_SELECTOR);
    if (!viewport || event.buttons !== 0) {
      return;
    }
    event.preventDefault();
    drag ??= startDrag(viewport, event);
    drag.clientX -= event.deltaX;
    drag.clientY -= event.deltaY;
    dispatchPointerEvent('pointermove', drag);
    clearTimeout(idleTimer);
    idleTimer = window.setTimeout(endDrag, IDLE_TIMEOUT_MS);
  }

  function handleRealPointer(event: PointerEvent) {
    if (event.isTrusted && event.pointerType === 'mouse') {
      endDrag();
      pointerId = event.pointerId;
    }
  }

  document.addEventListener('wheel', handleWheel, { passive: false });
  document.addEventListener('pointermove', handleRealPointer, true);
  document.addEventListener('pointerdown', handleRealPointer, true);
}
