import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { flushUpdates } from '../../../../test';
import { renderForm } from '../../../../test/drafts/draftTestSupport';
import { openTaskForm } from '../../../../test/faults/formScenarios';
import { SPACING } from '../../ui';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;
const FIELD_Y = 500;

const getLastInput = () => screen.getByLabelText('Add email address');

/** Returns the nearest host ancestor of `element` that has the prop `propName`. */
function findAncestorWithProp(element, propName: string) {
  const { parent } = element;
  return typeof parent.type === 'string' && parent.props[propName]
    ? parent
    : findAncestorWithProp(parent, propName);
}

async function focusLastInput() {
  fireEvent(getLastInput(), 'focus');
  const endCoordinates = {
    screenY: WINDOW_LAYOUT.height - KEYBOARD_HEIGHT,
    height: KEYBOARD_HEIGHT,
  };
  act(() => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
  });
  await flushUpdates();
}

describe('the keyboard for the last input of the task form', () => {
  it('shrinks the view that holds Save and the input', async () => {
    await renderForm(openTaskForm);
    const screenRoot = findAncestorWithProp(
      screen.getByRole('button', { name: 'Save' }),
      'onLayout',
    );
    fireEvent(screenRoot, 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: WINDOW_LAYOUT },
    });

    await focusLastInput();

    expect(screenRoot).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(screenRoot).toContainElement(getLastInput());
  });

  it('scrolls the input to the top of the form', async () => {
    await renderForm(openTaskForm);
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, FIELD_Y));

    await focusLastInput();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: FIELD_Y - SPACING.gap,
    });
  });

  it('leaves Save outside the scrolling content', async () => {
    await renderForm(openTaskForm);

    await focusLastInput();

    const scrollView = findAncestorWithProp(
      getLastInput(),
      'contentContainerStyle',
    );
    expect(
      within(scrollView).queryByRole('button', { name: 'Save' }),
    ).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
