import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isVisible: boolean;
  open: () => void;
  /**
   * `onHidden` runs once the sheet is gone. Navigate, share or open another sheet
   * from there: iOS drops a modal that is presented while another is closing.
   */
  close: (onHidden?: () => void) => void;
  /** For `Sheet` only. */
  handleHidden: () => void;
}

export function useSheet({ isInitiallyVisible = false } = {}): SheetController {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const onHiddenRef = useRef<(() => void) | undefined>(undefined);

  const actions = useMemo(
    () => ({
      open: () => {
        Keyboard.dismiss();
        setIsVisible(true);
      },
      close: (onHidden?: () => void) => {
        // A second tap on the closing sheet does not replace the first `onHidden`.
        onHiddenRef.current ??= onHidden;
        setIsVisible(false);
      },
      handleHidden: () => {
        const onHidden = onHiddenRef.current;
        onHiddenRef.current = undefined;
        onHidden?.();
      },
    }),
    [],
  );

  return useMemo(() => ({ isVisible, ...actions }), [isVisible, actions]);
}
