import { useEffect, useEffectEvent } from 'react';
import {
  isCalendarDate,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '../../src/shared/domain/calendarDate';
import type { DatePickerProps } from '../../src/shared/ports/datePicker';
import { getElement, openDialog } from '../dom';

export function DatePicker(props: DatePickerProps) {
  const reportResult = useEffectEvent((date: string | null) => {
    if (isCalendarDate(date)) {
      props.onConfirm(date);
    } else {
      props.onCancel();
    }
  });

  const openPicker = useEffectEvent(() => {
    const dialog = openDialog('date-picker', props.title);
    const input = getElement<HTMLInputElement>('input', dialog);
    input.min = MIN_CALENDAR_DATE;
    input.max = MAX_CALENDAR_DATE;
    input.value = props.initialDate;
    getElement('[value=confirm]', dialog).textContent = props.confirmLabel;
    getElement('[value=cancel]', dialog).textContent = props.cancelLabel;
    dialog.addEventListener('close', () =>
      reportResult(dialog.returnValue === 'confirm' ? input.value : null),
    );
    return dialog;
  });

  useEffect(() => {
    const dialog = openPicker();
    return () => dialog.remove();
  }, []);

  return null;
}
