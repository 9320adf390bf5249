import { getCountry, getLocales } from 'react-native-localize';
import type { LocaleService } from '../../ports/services';

export const localeService: LocaleService = {
  getDeviceLocale: () => ({
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    // The region setting, which can differ from the region of the language.
    countryCode: getCountry(),
  }),
};
