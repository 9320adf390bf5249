import { createContext, use, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';

/** Null inside a sheet, which has few enough fields to show them all. */
export const ScrollToFieldContext = createContext<
  ((field: View) => void) | null
>(null);

/**
 * After a blocked save, react-hook-form calls `focus` on the first invalid field.
 * This makes that call scroll to the view that takes `containerRef`.
 */
export function useFieldFocus(registerRef: RefCallBack) {
  const scrollToField = use(ScrollToFieldContext);
  const containerRef = useRef<View>(null);

  function scrollIntoView() {
    if (containerRef.current) {
      scrollToField?.(containerRef.current);
    }
  }

  useImperativeHandle(registerRef, () => ({ focus: scrollIntoView }));

  return { containerRef, scrollIntoView };
}
