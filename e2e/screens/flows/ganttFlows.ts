import { findBar, getCenter } from '../../support/gantt';
import type { Driver, Flow } from '../flow';
import { openProject } from './navigation';

/** Presses the bar of the row `title`, and keeps the pointer down. */
async function holdBar({ page, getControl }: Driver, title: string) {
  const center = await getCenter(await findBar(getControl(title)));
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  await page.getByTestId('gantt-due-handle').waitFor();
  return center;
}

export const GANTT_FLOWS: Flow[] = [
  {
    name: 'gantt',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { page, t, press, getControl, dismissToast, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await press(t('projects.detail.gantt'));
      await checkState('week', getControl('Order timber'));

      const center = await holdBar(driver, 'Order timber');
      await page.mouse.move(center.x + 40, center.y, { steps: 4 });
      await page.mouse.up();
      await checkState('moved-toast', t('common.undo'));
      await dismissToast();

      await press(t('gantt.zoom.day'), 'radio');
      await checkState('day', getControl('Order timber'));

      await press(t('gantt.zoom.month'), 'radio');
      await checkState('month', getControl('Order timber'));
    },
  },
];
