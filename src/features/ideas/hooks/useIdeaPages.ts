import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { splitSearchWords } from '../../../shared/domain/text';
import type {
  IdeaCursor,
  IdeaFilter,
  IdeaSummary,
} from '../../../shared/ports/repository';
import { queryKeys } from '../../../shared/query';
import { useRepository } from '../../../shared/services';

const PAGE_SIZE = 50;

export interface IdeaResults {
  /** The filter that produced `ideas`. During a read, it is still the previous filter. */
  filter: IdeaFilter;
  ideas: IdeaSummary[];
}

function getNextCursor({ ideas }: IdeaResults): IdeaCursor | undefined {
  const lastIdea = ideas[PAGE_SIZE - 1];
  return lastIdea && { createdAt: lastIdea.createdAt, id: lastIdea.id };
}

function mergePages({ pages }: InfiniteData<IdeaResults>): IdeaResults {
  return pages.reduce((results, page) => ({
    ...results,
    ideas: [...results.ideas, ...page.ideas],
  }));
}

/** Reads the ideas that match, a page at a time. The previous results stay until the new ones arrive. */
export function useIdeaPages({ categoryId, searchText }: IdeaFilter) {
  const repository = useRepository();
  const isFocused = useIsFocused();
  // Texts with the same words share one query.
  const filter = {
    categoryId,
    searchText: splitSearchWords(searchText).join(' '),
  };
  const query = useInfiniteQuery({
    queryKey: queryKeys.ideaPages(filter),
    queryFn: async ({ pageParam }): Promise<IdeaResults> => ({
      filter,
      ideas: await repository.ideas.listSummaries(filter, pageParam, PAGE_SIZE),
    }),
    initialPageParam: null as IdeaCursor | null,
    getNextPageParam: getNextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });

  function loadNextPage() {
    // A page read marks all pages as fresh, so it must not replace the refresh
    // after a write, which is pending on a covered screen or already running.
    if (isFocused && query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { query, loadNextPage };
}
