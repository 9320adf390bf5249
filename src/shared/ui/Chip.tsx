import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Filled with the primary colour: a selected filter, or Save in a header. */
  isFilled?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
  maxFontScale?: number;
}

/** A tappable pill, 36 pt high inside a 44 pt target. */
export function Chip({
  label,
  isFilled = false,
  icon,
  dotColor,
  maxFontScale = 2,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isFilled ? 'textOnPrimary' : 'text';
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.pill, isFilled && styles.filledPill]}>
        {dotColor !== undefined && (
          <View style={styles.dotOutline}>
            <ColorDot color={dotColor} />
          </View>
        )}
        {icon && <Icon icon={icon} size={14} color={color} />}
        <AppText
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filledPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  // Keeps a blue dot visible on the filled pill.
  dotOutline: {
    padding: 1.5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
