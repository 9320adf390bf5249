import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fromDayNumber } from '../../../shared/domain/calendarDate';
import type { GanttZoom } from '../../../shared/domain/settings';
import { useDateFormatter } from '../../../shared/i18n';
import { AppText, createThemedStyles } from '../../../shared/ui';
import type { HorizontalFrame } from '../domain/coordinates';
import { MAX_AXIS_FONT_SCALE } from '../domain/metrics';

const PATTERNS = { day: 'EEEEE d', week: 'd', month: 'MMM' } as const;

interface TimelineTickProps extends HorizontalFrame {
  day: number;
  todayDay: number;
  zoom: GanttZoom;
}

/** The label of one day, week or month in the header. */
export const TimelineTick = memo(function TimelineTick({
  day,
  todayDay,
  zoom,
  ...frame
}: TimelineTickProps) {
  const styles = useStyles();
  const { formatPattern } = useDateFormatter();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const pattern = zoom === 'day' && isTextEnlarged ? 'd' : PATTERNS[zoom];
  const label = formatPattern(fromDayNumber(day), pattern);

  // At week zoom, the today badge reaches the label from one more day away per digit.
  const badgeReachDays = label.length + (isTextEnlarged ? 1 : 0);
  const isCoveredByTodayBadge = {
    day: todayDay === day,
    week: todayDay >= day - 1 && todayDay <= day + badgeReachDays,
    month: false,
  }[zoom];

  return (
    <View style={[styles.tick, zoom === 'day' && styles.dayTick, frame]}>
      {!isCoveredByTodayBadge && (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  tick: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: 4,
    paddingBottom: 3,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  dayTick: { alignItems: 'center', paddingLeft: 0 },
}));
