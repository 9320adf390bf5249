import type { Page } from '@playwright/test';
import { expect, openPreview, readSharedText, test } from './support';

const CARD_NAME_PATTERN = /, (Note|Sketch), /;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getCards(page: Page) {
  return page.getByRole('button', { name: CARD_NAME_PATTERN });
}

/** Scrolls the list down by `distance`, and returns its new offset. */
function scrollList(page: Page, distance: number) {
  return getCards(page)
    .first()
    .evaluate((card, top) => {
      let element: Element = card;
      while (
        getComputedStyle(element).overflowY !== 'auto' &&
        element.parentElement
      ) {
        element = element.parentElement;
      }
      element.scrollBy({ top });
      return element.scrollTop;
    }, distance);
}

test('a note is typed without leaving the keyboard, shared, and kept across a reload', async ({
  page,
}) => {
  await openPreview(page);

  await getButton(page, 'New note').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Garden planner');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Three raised beds');
  await getButton(page, 'New category').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Home');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save').click();
  await getButton(page, 'Share').click();

  expect(await readSharedText(page)).toBe(
    'Garden planner\nCategory: Home\n\nThree raised beds',
  );
  await page.reload();
  await expect(
    getButton(page, 'Garden planner, Note, Home, Today'),
  ).toBeVisible();
});

test('the search field keeps the focus while the results change', async ({
  page,
}) => {
  await openPreview(page, { seed: 'demo' });
  const searchField = page.getByRole('searchbox', { name: 'Search ideas' });

  await searchField.pressSequentially('viennax');
  await expect(page.getByText('No matching ideas')).toBeVisible();
  await page.keyboard.press('Backspace');

  await expect(getCards(page)).toHaveText([/Night train to Vienna/]);
  await expect(searchField).toBeFocused();
});

test('the list loads further pages as it scrolls', async ({ page }) => {
  await openPreview(page, { seed: 'small' });

  // The first page ends near 6,000, and all 100 ideas end beyond 10,000.
  await expect.poll(() => scrollList(page, 4000)).toBeGreaterThan(10_000);
});

test('the scroll position survives a visit to a detail screen', async ({
  page,
}) => {
  await openPreview(page, { seed: 'demo' });
  await scrollList(page, 300);

  await getButton(page, /^Repair café/).click();
  await getButton(page, 'Back').click();

  expect(await scrollList(page, 0)).toBe(300);
});

test('a new idea is visible at the top of a list that was scrolled', async ({
  page,
}) => {
  await openPreview(page, { seed: 'demo' });
  await scrollList(page, 1000);

  await getButton(page, 'New idea').click();
  await getButton(page, /Write it down/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call roofer');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Call roofer/)).toBeInViewport({ ratio: 1 });
  expect(await scrollList(page, 0)).toBe(0);
});
