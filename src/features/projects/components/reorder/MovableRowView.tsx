import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable, useMotionDuration } from '../../../../shared/ui';
import {
  calculateDisplacement,
  describePosition,
  type MovableRow,
} from '../../domain/reorderRows';
import type { MoveRow } from '../../hooks/useMoveRow';
import type { RowDrag } from '../../hooks/useRowDrag';
import { listMoveActions } from './moveActions';
import { ReorderCard } from './ReorderCard';

interface MovableRowViewProps {
  row: MovableRow;
  height: number;
  drag: RowDrag | null;
  onPress: (row: MovableRow) => void;
  onMove: MoveRow;
}

export function MovableRowView({
  row,
  height,
  drag,
  onPress,
  onMove,
}: MovableRowViewProps) {
  const { t } = useTranslation();
  const motionDuration = useMotionDuration();
  const actions = listMoveActions(row);
  const isLifted = drag?.row === row && !drag.isDropped;
  const displacement = drag
    ? calculateDisplacement(row, drag.row, drag.toIndex)
    : 0;

  function performAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = actions.find(
      ({ labelKey }) => labelKey === nativeEvent.actionName,
    );
    if (action) {
      onMove(row, action.toIndex);
    }
  }

  return (
    <Animated.View
      style={{
        height,
        opacity: isLifted ? 0 : 1,
        transform: [{ translateY: displacement * height }],
        transitionProperty: 'transform',
        // After the drop the rows take their new places without a second motion.
        transitionDuration: drag?.isDropped === false ? motionDuration : 0,
      }}
    >
      <Touchable
        aria-label={describePosition(row, row.index, t)}
        accessibilityActions={actions.map(({ labelKey }) => ({
          name: labelKey,
          label: t(labelKey),
        }))}
        onAccessibilityAction={performAction}
        onPress={() => {
          if (actions.length > 0) {
            onPress(row);
          }
        }}
        style={styles.target}
      >
        <ReorderCard item={row.item} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
});
