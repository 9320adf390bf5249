import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  DEFAULT_SETTINGS,
  GANTT_ZOOMS,
  LANGUAGE_SETTINGS,
  type Settings,
} from '../domain/settings';
import type { SettingsStorage } from '../ports/services';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './servicesContext';

interface SettingsState {
  settings: Settings;
  setSetting: <Key extends keyof Settings>(
    key: Key,
    value: Settings[Key],
  ) => void;
}

const [SettingsContext, useSettingsState] =
  createRequiredContext<SettingsState>('Settings');

export { useSettingsState };

/** A failed read or an unknown value gives the default. */
async function readSetting<Key extends keyof Settings>(
  storage: SettingsStorage,
  key: Key,
  allowedValues: readonly Settings[Key][],
): Promise<Settings[Key]> {
  const storedValue = await storage.getItem(key).catch(() => null);
  return (
    allowedValues.find(value => value === storedValue) ?? DEFAULT_SETTINGS[key]
  );
}

/** Renders its children once the settings are read. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { settingsStorage } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void Promise.all([
      readSetting(settingsStorage, 'language', LANGUAGE_SETTINGS),
      readSetting(settingsStorage, 'ganttZoom', GANTT_ZOOMS),
    ]).then(([language, ganttZoom]) => {
      setSettings({ language, ganttZoom });
    });
  }, [settingsStorage]);

  const setSetting = useCallback<SettingsState['setSetting']>((key, value) => {
    setSettings(current => current && { ...current, [key]: value });
  }, []);

  if (settings === null) {
    return null;
  }
  return (
    <SettingsContext value={{ settings, setSetting }}>
      {children}
    </SettingsContext>
  );
}
