import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, openPreview, test } from './support';

async function openBackupScreen(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Backup' }).click();
}

async function downloadBackup(page: Page, path: string) {
  await page.getByRole('button', { name: 'Save a backup' }).click();
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const downloadEvent = page.waitForEvent('download');
  await sheet.getByRole('link', { name: 'Download' }).click();
  await (await downloadEvent).saveAs(path);
  await sheet.getByRole('button', { name: 'Close' }).click();
  return JSON.parse(await readFile(path, 'utf8'));
}

/** The Reset control stands beside the phone frame, which needs a wide window. */
async function resetPreview(page: Page) {
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.goto('/?seed=demo');
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.waitForURL('/');
  await openPreview(page);
}

test('a downloaded backup restores all data after a reset', async ({
  page,
}, testInfo) => {
  const backupPath = testInfo.outputPath('backup.json');
  await openPreview(page, { seed: 'demo' });
  await openBackupScreen(page);
  const backup = await downloadBackup(page, backupPath);

  await resetPreview(page);
  await expect(page.getByText('No ideas yet')).toBeVisible();

  await openBackupScreen(page);
  await page.locator('input[type=file]').setInputFiles(backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await page.reload();
  await openBackupScreen(page);
  const secondBackup = await downloadBackup(
    page,
    testInfo.outputPath('second.json'),
  );
  expect(backup.tasks).not.toEqual([]);
  expect(secondBackup).toEqual({ ...backup, createdAt: expect.any(String) });
});
