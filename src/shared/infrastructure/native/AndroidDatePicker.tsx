import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toCalendarDate, toLocalNoon } from '../../domain/calendarDate';
import type { DatePickerProps } from '../../ports/datePicker';
import { getCalendarBounds } from './calendarBounds';

/** Opens the system dialog. Its calendar follows the system language, not `languageTag`. */
export function AndroidDatePicker({
  initialDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      ...getCalendarBounds(),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}
