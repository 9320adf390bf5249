import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is 0 until its first layout, and its `onLayout`. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setHeight(nativeEvent.layout.height);
  }

  return [height, handleLayout] as const;
}
