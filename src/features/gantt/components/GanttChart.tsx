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
import { ChartRow } from './ChartRow';
import { PressedRowHighlight } from './PressedRowHighlight';
import { ScrollIndicator } from './ScrollIndicator';
import { DayLayer, RowLayer } from './ScrollLayers';
import { SelectedDates } from './SelectedDates';
import { TimelineBars } from './TimelineBars';
import { TimelineGrid } from './TimelineGrid';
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
  const { startRowIndex, originDay } = mountedWindow;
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
  const { focusRequest, performAction } = useRowAccessibility(
    rows,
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

  const isScrollable = bounds.maxTopRow > 0;
  const dayLayerProps = { originDay, centerDay, metrics };
  const rowLayerProps = { topRow, rowHeight, rowCount: rows.length };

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
            <View aria-hidden style={[styles.timeline, { left: labelWidth }]}>
              <DayLayer {...dayLayerProps}>
                <TimelineGrid axis={axis} project={project} />
                <RowLayer {...rowLayerProps}>
                  <TimelineBars
                    mountedRows={mountedRows}
                    startRowIndex={startRowIndex}
                    selectedRowIndex={selectedRowIndex}
                    axis={axis}
                    rowHeight={rowHeight}
                  />
                </RowLayer>
              </DayLayer>
            </View>

            <RowLayer {...rowLayerProps}>
              <PressedRowHighlight
                pressedRowIndex={pressedRowIndex}
                rowHeight={rowHeight}
              />
              {mountedRows.map((row, offset) => (
                <ChartRow
                  key={getRowKey(row)}
                  row={row}
                  rowIndex={startRowIndex + offset}
                  project={project}
                  centerDay={centerDay}
                  metrics={metrics}
                  isScrollable={isScrollable}
                  focusRequest={
                    focusRequest?.rowIndex === startRowIndex + offset
                      ? focusRequest
                      : null
                  }
                  onAction={performAction}
                />
              ))}
            </RowLayer>

            {isScrollable && (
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
  timeline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    overflow: 'hidden',
  },
  headerDivider: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  labelDivider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
  },
}));
