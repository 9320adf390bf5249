import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../shared/domain/joinParts';
import {
  AppText,
  CardGroup,
  IconTile,
  SPACING,
  useHasLargeText,
} from '../../../shared/ui';
import type { CollectionName, RecordCounts } from '../domain/backupFormat';
import { COLLECTION_LABELS } from './collectionLabels';

const DISPLAY_ORDER: CollectionName[] = [
  'ideas',
  'projects',
  'milestones',
  'tasks',
  'categories',
];

interface RecordCountRowProps {
  collectionName: CollectionName;
  count: number;
  detail?: string;
}

function RecordCountRow({
  collectionName,
  count,
  detail,
}: RecordCountRowProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { icon, nameKey } = COLLECTION_LABELS[collectionName];
  const countText = t('backup.recordCount', { value: count });
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts([t(nameKey), countText, detail])}
      style={styles.row}
    >
      {!hasLargeText && <IconTile icon={icon} size={32} />}
      <View style={hasLargeText ? styles.largeText : styles.text}>
        <AppText>{t(nameKey)}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText weight="semibold">{countText}</AppText>
    </View>
  );
}

interface RecordCountListProps {
  counts: RecordCounts;
  buildDetail?: (collectionName: CollectionName) => string;
}

/** One row for each collection that has records. */
export function RecordCountList({ counts, buildDetail }: RecordCountListProps) {
  return (
    <CardGroup>
      {DISPLAY_ORDER.filter(name => counts[name] > 0).map(name => (
        <RecordCountRow
          key={name}
          collectionName={name}
          count={counts[name]}
          detail={buildDetail?.(name)}
        />
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  // The count moves to the next line when both do not fit.
  largeText: { flexGrow: 1, maxWidth: '100%' },
});
