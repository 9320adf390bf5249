import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from './ColorDot';
import { useTheme } from './theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { Touchable } from './Touchable';

const COLOR_LABEL_KEYS = {
  black: 'common.colors.black',
  blue: 'common.colors.blue',
  green: 'common.colors.green',
  orange: 'common.colors.orange',
  red: 'common.colors.red',
  purple: 'common.colors.purple',
  pink: 'common.colors.pink',
  teal: 'common.colors.teal',
  yellow: 'common.colors.yellow',
} as const;

type SwatchName = keyof typeof COLOR_LABEL_KEYS;

interface ColorPickerProps {
  label: string;
  palette: Partial<Record<SwatchName, string>>;
  value: string | null;
  onChange: (color: string) => void;
}

export function ColorPicker({
  label,
  palette,
  value,
  onChange,
}: ColorPickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const swatches = Object.entries(palette) as [SwatchName, string][];
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {swatches.map(([name, color]) => {
        // Black ink has no contrast against the dark theme.
        const hasOutline = isDark && name === 'black';
        const ringColor = hasOutline ? colors.textMuted : color;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(COLOR_LABEL_KEYS[name])}
            aria-checked={color === value}
            onPress={() => {
              onChange(color);
            }}
            style={[
              styles.swatch,
              color === value && { borderColor: ringColor },
            ]}
          >
            <View style={[styles.outline, { backgroundColor: ringColor }]}>
              <ColorDot color={color} size={30} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  swatch: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  outline: { borderRadius: RADII.pill, padding: 1 },
});
