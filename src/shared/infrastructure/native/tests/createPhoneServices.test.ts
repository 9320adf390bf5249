import { getCountry, getLocales } from 'react-native-localize';
import { createPhoneServices } from '../createPhoneServices';
import { installFakeAndroidSqliteModule } from './fakeAndroidSqliteModule';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  getCountry: jest.fn(),
}));

describe('createPhoneServices', () => {
  let sqlite;

  beforeAll(async () => {
    sqlite = await installFakeAndroidSqliteModule();
  });

  it('opens and migrates jotline.db, also after a failed attempt', async () => {
    sqlite.failNextOpen();
    await expect(createPhoneServices().openRepository()).rejects.toBeDefined();

    const repository = await createPhoneServices().openRepository();

    expect(sqlite.nativeModule.open.mock.lastCall[0].name).toBe('jotline.db');
    expect(await repository.ideas.count()).toBe(0);
  });

  it('returns one repository to every mount of the app', async () => {
    const repository = await createPhoneServices().openRepository();

    expect(await createPhoneServices().openRepository()).toBe(repository);
  });

  it('combines the first device language with the region setting', () => {
    getLocales.mockReturnValue([
      { languageCode: 'en', countryCode: 'US' },
      { languageCode: 'de', countryCode: 'DE' },
    ]);
    getCountry.mockReturnValue('CH');

    expect(createPhoneServices().locale.getDeviceLocale()).toEqual({
      languageCode: 'en',
      countryCode: 'CH',
    });
  });
});
