import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { calculateDropIndex, type MovableRow } from '../../domain/reorderRows';

const MOVE_ACTIONS = [
  { labelKey: 'planning.reorder.toTop', icon: ArrowUpToLine, step: -Infinity },
  { labelKey: 'planning.reorder.up', icon: ArrowUp, step: -1 },
  { labelKey: 'planning.reorder.down', icon: ArrowDown, step: 1 },
  {
    labelKey: 'planning.reorder.toBottom',
    icon: ArrowDownToLine,
    step: Infinity,
  },
] as const;

/** The moves without a drag that would change the order, for the sheet and screen readers. */
export function listMoveActions(row: MovableRow) {
  return MOVE_ACTIONS.map(action => ({
    ...action,
    toIndex: calculateDropIndex(row, action.step),
  })).filter(action => action.toIndex !== row.index);
}
