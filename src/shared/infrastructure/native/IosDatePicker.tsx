import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toCalendarDate, toLocalNoon } from '../../domain/calendarDate';
import type { DatePickerProps } from '../../ports/datePicker';
import { Button, Sheet, useSheet, useTheme } from '../../ui';
import { getCalendarBounds } from './calendarBounds';

/** The iOS calendar emits nothing for its preselected day, so a button confirms. */
export function IosDatePicker({
  title,
  initialDate,
  languageTag,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { colors } = useTheme();
  const sheet = useSheet({ isInitiallyVisible: true });
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function confirmDate() {
    sheet.close(() => onConfirm(selectedDate));
  }

  function cancelSelection() {
    sheet.close(onCancel);
  }

  return (
    <Sheet controller={sheet} title={title} onRequestClose={cancelSelection}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(selectedDate)}
        {...getCalendarBounds()}
        locale={languageTag}
        accentColor={colors.primaryText}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button label={confirmLabel} onPress={confirmDate} />
      <Button variant="plain" label={cancelLabel} onPress={cancelSelection} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
