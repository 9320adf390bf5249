import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { AppText, Icon } from '../../../shared/ui';
import { LABEL_LINE_COUNT, MAX_LABEL_FONT_SCALE } from '../domain/metrics';
import { getRowKey, type GanttRow } from '../domain/rows';
import {
  listRowActions,
  type FocusRequest,
} from '../hooks/useRowAccessibility';
import { useRowDescription } from '../hooks/useRowDescription';

export interface RowLabelProps {
  row: GanttRow;
  project: DateRange;
  isScrollable: boolean;
  /** Not null when the screen reader's focus should move to this row. */
  focusRequest: FocusRequest | null;
  onAction: (row: GanttRow, actionName: string) => void;
}

/** The row's title, and its one element for a screen reader. The chart's detector handles touches. */
export function RowLabel({
  row,
  project,
  isScrollable,
  focusRequest,
  onAction,
  width,
}: RowLabelProps & { width: number }) {
  const { t } = useTranslation();
  const { title, label, status, isOutsideProject } = useRowDescription(
    row,
    project,
  );
  const labelRef = useRef<View>(null);
  const isTask = row.kind === 'task';

  useEffect(() => {
    if (focusRequest && labelRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(labelRef.current, 'focus');
    }
  }, [focusRequest]);

  return (
    <View
      ref={labelRef}
      testID={`gantt-label-${getRowKey(row)}`}
      accessible
      role={row.kind === 'heading' ? 'heading' : 'button'}
      aria-label={label}
      accessibilityActions={listRowActions(row, isScrollable).map(
        ({ name, labelKey }) => ({ name, label: t(labelKey) }),
      )}
      onAccessibilityAction={({ nativeEvent }) => {
        onAction(row, nativeEvent.actionName);
      }}
      // VoiceOver's double tap arrives here, and TalkBack's as the action "activate".
      onAccessibilityTap={() => {
        onAction(row, 'activate');
      }}
      style={[styles.label, isTask && styles.taskLabel, { width }]}
    >
      <AppText
        variant="caption"
        weight={isTask ? 'regular' : 'semibold'}
        color={status === 'done' || status === null ? 'textMuted' : 'text'}
        numberOfLines={LABEL_LINE_COUNT}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {status === 'overdue' && (
        <Icon icon={CircleAlert} size={14} color="danger" />
      )}
      {status !== 'overdue' && isOutsideProject && (
        <Icon icon={TriangleAlert} size={14} color="warning" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
  },
  taskLabel: { paddingLeft: 20 },
  title: { flex: 1, fontSize: 13, textAlign: 'left' },
});
