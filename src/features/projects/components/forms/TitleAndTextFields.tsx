import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../../../shared/forms';
import { TitleField } from './TitleField';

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
  const textInputRef = useRef<TextInput>(null);
  return (
    <>
      <TitleField
        maxLength={maxTitleLength}
        autoFocus={shouldFocusTitle}
        onNext={() => textInputRef.current?.focus()}
      />
      <TextField {...textField} ref={textInputRef} multiline />
    </>
  );
}
