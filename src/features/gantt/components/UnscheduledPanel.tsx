import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  COMPACT_FONT_SCALE,
  Icon,
  Touchable,
  useContentMargin,
} from '../../../shared/ui';
import type { GanttItem } from '../domain/rows';
import { UNSCHEDULED_HEADER_HEIGHT } from '../hooks/useGanttLayout';
import { UnscheduledList } from './UnscheduledList';

export function UnscheduledTitle({ itemCount }: { itemCount: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.title}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('gantt.unscheduled.title')}
      </AppText>
      <View>
        <Badge label={String(itemCount)} />
      </View>
    </View>
  );
}

interface UnscheduledPanelProps {
  items: readonly GanttItem[];
  isVisible: boolean;
  isExpandable: boolean;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** Fills the height below the chart. Its title expands it when the list needs more. */
export const UnscheduledPanel = memo(function UnscheduledPanel({
  items,
  isVisible,
  isExpandable,
  isExpanded,
  onExpandedChange,
}: UnscheduledPanelProps) {
  const paddingHorizontal = useContentMargin();
  const title = <UnscheduledTitle itemCount={items.length} />;
  return (
    <View style={styles.panel}>
      {isExpandable ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => {
            onExpandedChange(!isExpanded);
          }}
          style={[styles.toggle, { paddingHorizontal }]}
        >
          {title}
          <Icon icon={isExpanded ? ChevronDown : ChevronUp} color="textMuted" />
        </Touchable>
      ) : (
        <View style={{ paddingHorizontal }}>{title}</View>
      )}
      {isVisible && <UnscheduledList items={items} />}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    height: UNSCHEDULED_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
