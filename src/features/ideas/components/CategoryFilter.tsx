import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Category } from '../../../shared/domain/entities';
import type { IdeaFilter } from '../../../shared/ports/repository';
import { Chip, useContentMargin } from '../../../shared/ui';

interface FilterOption {
  id: IdeaFilter['categoryId'];
  name: string;
  color?: string;
}

interface CategoryFilterProps {
  categories: readonly Category[];
  categoryId: IdeaFilter['categoryId'];
  onChange: (categoryId: IdeaFilter['categoryId']) => void;
}

export const CategoryFilter = memo(function CategoryFilter({
  categories,
  categoryId,
  onChange,
}: CategoryFilterProps) {
  const { t } = useTranslation();
  const paddingHorizontal = useContentMargin();
  const scrollViewRef = useRef<ScrollView>(null);
  const options: FilterOption[] = [
    { id: undefined, name: t('ideas.filter.all') },
    ...categories,
    { id: null, name: t('categories.uncategorised') },
  ];

  // The filter can reset to All while that chip is scrolled out of view.
  useEffect(() => {
    if (categoryId === undefined) {
      scrollViewRef.current?.scrollTo({ x: 0 });
    }
  }, [categoryId]);

  return (
    <View role="radiogroup" aria-label={t('ideas.filter.label')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, { paddingHorizontal }]}
      >
        {options.map(({ id, name, color }) => (
          <Chip
            key={String(id)}
            role="radio"
            aria-checked={id === categoryId}
            isFilled={id === categoryId}
            label={name}
            dotColor={color}
            onPress={() => {
              onChange(id);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 8, paddingVertical: 8 },
});
