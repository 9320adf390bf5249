import { Fragment } from 'react';
import { getSpanFrame } from '../domain/coordinates';
import { intersectSpans } from '../domain/daySpan';
import { getRowSpan, type GanttRow } from '../domain/rows';
import type { TimeAxis } from '../domain/timeAxis';
import { BarSelection } from './BarSelection';
import { GanttBar } from './GanttBar';

interface TimelineBarsProps {
  mountedRows: readonly GanttRow[];
  startRowIndex: number;
  selectedRowIndex: number | null;
  axis: TimeAxis;
  rowHeight: number;
}

export function TimelineBars({
  mountedRows,
  startRowIndex,
  selectedRowIndex,
  axis,
  rowHeight,
}: TimelineBarsProps) {
  return mountedRows.map((row, offset) => {
    const span = getRowSpan(row);
    const mountedSpan = span && intersectSpans(span, axis);
    if (row.kind === 'heading' || mountedSpan === null) {
      return null;
    }
    const rowIndex = startRowIndex + offset;
    const frame = getSpanFrame(mountedSpan, axis.originDay, axis.dayWidth);
    const centerY = (rowIndex + 0.5) * rowHeight;
    return (
      <Fragment key={row.record.id}>
        {rowIndex === selectedRowIndex && (
          <BarSelection {...frame} centerY={centerY} />
        )}
        <GanttBar {...frame} item={row} centerY={centerY} />
      </Fragment>
    );
  });
}
