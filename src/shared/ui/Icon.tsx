import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
