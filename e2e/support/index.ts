import { test as baseTest, expect, type Page } from '@playwright/test';
import type { ParameterName } from '../../dev/parameters';

export { expect };

export type PreviewParameters = Partial<Record<ParameterName, string>>;

// react-native-circular-progress causes this in development builds only.
const TOLERATED_ERROR_PATTERN = /transform-origin/;

/** Fails a test whose page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const text = message.text();
      if (message.type() === 'error' && !TOLERATED_ERROR_PATTERN.test(text)) {
        errors.push(text);
      }
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

function buildUrl(parameters: PreviewParameters) {
  const defaults = { today: '2026-03-11', frame: 'off' };
  return `/?${new URLSearchParams({ ...defaults, ...parameters })}`;
}

/** Opens the app without the phone frame, on 11 March 2026 by default. */
export async function openPreview(
  page: Page,
  parameters: PreviewParameters = {},
) {
  await page.goto(buildUrl(parameters));
  await page.locator('#root > *').waitFor({ state: 'attached' });
}

/** Replaces the parameters without a reload, to start or end a fault. */
export async function setPreviewParameters(
  page: Page,
  parameters: PreviewParameters,
) {
  await page.evaluate(
    url => history.replaceState(null, '', url),
    buildUrl(parameters),
  );
}

/** Presses the date button `name`, and confirms `date` (YYYY-MM-DD). */
export async function pickDate(
  page: Page,
  name: string | RegExp,
  date: string,
) {
  await page.getByRole('button', { name }).click();
  const picker = page.getByRole('dialog', { name: 'Date picker' });
  await picker.getByLabel('Date').fill(date);
  await picker.getByLabel('Date').press('Enter');
  await page.locator('dialog').waitFor({ state: 'detached' });
}

/** Returns the text in the open share sheet, and closes the sheet. */
export async function readSharedText(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const text = await sheet.locator('pre').textContent();
  await sheet.getByRole('button', { name: 'Close' }).click();
  return text;
}
