import { useState } from 'react';
import type { IdeaFilter } from '../../../shared/ports/repository';
import { combineQueries, queryKeys, useRead } from '../../../shared/query';
import { useCategories } from '../../categories';
import {
  buildFilterForNewIdea,
  hasDeletedCategory,
} from '../domain/ideaFilter';
import { useIdeaPages } from './useIdeaPages';

const ALL_IDEAS: IdeaFilter = { searchText: '' };

function useIdeaOverview() {
  return useRead(queryKeys.ideaOverview(), async ({ ideas }) => {
    const [newestIdea] = await ideas.listSummaries(ALL_IDEAS, null, 1);
    return {
      ideaCount: await ideas.count(),
      newestCategoryId: newestIdea?.categoryId,
    };
  });
}

/** The view model of the ideas list. */
export function useIdeaList() {
  const [filter, setFilter] = useState(ALL_IDEAS);
  const pages = useIdeaPages(filter);
  const { categories, query: categoryQuery } = useCategories();
  const overviewQuery = useIdeaOverview();
  const { ideaCount, newestCategoryId } = overviewQuery.data ?? {};
  const [previousIdeaCount, setPreviousIdeaCount] = useState(ideaCount);

  if (ideaCount !== undefined && ideaCount !== previousIdeaCount) {
    setPreviousIdeaCount(ideaCount);
    if (ideaCount === 0) {
      setFilter(ALL_IDEAS);
    } else if (ideaCount > (previousIdeaCount ?? ideaCount)) {
      setFilter(buildFilterForNewIdea(filter, newestCategoryId));
    }
  } else if (hasDeletedCategory(filter, categories)) {
    setFilter({ searchText: filter.searchText });
  }

  const query = combineQueries([pages.query, categoryQuery, overviewQuery]);
  return {
    query,
    /** Undefined until every query has succeeded. */
    results: query.isSuccess ? pages.query.data : undefined,
    ideaCount: ideaCount ?? 0,
    categories,
    filter,
    setFilter,
    loadNextPage: pages.loadNextPage,
  };
}
