import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CardGroup, SPACING } from '../../../shared/ui';

function Instruction({ title, text }: { title: string; text: string }) {
  return (
    <View style={styles.instruction}>
      <AppText weight="semibold">{title}</AppText>
      <AppText variant="secondary" color="textMuted">
        {text}
      </AppText>
    </View>
  );
}

/** Covers both platforms, since the next phone can be of the other kind. */
export function RestoreInstructions() {
  const { t } = useTranslation();
  return (
    <CardGroup>
      <Instruction
        title={t('backup.instructions.iosTitle')}
        text={t('backup.instructions.ios')}
      />
      <Instruction
        title={t('backup.instructions.androidTitle')}
        text={t('backup.instructions.android')}
      />
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  instruction: {
    gap: 2,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
});
