import {
  isCalendarDate,
  toLocalNoon,
} from '../../src/shared/domain/calendarDate';
import { openSqlRepository } from '../../src/shared/infrastructure/database/openSqlRepository';
import type { SqlDriver } from '../../src/shared/infrastructure/database/sqlDriver';
import { NewerDatabaseVersionError } from '../../src/shared/ports/repository';
import type { Services } from '../../src/shared/ports/services';
import { getParameter } from '../parameters';
import { buildSeedRecords } from '../seeds/buildSeedRecords';
import { saveRecords } from '../seeds/records';
import { DatePicker } from './DatePicker';
import { createFileChooser } from './fileChooser';
import { shareSheet } from './shareSheet';
import { isReadStatement, isWriteStatement } from './sqlJsDriver';
import { openStoredDatabase, type Seed } from './storedDatabase';

const SLOW_READ_MS = 1500;

/** `today` fixes the date. The time of day runs on, so later writes sort later. */
function getNow() {
  const now = new Date();
  const today = getParameter('today');
  if (isCalendarDate(today)) {
    const noon = toLocalNoon(today);
    now.setFullYear(noon.getFullYear(), noon.getMonth(), noon.getDate());
  }
  return now;
}

function getDeviceLocale() {
  const languageTag = getParameter('locale') ?? navigator.language;
  const { language, region = 'GB' } = new Intl.Locale(languageTag);
  return { languageCode: language, countryCode: region };
}

async function injectFault(sql: string) {
  const getReadMode = () => isReadStatement(sql) && getParameter('reads');
  const writeMode = isWriteStatement(sql) && getParameter('writes');
  if (getReadMode() === 'slow') {
    await new Promise(resolve => setTimeout(resolve, SLOW_READ_MS));
  }
  if (getReadMode() === 'fail' || writeMode === 'fail') {
    throw new Error(`Injected failure: sql=${sql}`);
  }
}

async function openRepository(driver: SqlDriver) {
  if (getParameter('open') === 'fail') {
    throw new Error('Injected failure: open=fail');
  }
  if (getParameter('open') === 'newer') {
    throw new NewerDatabaseVersionError(Infinity, 1);
  }
  let isMigrated = false;
  const repository = await openSqlRepository({
    async execute(sql, parameters) {
      // The benchmark counts these events.
      dispatchEvent(new Event('sql-statement'));
      if (isMigrated) {
        await injectFault(sql);
        if (isReadStatement(sql) && getParameter('reads') === 'empty') {
          return [];
        }
      }
      return driver.execute(sql, parameters);
    },
  });
  isMigrated = true;
  return repository;
}

function createSeed(name: string): Seed {
  return {
    name,
    async writeRecords(driver) {
      const repository = await openSqlRepository(driver);
      await saveRecords(repository, buildSeedRecords(name, getNow()));
    },
  };
}

export async function createPreviewServices(): Promise<Services> {
  const seedName = getParameter('seed');
  const driver = await openStoredDatabase(
    seedName === null ? null : createSeed(seedName),
  );
  return {
    openRepository: () => openRepository(driver),
    settingsStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    share: shareSheet,
    incomingFiles: createFileChooser(),
    locale: { getDeviceLocale },
    clock: { getNow },
    DatePicker,
  };
}
