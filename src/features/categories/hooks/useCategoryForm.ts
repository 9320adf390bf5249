import type { Category } from '../../../shared/domain/entities';
import {
  useFormSource,
  useRecordForm,
  type FormSource,
} from '../../../shared/forms';
import { CATEGORY_COLORS } from '../../../shared/ui';
import { saveCategory } from '../application/saveCategory';
import {
  createCategorySchema,
  type CategoryValues,
} from '../domain/categorySchema';
import { selectLeastUsedColor } from '../domain/selectLeastUsedColor';

export type CategoryFormSource = FormSource<{
  record: Category | null;
  otherCategories: Category[];
}>;

export function useCategoryFormSource(requestedId: string | undefined) {
  return useFormSource(requestedId, async (repository, recordId) => {
    const categories = await repository.categories.listAll();
    return {
      record: categories.find(({ id }) => id === recordId) ?? null,
      otherCategories: categories.filter(({ id }) => id !== recordId),
    };
  });
}

export function useCategoryForm(
  { recordId, record, otherCategories, draftValues }: CategoryFormSource,
  onSaved: (category: Category) => void,
) {
  return useRecordForm<CategoryValues, Category>({
    target: { kind: 'category', recordId },
    schema: createCategorySchema(otherCategories),
    initialValues: {
      name: record?.name ?? '',
      color:
        record?.color ??
        selectLeastUsedColor(Object.values(CATEGORY_COLORS), otherCategories),
    },
    draftValues,
    save: (context, values) =>
      saveCategory(context, { ...values, id: recordId }),
    onSaved,
  });
}
