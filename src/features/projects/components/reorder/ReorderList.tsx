import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../../../shared/domain/clamp';
import {
  AppText,
  SPACING,
  TYPOGRAPHY,
  useContentMargin,
  useSheet,
} from '../../../../shared/ui';
import {
  calculateDisplacement,
  type MovableRow,
  type ReorderRow,
} from '../../domain/reorderRows';
import { getSectionTitle } from '../../domain/sectionTitle';
import { useMoveRow } from '../../hooks/useMoveRow';
import { useRowDrag } from '../../hooks/useRowDrag';
import { MovableRowView } from './MovableRowView';
import { MoveSheet } from './MoveSheet';
import { HANDLE_WIDTH, ReorderCard } from './ReorderCard';

const ROW_PADDING = 18;

/** Two lines of text fit at every font size. */
function useRowHeight(): number {
  const fontScale = clamp(useWindowDimensions().fontScale, 1, 2);
  const textHeight = 2 * TYPOGRAPHY.secondary.lineHeight * fontScale;
  return Math.ceil(textHeight) + ROW_PADDING;
}

interface ReorderListProps {
  rows: readonly ReorderRow[];
  hasMilestones: boolean;
}

export function ReorderList({ rows, hasMilestones }: ReorderListProps) {
  const { t } = useTranslation();
  const margin = useContentMargin();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.screen;
  const height = useRowHeight();
  const moveRow = useMoveRow();
  const sheet = useSheet();
  const [pressedRow, setPressedRow] = useState<MovableRow | null>(null);
  const { listRef, gesture, drag, liftedRowY, handleLayout } = useRowDrag(
    rows,
    height,
    moveRow,
  );
  const liftedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: liftedRowY.get() }],
  }));

  const isDragActive = drag?.isDropped === false;
  const { open: openSheet } = sheet;
  const openMoveSheet = useCallback(
    (row: MovableRow) => {
      setPressedRow(row);
      openSheet();
    },
    [openSheet],
  );

  function renderRow({ item: row }: ListRenderItemInfo<ReorderRow>) {
    return row.type === 'movable' ? (
      <MovableRowView
        row={row}
        height={height}
        displacement={
          drag ? calculateDisplacement(row, drag.row, drag.toIndex) : 0
        }
        isDragActive={isDragActive}
        isDragged={drag?.row === row}
        onPress={openMoveSheet}
        onMove={moveRow}
      />
    ) : (
      <View style={[styles.heading, { height }]}>
        <AppText role="heading" weight="semibold" numberOfLines={1}>
          {getSectionTitle(row.milestone, hasMilestones, t)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={drag?.rows ?? rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: margin, paddingBottom }}
      />
      {isDragActive && (
        <Animated.View
          aria-hidden
          style={[
            styles.liftedRow,
            { height, left: margin, right: margin },
            liftedStyle,
          ]}
        >
          <ReorderCard item={drag.row.item} isLifted />
        </Animated.View>
      )}
      {/* Beside the list rather than around it, so a drag never competes with a scroll. */}
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[styles.handleStrip, { right: margin }]}
        />
      </GestureDetector>
      {pressedRow && (
        <MoveSheet row={pressedRow} controller={sheet} onMove={moveRow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  heading: { justifyContent: 'flex-end', paddingBottom: 6 },
  liftedRow: { position: 'absolute', top: 0, pointerEvents: 'none' },
  handleStrip: { position: 'absolute', top: 0, bottom: 0, width: HANDLE_WIDTH },
});
