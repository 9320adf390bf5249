import { useState } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ValidationCode } from '../domain/fieldSchemas';
import { LIMIT_WARNING_RATIO } from '../domain/limits';
import { countCodePoints } from '../domain/text';
import {
  AppText,
  AppTextInput,
  InlineMessage,
  type AppTextInputProps,
} from '../ui';
import { Field, InputFrame } from './Field';
import { useFieldFocus } from './useFieldFocus';

type TextFieldName = 'title' | 'name' | 'body' | 'description' | 'notes';

interface TextFieldProps extends AppTextInputProps {
  name: TextFieldName;
  label: string;
  /** In code points. Longer input is kept and reported, never cut. */
  maxLength: number;
  /** Shows the input alone, without its label and frame. */
  isBare?: boolean;
}

function useErrorMessage(
  name: TextFieldName,
  error: FieldError | undefined,
  maxLength: number,
): string | null {
  const { t } = useTranslation();
  switch (error?.message as ValidationCode | undefined) {
    case 'required':
      return name === 'name'
        ? t('forms.errors.nameRequired')
        : t('forms.errors.titleRequired');
    case 'tooLong':
      return t('forms.errors.tooLong', { maxLength });
    case 'duplicateName':
      return t('forms.errors.duplicateName');
    default:
      return null;
  }
}

export function TextField({
  name,
  label,
  maxLength,
  isBare = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<TextFieldName, string>>({
    name,
  });
  const { containerRef } = useFieldFocus(field.ref);
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = useErrorMessage(name, fieldState.error, maxLength);
  const length = countCodePoints(field.value);

  const input = (
    <AppTextInput
      aria-label={label}
      // The screen scrolls instead, so the input grows with its text.
      scrollEnabled={!inputProps.multiline}
      {...inputProps}
      value={field.value}
      onChangeText={field.onChange}
      onFocus={() => {
        setIsFocused(true);
      }}
      onBlur={() => {
        setIsFocused(false);
      }}
      style={[
        !isBare && styles.framedInput,
        !isBare && inputProps.multiline && styles.framedMultilineInput,
        style,
      ]}
    />
  );

  return (
    <Field ref={containerRef} label={isBare ? undefined : label}>
      {isBare ? (
        input
      ) : (
        <InputFrame isFocused={isFocused} hasError={errorMessage !== null}>
          {input}
        </InputFrame>
      )}
      {length >= maxLength * LIMIT_WARNING_RATIO && (
        <AppText
          variant="caption"
          color={length > maxLength ? 'danger' : 'textMuted'}
          style={styles.counter}
        >
          {t('forms.characterCount', { length, maxLength })}
        </AppText>
      )}
      {errorMessage !== null && <InlineMessage message={errorMessage} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  framedInput: { flex: 1, minHeight: 46, paddingHorizontal: 14 },
  framedMultilineInput: { minHeight: 88, paddingTop: 11, paddingBottom: 11 },
  counter: { textAlign: 'right' },
});
