import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from '../../../../shared/domain/entities';
import { AppText, Icon, Touchable } from '../../../../shared/ui';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { CardSegment } from '../detail/CardSegment';
import { rowLayout } from '../detail/rowLayout';
import { QuickAddInput } from './QuickAddInput';
import { useQuickAddContext } from './QuickAddProvider';

export interface FocusedRow {
  key: string;
  height: number;
}

interface AddTaskRowProps {
  rowKey: string;
  milestone: Milestone | null;
  isFirst: boolean;
  /** Receives this row while its input has focus, and null afterwards. */
  onFocusChange: (row: FocusedRow | null) => void;
}

/** The last row of a section: a button that turns into an input. */
export const AddTaskRow = memo(function AddTaskRow({
  rowKey,
  milestone,
  isFirst,
  onFocusChange,
}: AddTaskRowProps) {
  const { t } = useTranslation();
  const quickAdd = useQuickAddContext();
  const [hasFocus, setHasFocus] = useState(false);
  const [height, handleLayout] = useLayoutHeight();
  const milestoneId = milestone?.id ?? null;
  const isSelected = quickAdd.milestoneId === milestoneId;
  const isFocused = isSelected && hasFocus;
  const isOpen = isFocused || (isSelected && quickAdd.text !== '');

  // An effect, because a row that scrolls out of the list unmounts without a blur.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    onFocusChange({ key: rowKey, height });
    return () => {
      onFocusChange(null);
    };
  }, [isFocused, rowKey, height, onFocusChange]);

  return (
    <CardSegment isFirst={isFirst} isLast onLayout={handleLayout}>
      {isOpen ? (
        <QuickAddInput
          autoFocus={isFocused}
          onFocus={() => {
            setHasFocus(true);
          }}
          onBlur={() => {
            setHasFocus(false);
            quickAdd.submit();
          }}
        />
      ) : (
        <Touchable
          aria-label={
            milestone
              ? t('planning.quickAdd.openInSection', { title: milestone.title })
              : t('planning.quickAdd.open')
          }
          onPress={() => {
            quickAdd.selectSection(milestoneId);
            setHasFocus(true);
          }}
          style={[rowLayout.row, styles.button]}
        >
          <View style={rowLayout.leading}>
            <Icon icon={Plus} size={18} color="primaryText" />
          </View>
          <AppText
            variant="secondary"
            weight="semibold"
            color="primaryText"
            style={styles.label}
          >
            {t('planning.quickAdd.open')}
          </AppText>
        </Touchable>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', minHeight: 48 },
  label: { flex: 1 },
});
