import { View } from 'react-native';
import { AppText } from './AppText';
import { createThemedStyles } from './theme/ThemeProvider';
import { COMPACT_FONT_SCALE, RADII, SHADOWS } from './theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'textOnMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, minWidth: '28%', padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.input - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    borderColor: colors.borderRaised,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.segment,
  },
}));
