import {
  LANGUAGES,
  type Language,
  type LanguageSetting,
} from '../domain/settings';
import type { DeviceLocale } from '../ports/services';

export type LanguageTag = 'en-GB' | 'en-US' | Exclude<Language, 'en'>;

export function resolveLanguage(
  setting: LanguageSetting,
  device: DeviceLocale,
): Language {
  const languageCode = setting === 'system' ? device.languageCode : setting;
  return LANGUAGES.find(language => language === languageCode) ?? 'en';
}

/** English takes its date order from the device region. */
export function resolveLanguageTag(
  language: Language,
  device: DeviceLocale,
): LanguageTag {
  if (language !== 'en') {
    return language;
  }
  return device.countryCode === 'US' ? 'en-US' : 'en-GB';
}
