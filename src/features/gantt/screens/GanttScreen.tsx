import { useMemo } from 'react';
import type { Plan } from '../../../shared/domain/entities';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { usePlan } from '../../../shared/query';
import { QueryFallbackScreen, Screen, ScreenHeader } from '../../../shared/ui';
import { NoDatesState, NoItemsState } from '../components/GanttEmptyState';
import { GanttView } from '../components/GanttView';
import { buildGanttModel } from '../domain/rows';

function GanttContent({ plan }: { plan: Plan }) {
  const { project } = plan;
  const model = useMemo(() => buildGanttModel(plan), [plan]);

  if (model.itemSpan) {
    return (
      <GanttView project={project} model={model} itemSpan={model.itemSpan} />
    );
  }
  return (
    <>
      <ScreenHeader title={project.title} isFullWidth />
      {model.unscheduledItems.length > 0 ? (
        <NoDatesState items={model.unscheduledItems} />
      ) : (
        <NoItemsState projectId={project.id} />
      )}
    </>
  );
}

export function GanttScreen({ route }: RootScreenProps<'Gantt'>) {
  const planQuery = usePlan(route.params.projectId);
  if (!planQuery.data || planQuery.isError) {
    return <QueryFallbackScreen query={planQuery} />;
  }
  return (
    <Screen>
      <GanttContent plan={planQuery.data} />
    </Screen>
  );
}
