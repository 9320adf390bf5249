import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../shared/domain/calendarDate';
import type { GanttMetrics } from '../domain/metrics';
import { getArrowSide } from '../domain/mountedWindow';
import { getRowKey, getRowSpan, type GanttRow } from '../domain/rows';
import type { TimeAxis } from '../domain/timeAxis';
import type { GanttScroll } from '../hooks/useGanttScroll';
import { OffscreenArrow } from './OffscreenArrow';
import { DayLayer, RowLayer } from './ScrollLayers';
import { TimelineBars } from './TimelineBars';
import { TimelineGrid } from './TimelineGrid';

interface TimelineProps {
  project: DateRange;
  mountedRows: readonly GanttRow[];
  rowCount: number;
  selectedRowIndex: number | null;
  axis: TimeAxis;
  scroll: GanttScroll;
  metrics: GanttMetrics;
}

/** The area beside the labels: the grid, the bars and the arrows to off-screen bars. */
export function Timeline({
  project,
  mountedRows,
  rowCount,
  selectedRowIndex,
  axis,
  scroll: { centerDay, topRow, mountedWindow },
  metrics,
}: TimelineProps) {
  const { startRowIndex } = mountedWindow;
  const { rowHeight, labelWidth } = metrics;

  function renderArrow(row: GanttRow, offset: number) {
    const span = getRowSpan(row);
    const side = span && getArrowSide(span, mountedWindow);
    return (
      side && (
        <OffscreenArrow
          key={getRowKey(row)}
          {...span}
          side={side}
          centerY={(startRowIndex + offset + 0.5) * rowHeight}
          centerDay={centerDay}
          metrics={metrics}
        />
      )
    );
  }

  return (
    <View aria-hidden style={[styles.timeline, { left: labelWidth }]}>
      <DayLayer
        originDay={axis.originDay}
        centerDay={centerDay}
        metrics={metrics}
      >
        <TimelineGrid axis={axis} project={project} />
        <RowLayer topRow={topRow} rowCount={rowCount} rowHeight={rowHeight}>
          <TimelineBars
            mountedRows={mountedRows}
            startRowIndex={startRowIndex}
            selectedRowIndex={selectedRowIndex}
            axis={axis}
            rowHeight={rowHeight}
          />
        </RowLayer>
      </DayLayer>
      <RowLayer topRow={topRow} rowCount={rowCount} rowHeight={rowHeight}>
        {mountedRows.map(renderArrow)}
      </RowLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    overflow: 'hidden',
  },
});
