import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { emitAppState } from './fakes/fakeAppState';
import { DATE_PICKER_LABEL } from './fakes/FakeDatePicker';
import type { FakeServices } from './fakes/fakeServices';

type Name = string | RegExp;
type Role = Parameters<typeof screen.getByRole>[0];

const FLUSH_STEP_COUNT = 10;
const FLUSH_STEP_MS = 40;

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Advances the fake timers by 400 ms, which completes queries and animations.
 * React renders between the steps, and a render can start more work.
 */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

export async function pressByRole(role: Role, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

/** Presses the nearest pressable element around `text`. */
export async function pressText(text: Name) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
}

/** Replaces the value of the text input with `label`. */
export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses the keyboard's Return key in the text input with `label`. */
export async function submitText(label: Name) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'submitEditing', {
    nativeEvent: { text: input.props.value },
  });
  await flushUpdates();
}

/** Presses the date button `name`, and confirms `date` (YYYY-MM-DD). */
export async function pickDate(name: Name, date: string) {
  await pressButton(name);
  await typeText(DATE_PICKER_LABEL, date);
}

/** Chooses an option on the iOS picker wheel of the select input with `label`. */
export async function selectOption(label: Name, optionLabel: string) {
  fireEvent.press(await screen.findByLabelText(label));
  const picker = screen.getByTestId('ios_picker');
  const options: { label: string; value: string }[] = picker.props.items;
  const newIndex = options.findIndex(option => option.label === optionLabel);
  if (newIndex === -1) {
    throw new Error(`Option not found: optionLabel=${optionLabel}`);
  }
  fireEvent(picker, 'change', {
    nativeEvent: { newIndex, newValue: options[newIndex].value },
  });
  fireEvent.press(screen.getByTestId('done_button'));
  await flushUpdates();
}

export async function changeAppState(status: AppStateStatus) {
  act(() => emitAppState(status));
  await flushUpdates();
}

/** Opens a file with the app. A null `text` is a file that cannot be read. */
export async function openFile(services: FakeServices, text: string | null) {
  const content =
    text === null
      ? null
      : { size: Buffer.byteLength(text), text: async () => text };
  act(() => services.incomingFiles.sendFile(content));
  await flushUpdates();
}
