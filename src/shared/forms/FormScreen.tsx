import { useCallback, useRef, type PropsWithChildren } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollView,
} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  InlineMessage,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SPACING,
  useContentMargin,
} from '../ui';
import { DiscardGuard } from './DiscardGuard';
import { SaveButton } from './SaveButton';
import { ScrollToFieldContext } from './useFieldFocus';
import type { RecordForm, TitledValues } from './useRecordForm';

// Below this width, scaled by the font size, Save would break the title's words.
const MIN_WIDTH_WITH_BAR_TITLE = 290;

interface FormScreenProps<
  Values extends TitledValues,
> extends PropsWithChildren {
  form: RecordForm<Values>;
  title: string;
  saveLabel?: string;
}

/** A whole form screen. Save and its error stay in view while the fields scroll. */
export function FormScreen<Values extends TitledValues>({
  form,
  title,
  saveLabel,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const paddingHorizontal = useContentMargin();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow =
    width < MIN_WIDTH_WITH_BAR_TITLE * Math.min(fontScale, COMPACT_FONT_SCALE);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldListRef = useRef<View>(null);

  const scrollToField = useCallback((field: View) => {
    if (fieldListRef.current) {
      field.measureLayout(fieldListRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.gap) });
      });
    }
  }, []);

  return (
    <FormProvider {...form.methods}>
      <Screen>
        <ScreenHeader title={title} isTitleBelowBar={isNarrow}>
          <SaveButton form={form} label={saveLabel} />
        </ScreenHeader>
        {form.hasSaveFailed && (
          <View style={[styles.banner, { paddingHorizontal }]}>
            <InlineMessage kind="banner" message={t('common.saveError')} />
          </View>
        )}
        <ScreenScrollView ref={scrollViewRef}>
          <View ref={fieldListRef} collapsable={false} style={styles.fields}>
            <ScrollToFieldContext value={scrollToField}>
              {children}
            </ScrollToFieldContext>
          </View>
        </ScreenScrollView>
        <DiscardGuard form={form} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.gap },
  fields: { gap: SPACING.card },
});
