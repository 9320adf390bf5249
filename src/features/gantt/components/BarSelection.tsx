import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createThemedStyles, Icon } from '../../../shared/ui';
import type { HorizontalFrame } from '../domain/coordinates';
import { getBarHitSlop } from '../domain/hitTest';

const SELECTION_HEIGHT = 36;
const HANDLE_WIDTH = 24;

const HANDLES = [
  { testID: 'gantt-start-handle', icon: ChevronLeft },
  { testID: 'gantt-due-handle', icon: ChevronRight },
];

interface BarSelectionProps extends HorizontalFrame {
  centerY: number;
}

/** The frame behind the selected bar, with a handle outside each end of its hit area. */
export function BarSelection({ left, width, centerY }: BarSelectionProps) {
  const styles = useStyles();
  const outset = getBarHitSlop(width) + HANDLE_WIDTH + 2;
  return (
    <View
      style={[
        styles.selection,
        {
          left: left - outset,
          width: width + 2 * outset,
          top: centerY - SELECTION_HEIGHT / 2,
        },
      ]}
    >
      {HANDLES.map(({ testID, icon }) => (
        <View key={testID} testID={testID} style={styles.handle}>
          <Icon icon={icon} size={16} strokeWidth={3} color="textOnPrimary" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  selection: {
    position: 'absolute',
    height: SELECTION_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.accent,
  },
  handle: {
    width: HANDLE_WIDTH - 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
