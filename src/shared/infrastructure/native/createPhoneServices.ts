import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Repository } from '../../ports/repository';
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

// An Android process outlives its activity. A second repository would share the
// connection but not the queue, and so run inside a transaction of the first.
let repositoryPromise: Promise<Repository> | undefined;

function openRepository(): Promise<Repository> {
  repositoryPromise ??= openSqliteDriver(DATABASE_FILE_NAME)
    .then(openSqlRepository)
    .catch((error: unknown) => {
      repositoryPromise = undefined;
      throw error;
    });
  return repositoryPromise;
}

export function createPhoneServices(): Services {
  return {
    openRepository,
    settingsStorage: createAsyncStorage(SETTINGS_STORAGE_NAME),
    share: shareService,
    incomingFiles: createIncomingFileSource(),
    locale: localeService,
    clock: { getNow: () => new Date() },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
