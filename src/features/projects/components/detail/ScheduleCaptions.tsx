import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../../shared/ui';
import type { ScheduleMarks } from '../../hooks/useScheduleMarks';

/** Siblings for a wrapping row: the dates, then the out-of-range warning. */
export function ScheduleCaptions({
  dateText,
  isOverdue,
  warningText,
}: ScheduleMarks) {
  return (
    <>
      {dateText !== null && (
        <AppText
          variant="caption"
          weight={isOverdue ? 'semibold' : 'regular'}
          color={isOverdue ? 'danger' : 'textMuted'}
          style={styles.text}
        >
          {dateText}
        </AppText>
      )}
      {warningText !== null && (
        <View style={styles.warning}>
          <Icon icon={TriangleAlert} size={12} color="warning" />
          <AppText variant="caption" color="warning" style={styles.text}>
            {warningText}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
  },
  text: { flexShrink: 1 },
});
