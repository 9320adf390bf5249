import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { STROKE_WIDTHS } from '../../../shared/domain/sketch';
import {
  ColorPicker,
  createThemedStyles,
  Icon,
  RADII,
  STROKE_COLORS,
  Touchable,
  useContentMargin,
} from '../../../shared/ui';
import type { ToolSettings } from '../domain/tools';

const TOOLS = [
  { tool: 'pen', icon: PenLine, labelKey: 'sketch.tools.pen' },
  { tool: 'eraser', icon: Eraser, labelKey: 'sketch.tools.eraser' },
] as const;

const WIDTH_LABEL_KEYS = {
  2: 'sketch.widths.thin',
  5: 'sketch.widths.medium',
  10: 'sketch.widths.thick',
} as const;

interface ToolbarOptionProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function ToolbarOption({
  label,
  isSelected,
  onPress,
  children,
}: ToolbarOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {children}
    </Touchable>
  );
}

interface SketchToolbarProps {
  settings: ToolSettings;
  onChange: (settings: ToolSettings) => void;
}

/** Two rows on a phone, and one where they fit. A colour or a width also selects the pen. */
export const SketchToolbar = memo(function SketchToolbar({
  settings,
  onChange,
}: SketchToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingHorizontal = useContentMargin();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);

  return (
    <View style={[styles.toolbar, { paddingHorizontal, paddingBottom }]}>
      <View style={[styles.section, styles.penSection]}>
        <View
          role="radiogroup"
          aria-label={t('sketch.tools.label')}
          style={styles.group}
        >
          {TOOLS.map(({ tool, icon, labelKey }) => (
            <ToolbarOption
              key={tool}
              label={t(labelKey)}
              isSelected={tool === settings.tool}
              onPress={() => {
                onChange({ ...settings, tool });
              }}
            >
              <Icon
                icon={icon}
                size={22}
                color={tool === settings.tool ? 'textOnAccent' : 'text'}
              />
            </ToolbarOption>
          ))}
        </View>
        <View
          role="radiogroup"
          aria-label={t('sketch.widths.label')}
          style={styles.group}
        >
          {STROKE_WIDTHS.map(width => (
            <ToolbarOption
              key={width}
              label={t(WIDTH_LABEL_KEYS[width])}
              isSelected={width === settings.width}
              onPress={() => {
                onChange({ ...settings, tool: 'pen', width });
              }}
            >
              <View
                style={[
                  styles.widthSample,
                  width === settings.width && styles.selectedWidthSample,
                  { height: width },
                ]}
              />
            </ToolbarOption>
          ))}
        </View>
      </View>
      <View style={styles.section}>
        <ColorPicker
          label={t('sketch.color')}
          palette={STROKE_COLORS}
          value={settings.color}
          onChange={color => {
            onChange({ ...settings, tool: 'pen', color });
          }}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    rowGap: 6,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  section: { flexGrow: 1 },
  penSection: { flexDirection: 'row', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: 6 },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  selectedOption: { backgroundColor: colors.accent },
  widthSample: {
    width: 22,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  selectedWidthSample: { backgroundColor: colors.textOnAccent },
}));
