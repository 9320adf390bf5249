import { useTranslation } from 'react-i18next';
import type { IdeaKind } from '../../../shared/domain/entities';
import { QueryFallback, Screen, TabHeader } from '../../../shared/ui';
import { CategoryHint } from '../components/CategoryHint';
import { CategorySheetProvider } from '../components/CategorySheetProvider';
import { IdeaFilterBar } from '../components/IdeaFilterBar';
import { IdeaList } from '../components/IdeaList';
import { NewIdeaButton } from '../components/NewIdeaButton';
import { NoIdeasState } from '../components/NoIdeasState';
import { NoMatchesState } from '../components/NoMatchesState';
import { useIdeaList } from '../hooks/useIdeaList';
import { useOpenIdeaEditor } from '../hooks/useOpenIdeaEditor';

export function IdeasScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenIdeaEditor();
  const list = useIdeaList();
  const { results, ideaCount, categories, filter, setFilter } = list;
  const hasIdeas = ideaCount > 0;

  function createIdea(kind: IdeaKind) {
    openEditor(kind, { categoryId: filter.categoryId ?? undefined });
  }

  function renderContent() {
    if (!results) {
      return <QueryFallback query={list.query} />;
    }
    if (!hasIdeas) {
      return <NoIdeasState onCreate={createIdea} />;
    }
    if (results.ideas.length === 0) {
      return (
        <NoMatchesState
          filter={results.filter}
          onClearSearch={() => {
            setFilter({ ...filter, searchText: '' });
          }}
          onClearCategory={() => {
            setFilter({ ...filter, categoryId: undefined });
          }}
        />
      );
    }
    return (
      <>
        {filter.categoryId === null && <CategoryHint />}
        <IdeaList
          ideas={results.ideas}
          categories={categories}
          filter={filter}
          onEndReached={list.loadNextPage}
        />
      </>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('app.tabs.ideas')}
        subtitle={
          hasIdeas ? t('categories.ideaCount', { count: ideaCount }) : undefined
        }
      />
      {hasIdeas && (
        <IdeaFilterBar
          categories={categories}
          filter={filter}
          onChange={setFilter}
        />
      )}
      <CategorySheetProvider>{renderContent()}</CategorySheetProvider>
      {hasIdeas && <NewIdeaButton onCreate={createIdea} />}
    </Screen>
  );
}
