import type { WriteContext } from '../../../shared/ports/useCase';
import { requireRecord } from '../../../shared/query/requireRecord';

/** A null `categoryId` moves the idea to Uncategorised. */
export async function changeIdeaCategory(
  { transaction, now }: WriteContext,
  { ideaId, categoryId }: { ideaId: string; categoryId: string | null },
): Promise<void> {
  const idea = await requireRecord(transaction.ideas, 'Idea', ideaId);
  await transaction.ideas.save([{ ...idea, categoryId, updatedAt: now }]);
}
