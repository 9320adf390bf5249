import type { Category } from '../../../shared/domain/entities';
import type { IdeaFilter } from '../../../shared/ports/repository';

/** Returns the filter under which an idea just added to `categoryId` is listed first. */
export function buildFilterForNewIdea(
  filter: IdeaFilter,
  categoryId: string | null | undefined,
): IdeaFilter {
  return {
    searchText: '',
    categoryId: filter.categoryId === categoryId ? categoryId : undefined,
  };
}

export function hasDeletedCategory(
  { categoryId }: IdeaFilter,
  categories: readonly Category[],
): boolean {
  return (
    typeof categoryId === 'string' &&
    !categories.some(({ id }) => id === categoryId)
  );
}
