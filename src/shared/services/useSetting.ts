import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '../domain/settings';
import { showToast } from '../ui';
import { useServices } from './servicesContext';
import { useSettingsState } from './SettingsProvider';

/** Like `useState` for a stored setting. A failed write restores the old value. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { t } = useTranslation();
  const { settingsStorage } = useServices();
  const { settings, setSetting } = useSettingsState();
  const currentValue = settings[key];

  const updateSetting = useCallback(
    (value: Settings[Key]) => {
      setSetting(key, value);
      settingsStorage.setItem(key, value).catch(() => {
        setSetting(key, currentValue);
        showToast(t('common.saveError'));
      });
    },
    [key, currentValue, setSetting, settingsStorage, t],
  );

  return [currentValue, updateSetting];
}
