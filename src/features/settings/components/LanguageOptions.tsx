import { useTranslation } from 'react-i18next';
import {
  LANGUAGE_SETTINGS,
  type Language,
} from '../../../shared/domain/settings';
import { useSetting } from '../../../shared/services';
import { CardGroup, RadioRow } from '../../../shared/ui';

// Never translated, so that everyone can find their own language.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

export function LanguageOptions() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <CardGroup role="radiogroup" aria-label={t('settings.language.title')}>
      {LANGUAGE_SETTINGS.map(option => (
        <RadioRow
          key={option}
          title={
            option === 'system'
              ? t('settings.language.system')
              : LANGUAGE_NAMES[option]
          }
          accessibilityLanguage={option === 'system' ? undefined : option}
          isChecked={option === language}
          onPress={() => {
            setLanguage(option);
          }}
        />
      ))}
    </CardGroup>
  );
}
