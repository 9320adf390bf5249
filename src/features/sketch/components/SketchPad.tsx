import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  InlineMessage,
  RADII,
  SPACING,
  STROKE_COLORS,
  useContentMargin,
} from '../../../shared/ui';
import { getSketchCapacity } from '../domain/pointLimit';
import type { ToolSettings } from '../domain/tools';
import type { SketchHistoryController } from '../hooks/useSketchHistory';
import { SketchCanvas } from './SketchCanvas';
import { SketchToolbar } from './SketchToolbar';

const DEFAULT_SETTINGS: ToolSettings = {
  tool: 'pen',
  color: STROKE_COLORS.black,
  width: 5,
};

const CAPACITY_MESSAGE_KEYS = {
  almostFull: 'sketch.capacity.almostFull',
  full: 'sketch.capacity.full',
} as const;

interface SketchPadProps {
  history: SketchHistoryController;
  errorMessage: string | null;
}

/** The canvas and its toolbar. Messages lie over the canvas, so that none resizes it. */
export function SketchPad({ history, errorMessage }: SketchPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useContentMargin();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const capacity = getSketchCapacity(history.strokes);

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
            <InlineMessage kind="banner" message={errorMessage} />
          )}
          {capacity !== 'available' && (
            <View style={styles.warning}>
              <InlineMessage
                kind="warning"
                message={t(CAPACITY_MESSAGE_KEYS[capacity])}
              />
            </View>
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
    pointerEvents: 'none',
  },
  warning: {
    padding: SPACING.gap,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
