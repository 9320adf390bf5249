import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import {
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  toCalendarDate,
  toLocalNoon,
} from '../../domain/calendarDate';
import type { DatePickerProps } from '../../ports/datePicker';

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
      minimumDate: toLocalNoon(MIN_CALENDAR_DATE),
      maximumDate: toLocalNoon(MAX_CALENDAR_DATE),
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
