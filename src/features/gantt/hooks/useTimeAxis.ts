import { useMemo } from 'react';
import { toDayNumber } from '../../../shared/domain/calendarDate';
import type { GanttZoom } from '../../../shared/domain/settings';
import { useToday } from '../../../shared/services';
import { DAY_WIDTHS } from '../domain/metrics';
import type { MountedWindow } from '../domain/mountedWindow';
import type { TimeAxis } from '../domain/timeAxis';

/** The result keeps its identity during vertical scrolling, so the header and grid do not render. */
export function useTimeAxis(
  { startDay, endDay, originDay }: MountedWindow,
  zoom: GanttZoom,
): TimeAxis {
  const todayDay = toDayNumber(useToday());
  return useMemo(
    () => ({
      startDay,
      endDay,
      originDay,
      todayDay,
      zoom,
      dayWidth: DAY_WIDTHS[zoom],
    }),
    [startDay, endDay, originDay, todayDay, zoom],
  );
}
