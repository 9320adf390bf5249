import type { Locator } from '@playwright/test';
import { expect, openPreview, test } from '../support';

/** Lists the words of `label` that are cut off or broken across lines. */
function findUnreadableWords(label: Locator) {
  return label.evaluate(element => {
    const bounds = element.getBoundingClientRect();
    const [textNode] = Array.from(element.childNodes);
    const words = Array.from(element.textContent.matchAll(/\S+/g));
    return words.flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const [box, ...wrappedBoxes] = Array.from(range.getClientRects());
      const isInside =
        box.right <= bounds.right + 1 && box.bottom <= bounds.bottom + 1;
      return isInside && wrappedBoxes.length === 0 ? [] : [word];
    });
  });
}

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openPreview(page, { seed: 'demo', locale: 'de-DE', fontScale: '2' });
  await page.getByRole('button', { name: /^Greenhouse front/ }).click();
});

test('the button "In Projekt umwandeln" is readable at 320 pt and 200%', async ({
  page,
}) => {
  const label = page.getByText('In Projekt umwandeln');

  await expect(label).toHaveCSS('font-size', '32px');
  await expect(label).toBeInViewport({ ratio: 1 });
  expect(await findUnreadableWords(label)).toEqual([]);
});

test('the heading "In Projekt umwandeln" is readable at 320 pt and 200%', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'In Projekt umwandeln' }).click();
  const heading = page.getByRole('heading', { name: 'In Projekt umwandeln' });

  await expect(heading).toBeInViewport({ ratio: 1 });
  expect(await findUnreadableWords(heading)).toEqual([]);
});
