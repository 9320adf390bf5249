import type { Idea } from '../../../shared/domain/entities';
import type { WriteContext } from '../../../shared/ports/useCase';

export type IdeaInput = Omit<Idea, 'status' | 'createdAt' | 'updatedAt'>;

/** Creates the idea with `id`, or updates it. An update keeps its `status` and `createdAt`. */
export async function saveIdea(
  { transaction, now }: WriteContext,
  input: IdeaInput,
): Promise<Idea> {
  const storedIdea = await transaction.ideas.findById(input.id);
  // A draft can refer to a category that has since been deleted.
  const category =
    input.categoryId === null
      ? null
      : await transaction.categories.findById(input.categoryId);
  const idea: Idea = {
    ...input,
    categoryId: category?.id ?? null,
    status: storedIdea?.status ?? 'idea',
    createdAt: storedIdea?.createdAt ?? now,
    updatedAt: now,
  };
  await transaction.ideas.save([idea]);
  return idea;
}
