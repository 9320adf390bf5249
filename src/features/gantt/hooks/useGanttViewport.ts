import { useCallback, useMemo } from 'react';
import { toDayNumber } from '../../../shared/domain/calendarDate';
import type { Project } from '../../../shared/domain/entities';
import type { GanttZoom } from '../../../shared/domain/settings';
import { useSetting, useToday } from '../../../shared/services';
import type { DaySpan } from '../domain/daySpan';
import type { GanttModel } from '../domain/rows';
import {
  calculateProjectSpan,
  calculateScrollBounds,
  getCenterDayForToday,
  getOpeningCenterDay,
  moveToRowsWithBars,
} from '../domain/scrollTargets';
import { useGanttLayout } from './useGanttLayout';
import { useGanttScroll } from './useGanttScroll';

/** The zoom, the size and the scroll position of the chart. */
export function useGanttViewport(
  project: Project,
  model: GanttModel,
  itemSpan: DaySpan,
) {
  const { rows } = model;
  const todayDay = toDayNumber(useToday());
  const [zoom, setZoom] = useSetting('ganttZoom');
  const layout = useGanttLayout(model, zoom);
  const { metrics } = layout;

  const projectSpan = useMemo(
    () => calculateProjectSpan(project, itemSpan),
    [project, itemSpan],
  );
  const bounds = useMemo(() => {
    const todaySpan = { startDay: todayDay, endDay: todayDay };
    return calculateScrollBounds(
      [projectSpan, itemSpan, todaySpan],
      rows.length,
      metrics,
    );
  }, [projectSpan, itemSpan, todayDay, rows.length, metrics]);

  function getOpeningPosition() {
    const centerDay = getOpeningCenterDay(todayDay, projectSpan, metrics);
    return moveToRowsWithBars({ centerDay, topRow: 0 }, rows, metrics);
  }

  const scroll = useGanttScroll(getOpeningPosition, metrics, bounds);
  const { getPosition, scrollTo, stopScrolling } = scroll;

  const scrollToToday = useCallback(() => {
    const centerDay = getCenterDayForToday(todayDay, projectSpan, metrics);
    const { topRow } = getPosition();
    scrollTo(moveToRowsWithBars({ centerDay, topRow }, rows, metrics));
  }, [todayDay, projectSpan, rows, metrics, getPosition, scrollTo]);

  const changeZoom = useCallback(
    (newZoom: GanttZoom) => {
      stopScrolling();
      setZoom(newZoom);
    },
    [stopScrolling, setZoom],
  );

  return { layout, bounds, scroll, zoom, changeZoom, scrollToToday };
}
