import type { WriteContext } from '../../../shared/ports/useCase';

/** Deletes the idea. A linked project loses the link and keeps its `originSnapshot`. */
export async function deleteIdea(
  { transaction, now }: WriteContext,
  ideaId: string,
): Promise<void> {
  const project = await transaction.projects.findByIdeaId(ideaId);
  if (project) {
    await transaction.projects.save([
      { ...project, ideaId: null, updatedAt: now },
    ]);
  }
  await transaction.ideas.deleteByIds([ideaId]);
}
