import type { CalendarDate } from '../domain/calendarDate';

/** The picker opens on mount, and calls `onConfirm` or `onCancel` once. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}
