import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { FONTS, TYPOGRAPHY } from './theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONTS;
  color?: ColorName;
}

// At these multipliers a heading is still larger than body text at 200%.
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  tabTitle: 1.4,
  heading: 1.5,
};

const variantStyles = StyleSheet.create(TYPOGRAPHY);

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
