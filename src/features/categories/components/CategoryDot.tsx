import type { Category } from '../../../shared/domain/entities';
import { ColorDot, useTheme } from '../../../shared/ui';

/** The dot beside a category's name in a row. It is grey for Uncategorised. */
export function CategoryDot({ category }: { category?: Category }) {
  const { colors } = useTheme();
  return <ColorDot size={12} color={category?.color ?? colors.borderStrong} />;
}
