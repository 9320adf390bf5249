import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../../shared/forms';

interface TitleAndTextFieldsProps {
  maxTitleLength: number;
  shouldFocusTitle: boolean;
  textField: {
    name: 'description' | 'notes';
    label: string;
    maxLength: number;
  };
}

/** A title whose Next key moves to the multi-line field below it. */
export function TitleAndTextFields({
  maxTitleLength,
  shouldFocusTitle,
  textField,
}: TitleAndTextFieldsProps) {
  const { t } = useTranslation();
  const textInputRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        name="title"
        label={t('forms.title')}
        maxLength={maxTitleLength}
        autoFocus={shouldFocusTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => textInputRef.current?.focus()}
      />
      <TextField {...textField} ref={textInputRef} multiline />
    </>
  );
}
