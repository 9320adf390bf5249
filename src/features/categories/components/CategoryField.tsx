import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Idea } from '../../../shared/domain/entities';
import { Field, SelectInput } from '../../../shared/forms';
import {
  Button,
  InlineMessage,
  RADII,
  useHasLargeText,
} from '../../../shared/ui';
import { useCategories } from '../hooks/useCategories';
import { CategoryDot } from './CategoryDot';
import { CategoryFormSheet } from './CategoryFormSheet';

/** Edits the form value `categoryId`. "New" creates a category and selects it. */
export function CategoryField() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { field } = useController<Pick<Idea, 'categoryId'>>({
    name: 'categoryId',
  });
  const { categories, query } = useCategories();
  const [isCreating, setIsCreating] = useState(false);
  const label = t('categories.field.label');

  return (
    <Field label={label}>
      <View style={[styles.controls, !hasLargeText && styles.row]}>
        <View style={!hasLargeText && styles.fill}>
          <SelectInput
            label={label}
            noneLabel={t('categories.uncategorised')}
            options={categories.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={field.value}
            leading={
              <CategoryDot
                category={categories.find(({ id }) => id === field.value)}
              />
            }
            onChange={field.onChange}
          />
        </View>
        <Button
          isCompact
          variant="secondaryAccent"
          icon={Plus}
          label={t('categories.field.new')}
          aria-label={t('categories.add')}
          onPress={() => {
            // The sheet avoids only a keyboard that appears after it has mounted.
            Keyboard.dismiss();
            setIsCreating(true);
          }}
          style={styles.newButton}
        />
      </View>
      {query.isError && <InlineMessage message={t('categories.readError')} />}
      {isCreating && (
        <CategoryFormSheet
          onSaved={category => {
            field.onChange(category.id);
          }}
          onClosed={() => {
            setIsCreating(false);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  newButton: { borderRadius: RADII.input },
});
