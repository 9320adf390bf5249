import { memo, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';
import type { Stroke } from '../../../shared/domain/sketch';
import { createThemedStyles } from '../../../shared/ui';
import { countRemainingPoints } from '../domain/pointLimit';
import type { SketchAction } from '../domain/sketchHistory';
import type { ToolSettings } from '../domain/tools';
import { toSketchPoint } from '../domain/viewport';
import { useCanvasViewport } from '../hooks/useCanvasViewport';
import { useEraser } from '../hooks/useEraser';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { usePen } from '../hooks/usePen';
import {
  ActiveStrokeLayer,
  EraserCursor,
  FinishedStrokesLayer,
} from './CanvasLayers';

/** Android takes a swipe that starts this close to a side edge as Back. */
const BACK_GESTURE_INSET = Platform.OS === 'android' ? 30 : 0;

interface SketchCanvasProps {
  strokes: readonly Stroke[];
  settings: ToolSettings;
  dispatch: Dispatch<SketchAction>;
}

export const SketchCanvas = memo(function SketchCanvas({
  strokes,
  settings: { tool, color, width },
  dispatch,
}: SketchCanvasProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [canvasSize, handleLayout] = useLayoutSize({
    width: windowSize.width,
    height: windowSize.height,
  });
  const viewport = useCanvasViewport(strokes, canvasSize);

  const pen = usePen({
    isEnabled: tool === 'pen',
    canvasSize,
    remainingPointCount: countRemainingPoints(strokes),
    onStroke: canvasPoints => {
      const points = canvasPoints.map(point => toSketchPoint(point, viewport));
      dispatch({ type: 'draw', stroke: { color, width, points }, canvasSize });
      // Not before the stroke ends: the canvas grows when the keyboard closes.
      Keyboard.dismiss();
    },
  });
  const eraser = useEraser({
    isEnabled: tool === 'eraser',
    strokes,
    viewport,
    onErase: erasedStrokes => {
      dispatch({ type: 'erase', strokes: erasedStrokes });
    },
  });
  const gesture = useCompetingGestures(pen.gesture, eraser.gesture);
  const inkProps = { color, strokeWidth: width * viewport.scale };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('sketch.canvas', { count: strokes.length })}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.canvas}
      >
        <FinishedStrokesLayer
          strokes={eraser.visibleStrokes}
          viewport={viewport}
        />
        <ActiveStrokeLayer pathData={pen.simplifiedPath} {...inkProps} />
        <ActiveStrokeLayer pathData={pen.samplePath} {...inkProps} />
        <EraserCursor position={eraser.position} />
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(colors => ({
  canvas: {
    flex: 1,
    marginHorizontal: BACK_GESTURE_INSET,
    overflow: 'hidden',
    backgroundColor: colors.canvasBackground,
  },
}));
