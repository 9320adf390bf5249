import { expect, openPreview, test } from './support';

/** The longest delay between a change and its draft. */
const DRAFT_TIMEOUT_MS = 1000;

test('an unsaved note returns after a reload, and is saved once', async ({
  page,
}) => {
  await openPreview(page);
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await page.getByRole('button', { name: 'New note' }).click();
  await titleInput.fill('Order tiles');
  await page.waitForTimeout(DRAFT_TIMEOUT_MS);

  await page.reload();
  await page.getByRole('button', { name: 'Continue draft' }).click();
  await expect(titleInput).toHaveValue('Order tiles');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('heading', { name: 'Order tiles' }),
  ).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: /^Order tiles,/ })).toHaveCount(
    1,
  );
  await expect(page.getByRole('dialog')).toBeHidden();
});
