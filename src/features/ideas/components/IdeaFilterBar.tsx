import Tags from 'lucide-react-native/icons/tags';
import { memo, useCallback, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Category } from '../../../shared/domain/entities';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { IdeaFilter } from '../../../shared/ports/repository';
import {
  Button,
  IconButton,
  useContentMargin,
  useHasLargeText,
} from '../../../shared/ui';
import { CategoryFilter } from './CategoryFilter';
import { SearchField } from './SearchField';

const ManageButton = memo(function ManageButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const label = t('ideas.filter.manageLabel');

  function openCategories() {
    navigation.navigate('Categories');
  }

  return useHasLargeText() ? (
    <IconButton
      icon={Tags}
      color="primaryText"
      label={label}
      onPress={openCategories}
    />
  ) : (
    <Button
      isCompact
      variant="link"
      icon={Tags}
      label={t('ideas.filter.manage')}
      aria-label={label}
      onPress={openCategories}
      style={styles.manageButton}
    />
  );
});

interface IdeaFilterBarProps {
  categories: readonly Category[];
  filter: IdeaFilter;
  onChange: Dispatch<SetStateAction<IdeaFilter>>;
}

export function IdeaFilterBar({
  categories,
  filter,
  onChange,
}: IdeaFilterBarProps) {
  const paddingHorizontal = useContentMargin();
  // Stable, so that a keystroke in the search field does not render the chips.
  const changeCategory = useCallback(
    (categoryId: IdeaFilter['categoryId']) => {
      onChange(previousFilter => ({ ...previousFilter, categoryId }));
    },
    [onChange],
  );
  return (
    <View>
      <View style={[styles.searchRow, { paddingHorizontal }]}>
        <SearchField
          value={filter.searchText}
          onChange={searchText => {
            onChange({ ...filter, searchText });
          }}
        />
        <ManageButton />
      </View>
      <CategoryFilter
        categories={categories}
        categoryId={filter.categoryId}
        onChange={changeCategory}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: 4, paddingTop: 4 },
  manageButton: { paddingRight: 0 },
});
