import { MAX_TASK_TITLE_LENGTH } from '../../../src/shared/domain/limits';
import type { Flow } from '../flow';
import { openProject, pressListRow, selectMenuAction } from './navigation';

export const PLANNING_FLOWS: Flow[] = [
  {
    name: 'quick add',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, fill, getControl, dismissToast, checkState } = driver;
      const inputLabel = t('planning.quickAdd.input');
      await openProject(driver, 'Garden planner');
      await pressListRow(
        driver,
        t('planning.quickAdd.openInSection', { title: 'Prepare' }),
      );
      await checkState('input', getControl(inputLabel, 'textbox'));

      await fill(inputLabel, '- Hire a digger\n- Buy a hose');
      await checkState(
        'pasted-toast',
        t('planning.quickAdd.added', { count: 2 }),
      );
      await dismissToast();

      await fill(inputLabel, 'Long title '.repeat(20));
      await checkState(
        'too-long',
        t('planning.quickAdd.tooLong', { maxLength: MAX_TASK_TITLE_LENGTH }),
      );

      await driver.press(t('common.back'));
      await checkState('discard-sheet', t('forms.discard.title'));
    },
  },
  {
    name: 'shift dates',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, fill, getControl, setFault, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await selectMenuAction(driver, t('planning.shift.title'));
      await checkState('sheet', t('planning.shift.preview'));

      await fill(t('planning.shift.amount'), '0');
      await checkState('invalid', driver.page.getByRole('alert'));

      const duration = t('planning.shift.weekCount', { count: 2 });
      const confirmLabel = t('planning.shift.confirmLater', { duration });
      await fill(t('planning.shift.amount'), '2');
      await press(t('planning.shift.weeks'), 'radio');
      await setFault({ writes: 'fail' });
      await press(confirmLabel);
      await checkState('failed-save', t('common.saveError'));

      await setFault();
      await press(confirmLabel);
      await checkState('toast', getControl(t('common.undo')));
    },
  },
  {
    name: 'next steps and reorder',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, pressText, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await selectMenuAction(driver, t('planning.nextSteps.title'));
      await checkState('people-sheet', t('planning.nextSteps.hint'));
      await driver.closeSheet();

      await selectMenuAction(driver, t('planning.reorder.title'));
      await checkState('tasks', t('planning.reorder.hint'));

      await pressText('Draw the layout');
      await checkState('move-sheet', t('planning.reorder.toTop'));
      await driver.closeSheet();

      await press(t('planning.reorder.milestones'), 'radio');
      await checkState('milestones', 'Build beds');
    },
  },
  {
    name: 'empty plan',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, fill, checkState } = driver;
      await press(t('app.tabs.projects'), 'tab');
      await pressListRow(driver, 'Summer fair');
      await selectMenuAction(driver, t('planning.nextSteps.title'));
      await checkState('next-steps-sheet', t('planning.nextSteps.nobody'));
      await press(t('common.done'));

      await selectMenuAction(driver, t('planning.shift.title'));
      await checkState('shift-sheet', t('planning.shift.noDates'));
      await driver.closeSheet();

      await selectMenuAction(driver, t('planning.reorder.title'));
      await checkState('reorder', t('planning.reorder.emptyTitle'));
      await press(t('common.back'));

      await press(t('projects.detail.gantt'));
      await checkState('gantt', t('gantt.noItems.message'));

      await press(t('gantt.noItems.addTask'));
      await fill(t('forms.title'), 'Book the marquee');
      await press(t('common.save'));
      await checkState('gantt-without-dates', t('gantt.noDates.title'));
    },
  },
];
