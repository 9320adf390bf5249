import type { Category } from '../../../shared/domain/entities';
import type { WriteContext } from '../../../shared/ports/useCase';

/** Creates the category with `id`, or updates its name and colour. */
export async function saveCategory(
  { transaction, now }: WriteContext,
  input: Omit<Category, 'createdAt'>,
): Promise<Category> {
  const storedCategory = await transaction.categories.findById(input.id);
  const category = { ...input, createdAt: storedCategory?.createdAt ?? now };
  await transaction.categories.save([category]);
  return category;
}
