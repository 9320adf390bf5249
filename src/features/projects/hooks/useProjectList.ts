import { keepPreviousData } from '@tanstack/react-query';
import type { ProjectStatus } from '../../../shared/domain/entities';
import { queryKeys, useRead } from '../../../shared/query';
import { useToday } from '../../../shared/services';

/** While another status loads, the data and its own `status` stay on screen. */
export function useProjectList(status: ProjectStatus) {
  const today = useToday();
  return useRead(
    queryKeys.projectSummaries(status, today),
    async ({ projects }) => {
      const summaries = await projects.listSummaries(status, today);
      const hasAnyProject =
        summaries.length > 0 || (await projects.count()) > 0;
      return { status, summaries, hasAnyProject };
    },
    { placeholderData: keepPreviousData },
  );
}
