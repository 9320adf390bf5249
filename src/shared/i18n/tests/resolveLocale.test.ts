import { resolveLanguage, resolveLanguageTag } from '../resolveLocale';

describe('resolveLanguage', () => {
  it.each([
    ['system', 'fr', 'fr'],
    ['system', 'ja', 'en'],
    ['de', 'fr', 'de'],
  ])(
    'resolves setting=%s with languageCode=%s to %s',
    (setting, languageCode, expectedLanguage) => {
      expect(
        resolveLanguage(setting, { languageCode, countryCode: 'CH' }),
      ).toBe(expectedLanguage);
    },
  );
});

describe('resolveLanguageTag', () => {
  it.each([
    ['en', 'US', 'en-US'],
    ['en', 'DE', 'en-GB'],
    ['es', 'US', 'es'],
  ])(
    'resolves language=%s with countryCode=%s to %s',
    (language, countryCode, expectedTag) => {
      expect(
        resolveLanguageTag(language, { languageCode: 'en', countryCode }),
      ).toBe(expectedTag);
    },
  );
});
