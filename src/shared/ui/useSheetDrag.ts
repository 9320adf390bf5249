import { useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

const DISMISS_DISTANCE = 64;

/** Lets a sheet follow a downward drag on the view that takes `handleProps`. */
export function useSheetDrag(onDismiss: () => void, duration: number) {
  const [offset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  function measureDistance(event: GestureResponderEvent) {
    return Math.max(0, event.nativeEvent.pageY - startYRef.current);
  }

  function resetOffset() {
    Animated.timing(offset, {
      toValue: 0,
      duration,
      useNativeDriver: false,
    }).start();
  }

  const handleProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      startYRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => {
      offset.setValue(measureDistance(event));
    },
    onResponderRelease: event => {
      if (measureDistance(event) > DISMISS_DISTANCE) {
        onDismiss();
      }
      resetOffset();
    },
    onResponderTerminate: resetOffset,
  };

  return { offset, handleProps };
}
