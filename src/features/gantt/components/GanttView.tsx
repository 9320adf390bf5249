import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../shared/domain/entities';
import type { DaySpan } from '../domain/daySpan';
import type { GanttModel } from '../domain/rows';
import { useGanttViewport } from '../hooks/useGanttViewport';
import { GanttChart } from './GanttChart';
import { GanttControls } from './GanttControls';
import { UnscheduledPanel } from './UnscheduledPanel';

interface GanttViewProps {
  project: Project;
  model: GanttModel;
  itemSpan: DaySpan;
}

export function GanttView({ project, model, itemSpan }: GanttViewProps) {
  const { layout, bounds, scroll, zoom, changeZoom, scrollToToday } =
    useGanttViewport(project, model, itemSpan);
  return (
    <>
      <GanttControls
        title={project.title}
        zoom={zoom}
        onZoomChange={changeZoom}
        onTodayPress={scrollToToday}
      />
      <View onLayout={layout.handleLayout} style={styles.area}>
        <GanttChart
          project={project}
          rows={model.rows}
          zoom={zoom}
          metrics={layout.metrics}
          bounds={bounds}
          scroll={scroll}
        />
        {model.unscheduledItems.length > 0 && (
          <UnscheduledPanel items={model.unscheduledItems} {...layout.list} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
