import { memo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { fromDayNumber } from '../../../shared/domain/calendarDate';
import { useDateFormatter } from '../../../shared/i18n';
import { AppText, createThemedStyles } from '../../../shared/ui';
import { getSpanFrame } from '../domain/coordinates';
import { MAX_AXIS_FONT_SCALE, type GanttMetrics } from '../domain/metrics';
import { getTodayX, listPeriods, type TimeAxis } from '../domain/timeAxis';
import { PeriodTitle } from './PeriodTitle';
import { DayLayer } from './ScrollLayers';
import { TimelineTick } from './TimelineTick';

/** A narrower timeline cannot show the full names of two months side by side. */
const MIN_FULL_MONTH_NAME_WIDTH = 240;

/** At month zoom it is a dot, which leaves the month's name readable. */
function TodayBadge({ axis, todayX }: { axis: TimeAxis; todayX: number }) {
  const styles = useStyles();
  const { formatPattern } = useDateFormatter();
  return (
    <View style={[styles.todayAnchor, { left: todayX }]}>
      {axis.zoom === 'month' ? (
        <View style={styles.todayDot} />
      ) : (
        <>
          <View style={styles.todayBadge}>
            <AppText
              variant="caption"
              weight="bold"
              color="textOnPrimary"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            >
              {formatPattern(fromDayNumber(axis.todayDay), 'd')}
            </AppText>
          </View>
          <View style={styles.todayStem} />
        </>
      )}
    </View>
  );
}

interface TimelineHeaderProps {
  axis: TimeAxis;
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

export const TimelineHeader = memo(function TimelineHeader({
  axis,
  centerDay,
  metrics,
}: TimelineHeaderProps) {
  const styles = useStyles();
  const { weekStartsOn } = useDateFormatter();
  const { zoom, originDay, dayWidth } = axis;
  const todayX = getTodayX(axis);
  const monthPattern =
    metrics.timelineWidth < MIN_FULL_MONTH_NAME_WIDTH
      ? 'MMM yyyy'
      : 'LLLL yyyy';

  return (
    <View style={[styles.header, { height: metrics.headerHeight }]}>
      {listPeriods(axis, zoom === 'month' ? 'year' : 'month', weekStartsOn).map(
        period => (
          <PeriodTitle
            key={`${zoom}:${period.startDay}`}
            {...period}
            pattern={zoom === 'month' ? 'yyyy' : monthPattern}
            centerDay={centerDay}
            metrics={metrics}
          />
        ),
      )}
      <DayLayer originDay={originDay} centerDay={centerDay} metrics={metrics}>
        {listPeriods(axis, zoom, weekStartsOn).map(period => (
          <TimelineTick
            key={period.startDay}
            {...getSpanFrame(period, originDay, dayWidth)}
            day={period.startDay}
            todayDay={axis.todayDay}
            zoom={zoom}
          />
        ))}
        {todayX !== null && <TodayBadge axis={axis} todayX={todayX} />}
      </DayLayer>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  header: { flex: 1, overflow: 'hidden' },
  todayAnchor: {
    position: 'absolute',
    bottom: 0,
    width: 44,
    marginLeft: -22,
    alignItems: 'center',
  },
  todayBadge: {
    minWidth: 22,
    alignItems: 'center',
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.primary,
  },
  todayStem: { width: 2, height: 3, backgroundColor: colors.primaryText },
  todayDot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primaryText,
  },
}));
