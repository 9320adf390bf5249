import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Calls `listener` when the keyboard has appeared, while `isEnabled` is true. */
export function useOnKeyboardShow(
  isEnabled: boolean,
  listener: () => void,
): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', listener);
    return () => {
      subscription.remove();
    };
  }, [isEnabled, listener]);
}
