import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Illustration, SPACING } from '../../../../shared/ui';

export function EmptyPlanRow() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Illustration icon={ListChecks} />
      <AppText role="heading" variant="cardTitle" style={styles.text}>
        {t('projects.detail.emptyTitle')}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={styles.text}>
        {t('projects.detail.emptyMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: 6, paddingVertical: SPACING.screen },
  text: { textAlign: 'center' },
});
