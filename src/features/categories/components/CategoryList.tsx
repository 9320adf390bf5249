import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../../shared/query';
import {
  CardGroup,
  ConfirmationSheet,
  ScreenScrollView,
  useSheet,
} from '../../../shared/ui';
import { deleteCategory } from '../application/deleteCategory';
import type { CategoryWithCount } from '../hooks/useCategoriesWithCounts';
import { CategoryRow } from './CategoryRow';

interface CategoryListProps {
  categories: readonly CategoryWithCount[];
  onEdit: (categoryId: string) => void;
}

export function CategoryList({ categories, onEdit }: CategoryListProps) {
  const { t } = useTranslation();
  const deletion = useWrite(deleteCategory);
  const deleteSheet = useSheet();
  const [categoryToDelete, setCategoryToDelete] = useState<CategoryWithCount>();

  return (
    <>
      <ScreenScrollView>
        <CardGroup>
          {categories.map(category => (
            <CategoryRow
              key={category.id}
              category={category}
              onEdit={() => {
                onEdit(category.id);
              }}
              onDelete={() => {
                setCategoryToDelete(category);
                deleteSheet.open();
              }}
            />
          ))}
        </CardGroup>
      </ScreenScrollView>
      {categoryToDelete && (
        <ConfirmationSheet
          controller={deleteSheet}
          title={t('categories.delete.title', { name: categoryToDelete.name })}
          message={
            categoryToDelete.ideaCount === 0
              ? t('categories.delete.unusedMessage')
              : t('categories.delete.message', {
                  count: categoryToDelete.ideaCount,
                })
          }
          actions={[
            {
              label: t('categories.delete.confirm'),
              variant: 'danger',
              onPress: () => {
                deletion.mutate(categoryToDelete.id);
              },
            },
          ]}
        />
      )}
    </>
  );
}
