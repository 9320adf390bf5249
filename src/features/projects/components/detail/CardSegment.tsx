import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../../../../shared/ui';

interface CardSegmentProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  isFirst: boolean;
  isLast?: boolean;
}

/** One row of a card whose rows are separate cells of a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  ...viewProps
}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    // FlashList ignores height changes of 1 pt, so this row must differ more from a task row.
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
