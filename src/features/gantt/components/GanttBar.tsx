import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';
import { useToday } from '../../../shared/services';
import { AppText, useTheme, type ColorName } from '../../../shared/ui';
import type { HorizontalFrame } from '../domain/coordinates';
import { MAX_AXIS_FONT_SCALE } from '../domain/metrics';
import {
  getItemStatus,
  isMarker,
  type GanttItem,
  type ItemStatus,
} from '../domain/rows';

interface BarAppearance {
  fill: ColorName;
  stroke: ColorName;
  strokeWidth: number;
}

const DONE_APPEARANCE: BarAppearance = {
  fill: 'ganttDoneFill',
  stroke: 'ganttDoneFill',
  strokeWidth: 1,
};

const APPEARANCES: Record<
  GanttItem['kind'],
  Record<ItemStatus, BarAppearance>
> = {
  task: {
    open: { fill: 'ganttTaskFill', stroke: 'primaryText', strokeWidth: 1 },
    overdue: { fill: 'ganttTaskFill', stroke: 'danger', strokeWidth: 2 },
    done: DONE_APPEARANCE,
  },
  milestone: {
    open: { fill: 'primary', stroke: 'primary', strokeWidth: 1 },
    overdue: { fill: 'primary', stroke: 'danger', strokeWidth: 2 },
    done: DONE_APPEARANCE,
  },
};

const BAR_HEIGHTS = { task: 22, milestone: 26 } as const;
const MARKER_SIZE = 20;
const MIN_BAR_WIDTH = 6;
const CORNER_RADIUS = 6;

/** The width of one character of the progress count, at the largest font size. */
const COUNT_CHARACTER_WIDTH = 10;
const COUNT_PADDING = 8;

interface GanttBarProps extends HorizontalFrame {
  item: GanttItem;
  centerY: number;
}

/** The frame is already cut to the mounted days, which bounds the size of the `Svg`. */
export const GanttBar = memo(function GanttBar({
  item,
  centerY,
  ...frame
}: GanttBarProps) {
  const { colors } = useTheme();
  const status = getItemStatus(item, useToday());
  const { fill, stroke, strokeWidth } = APPEARANCES[item.kind][status];
  const paint = { fill: colors[fill], stroke: colors[stroke], strokeWidth };

  const hasMarkerShape = isMarker(item.record);
  const width = hasMarkerShape
    ? MARKER_SIZE
    : Math.max(frame.width, MIN_BAR_WIDTH);
  const height = hasMarkerShape ? MARKER_SIZE : BAR_HEIGHTS[item.kind];
  const left = frame.left + (frame.width - width) / 2;

  const countText =
    item.kind === 'milestone' && item.progress.taskCount > 0
      ? `${item.progress.doneCount}/${item.progress.taskCount}`
      : null;

  return (
    <View
      testID={`gantt-bar-${item.record.id}`}
      style={[styles.bar, { left, width, height, top: centerY - height / 2 }]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {hasMarkerShape ? (
          <Polygon
            points="10,1.5 18.5,10 10,18.5 1.5,10"
            strokeLinejoin="round"
            {...paint}
          />
        ) : (
          <Rect
            x={strokeWidth / 2}
            y={strokeWidth / 2}
            width={width - strokeWidth}
            height={height - strokeWidth}
            rx={Math.min(CORNER_RADIUS, (width - strokeWidth) / 2)}
            {...paint}
          />
        )}
      </Svg>
      {countText !== null &&
        width >= COUNT_PADDING + countText.length * COUNT_CHARACTER_WIDTH && (
          <AppText
            variant="caption"
            weight="semibold"
            color={status === 'done' ? 'text' : 'textOnPrimary'}
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={styles.count}
          >
            {countText}
          </AppText>
        )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', justifyContent: 'center' },
  count: { paddingLeft: COUNT_PADDING },
});
