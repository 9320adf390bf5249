import { LONGEST_TEXTS } from '../../../dev/seeds/limitsOutline';
import { MAX_EMAIL_COUNT } from '../../../src/shared/domain/limits';
import type { Flow } from '../flow';
import { openProject, pressListRow, selectMenuAction } from './navigation';

export const LIMIT_FLOWS: Flow[] = [
  {
    name: 'longest note',
    parameters: { seed: 'limits' },
    async run({ t, press, fill, checkState }) {
      await checkState('list', LONGEST_TEXTS.note);

      await press(LONGEST_TEXTS.note);
      await checkState('detail', t('ideas.detail.openProject'));

      await checkState('detail-addresses', 'plumber@example.org');

      await press(t('common.edit'));
      await checkState('editor', t('ideas.editor.editNote'));

      await fill(t('forms.emails.input'), 'eleventh@example.org');
      await press(t('common.save'));
      await checkState(
        'editor-addresses',
        t('forms.errors.emailLimit', { maxCount: MAX_EMAIL_COUNT }),
      );
    },
  },
  {
    name: 'longest sketch',
    parameters: { seed: 'limits' },
    async run(driver) {
      const { t, press, checkState } = driver;
      await pressListRow(driver, LONGEST_TEXTS.almostFullSketch);
      await press(t('common.edit'));
      await checkState('almost-full', t('sketch.capacity.almostFull'));
      await press(t('common.back'));
      await press(t('common.back'));

      await pressListRow(driver, LONGEST_TEXTS.fullSketch);
      await press(t('common.edit'));
      await checkState('full', t('sketch.capacity.full'));

      await press(t('sketch.details'));
      await checkState('details-sheet', t('common.responsible'));
    },
  },
  {
    name: 'longest category',
    parameters: { seed: 'limits' },
    async run({ t, press, closeSheet, checkState }) {
      const name = LONGEST_TEXTS.category;
      await press(t('ideas.filter.manageLabel'));
      await checkState('list', t('categories.title'));

      await press(name);
      await checkState('form-sheet', t('categories.form.editTitle'));
      await closeSheet();

      await press(t('categories.delete.label', { name }));
      await checkState('delete-sheet', t('categories.delete.confirm'));
    },
  },
  {
    name: 'longest project',
    parameters: { seed: 'limits' },
    async run(driver) {
      const { t, press, getControl, closeSheet, checkState } = driver;
      await press(t('app.tabs.projects'), 'tab');
      await checkState('list', t('projects.list.nextUp'));

      await press(LONGEST_TEXTS.project);
      await checkState('detail', getControl(t('common.edit')));

      await press(t('common.edit'));
      await checkState('form', t('projects.form.edit'));
      await press(t('common.back'));

      await selectMenuAction(driver, t('planning.nextSteps.title'));
      await checkState('next-steps-sheet', t('planning.nextSteps.hint'));
      await closeSheet();

      await selectMenuAction(driver, t('planning.reorder.title'));
      await checkState('reorder', t('planning.reorder.hint'));
      await press(t('common.back'));

      await press(t('projects.detail.gantt'));
      await checkState('gantt', getControl(LONGEST_TEXTS.task));
    },
  },
  {
    name: 'longest task',
    parameters: { seed: 'limits' },
    async run(driver) {
      const { t, press, checkState } = driver;
      await openProject(driver, LONGEST_TEXTS.project);
      await pressListRow(driver, LONGEST_TEXTS.task);
      await checkState('form', t('common.plan.outsideProject'));
      await press(t('common.back'));

      await checkState('row', LONGEST_TEXTS.task);

      await press(LONGEST_TEXTS.task);
      await press(t('projects.task.delete'));
      await checkState('deleted-toast', t('common.undo'));
    },
  },
];
