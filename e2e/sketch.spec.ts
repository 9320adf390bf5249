import type { Page } from '@playwright/test';
import { expect, openPreview, test } from './support';

type Point = [x: number, y: number];

function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^Canvas/ });
}

function getStrokePath(page: Page, color: string) {
  return page
    .getByTestId('finished-strokes')
    .locator(`path[stroke="${color}"]`);
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function movePointer(page: Page, [x, y]: Point) {
  const box = await getCanvas(page).boundingBox();
  await page.mouse.move((box?.x ?? 0) + x, (box?.y ?? 0) + y, { steps: 8 });
}

async function startDrag(page: Page, start: Point, end: Point) {
  await movePointer(page, start);
  await page.mouse.down();
  await movePointer(page, end);
}

async function dragPointer(page: Page, start: Point, end: Point) {
  await startDrag(page, start, end);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'New sketch');
  await getCanvas(page).hover();
});

test('draws, erases, undoes, saves and reopens a sketch', async ({ page }) => {
  const blackPath = getStrokePath(page, '#0F172A');
  const redPath = getStrokePath(page, '#DC2626');
  await dragPointer(page, [50, 50], [50, 150]);
  await selectOption(page, 'Red');
  await dragPointer(page, [200, 200], [300, 200]);
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas, 2 strokes');

  await selectOption(page, 'Eraser');
  await dragPointer(page, [10, 100], [100, 100]);
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas, 1 stroke');
  await expect(blackPath).toHaveCount(0);

  await pressButton(page, 'Undo');
  await page.getByRole('textbox', { name: 'Title' }).fill('Greenhouse');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('img', { name: 'Sketch: Greenhouse' }),
  ).toBeVisible();

  await page.reload();
  await pressButton(page, /^Greenhouse/);
  await pressButton(page, 'Edit');
  await expect(blackPath).toHaveAttribute('d', /^M50 50L50 150/);
  await expect(redPath).toHaveAttribute('d', /^M200 200L300 200/);
});

test('shows the stroke under the pointer before it is finished', async ({
  page,
}) => {
  const activePath = getCanvas(page).locator('svg').last().locator('path');

  await startDrag(page, [50, 50], [130, 50]);

  await expect(activePath).toHaveAttribute('d', /^M50 50L.*L130 50/);
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas, 0 strokes');

  await page.mouse.up();

  await expect(activePath).toHaveAttribute('d', 'M0 0');
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas, 1 stroke');
});

test('adds no point at a second finger', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const top = (await getCanvas(page).boundingBox())?.y ?? 0;
  const sendTouches = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ id, x, y: top + y })),
    });

  await sendTouches('touchStart', [[50, 50]]);
  await sendTouches('touchMove', [[50, 150]]);
  await sendTouches('touchStart', [
    [50, 150],
    [300, 400],
  ]);
  await sendTouches('touchMove', [
    [50, 150],
    [320, 450],
  ]);
  await sendTouches('touchEnd', []);

  await expect(getStrokePath(page, '#0F172A')).toHaveAttribute(
    'd',
    'M50 50L50 150l0.01 0',
  );
});
