import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarDate, DateRange } from '../domain/calendarDate';
import { isOutsideProjectRange } from '../domain/planRules';
import { useToday } from '../services';
import { InlineMessage } from '../ui';
import { DateInput } from './DateInput';
import { Field } from './Field';
import { useFieldFocus } from './useFieldFocus';

// Below this width, scaled by the font size, the two inputs stack.
const MIN_INPUT_WIDTH = 156;

interface DateRangeFieldProps {
  /** Dates outside it are allowed, and show a warning. */
  projectRange?: DateRange;
  /** The pickers of an empty range open on this date, or on today if that is later. */
  earliestDefaultDate?: CalendarDate | null;
  isOverdue?: boolean;
}

/** Edits the form values `startDate` and `dueDate`. */
export function DateRangeField({
  projectRange,
  earliestDefaultDate = projectRange?.startDate,
  isOverdue = false,
}: DateRangeFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { trigger } = useFormContext<DateRange>();
  const start = useController<DateRange, 'startDate'>({ name: 'startDate' });
  const due = useController<DateRange, 'dueDate'>({ name: 'dueDate' });
  const { containerRef } = useFieldFocus(due.field.ref);
  const range = { startDate: start.field.value, dueDate: due.field.value };
  const defaultDate =
    earliestDefaultDate && earliestDefaultDate > today
      ? earliestDefaultDate
      : today;
  const hasError = due.fieldState.invalid;
  const columnStyle = { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * fontScale };

  function changeDate(
    { field }: typeof start | typeof due,
    date: CalendarDate | null,
  ) {
    field.onChange(date);
    void trigger('dueDate');
  }

  return (
    <Field ref={containerRef}>
      <View style={styles.row}>
        <Field
          label={t('forms.dates.start')}
          style={[styles.column, columnStyle]}
        >
          <DateInput
            label={t('forms.dates.startDate')}
            clearLabel={t('forms.dates.clearStart')}
            value={range.startDate}
            defaultDate={range.dueDate ?? defaultDate}
            onChange={date => {
              changeDate(start, date);
            }}
          />
        </Field>
        <Field
          label={t('forms.dates.due')}
          style={[styles.column, columnStyle]}
        >
          <DateInput
            label={t('forms.dates.dueDate')}
            clearLabel={t('forms.dates.clearDue')}
            value={range.dueDate}
            defaultDate={range.startDate ?? defaultDate}
            hasError={hasError}
            onChange={date => {
              changeDate(due, date);
            }}
          />
        </Field>
      </View>
      {hasError && <InlineMessage message={t('forms.errors.dateOrder')} />}
      {!hasError && isOverdue && (
        <InlineMessage kind="warning" message={t('common.plan.overdue')} />
      )}
      {!hasError &&
        projectRange &&
        isOutsideProjectRange(range, projectRange) && (
          <InlineMessage
            kind="warning"
            message={t('common.plan.outsideProject')}
          />
        )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  column: { flexShrink: 1 },
});
