import type { ComponentType } from 'react';
import type { Settings } from '../domain/settings';
import type { DatePickerProps } from './datePicker';
import type { IncomingFileSource } from './incomingFiles';
import type { Repository } from './repository';
import type { ShareService } from './share';

export interface Clock {
  getNow(): Date;
}

export interface DeviceLocale {
  /** ISO 639 code of the device language, such as `de`. */
  languageCode: string;
  /** ISO 3166 code of the device region, such as `US`. */
  countryCode: string;
}

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}

export interface SettingsStorage {
  getItem(key: keyof Settings): Promise<string | null>;
  setItem(key: keyof Settings, value: string): Promise<void>;
}

/** Everything that differs between the phone, the preview and the tests. */
export interface Services {
  /** Opens and migrates the database. It can be called again after a rejection. */
  openRepository(): Promise<Repository>;
  settingsStorage: SettingsStorage;
  share: ShareService;
  incomingFiles: IncomingFileSource;
  locale: LocaleService;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
}
