import type { Driver, Flow } from '../flow';
import { openSettingsRow } from './navigation';

interface FallbackOptions {
  screenName: string;
  /** Omitted for the screen that the app starts on. */
  openScreen?(): Promise<void>;
  /** True for a screen that shows one record, which may have been deleted. */
  hasNotFoundState?: boolean;
}

/** Opens a screen while reads are slow, and then makes them fail. */
async function checkFallbackStates(
  { t, press, getControl, setFault, checkState }: Driver,
  { screenName, openScreen, hasNotFoundState }: FallbackOptions,
) {
  await setFault({ reads: 'slow' });
  await openScreen?.();
  await checkState(
    `${screenName}-loading`,
    getControl(t('common.loading'), 'progressbar'),
  );

  await setFault({ reads: 'fail' });
  await checkState(`${screenName}-read-error`, t('common.readError.title'));

  if (hasNotFoundState) {
    await setFault({ reads: 'empty' });
    await press(t('common.retry'));
    await checkState(`${screenName}-not-found`, t('common.notFound.title'));
  }
  await setFault();
}

export const FALLBACK_FLOWS: Flow[] = [
  {
    name: 'idea fallbacks',
    parameters: { seed: 'demo', reads: 'slow' },
    async run(driver) {
      const { t, press } = driver;
      await checkFallbackStates(driver, { screenName: 'list' });
      await press(t('common.retry'));

      await checkFallbackStates(driver, {
        screenName: 'detail',
        openScreen: () => press('Greenhouse front'),
        hasNotFoundState: true,
      });
      await press(t('common.back'));

      await press('Garden planner');
      await checkFallbackStates(driver, {
        screenName: 'editor',
        openScreen: () => press(t('common.edit')),
      });
    },
  },
  {
    name: 'project fallbacks',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press } = driver;
      await checkFallbackStates(driver, {
        screenName: 'list',
        openScreen: () => press(t('app.tabs.projects'), 'tab'),
      });
      await press(t('common.retry'));

      await checkFallbackStates(driver, {
        screenName: 'detail',
        openScreen: () => press('Move office'),
        hasNotFoundState: true,
      });
      await press(t('common.back'));

      await press('Garden planner');
      await checkFallbackStates(driver, {
        screenName: 'form',
        openScreen: () => press(t('projects.task.new')),
        hasNotFoundState: true,
      });
    },
  },
  {
    name: 'settings fallbacks',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, pressText } = driver;
      await checkFallbackStates(driver, {
        screenName: 'categories',
        openScreen: () => openSettingsRow(driver, t('categories.title')),
      });
      await press(t('common.back'));

      await checkFallbackStates(driver, {
        screenName: 'backup',
        openScreen: () => pressText(t('settings.data.backup')),
      });
    },
  },
];
