import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Point, Stroke } from '../../../shared/domain/sketch';
import { createThemedStyles, useTheme } from '../../../shared/ui';
import { ERASER_RADIUS } from '../domain/eraser';
import { toViewBox, type Viewport } from '../domain/viewport';
import { STROKE_PATH_PROPS, StrokePaths } from './StrokePaths';

const GRID_SPACING = 24;
const GRID_DOT_SIZE = 2;
const GRID_DASH_LENGTH = 0.01;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Each row of dots is one dashed line with round caps. */
function DotGrid({
  viewport: { size, origin, scale },
}: {
  viewport: Viewport;
}) {
  const { colors } = useTheme();
  const spacing = GRID_SPACING / scale;
  const left =
    origin[0] + (size.width % GRID_SPACING || GRID_SPACING) / 2 / scale;
  const rows = Array.from(
    { length: Math.round(size.height / GRID_SPACING) },
    (_, index) =>
      `M${left} ${origin[1] + (index + 0.5) * spacing}h${size.width / scale}`,
  );
  return (
    <Path
      {...STROKE_PATH_PROPS}
      d={rows.join('')}
      stroke={colors.canvasGrid}
      strokeWidth={GRID_DOT_SIZE / scale}
      strokeDasharray={[GRID_DASH_LENGTH, spacing - GRID_DASH_LENGTH]}
    />
  );
}

interface FinishedStrokesLayerProps {
  strokes: readonly Stroke[];
  viewport: Viewport;
}

export const FinishedStrokesLayer = memo(function FinishedStrokesLayer({
  strokes,
  viewport,
}: FinishedStrokesLayerProps) {
  return (
    <Svg
      testID="finished-strokes"
      {...viewport.size}
      viewBox={toViewBox(viewport)}
      style={layerStyles.layer}
    >
      <DotGrid viewport={viewport} />
      <StrokePaths strokes={strokes} />
    </Svg>
  );
});

interface ActiveStrokeLayerProps {
  pathData: DerivedValue<string>;
  color: string;
  /** In canvas points. */
  strokeWidth: number;
}

/** A change redraws the whole `Svg`, so each changing path has its own. */
export const ActiveStrokeLayer = memo(function ActiveStrokeLayer({
  pathData,
  color,
  strokeWidth,
}: ActiveStrokeLayerProps) {
  // A lone move command draws nothing, and is valid where empty path data is not.
  const animatedProps = useAnimatedProps(() => ({
    d: pathData.get() || 'M0 0',
  }));
  return (
    <Svg width="100%" height="100%" style={layerStyles.layer}>
      <AnimatedPath
        {...STROKE_PATH_PROPS}
        animatedProps={animatedProps}
        stroke={color}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
});

export function EraserCursor({
  position,
}: {
  position: SharedValue<Point | null>;
}) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const point = position.get();
    return {
      opacity: point ? 1 : 0,
      transform: [
        { translateX: point?.[0] ?? 0 },
        { translateY: point?.[1] ?? 0 },
      ],
    };
  });
  return <Animated.View style={[styles.cursor, animatedStyle]} />;
}

const layerStyles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});

const useStyles = createThemedStyles(colors => ({
  cursor: {
    position: 'absolute',
    top: -ERASER_RADIUS,
    left: -ERASER_RADIUS,
    width: 2 * ERASER_RADIUS,
    height: 2 * ERASER_RADIUS,
    pointerEvents: 'none',
    borderRadius: ERASER_RADIUS,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.canvasBackground,
  },
}));
