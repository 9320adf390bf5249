import { useState } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  InlineMessage,
  SPACING,
  STROKE_COLORS,
  useContentMargin,
} from '../../../shared/ui';
import { getSketchCapacity } from '../domain/pointLimit';
import type { ToolSettings } from '../domain/tools';
import type { SketchHistoryController } from '../hooks/useSketchHistory';
import { CapacityWarning } from './CapacityWarning';
import { SketchCanvas } from './SketchCanvas';
import { SketchToolbar } from './SketchToolbar';

const DEFAULT_SETTINGS: ToolSettings = {
  tool: 'pen',
  color: STROKE_COLORS.black,
  width: 5,
};

interface SketchPadProps {
  history: SketchHistoryController;
  errorMessage: string | null;
}

/** The canvas and its toolbar. Messages lie over the canvas, so that none resizes it. */
export function SketchPad({ history, errorMessage }: SketchPadProps) {
  const styles = useStyles();
  const paddingHorizontal = useContentMargin();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const capacity = getSketchCapacity(history.strokes);
  // The warning would cover strokes that the user wants to erase.
  const isFreeingPoints = capacity === 'full' && settings.tool === 'eraser';

  return (
    <>
      <View style={styles.canvasArea}>
        <SketchCanvas
          strokes={history.strokes}
          settings={settings}
          dispatch={history.dispatch}
        />
        <View style={[styles.messages, { paddingHorizontal }]}>
          {errorMessage !== null && (
            <View style={styles.error}>
              <InlineMessage kind="banner" message={errorMessage} />
            </View>
          )}
          {capacity !== 'available' && !isFreeingPoints && (
            <CapacityWarning capacity={capacity} />
          )}
        </View>
      </View>
      <SketchToolbar settings={settings} onChange={setSettings} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvasArea: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  messages: {
    position: 'absolute',
    top: SPACING.gap,
    left: 0,
    right: 0,
    gap: 8,
    pointerEvents: 'box-none',
  },
  error: { pointerEvents: 'none' },
}));
