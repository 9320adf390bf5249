import { object, string } from 'yup';
import type { Category } from '../../../shared/domain/entities';
import {
  createTitleSchema,
  type ValidationCode,
} from '../../../shared/domain/fieldSchemas';
import { MAX_CATEGORY_NAME_LENGTH } from '../../../shared/domain/limits';
import { normalizeCategoryName } from '../../../shared/domain/text';

export type CategoryValues = Pick<Category, 'name' | 'color'>;

/** `otherCategories` excludes the edited category, which may keep its own name. */
export function createCategorySchema(otherCategories: readonly Category[]) {
  const usedNames = new Set(
    otherCategories.map(({ name }) => normalizeCategoryName(name)),
  );
  return object({
    name: createTitleSchema(MAX_CATEGORY_NAME_LENGTH).test(
      'uniqueName',
      'duplicateName' satisfies ValidationCode,
      name => !usedNames.has(normalizeCategoryName(name)),
    ),
    color: string().required(),
  });
}
