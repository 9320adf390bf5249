import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, SPACING, Touchable } from '../../../shared/ui';
import type { CategoryWithCount } from '../hooks/useCategoriesWithCounts';
import { CategoryDot } from './CategoryDot';

interface CategoryRowProps {
  category: CategoryWithCount;
  onEdit: () => void;
  onDelete: () => void;
}

export function CategoryRow({ category, onEdit, onDelete }: CategoryRowProps) {
  const { t } = useTranslation();
  const countText = t('categories.ideaCount', { count: category.ideaCount });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${category.name}, ${countText}`}
        accessibilityHint={t('categories.form.editTitle')}
        onPress={onEdit}
        style={styles.editButton}
      >
        <CategoryDot category={category} />
        <View style={styles.text}>
          <AppText style={styles.name}>{category.name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {countText}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        size={18}
        color="textMuted"
        label={t('categories.delete.label', { name: category.name })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 4 },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.card,
    paddingVertical: 14,
  },
  // The count moves below a name that needs the whole width.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  name: { maxWidth: '100%' },
});
