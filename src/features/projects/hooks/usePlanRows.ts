import { useCallback, useMemo, useState } from 'react';
import type { Plan } from '../../../shared/domain/entities';
import { buildPlanRows } from '../domain/planRows';

export function usePlanRows(plan: Plan) {
  const [collapsedIds, setCollapsedIds] = useState<ReadonlySet<string | null>>(
    new Set(),
  );
  const rows = useMemo(
    () => buildPlanRows(plan, collapsedIds),
    [plan, collapsedIds],
  );

  const toggleSection = useCallback((milestoneId: string | null) => {
    setCollapsedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(milestoneId)) {
        nextIds.add(milestoneId);
      }
      return nextIds;
    });
  }, []);

  return { rows, toggleSection };
}
