import type { WriteContext } from '../../../shared/ports/useCase';

/** Deletes the category and moves its ideas to Uncategorised. */
export async function deleteCategory(
  { transaction, now }: WriteContext,
  categoryId: string,
): Promise<void> {
  await transaction.ideas.clearCategory(categoryId, now);
  await transaction.categories.deleteByIds([categoryId]);
}
