import type { Flow } from '../flow';
import { openSettingsRow } from './navigation';

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings',
    parameters: { seed: 'demo' },
    async run({ t, press, pressText, checkState }) {
      await press(t('app.tabs.settings'), 'tab');
      await checkState('overview', t('settings.language.system'));
      await checkState('about', t('settings.about.message'));

      await pressText(t('categories.title'));
      await checkState('categories', 'Gifts');

      await press(t('categories.delete.label', { name: 'Home' }));
      await checkState('delete-category-sheet', t('categories.delete.confirm'));
    },
  },
  {
    name: 'category form',
    async run(driver) {
      const { t, press, fill, closeSheet, setFault, checkState } = driver;
      await openSettingsRow(driver, t('categories.title'));
      await checkState('no-categories', t('categories.empty.title'));

      await setFault({ reads: 'fail' });
      await press(t('categories.add'));
      await checkState('read-error', t('common.readError.title'));

      await setFault();
      await press(t('common.retry'));
      await checkState('new', t('categories.form.color'));

      await press(t('common.save'));
      await checkState('invalid', t('forms.errors.nameRequired'));

      await fill(t('categories.form.name'), 'Recipes');
      await setFault({ writes: 'fail' });
      await press(t('common.save'));
      await checkState('failed-save', t('common.saveError'));

      await closeSheet();
      await checkState('discard-question', t('forms.discard.title'));
    },
  },
  {
    name: 'empty category',
    parameters: { seed: 'demo' },
    async run({ t, press, fill, checkState }) {
      await press(t('ideas.filter.manageLabel'));
      await press(t('categories.add'));
      await fill(t('categories.form.name'), 'Books');
      await press(t('common.save'));
      await press(t('common.back'));
      await press('Books', 'radio');
      await checkState('ideas-list', t('ideas.emptyCategory.message'));
    },
  },
];
