import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/viewport';

/** Returns a view's size, which is `initialSize` until its first layout, and its `onLayout`. */
export function useLayoutSize(initialSize: Size) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize(current =>
        current.width === width && current.height === height
          ? current
          : { width, height },
      );
    }
  }

  return [size, handleLayout] as const;
}
