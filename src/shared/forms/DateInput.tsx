import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { CalendarDate } from '../domain/calendarDate';
import { useDateFormatter } from '../i18n';
import { useServices } from '../services';
import { AppText, Icon, IconButton, Touchable } from '../ui';
import { InputFrame } from './Field';

interface DateInputProps {
  label: string;
  clearLabel: string;
  value: CalendarDate | null;
  /** The day on which the picker opens while `value` is null. */
  defaultDate: CalendarDate;
  hasError?: boolean;
  onChange: (date: CalendarDate | null) => void;
}

export function DateInput({
  label,
  clearLabel,
  value,
  defaultDate,
  hasError,
  onChange,
}: DateInputProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, languageTag } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value === null ? t('forms.dates.none') : formatDate(value);

  return (
    <InputFrame isFocused={isPickerOpen} hasError={hasError}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={styles.button}
      >
        <Icon icon={Calendar} size={16} color="textMuted" />
        <AppText
          variant="secondary"
          color={value === null ? 'textMuted' : 'text'}
          style={styles.value}
        >
          {valueText}
        </AppText>
      </Touchable>
      {value !== null && (
        <IconButton
          icon={X}
          size={16}
          color="textMuted"
          label={clearLabel}
          onPress={() => {
            onChange(null);
          }}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? defaultDate}
          languageTag={languageTag}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => {
            setIsPickerOpen(false);
          }}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingVertical: 4,
  },
  // The text may reach into the empty margin of the clear button.
  value: { flexShrink: 1, marginRight: -10 },
});
