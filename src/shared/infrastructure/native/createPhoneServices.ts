import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../../ports/services';
import { openSqlRepository } from '../database/openSqlRepository';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createIncomingFileSource } from './createIncomingFileSource';
import { IosDatePicker } from './IosDatePicker';
import { localeService } from './localeService';
import { openSqliteDriver } from './openSqliteDriver';
import { shareService } from './shareService';

// Installed copies of the app find their data by these names.
const DATABASE_FILE_NAME = 'jotline.db';
const SETTINGS_STORAGE_NAME = 'settings';

export function createPhoneServices(): Services {
  return {
    openRepository: async () =>
      openSqlRepository(await openSqliteDriver(DATABASE_FILE_NAME)),
    settingsStorage: createAsyncStorage(SETTINGS_STORAGE_NAME),
    share: shareService,
    incomingFiles: createIncomingFileSource(),
    locale: localeService,
    clock: { getNow: () => new Date() },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
