import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  SPACING,
} from './tokens';

/** Returns the horizontal padding that centres content inside a `Screen`. */
export function useContentMargin(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(
    SPACING.screen,
    (width - left - right - MAX_CONTENT_WIDTH) / 2,
  );
}

/** True when text is so large that side-by-side content should stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}

/** Returns 0 when the user has asked for reduced motion. */
export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}
