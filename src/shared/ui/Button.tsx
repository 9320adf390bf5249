import type { LucideIcon } from 'lucide-react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ColorName } from './theme/colors';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII } from './theme/tokens';
import { useHasLargeText } from './theme/useLayout';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { frame: 'filled', color: 'textOnPrimary' },
  secondary: { frame: 'outlined', color: 'text' },
  secondaryAccent: { frame: 'outlined', color: 'primaryText' },
  danger: { frame: 'outlined', color: 'danger' },
  plain: { frame: 'borderless', color: 'text' },
  link: { frame: 'borderless', color: 'primaryText' },
  dangerLink: { frame: 'borderless', color: 'danger' },
} as const satisfies Record<string, { frame: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  iconColor?: ColorName;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconColor,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { frame, color } = VARIANTS[variant];
  // Large text needs the width that the icon takes.
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isCompact && styles.compact, styles[frame], style]}
    >
      {icon && !hasLargeText && (
        <Icon
          icon={icon}
          size={isCompact ? 18 : 20}
          color={iconColor ?? color}
        />
      )}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  compact: { minHeight: 44, paddingHorizontal: 12, gap: 6 },
  filled: { backgroundColor: colors.primary },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  borderless: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));
