import { createIncomingFileSource } from '../../dev/standIns/incomingFileSource';
import type { DeviceLocale } from '../../src/shared/ports/services';
import type {
  SharedFile,
  SharedText,
  ShareResult,
} from '../../src/shared/ports/share';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeRepository } from './fakeRepository';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

function createFakeShare() {
  function recordContent<Content>(
    log: Content[],
    content: Content,
  ): ShareResult {
    if (!share.isAppAvailable) {
      return 'noAppAvailable';
    }
    log.push(content);
    return 'presented';
  }

  const sharedTexts: SharedText[] = [];
  const sharedFiles: SharedFile[] = [];
  const share = {
    isAppAvailable: true,
    sharedTexts,
    sharedFiles,
    shareText: async (text: SharedText) => recordContent(sharedTexts, text),
    shareFile: async (file: SharedFile) => recordContent(sharedFiles, file),
  };
  return share;
}

function createFakeSettingsStorage() {
  const storage = {
    values: {} as Record<string, string>,
    shouldFailReads: false,
    shouldFailWrites: false,
    async getItem(key: string) {
      if (storage.shouldFailReads) {
        throw new Error(`Injected settings read failure: key=${key}`);
      }
      return storage.values[key] ?? null;
    },
    async setItem(key: string, value: string) {
      if (storage.shouldFailWrites) {
        throw new Error(`Injected settings write failure: key=${key}`);
      }
      storage.values[key] = value;
    },
  };
  return storage;
}

function createFakeLocale() {
  let deviceLocale: DeviceLocale = { languageCode: 'en', countryCode: 'GB' };
  return {
    getDeviceLocale: () => deviceLocale,
    setDeviceLocale(newLocale: DeviceLocale) {
      deviceLocale = newLocale;
    },
  };
}

/** Stays at 10:00 local time on 11 March 2026 until `setNow` changes it. */
function createFakeClock() {
  let now = new Date(2026, 2, 11, 10);
  return {
    getNow: () => new Date(now),
    setNow(newNow: Date) {
      now = newNow;
    },
  };
}

export async function createFakeServices() {
  const repository = await createFakeRepository();
  let openError: Error | null = null;

  return {
    repository,
    async openRepository() {
      const error = openError;
      openError = null;
      if (error) {
        throw error;
      }
      return repository;
    },
    failNextOpen(error = new Error('Injected openRepository failure')) {
      openError = error;
    },
    settingsStorage: createFakeSettingsStorage(),
    share: createFakeShare(),
    incomingFiles: createIncomingFileSource(),
    locale: createFakeLocale(),
    clock: createFakeClock(),
    DatePicker: FakeDatePicker,
  };
}
