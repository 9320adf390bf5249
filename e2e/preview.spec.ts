import type { Page } from '@playwright/test';
import {
  expect,
  openPreview,
  pickDate,
  readSharedText,
  setPreviewParameters,
  test,
} from './support';

async function saveNote(page: Page, title: string) {
  await getButton(page, 'New note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').click();
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('starts empty, like a fresh install', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText('No ideas yet')).toBeVisible();
});

test('keeps a note across a reload right after the save', async ({ page }) => {
  await openPreview(page);
  await saveNote(page, 'Call roofer');
  await getButton(page, 'Convert to project').waitFor();

  await page.reload();

  await expect(getButton(page, /Call roofer/)).toBeVisible();
});

test('keeps a later edit when a seeded address reloads', async ({ page }) => {
  await openPreview(page, { seed: 'demo' });
  await getButton(page, /Client welcome pack/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete idea').click();
  await page.getByText('23 ideas').waitFor();

  await page.reload();

  await expect(page.getByText('23 ideas')).toBeVisible();
});

test('shows shared text in the share sheet', async ({ page }) => {
  await openPreview(page, { seed: 'demo' });
  await getButton(page, /Night train to Vienna/).click();

  await getButton(page, 'Share').click();

  expect(await readSharedText(page)).toContain('Book the sleeper');
});

test('confirms a date in the date picker', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await getButton(page, 'New project').click();

  await pickDate(page, /^Start date/, '2026-04-02');

  await expect(page.getByText('2 Apr 2026')).toBeVisible();
});

test('shows the file chooser on the Backup screen only', async ({ page }) => {
  const fileChooser = page.getByText('Open file…');
  await openPreview(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(fileChooser).toBeHidden();

  await getButton(page, 'Backup').click();

  await expect(fileChooser).toBeVisible();
});

test.describe('parameters', () => {
  test('locale sets the device language', async ({ page }) => {
    await openPreview(page, { locale: 'de-DE' });

    await expect(page.getByRole('tab', { name: 'Ideen' })).toBeVisible();
  });

  test('reads=fail shows the read error', async ({ page }) => {
    await openPreview(page, { reads: 'fail' });

    await expect(page.getByText('Could not load this')).toBeVisible();
  });

  test('writes=fail shows the save error', async ({ page }) => {
    await openPreview(page, { writes: 'fail' });

    await saveNote(page, 'Call roofer');

    await expect(page.getByText('Could not save. Try again.')).toBeVisible();
  });

  test('open=fail lasts until it is removed', async ({ page }) => {
    await openPreview(page, { open: 'fail' });
    await page.getByText('Could not open your data').waitFor();

    await setPreviewParameters(page, {});
    await getButton(page, 'Retry').click();

    await expect(page.getByText('No ideas yet')).toBeVisible();
  });

  test('share=none reports that no app can share', async ({ page }) => {
    await openPreview(page, { seed: 'demo', share: 'none' });
    await getButton(page, /Night train to Vienna/).click();

    await getButton(page, 'Share').click();

    await expect(page.getByText('No app available to share')).toBeVisible();
  });

  test('fontScale scales text', async ({ page }) => {
    await openPreview(page, { fontScale: '2' });

    await expect(page.getByText('Write it down or draw it')).toHaveCSS(
      'font-size',
      '32px',
    );
  });

  test('fontScale stops at maxFontSizeMultiplier', async ({ page }) => {
    await openPreview(page, { fontScale: '2' });

    await expect(page.getByText('Settings')).toHaveCSS('font-size', '14.4px');
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('shows the app at the width of a phone', async ({ page }) => {
    await page.goto('/');

    const tabBar = page.frameLocator('iframe').getByRole('tablist');

    await expect(tabBar).toHaveCSS('width', '390px');
  });

  test('loads the demo data', async ({ page }) => {
    await page.goto('/');

    await getButton(page, 'Load demo data').click();

    await expect(
      page.frameLocator('iframe').getByText('24 ideas'),
    ).toBeVisible();
  });

  test('resets to a fresh install', async ({ page }) => {
    const app = page.frameLocator('iframe');
    await page.goto('/?seed=demo');
    await app.getByText('24 ideas').waitFor();

    await getButton(page, 'Reset').click();

    await expect(app.getByText('No ideas yet')).toBeVisible();
  });
});
