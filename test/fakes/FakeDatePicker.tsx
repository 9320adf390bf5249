import { Pressable, Text, TextInput, View } from 'react-native';
import type { CalendarDate } from '../../src/shared/domain/calendarDate';
import type { DatePickerProps } from '../../src/shared/ports/datePicker';

export const DATE_PICKER_LABEL = 'Date picker';

/** Shows `initialDate` in a text input, and confirms the date typed there. */
export function FakeDatePicker(props: DatePickerProps) {
  return (
    <View>
      <TextInput
        aria-label={DATE_PICKER_LABEL}
        value={props.initialDate}
        onChangeText={text => props.onConfirm(text as CalendarDate)}
      />
      <Pressable role="button" onPress={props.onCancel}>
        <Text>Cancel date picker</Text>
      </Pressable>
    </View>
  );
}
