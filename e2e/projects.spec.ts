import type { Page } from '@playwright/test';
import { expect, openPreview, pickDate, readSharedText, test } from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openGardenProject(page: Page) {
  await page.getByRole('tab', { name: 'Projects' }).click();
  await getButton(page, /^Garden planner.*Active/).click();
}

test('turns a note into a shared plan that survives a reload', async ({
  page,
}) => {
  await openPreview(page);
  await getButton(page, 'New note').click();
  await getTextbox(page, 'Title').fill('Garden planner');
  await getButton(page, 'Save').click();
  await getButton(page, 'Convert to project').click();
  await pickDate(page, /^Due date/, '2026-04-03');
  await getButton(page, 'Convert').click();

  await getButton(page, 'Add milestone').click();
  await getTextbox(page, 'Title').fill('Prepare');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add task to Prepare').click();
  await page.keyboard.type('Measure the plot\nOrder timber\n');
  await expect(page.getByText('0 of 2')).toBeVisible();
  await expect(getTextbox(page, 'Task title')).toBeFocused();
  await page.getByRole('checkbox', { name: 'Measure the plot' }).click();
  await expect(page.getByText('50%')).toBeVisible();
  // The form reads after the tick's transaction, so the reload cannot overtake it.
  await getButton(page, 'Measure the plot').click();
  await expect(page.getByRole('checkbox', { name: 'Done' })).toBeChecked();

  await page.reload();
  await openGardenProject(page);
  await getButton(page, 'Share').click();
  expect(await readSharedText(page)).toBe(
    'Garden planner\nDue 3 Apr 2026 · Active\n\nPrepare\n[x] Measure the plot\n[ ] Order timber',
  );
});

test('adds a pasted list and removes it on Undo', async ({ page }) => {
  await openPreview(page, { seed: 'demo' });
  await openGardenProject(page);
  await getButton(page, 'Add task to Prepare').click();

  await page.keyboard.insertText('- Hire a digger\n- 3.5 m of hose');
  const task = page.getByRole('checkbox', { name: '3.5 m of hose' });
  await expect(task).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(task).toBeHidden();
});

test('reorders a task by dragging its handle', async ({ page }) => {
  await openPreview(page, { seed: 'demo' });
  await openGardenProject(page);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Reorder/).click();
  const row = await getButton(page, 'Measure the plot, 1 of 4').evaluate(
    element => element.getBoundingClientRect().toJSON(),
  );
  const handleX = row.x + row.width - 24;
  const handleY = row.y + row.height / 2;

  await page.mouse.move(handleX, handleY);
  await page.mouse.down();
  await page.mouse.move(handleX, handleY + 2 * row.height, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, 'Measure the plot, 3 of 4')).toBeVisible();
});
