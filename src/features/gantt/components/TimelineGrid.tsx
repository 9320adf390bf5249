import { memo } from 'react';
import { View } from 'react-native';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { useDateFormatter } from '../../../shared/i18n';
import { createThemedStyles } from '../../../shared/ui';
import { getSpanFrame } from '../domain/coordinates';
import type { DaySpan } from '../domain/daySpan';
import {
  getTodayX,
  listPeriods,
  listSpansOutsideProject,
  listWeekends,
  type TimeAxis,
} from '../domain/timeAxis';

interface TimelineGridProps {
  axis: TimeAxis;
  project: DateRange;
}

/** The columns behind the bars: weekends, days outside the project, grid lines and today. */
export const TimelineGrid = memo(function TimelineGrid({
  axis,
  project,
}: TimelineGridProps) {
  const styles = useStyles();
  const { weekStartsOn } = useDateFormatter();
  const todayX = getTodayX(axis);
  const getFrame = (span: DaySpan) =>
    getSpanFrame(span, axis.originDay, axis.dayWidth);
  return (
    <>
      {listWeekends(axis).map(span => (
        <View
          key={span.startDay}
          style={[styles.column, styles.weekend, getFrame(span)]}
        />
      ))}
      {listSpansOutsideProject(axis, project).map(span => (
        <View
          key={span.startDay}
          style={[styles.column, styles.outsideProject, getFrame(span)]}
        />
      ))}
      {listPeriods(axis, axis.zoom, weekStartsOn).map(span => (
        <View
          key={span.startDay}
          style={[styles.column, styles.line, { left: getFrame(span).left }]}
        />
      ))}
      {todayX !== null && (
        <View
          testID="gantt-today-line"
          style={[styles.column, styles.today, { left: todayX }]}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  weekend: { backgroundColor: colors.surfaceMuted, opacity: 0.6 },
  outsideProject: { backgroundColor: colors.textMuted, opacity: 0.1 },
  line: { width: 1, backgroundColor: colors.border },
  today: { width: 2, marginLeft: -1, backgroundColor: colors.primaryText },
}));
