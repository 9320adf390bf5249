import type { Category } from '../../../shared/domain/entities';
import { combineQueries, queryKeys, useRead } from '../../../shared/query';
import { useCategories } from './useCategories';

export interface CategoryWithCount extends Category {
  ideaCount: number;
}

export function useCategoriesWithCounts() {
  const { categories, query } = useCategories();
  const countQuery = useRead(queryKeys.categoryIdeaCounts(), repository =>
    repository.categories.countIdeasByCategoryId(),
  );
  return {
    categories: categories.map((category): CategoryWithCount => ({
      ...category,
      ideaCount: countQuery.data?.[category.id] ?? 0,
    })),
    query: combineQueries([query, countQuery]),
  };
}
