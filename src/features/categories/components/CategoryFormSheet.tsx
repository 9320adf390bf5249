import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Category } from '../../../shared/domain/entities';
import { MAX_CATEGORY_NAME_LENGTH } from '../../../shared/domain/limits';
import { Field, FormSheet, TextField } from '../../../shared/forms';
import {
  CATEGORY_COLORS,
  ColorPicker,
  ConfirmationSheet,
  MIN_TOUCH_SIZE,
  useSheet,
} from '../../../shared/ui';
import type { CategoryValues } from '../domain/categorySchema';
import {
  useCategoryForm,
  useCategoryFormSource,
  type CategoryFormSource,
} from '../hooks/useCategoryForm';

interface SheetCallbacks {
  onSaved?: (category: Category) => void;
  /** Runs when the sheet has left the screen. The parent unmounts it then. */
  onClosed: () => void;
}

function ColorField() {
  const { t } = useTranslation();
  const { field } = useController<CategoryValues, 'color'>({ name: 'color' });
  const label = t('categories.form.color');
  return (
    <Field label={label}>
      <View style={styles.swatches}>
        <ColorPicker
          label={label}
          palette={CATEGORY_COLORS}
          value={field.value}
          onChange={field.onChange}
        />
      </View>
    </Field>
  );
}

function CategoryForm({
  source,
  onSaved,
  onClosed,
}: SheetCallbacks & { source: CategoryFormSource }) {
  const { t } = useTranslation();
  const sheet = useSheet({ isInitiallyVisible: true });
  const form = useCategoryForm(source, category => {
    onSaved?.(category);
    sheet.close(onClosed);
  });
  const isNew = source.record === null;
  const nameInputRef = useRef<TextInput>(null);

  return (
    <FormSheet
      form={form}
      controller={sheet}
      title={isNew ? t('categories.add') : t('categories.form.editTitle')}
      onCancelled={onClosed}
      onShown={isNew ? () => nameInputRef.current?.focus() : undefined}
    >
      <TextField
        ref={nameInputRef}
        name="name"
        label={t('categories.form.name')}
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ColorField />
    </FormSheet>
  );
}

function ReadErrorSheet({
  onRetry,
  onClosed,
}: SheetCallbacks & { onRetry: () => void }) {
  const { t } = useTranslation();
  const sheet = useSheet({ isInitiallyVisible: true });
  return (
    <ConfirmationSheet
      controller={sheet}
      icon={TriangleAlert}
      title={t('common.readError.title')}
      message={t('common.readError.message')}
      actions={[
        { label: t('common.retry'), variant: 'primary', onPress: onRetry },
      ]}
      onCancelled={onClosed}
    />
  );
}

/** Opens when it mounts. Without `recordId`, it creates a category. */
export function CategoryFormSheet({
  recordId,
  ...callbacks
}: SheetCallbacks & { recordId?: string }) {
  const query = useCategoryFormSource(recordId);
  if (query.isError) {
    return (
      <ReadErrorSheet
        // A new key reopens the sheet when a retry fails as well.
        key={query.errorUpdateCount}
        onRetry={() => void query.refetch()}
        onClosed={callbacks.onClosed}
      />
    );
  }
  return query.data && <CategoryForm source={query.data} {...callbacks} />;
}

const styles = StyleSheet.create({
  // On a narrow phone the row extends into the sheet's margins instead of wrapping.
  swatches: {
    alignSelf: 'center',
    width: '100%',
    minWidth: Object.keys(CATEGORY_COLORS).length * MIN_TOUCH_SIZE,
  },
});
