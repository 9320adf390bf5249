import type { WriteContext } from '../../../shared/ports/useCase';

/** A null `categoryId` moves the idea to Uncategorised. */
export async function changeIdeaCategory(
  { transaction, now }: WriteContext,
  { ideaId, categoryId }: { ideaId: string; categoryId: string | null },
): Promise<void> {
  const idea = await transaction.ideas.findById(ideaId);
  if (!idea) {
    throw new Error(`Idea not found: ideaId=${ideaId}`);
  }
  await transaction.ideas.save([{ ...idea, categoryId, updatedAt: now }]);
}
