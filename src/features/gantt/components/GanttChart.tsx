import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DateRange } from '../../../shared/domain/calendarDate';
import type { GanttZoom } from '../../../shared/domain/settings';
import { AppText, createThemedStyles } from '../../../shared/ui';
import { MAX_AXIS_FONT_SCALE, type GanttMetrics } from '../domain/metrics';
import { getRowKey, type GanttRow } from '../domain/rows';
import type { ScrollBounds } from '../domain/scrollTargets';
import { useGanttGestures } from '../gestures/useGanttGestures';
import { useBarEditing } from '../hooks/useBarEditing';
import type { GanttScroll } from '../hooks/useGanttScroll';
import { useItemActions } from '../hooks/useItemActions';
import { useRowAccessibility } from '../hooks/useRowAccessibility';
import { useTimeAxis } from '../hooks/useTimeAxis';
import { PressedRowHighlight } from './PressedRowHighlight';
import { RowLabel } from './RowLabel';
import { ScrollIndicator } from './ScrollIndicator';
import { RowLayer } from './ScrollLayers';
import { SelectedDates } from './SelectedDates';
import { Timeline } from './Timeline';
import { TimelineHeader } from './TimelineHeader';

interface GanttChartProps {
  project: DateRange;
  rows: readonly GanttRow[];
  zoom: GanttZoom;
  metrics: GanttMetrics;
  bounds: ScrollBounds;
  scroll: GanttScroll;
}

export function GanttChart({
  project,
  rows,
  zoom,
  metrics,
  bounds,
  scroll,
}: GanttChartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { centerDay, topRow, mountedWindow } = scroll;

  const { labelWidth, rowHeight, timelineHeight } = metrics;

  const axis = useTimeAxis(mountedWindow, zoom);
  const itemActions = useItemActions();
  const {
    mountedRows,
    selectedItem,
    selectedRowIndex,
    hitTestRows,
    callbacks,
  } = useBarEditing(rows, metrics, scroll, itemActions);
  const { focusRequest, rowActions } = useRowAccessibility(
    rows.length,
    metrics,
    scroll,
    itemActions,
  );
  const { gesture, pressedRowIndex } = useGanttGestures({
    centerDay,
    topRow,
    metrics,
    bounds,
    callbacks,
    rows: hitTestRows,
  });

  function renderLabel(row: GanttRow, offset: number) {
    const rowIndex = mountedWindow.startRowIndex + offset;
    return (
      <RowLabel
        key={getRowKey(row)}
        row={row}
        project={project}
        top={rowIndex * rowHeight}
        width={labelWidth}
        height={rowHeight}
        actions={rowActions}
        focusRequest={focusRequest?.rowIndex === rowIndex ? focusRequest : null}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View testID="gantt-viewport" style={styles.viewport}>
          <View aria-hidden style={styles.header}>
            <View style={[styles.corner, { width: labelWidth }]}>
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              >
                {t(selectedItem ? 'gantt.hint.selected' : 'gantt.hint.idle')}
              </AppText>
            </View>
            <TimelineHeader
              axis={axis}
              centerDay={centerDay}
              metrics={metrics}
            />
          </View>

          <View style={[styles.viewport, { height: timelineHeight }]}>
            <Timeline
              project={project}
              mountedRows={mountedRows}
              rowCount={rows.length}
              selectedRowIndex={selectedRowIndex}
              axis={axis}
              scroll={scroll}
              metrics={metrics}
            />
            <View style={[styles.labelColumn, { width: labelWidth }]} />
            <RowLayer
              topRow={topRow}
              rowCount={rows.length}
              rowHeight={rowHeight}
            >
              <PressedRowHighlight
                pressedRowIndex={pressedRowIndex}
                rowHeight={rowHeight}
              />
              {mountedRows.map(renderLabel)}
            </RowLayer>
            {bounds.maxTopRow > 0 && (
              <ScrollIndicator
                topRow={topRow}
                maxTopRow={bounds.maxTopRow}
                rowCount={rows.length}
                trackHeight={timelineHeight}
              />
            )}
          </View>

          <View style={[styles.headerDivider, { top: metrics.headerHeight }]} />
          <View style={[styles.labelDivider, { left: labelWidth - 1 }]} />
          {selectedItem && selectedRowIndex !== null && (
            <SelectedDates
              item={selectedItem}
              rowIndex={selectedRowIndex}
              centerDay={centerDay}
              topRow={topRow}
              metrics={metrics}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  viewport: { overflow: 'hidden' },
  header: { flexDirection: 'row' },
  corner: { justifyContent: 'center', paddingLeft: 12, paddingRight: 6 },
  headerDivider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  labelColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  labelDivider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
  },
}));
