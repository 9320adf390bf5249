import { useMemo } from 'react';
import { useDateFormatter } from '../../../shared/i18n';
import { queryKeys, useRead } from '../../../shared/query';

/** `categories` is sorted by name in the current language, and is empty until `query` has data. */
export function useCategories() {
  const { languageTag } = useDateFormatter();
  const query = useRead(queryKeys.categories(), repository =>
    repository.categories.listAll(),
  );

  const categories = useMemo(() => {
    const collator = new Intl.Collator(languageTag, { numeric: true });
    return [...(query.data ?? [])].sort((first, second) =>
      collator.compare(first.name, second.name),
    );
  }, [query.data, languageTag]);

  return { categories, query };
}
