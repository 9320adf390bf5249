import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  EmptyState,
  IconButton,
  Illustration,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../../shared/ui';
import { CategoryFormSheet } from '../components/CategoryFormSheet';
import { CategoryList } from '../components/CategoryList';
import { useCategoriesWithCounts } from '../hooks/useCategoriesWithCounts';

function NoCategoriesState({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration icon={Tags} />}
      title={t('categories.empty.title')}
      message={t('categories.empty.message')}
    >
      <Button icon={Plus} label={t('categories.add')} onPress={onAdd} />
    </EmptyState>
  );
}

export function CategoriesScreen({ route }: RootScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const { categories, query } = useCategoriesWithCounts();
  // Null while the form is closed. Without `recordId`, the form creates a category.
  const [formParams, setFormParams] = useState<{ recordId?: string } | null>(
    route.params?.recordId === undefined ? null : route.params,
  );
  const hasCategories = query.isSuccess && categories.length > 0;

  function openForm(recordId?: string) {
    setFormParams({ recordId });
  }

  return (
    <Screen>
      <ScreenHeader title={t('categories.title')}>
        {hasCategories && (
          <IconButton
            icon={Plus}
            size={24}
            color="primaryText"
            label={t('categories.add')}
            onPress={() => {
              openForm();
            }}
          />
        )}
      </ScreenHeader>
      {!query.isSuccess && <QueryFallback query={query} />}
      {query.isSuccess && !hasCategories && (
        <NoCategoriesState
          onAdd={() => {
            openForm();
          }}
        />
      )}
      {hasCategories && (
        <CategoryList categories={categories} onEdit={openForm} />
      )}
      {formParams && (
        <CategoryFormSheet
          key={formParams.recordId}
          recordId={formParams.recordId}
          onClosed={() => {
            setFormParams(null);
          }}
        />
      )}
    </Screen>
  );
}
