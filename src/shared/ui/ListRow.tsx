import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SPACING } from './theme/tokens';
import { useHasLargeText } from './theme/useLayout';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
}

/** A tappable row for a `CardGroup`, in settings and in action sheets. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing = <Icon icon={ChevronRight} size={18} color="textMuted" />,
  ...touchableProps
}: ListRowProps) {
  const hasSubtitle = subtitle !== undefined;
  // Large text needs the width that the icon tile takes.
  const hasLargeText = useHasLargeText();
  return (
    <Touchable {...touchableProps} style={[styles.row, touchableProps.style]}>
      {leading}
      {icon && !hasLargeText && (
        <IconTile icon={icon} size={hasSubtitle ? 44 : 32} />
      )}
      <View style={styles.text}>
        <AppText weight={hasSubtitle ? 'semibold' : 'regular'}>{title}</AppText>
        {hasSubtitle && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
