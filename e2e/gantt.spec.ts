import type { Locator, Page } from '@playwright/test';
import { expect, openPreview, test } from './support';
import { findBar, getCenter } from './support/gantt';

const DAY_WIDTH = 10;
const TASK_TITLE = 'Clear the lawn';
const ORIGINAL_DATES = /10 Mar 2026 – 13 Mar 2026/;

function getRow(page: Page, title = TASK_TITLE) {
  return page
    .getByTestId('gantt-viewport')
    .getByRole('button', { name: new RegExp(`^${title},`) });
}

async function pressDown(page: Page, locator: Locator) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  return (translationX: number) =>
    page.mouse.move(x + translationX, y, { steps: 8 });
}

async function longPressBar(page: Page) {
  const moveBy = await pressDown(page, await findBar(getRow(page)));
  await expect(page.getByTestId('gantt-due-handle')).toBeVisible();
  return moveBy;
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { seed: 'demo' });
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: /^Garden planner/ }).click();
  await page.getByRole('button', { name: 'Gantt' }).click();
  await expect(getRow(page)).toHaveAccessibleName(ORIGINAL_DATES);
});

test('moves a bar after a long press, and undoes the move', async ({
  page,
}) => {
  const moveBy = await longPressBar(page);
  await moveBy(3 * DAY_WIDTH);
  await expect(page.getByText('13 – 16 Mar · 4 days')).toBeVisible();
  await page.mouse.up();

  await expect(
    page.getByText('“Clear the lawn” moved to 13 – 16 Mar'),
  ).toBeVisible();
  await expect(getRow(page)).toHaveAccessibleName(/13 Mar 2026 – 16 Mar 2026/);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRow(page)).toHaveAccessibleName(ORIGINAL_DATES);
});

const RESIZE_CASES = [
  { end: 'start', dayOffset: -4, expectedDates: /6 Mar 2026 – 13 Mar 2026/ },
  { end: 'due', dayOffset: 5, expectedDates: /10 Mar 2026 – 18 Mar 2026/ },
];

for (const { end, dayOffset, expectedDates } of RESIZE_CASES) {
  test(`resizes a bar with its ${end} handle, and undoes the resize`, async ({
    page,
  }) => {
    await longPressBar(page);
    await page.mouse.up();

    const moveBy = await pressDown(
      page,
      page.getByTestId(`gantt-${end}-handle`),
    );
    await moveBy(dayOffset * DAY_WIDTH);
    await page.mouse.up();

    const undoButton = page.getByRole('button', { name: 'Undo' });
    await expect(undoButton).toBeVisible();
    await expect(getRow(page)).toHaveAccessibleName(expectedDates);

    await undoButton.click();
    await expect(getRow(page)).toHaveAccessibleName(ORIGINAL_DATES);
  });
}

test('scrolls the dates, but not the labels, with the wheel', async ({
  page,
}) => {
  const bar = await findBar(getRow(page));
  const barCenter = await getCenter(bar);
  const labelCenter = await getCenter(getRow(page));

  await page.mouse.move(barCenter.x + 80, barCenter.y);
  await page.mouse.wheel(60, 0);

  await expect
    .poll(async () => (await getCenter(bar)).x)
    .toBeLessThan(barCenter.x - 30);
  expect(await getCenter(getRow(page))).toEqual(labelCenter);
});

test('opens the form with a tap on a bar', async ({ page }) => {
  const { x, y } = await getCenter(await findBar(getRow(page)));

  await page.mouse.click(x, y);

  await expect(page.getByLabel('Title')).toHaveValue(TASK_TITLE);
});
