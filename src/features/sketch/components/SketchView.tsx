import { memo, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Sketch } from '../../../shared/domain/sketch';
import { createThemedStyles } from '../../../shared/ui';
import { calculateCropBounds, calculateFitScale } from '../domain/viewport';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { StrokePaths } from './StrokePaths';

/** In points on the screen. It keeps a thumbnail legible. */
const MIN_STROKE_WIDTH = 1.25;

interface SketchViewProps {
  sketch: Sketch;
  /** Without a label, screen readers skip the view. */
  accessibilityLabel?: string;
  /** Without a style, the view fills its container. */
  style?: StyleProp<ViewStyle>;
  /** Fits the strokes instead of the whole sketch. */
  isCropped?: boolean;
}

/** A read-only sketch, centred in the view at its own aspect ratio. */
export const SketchView = memo(function SketchView({
  sketch,
  accessibilityLabel,
  style,
  isCropped = false,
}: SketchViewProps) {
  const styles = useStyles();
  const bounds = useMemo(
    () =>
      isCropped
        ? calculateCropBounds(sketch.strokes)
        : { x: 0, y: 0, width: sketch.width, height: sketch.height },
    [isCropped, sketch],
  );
  const [size, handleLayout] = useLayoutSize(bounds);
  const hasLabel = accessibilityLabel !== undefined;

  return (
    <View
      role="img"
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.canvas, style ?? styles.fill]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={[bounds.x, bounds.y, bounds.width, bounds.height].join(' ')}
        style={StyleSheet.absoluteFill}
      >
        <StrokePaths
          strokes={sketch.strokes}
          minStrokeWidth={MIN_STROKE_WIDTH / calculateFitScale(bounds, size)}
        />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  canvas: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.canvasBackground,
  },
  fill: { width: '100%', height: '100%' },
}));
