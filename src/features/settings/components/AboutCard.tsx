import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  SPACING,
  useHasLargeText,
} from '../../../shared/ui';

export function AboutCard() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      <IconTile icon={ShieldCheck} tone="success" />
      <View style={styles.text}>
        <AppText weight="semibold">{t('settings.about.headline')}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t('settings.about.message')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: 2 },
});
