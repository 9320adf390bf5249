import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '../src/shared/domain/sketch';
import { flushUpdates } from './userActions';

type Tool = 'pen' | 'eraser';

const SIZES = {
  portrait: {
    window: { width: 390, height: 844 },
    canvas: { width: 390, height: 600 },
  },
  landscape: {
    window: { width: 844, height: 390 },
    canvas: { width: 844, height: 260 },
  },
};

export function getCanvas() {
  return screen.getByRole('img', { name: /^Canvas/ });
}

/** Sets the size of the window and lays out the canvas in it. */
export async function rotatePhone(orientation: keyof typeof SIZES) {
  const { window, canvas } = SIZES[orientation];
  act(() =>
    Dimensions.set({ window: { ...Dimensions.get('window'), ...window } }),
  );
  fireEvent(getCanvas(), 'layout', { nativeEvent: { layout: canvas } });
  await flushUpdates();
}

/** Moves a pointer through `points`, and returns the gesture with the pointer still down. */
export async function startDrag(tool: Tool, points: Point[]) {
  const gesture = createGestureController(`sketch-${tool}`);
  const [firstEvent, secondEvent, ...laterEvents] = points.map(([x, y]) => ({
    x,
    y,
  }));
  await act(async () => {
    gesture.begin(firstEvent);
    gesture.activate(secondEvent ?? firstEvent);
    laterEvents.forEach(event => gesture.update(event));
  });
  await flushUpdates();
  return gesture;
}

export async function sendGestureEvent(sendEvent: () => void) {
  await act(async () => sendEvent());
  await flushUpdates();
}

export async function dragPointer(tool: Tool, points: Point[]) {
  const gesture = await startDrag(tool, points);
  await sendGestureEvent(() => gesture.end());
}

/** On a phone, a pan without a move fails instead of activating. */
export async function tapCanvas([x, y]: Point) {
  const gesture = createGestureController('sketch-pen');
  await sendGestureEvent(() => {
    gesture.begin({ x, y });
    gesture.fail({ x, y });
  });
}
