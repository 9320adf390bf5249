import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import type { Category } from '../../../shared/domain/entities';
import type { IdeaFilter, IdeaSummary } from '../../../shared/ports/repository';
import {
  FLOATING_BUTTON_CLEARANCE,
  useContentMargin,
} from '../../../shared/ui';
import { IdeaCard } from './IdeaCard';

// FlashList would otherwise keep the first visible card in place, and hide a new idea above it.
const UNANCHORED_POSITION = { disabled: true };
// In list heights. The next page arrives before a fast scroll reaches the end.
const NEXT_PAGE_THRESHOLD = 3;

const getIdeaId = (idea: IdeaSummary) => idea.id;
const getIdeaKind = (idea: IdeaSummary) => idea.kind;

interface IdeaListProps {
  ideas: readonly IdeaSummary[];
  categories: readonly Category[];
  /** The list scrolls to the top whenever this object is replaced. */
  filter: IdeaFilter;
  onEndReached: () => void;
}

export function IdeaList({
  ideas,
  categories,
  filter,
  onEndReached,
}: IdeaListProps) {
  const paddingHorizontal = useContentMargin();
  const listRef = useRef<FlashListRef<IdeaSummary>>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  const renderIdea = useCallback<ListRenderItem<IdeaSummary>>(
    ({ item }) => (
      <IdeaCard
        idea={item}
        category={categories.find(({ id }) => id === item.categoryId)}
      />
    ),
    [categories],
  );

  return (
    <FlashList
      ref={listRef}
      testID="idea-list"
      data={ideas}
      renderItem={renderIdea}
      keyExtractor={getIdeaId}
      getItemType={getIdeaKind}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      onEndReached={onEndReached}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal,
        paddingTop: 4,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
