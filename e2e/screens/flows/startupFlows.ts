import type { Page } from '@playwright/test';
import { expect } from '../../support';
import type { Flow } from '../flow';

/** Returns the stored statements of the preview's database as JSON. */
function readStoredJournal(page: Page) {
  return page.evaluate(async () => {
    const awaitResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await awaitResult(indexedDB.open('jotline-preview'));
    const store = database.transaction('database').objectStore('database');
    return JSON.stringify(await awaitResult(store.getAll()));
  });
}

export const STARTUP_FLOWS: Flow[] = [
  {
    name: 'startup errors',
    parameters: { open: 'fail' },
    async run({ t, press, setFault, checkState }) {
      await checkState('open-error', t('app.openError.title'));

      await setFault({ open: 'newer' });
      await press(t('common.retry'));
      await checkState('newer-database', t('app.newerDatabase.title'));
    },
  },
  {
    name: 'draft prompt',
    async run({ page, t, press, fill, setFault, checkState }) {
      await press(t('ideas.newNote'));
      await fill(t('forms.title'), 'Order tiles');
      await expect.poll(() => readStoredJournal(page)).toContain('Order tiles');
      await page.reload();
      await checkState('question', t('app.drafts.title'));

      await setFault({ writes: 'fail' });
      await press(t('app.drafts.discard'));
      await checkState('failed-discard', t('common.saveError'));
    },
  },
];
