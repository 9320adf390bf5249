import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { RADII } from './theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  dotColor?: string;
  trailingIcon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  dotColor,
  trailingIcon,
}: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      {icon && <Icon icon={icon} size={13} color={content} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={13} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
