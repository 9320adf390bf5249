import type { Locator } from '@playwright/test';

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`Element is not visible: locator=${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns the bar that belongs to the label of a Gantt row. */
export async function findBar(rowLabel: Locator) {
  const labelTestId = (await rowLabel.getAttribute('data-testid')) ?? '';
  return rowLabel.page().getByTestId(labelTestId.replace('label', 'bar'));
}
