import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardGroup,
  InlineMessage,
  RadioRow,
  Sheet,
  type SheetController,
} from '../../../shared/ui';
import { useCategories } from '../hooks/useCategories';
import { CategoryDot } from './CategoryDot';
import { CategoryFormSheet } from './CategoryFormSheet';

interface CategoryPickerSheetProps {
  controller: SheetController;
  /** Names the record that gets the category. */
  title: string;
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Selects a category with one tap, or creates one, outside a form. */
export function CategoryPickerSheet({
  controller,
  title,
  categoryId,
  onChange,
}: CategoryPickerSheetProps) {
  const { t } = useTranslation();
  const { categories, query } = useCategories();
  const [isCreating, setIsCreating] = useState(false);

  function selectCategory(selectedId: string | null) {
    controller.close();
    if (selectedId !== categoryId) {
      onChange(selectedId);
    }
  }

  return (
    <>
      <Sheet
        controller={controller}
        title={t('categories.pickerTitle', { title })}
      >
        <CardGroup role="radiogroup" aria-label={t('categories.field.label')}>
          {[...categories, undefined].map(category => {
            const optionId = category?.id ?? null;
            return (
              <RadioRow
                key={optionId ?? 'uncategorised'}
                title={category?.name ?? t('categories.uncategorised')}
                leading={<CategoryDot category={category} />}
                isChecked={optionId === categoryId}
                onPress={() => {
                  selectCategory(optionId);
                }}
              />
            );
          })}
        </CardGroup>
        {query.isError && <InlineMessage message={t('categories.readError')} />}
        <Button
          variant="secondaryAccent"
          icon={Plus}
          label={t('categories.add')}
          onPress={() => {
            controller.close(() => {
              setIsCreating(true);
            });
          }}
        />
      </Sheet>
      {isCreating && (
        <CategoryFormSheet
          onSaved={category => {
            onChange(category.id);
          }}
          onClosed={() => {
            setIsCreating(false);
          }}
        />
      )}
    </>
  );
}
