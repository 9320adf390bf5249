import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  buildProject,
  flushUpdates,
  pressButton,
  pressText,
  renderApp,
} from '../../../../test';

/** The chart's dimensions at week zoom in the test window. */
export const DAY_WIDTH = 10;
export const ROW_HEIGHT = 44;
export const TIMELINE = { left: 137, right: 390, top: 52 };

/** The timeline is hidden from screen readers, which read the row labels instead. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export const project = buildProject({
  title: 'Garden planner',
  startDate: '2026-03-01',
  dueDate: '2026-04-30',
});

export async function openGantt(projectTitle = project.title) {
  await pressText(/^(Projects|Projekte)$/);
  await pressText(projectTitle);
  await pressButton('Gantt');
}

export async function renderGantt(records, services?) {
  const app = await renderApp({
    services,
    records: { projects: [project], ...records },
  });
  await openGantt();
  return app;
}

/** Sums the offsets and scroll translations from `element` up to the viewport. */
export function getPosition(element) {
  const position = { x: 0, y: 0 };
  for (
    let node = element;
    node.props.testID !== 'gantt-viewport';
    node = node.parent
  ) {
    if (typeof node.type === 'string') {
      const style = node.props.jestAnimatedStyle
        ? getAnimatedStyle(node)
        : (StyleSheet.flatten(node.props.style) ?? {});
      const { translateX = 0, translateY = 0 } = Object.assign(
        {},
        ...(style.transform ?? []),
      );
      position.x += (style.left ?? 0) + translateX;
      position.y +=
        (typeof style.top === 'number' ? style.top : 0) + translateY;
    }
  }
  return position;
}

export function getRow(record) {
  return screen.getByRole('button', { name: new RegExp(`^${record.title},`) });
}

export function getRowCenterY(record) {
  return TIMELINE.top + getPosition(getRow(record)).y + ROW_HEIGHT / 2;
}

export function queryBar(record) {
  return screen.queryByTestId(`gantt-bar-${record.id}`, INCLUDE_HIDDEN);
}

/** Returns the bar's edges and its centre point, measured in the viewport. */
export function getBarFrame(record) {
  const bar = queryBar(record);
  const left = getPosition(bar).x;
  const { width } = StyleSheet.flatten(bar.props.style);
  return {
    left,
    width,
    right: left + width,
    x: left + width / 2,
    y: getRowCenterY(record),
  };
}

export function getTodayLineX() {
  return getPosition(screen.getByTestId('gantt-today-line', INCLUDE_HIDDEN)).x;
}

/** Sends the events that Gesture Handler sends for one finger. */
export function touchDown({ x, y }) {
  const tap = createGestureController('gantt-tap');
  const longPress = createGestureController('gantt-long-press');
  const pan = createGestureController('gantt-pan');
  let hasMoved = false;

  async function send(sendEvents) {
    act(sendEvents);
    await flushUpdates();
  }

  act(() => [tap, longPress, pan].forEach(gesture => gesture.begin({ x, y })));

  return {
    tap: () =>
      send(() => {
        tap.activate({ x, y });
        tap.end({ x, y });
        pan.cancel();
      }),
    hold: () => send(() => longPress.activate({ x, y })),
    moveBy: (translationX, translationY = 0) =>
      send(() => {
        const point = { x: x + translationX, y: y + translationY };
        if (!hasMoved) {
          hasMoved = true;
          tap.cancel();
          pan.activate({ ...point, translationX: 0, translationY: 0 });
        }
        pan.update({ ...point, translationX, translationY });
      }),
    release: (velocityX = 0) =>
      send(() =>
        hasMoved ? pan.end({ velocityX, velocityY: 0 }) : pan.fail(),
      ),
    cancel: () => send(() => pan.cancel()),
  };
}

export function tapAt(point) {
  return touchDown(point).tap();
}

export async function swipe(point, translationX, translationY = 0) {
  const touch = touchDown(point);
  await touch.moveBy(translationX, translationY);
  await touch.release();
}

export async function selectBar(record) {
  const touch = touchDown(getBarFrame(record));
  await touch.hold();
  await touch.release();
}

export async function dragBar(record, translationX) {
  const touch = touchDown(getBarFrame(record));
  await touch.hold();
  await touch.moveBy(translationX);
  await touch.release();
}

export async function performRowAction(record, label) {
  const row = getRow(record);
  const { name } = row.props.accessibilityActions.find(
    action => action.label === label,
  );
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await flushUpdates();
}
