import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable, useMotionDuration } from '../../../../shared/ui';
import { describePosition, type MovableRow } from '../../domain/reorderRows';
import type { MoveRow } from '../../hooks/useMoveRow';
import { listMoveActions } from './moveActions';
import { ReorderCard } from './ReorderCard';

interface MovableRowViewProps {
  row: MovableRow;
  height: number;
  /** In rows, while a drag passes over this row. */
  displacement: number;
  isDragActive: boolean;
  isDragged: boolean;
  onPress: (row: MovableRow) => void;
  onMove: MoveRow;
}

export const MovableRowView = memo(function MovableRowView({
  row,
  height,
  displacement,
  isDragActive,
  isDragged,
  onPress,
  onMove,
}: MovableRowViewProps) {
  const { t } = useTranslation();
  const motionDuration = useMotionDuration();
  const actions = listMoveActions(row);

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
        opacity: isDragActive && isDragged ? 0 : 1,
        transform: [{ translateY: displacement * height }],
        transitionProperty: 'transform',
        // After the drop the rows take their new offsets without a second motion.
        transitionDuration: isDragActive ? motionDuration : 0,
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
});

const styles = StyleSheet.create({
  target: { flex: 1 },
});
