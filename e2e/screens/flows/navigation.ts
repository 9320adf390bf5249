import { expect } from '../../support';
import type { Driver } from '../flow';

export async function openProject({ t, press }: Driver, title: string) {
  await press(t('app.tabs.projects'), 'tab');
  await press(title);
}

export async function selectMenuAction(
  { t, press, pressText }: Driver,
  label: string,
) {
  await press(t('projects.detail.moreActions'));
  await pressText(label);
}

export async function openSettingsRow(
  { t, press, pressText }: Driver,
  label: string,
) {
  await press(t('app.tabs.settings'), 'tab');
  await pressText(label);
}

/** Scrolls a virtualised list until it has mounted the row, and presses it. */
export async function pressListRow(
  { page, getControl, press }: Driver,
  label: string,
) {
  await page.mouse.move(10, 300);
  await expect(async () => {
    if (!(await getControl(label).isVisible())) {
      await page.mouse.wheel(0, 200);
      throw new Error(`Row is not mounted: label=${label}`);
    }
  }).toPass({ intervals: [100] });
  await press(label);
}
