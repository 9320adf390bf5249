import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../../shared/forms';

interface TitleFieldProps {
  maxLength: number;
  autoFocus: boolean;
  /** Handles the Next key. Without it, Return closes the keyboard. */
  onNext?: () => void;
}

/** One line that grows, so that a long title stays readable. */
export function TitleField({ onNext, ...fieldProps }: TitleFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      multiline
      name="title"
      label={t('forms.title')}
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 46 },
});
