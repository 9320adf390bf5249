import { memo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../../shared/ui';
import type { GanttMetrics } from '../domain/metrics';
import { getRowSpan } from '../domain/rows';
import { OffscreenArrow } from './OffscreenArrow';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface ChartRowProps extends RowLabelProps {
  rowIndex: number;
  centerDay: SharedValue<number>;
  metrics: GanttMetrics;
}

/** The parts of a row that do not scroll sideways: its divider, label and arrow. */
export const ChartRow = memo(function ChartRow({
  rowIndex,
  centerDay,
  metrics,
  ...labelProps
}: ChartRowProps) {
  const styles = useStyles();
  const { rowHeight, labelWidth } = metrics;
  const span = getRowSpan(labelProps.row);
  const isSectionStart = labelProps.row.kind !== 'task';
  return (
    <View
      style={[styles.row, { top: rowIndex * rowHeight, height: rowHeight }]}
    >
      {rowIndex > 0 && (
        <View
          style={[styles.divider, isSectionStart && styles.sectionDivider]}
        />
      )}
      <RowLabel {...labelProps} width={labelWidth} />
      {span && (
        <OffscreenArrow {...span} centerDay={centerDay} metrics={metrics} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.5,
    backgroundColor: colors.border,
  },
  sectionDivider: { opacity: 1 },
}));
