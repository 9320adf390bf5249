import Flag from 'lucide-react-native/icons/flag';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  Icon,
  RADII,
  SHADOWS,
} from '../../../../shared/ui';
import type { MovableRow } from '../../domain/reorderRows';

export const HANDLE_WIDTH = 56;

interface ReorderCardProps {
  item: MovableRow['item'];
  isLifted?: boolean;
}

/** The content of a movable row. It fills the row's fixed height. */
export function ReorderCard({ item, isLifted = false }: ReorderCardProps) {
  const styles = useStyles();
  const isTask = 'done' in item;
  const isDone = isTask && item.done;
  return (
    <View style={[styles.card, isLifted && styles.lifted]}>
      {!isTask && <Icon icon={Flag} size={16} color="primaryText" />}
      <AppText
        variant="secondary"
        weight={isDone ? 'regular' : 'medium'}
        color={isDone ? 'textMuted' : 'text'}
        numberOfLines={2}
        style={[styles.title, isDone && styles.doneTitle]}
      >
        {item.title}
      </AppText>
      <View style={styles.handle}>
        <Icon
          icon={GripHorizontal}
          color={isLifted ? 'primaryText' : 'textMuted'}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: 3,
    paddingLeft: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lifted: { borderColor: colors.primaryText, boxShadow: SHADOWS.toast },
  title: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  handle: { width: HANDLE_WIDTH, alignItems: 'center' },
}));
