import type { Category, Idea } from '../../../shared/domain/entities';
import { queryKeys, useRead } from '../../../shared/query';

export interface IdeaDetail {
  idea: Idea;
  category?: Category;
  linkedProjectId?: string;
}

/** The data is null when the idea does not exist. */
export function useIdeaDetail(ideaId: string) {
  return useRead<IdeaDetail | null>(
    queryKeys.ideaDetail(ideaId),
    async ({ ideas, categories, projects }) => {
      const idea = await ideas.findById(ideaId);
      if (!idea) {
        return null;
      }
      const category =
        idea.categoryId === null
          ? null
          : await categories.findById(idea.categoryId);
      const project = await projects.findByIdeaId(ideaId);
      return {
        idea,
        category: category ?? undefined,
        linkedProjectId: project?.id,
      };
    },
  );
}
