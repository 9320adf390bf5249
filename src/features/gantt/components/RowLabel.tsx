import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { AppText, createThemedStyles, Icon } from '../../../shared/ui';
import { LABEL_LINE_COUNT, MAX_LABEL_FONT_SCALE } from '../domain/metrics';
import { getRowKey, type GanttRow } from '../domain/rows';
import type { FocusRequest, RowActions } from '../hooks/useRowAccessibility';
import { useRowDescription } from '../hooks/useRowDescription';

interface RowLabelProps {
  row: GanttRow;
  project: DateRange;
  top: number;
  width: number;
  height: number;
  actions: RowActions;
  /** Not null when the screen reader's focus should move to this row. */
  focusRequest: FocusRequest | null;
}

/**
 * A row's divider and title. The title is the row's one element for a screen
 * reader, and the chart's detector handles its touches.
 */
export const RowLabel = memo(function RowLabel({
  row,
  project,
  actions,
  focusRequest,
  ...frame
}: RowLabelProps) {
  const styles = useStyles();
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
    <>
      <View
        style={[
          styles.divider,
          isTask && styles.taskDivider,
          { top: frame.top },
        ]}
      />
      <View
        ref={labelRef}
        testID={`gantt-label-${getRowKey(row)}`}
        accessible
        role={row.kind === 'heading' ? 'heading' : 'button'}
        aria-label={label}
        accessibilityActions={actions.list(row)}
        onAccessibilityAction={({ nativeEvent }) => {
          actions.perform(row, nativeEvent.actionName);
        }}
        // VoiceOver's double tap arrives here, and TalkBack's as the action "activate".
        onAccessibilityTap={() => {
          actions.perform(row, 'activate');
        }}
        style={[styles.label, isTask && styles.taskLabel, frame]}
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
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  taskDivider: { opacity: 0.5 },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
  },
  taskLabel: { paddingLeft: 20 },
  title: { flex: 1, fontSize: 13, textAlign: 'left' },
}));
