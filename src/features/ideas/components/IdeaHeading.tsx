import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, RecordTitle, Touchable, useSheet } from '../../../shared/ui';
import type { IdeaDetail } from '../hooks/useIdeaDetail';
import { IdeaCategorySheet } from './IdeaCategorySheet';
import { StatusBadge } from './StatusBadge';

/** The title, the status, and the category chip that changes the category in place. */
export function IdeaHeading({ idea, category }: IdeaDetail) {
  const { t } = useTranslation();
  const categorySheet = useSheet();
  const categoryName = category?.name ?? t('categories.uncategorised');

  return (
    <View style={styles.heading}>
      <RecordTitle>{idea.title}</RecordTitle>
      <View style={styles.badges}>
        <Touchable
          aria-label={t('ideas.detail.changeCategory', { name: categoryName })}
          onPress={categorySheet.open}
          style={styles.badgeSlot}
        >
          <Badge
            label={categoryName}
            dotColor={category?.color}
            trailingIcon={ChevronDown}
          />
        </Touchable>
        <View style={styles.badgeSlot}>
          <StatusBadge status={idea.status} />
        </View>
      </View>
      <IdeaCategorySheet controller={categorySheet} idea={idea} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the chip, and supplies part of the gap.
  heading: { marginBottom: -8 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  badgeSlot: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 8,
  },
});
