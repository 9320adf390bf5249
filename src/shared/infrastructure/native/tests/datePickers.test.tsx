import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { pressButton } from '../../../../../test/userActions';
import { createI18n } from '../../../i18n/createI18n';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

const props = {
  title: 'Fällig',
  initialDate: '2026-03-01',
  languageTag: 'de-DE',
  confirmLabel: 'Fertig',
  cancelLabel: 'Abbrechen',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const EXPECTED_DATES = {
  value: new Date(2026, 2, 1, 12),
  minimumDate: new Date(1900, 0, 1, 12),
  maximumDate: new Date(2199, 11, 31, 12),
};

// Outside UTC, one of these instants has a different day in UTC.
const INSTANTS_OF_MARCH_10 = [
  new Date(2026, 2, 10, 0, 1),
  new Date(2026, 2, 10, 23, 59),
];

beforeEach(() => {
  jest.clearAllMocks();
});

describe('AndroidDatePicker', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();

  function renderPicker() {
    render(<AndroidDatePicker {...props} />);
    return openDialog.mock.lastCall[0];
  }

  it('opens at local noon of initialDate, with the years 1900 to 2199', () => {
    expect(renderPicker()).toMatchObject(EXPECTED_DATES);
  });

  it('translates the buttons', () => {
    expect(renderPicker()).toMatchObject({
      positiveButton: { label: 'Fertig' },
      negativeButton: { label: 'Abbrechen' },
    });
  });

  it('does not open again when its parent renders', () => {
    renderPicker();

    screen.rerender(<AndroidDatePicker {...props} onCancel={() => {}} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it.each(INSTANTS_OF_MARCH_10)('confirms the local day of %s', instant => {
    renderPicker().onValueChange({}, instant);

    expect(props.onConfirm.mock.calls).toEqual([['2026-03-10']]);
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    renderPicker()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  function getCalendar() {
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  function selectDay(instant: Date) {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: instant.getTime() },
    });
  }

  beforeEach(() => {
    jest.useFakeTimers();
    render(
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={createI18n('de')}>
          <NavigationContainer>
            <IosDatePicker {...props} />
          </NavigationContainer>
        </I18nextProvider>
      </SafeAreaProvider>,
    );
  });

  it('opens at local noon of initialDate, with the years 1900 to 2199', () => {
    expect(getCalendar().props).toMatchObject(EXPECTED_DATES);
  });

  it('shows the calendar in the language of the app', () => {
    expect(getCalendar().props.locale).toBe('de-DE');
  });

  it('confirms the preselected day', async () => {
    await pressButton('Fertig');

    expect(props.onConfirm.mock.calls).toEqual([['2026-03-01']]);
  });

  it.each(INSTANTS_OF_MARCH_10)(
    'confirms the local day of %s',
    async instant => {
      selectDay(instant);
      await pressButton('Fertig');

      expect(props.onConfirm.mock.calls).toEqual([['2026-03-10']]);
    },
  );

  it.each(['Abbrechen', 'Schließen'])(
    'discards the selection on %s',
    async label => {
      selectDay(INSTANTS_OF_MARCH_10[0]);
      await pressButton(label);

      expect(props.onCancel).toHaveBeenCalledTimes(1);
      expect(props.onConfirm).not.toHaveBeenCalled();
    },
  );
});
