import type { Category } from '../../../shared/domain/entities';

/** On a tie, the earlier colour of `palette` wins. `palette` is not empty. */
export function selectLeastUsedColor(
  palette: readonly string[],
  categories: readonly Category[],
): string {
  function countUses(color: string) {
    return categories.filter(category => category.color === color).length;
  }

  return palette.reduce((leastUsedColor, color) =>
    countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor,
  );
}
