import { useCallback } from 'react';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { GanttItem } from '../domain/rows';

export function useOpenItemForm(): (item: GanttItem) => void {
  const navigation = useRootNavigation();
  return useCallback(
    ({ kind, record }) => {
      navigation.navigate(kind === 'task' ? 'TaskForm' : 'MilestoneForm', {
        projectId: record.projectId,
        recordId: record.id,
      });
    },
    [navigation],
  );
}
