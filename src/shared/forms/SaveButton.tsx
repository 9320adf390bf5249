import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, COMPACT_FONT_SCALE } from '../ui';

interface SaveButtonProps {
  form: { submit: () => void; isSaving: boolean };
  label?: string;
}

/** Save in a `ScreenHeader`. It is never disabled: a tap shows what is wrong. */
export function SaveButton({ form, label }: SaveButtonProps) {
  const { t } = useTranslation();
  return (
    <Chip
      isFilled
      label={label ?? t('common.save')}
      maxFontScale={COMPACT_FONT_SCALE}
      aria-busy={form.isSaving}
      onPress={form.submit}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 68, marginLeft: 4, marginRight: 12 },
});
