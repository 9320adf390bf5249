import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, useContentMargin, useHasLargeText } from '../../../shared/ui';

/** Explains the long press. With large text it would leave too little height for the list. */
export function CategoryHint() {
  const { t } = useTranslation();
  const paddingHorizontal = useContentMargin();
  return useHasLargeText() ? null : (
    <AppText
      variant="caption"
      color="textMuted"
      style={[styles.hint, { paddingHorizontal }]}
    >
      {t('ideas.filter.categoryHint')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: 6 },
});
