import { FlashList } from '@shopify/flash-list';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Icon,
  SPACING,
  TouchableCard,
  useContentMargin,
  useHasLargeText,
} from '../../../shared/ui';
import { getRowKey, type GanttItem } from '../domain/rows';
import { useOpenItemForm } from '../hooks/useOpenItemForm';
import { useRowDescription } from '../hooks/useRowDescription';

const NO_DATES = { startDate: null, dueDate: null };

function UnscheduledCard({ item }: { item: GanttItem }) {
  const { t } = useTranslation();
  const openForm = useOpenItemForm();
  const hasLargeText = useHasLargeText();
  const { title, label, status } = useRowDescription(item, NO_DATES);
  const isMilestone = item.kind === 'milestone';
  return (
    <TouchableCard
      aria-label={`${label}, ${t('gantt.unscheduled.setDates')}`}
      onPress={() => {
        openForm(item);
      }}
      style={[styles.card, !hasLargeText && styles.row]}
    >
      <View style={[styles.row, styles.title]}>
        {isMilestone && <Icon icon={Flag} size={16} color="primaryText" />}
        <AppText
          variant="secondary"
          weight={isMilestone ? 'semibold' : 'medium'}
          color={status === 'done' ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon icon={CalendarPlus} size={16} color="primaryText" />
        <AppText
          variant="secondary"
          weight="semibold"
          color="primaryText"
          style={styles.action}
        >
          {t('gantt.unscheduled.setDates')}
        </AppText>
      </View>
    </TouchableCard>
  );
}

interface UnscheduledListProps {
  items: readonly GanttItem[];
  header?: ReactElement;
}

export function UnscheduledList({ items, header }: UnscheduledListProps) {
  const paddingHorizontal = useContentMargin();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <FlashList
      data={items}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <UnscheduledCard item={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    marginBottom: 8,
    paddingHorizontal: SPACING.card,
    paddingVertical: 15,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'left' },
  action: { flexShrink: 1, textAlign: 'left' },
});
