import type { PanGestureConfig } from 'react-native-gesture-handler';

/** Reports one pointer from its first point. A second pointer cancels the gesture. */
export const CANVAS_PAN_CONFIG = {
  minDistance: 0,
  maxPointers: 1,
} satisfies PanGestureConfig;
