import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme/ThemeProvider';
import { RADII, SPACING } from './theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

/** A card whose children are rows with a divider between them. */
export function CardGroup({
  children,
  ...viewProps
}: PropsWithChildren<ViewProps>) {
  const styles = useStyles();
  return (
    <Card {...viewProps} style={[styles.group, viewProps.style]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  group: { padding: 0, overflow: 'hidden' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
