import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IdeaFilter } from '../../../shared/ports/repository';
import {
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  Illustration,
  Skeleton,
} from '../../../shared/ui';

interface NoMatchesStateProps {
  /** The filter that no idea matches. */
  filter: IdeaFilter;
  onClearSearch: () => void;
  onClearCategory: () => void;
}

/** Shown when ideas exist, but none matches the search or the category. */
export function NoMatchesState({
  filter,
  onClearSearch,
  onClearCategory,
}: NoMatchesStateProps) {
  const { t } = useTranslation();
  const hasCategory = filter.categoryId !== undefined;

  if (filter.searchText !== '') {
    return (
      <EmptyState
        illustration={<Illustration icon={SearchX} />}
        title={t('ideas.noResults.title')}
        message={
          hasCategory
            ? t('ideas.noResults.categoryMessage')
            : t('ideas.noResults.message')
        }
      >
        <Button
          variant="secondaryAccent"
          label={
            hasCategory
              ? t('ideas.noResults.searchAll')
              : t('ideas.filter.showAll')
          }
          onPress={hasCategory ? onClearCategory : onClearSearch}
          style={styles.action}
        />
      </EmptyState>
    );
  }
  if (hasCategory) {
    return (
      <EmptyState
        illustration={<Illustration icon={Tag} />}
        title={t('ideas.emptyCategory.title')}
        message={
          filter.categoryId === null
            ? t('ideas.emptyCategory.uncategorisedMessage')
            : t('ideas.emptyCategory.message')
        }
      >
        <Button
          variant="secondaryAccent"
          label={t('ideas.filter.showAll')}
          onPress={onClearCategory}
          style={styles.action}
        />
      </EmptyState>
    );
  }
  // The count already includes the first idea, and its page is still being read.
  return <Skeleton />;
}

const styles = StyleSheet.create({
  action: { marginBottom: FLOATING_BUTTON_CLEARANCE },
});
