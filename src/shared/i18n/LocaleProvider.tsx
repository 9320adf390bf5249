import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createRequiredContext } from '../services/createRequiredContext';
import { useServices } from '../services/servicesContext';
import { useSettingsState } from '../services/SettingsProvider';
import { useToday } from '../services/TodayProvider';
import { useOnForeground } from '../services/useOnForeground';
import { createI18n } from './createI18n';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { resolveLanguage, resolveLanguageTag } from './resolveLocale';

const [DateFormatterContext, useDateFormatter] =
  createRequiredContext<DateFormatter>('DateFormatter');

export { useDateFormatter };

export function LocaleProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const { settings } = useSettingsState();
  const today = useToday();
  const [deviceLocale, setDeviceLocale] = useState(() =>
    locale.getDeviceLocale(),
  );

  // react-native-localize has no change event.
  useOnForeground(
    useCallback(() => {
      setDeviceLocale(locale.getDeviceLocale());
    }, [locale]),
  );

  const language = resolveLanguage(settings.language, deviceLocale);
  const languageTag = resolveLanguageTag(language, deviceLocale);
  const i18n = useMemo(() => createI18n(language), [language]);
  const dateFormatter = useMemo(
    () => createDateFormatter(languageTag, today, i18n.t),
    [languageTag, today, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <DateFormatterContext value={dateFormatter}>
        {children}
      </DateFormatterContext>
    </I18nextProvider>
  );
}
