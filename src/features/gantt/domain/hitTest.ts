import { getDayX, getOffscreenSide, type ScrollPosition } from './coordinates';
import type { DaySpan } from './daySpan';
import { MIN_TARGET_SIZE, type GanttMetrics } from './metrics';

/** Measured from the top left corner of the viewport, which includes header and labels. */
export interface Point {
  x: number;
  y: number;
}

/** The mounted rows, as the small plain object that the UI runtime receives. */
export interface HitTestRows {
  startRowIndex: number;
  spans: (DaySpan | null)[];
  selectedRowIndex: number | null;
}

/** `start` and `due` are the handles of the selected bar. */
export type HitPart = 'label' | 'bar' | 'arrow' | 'start' | 'due';

export interface HitTarget {
  rowIndex: number;
  part: HitPart;
}

/** Returns how far the hit area of a bar of `barWidth` extends beyond each end. */
export function getBarHitSlop(barWidth: number): number {
  'worklet';
  return Math.max(MIN_TARGET_SIZE - barWidth, 0) / 2;
}

function findTimelinePart(
  x: number,
  span: DaySpan,
  isSelected: boolean,
  centerDay: number,
  metrics: GanttMetrics,
): HitPart | null {
  'worklet';
  const offscreenSide = getOffscreenSide(span, centerDay, metrics);
  if (offscreenSide !== null) {
    const edgeDistance =
      offscreenSide === 'left' ? x : metrics.timelineWidth - x;
    return edgeDistance <= MIN_TARGET_SIZE ? 'arrow' : null;
  }

  const startX = getDayX(span.startDay, centerDay, metrics);
  const endX = getDayX(span.endDay + 1, centerDay, metrics);
  const distance =
    Math.max(startX - x, x - endX) - getBarHitSlop(endX - startX);
  if (distance <= 0) {
    return 'bar';
  }
  if (isSelected && distance <= MIN_TARGET_SIZE) {
    return x < startX ? 'start' : 'due';
  }
  return null;
}

export function findHitTarget(
  point: Point,
  rows: HitTestRows,
  position: ScrollPosition,
  metrics: GanttMetrics,
): HitTarget | null {
  'worklet';
  const y = point.y - metrics.headerHeight;
  const rowIndex = Math.floor(position.topRow + y / metrics.rowHeight);
  const span = rows.spans[rowIndex - rows.startRowIndex];
  if (y < 0 || span === undefined) {
    return null;
  }
  const x = point.x - metrics.labelWidth;
  if (x < 0) {
    return { rowIndex, part: 'label' };
  }
  const isSelected = rowIndex === rows.selectedRowIndex;
  const part =
    span && findTimelinePart(x, span, isSelected, position.centerDay, metrics);
  return part && { rowIndex, part };
}
