import { pickDate } from '../../support';
import type { Flow } from '../flow';
import { openProject, pressListRow } from './navigation';

export const PROJECT_FLOWS: Flow[] = [
  {
    name: 'projects list',
    parameters: { seed: 'demo' },
    async run({ t, press, getControl, checkState }) {
      await press(t('app.tabs.projects'), 'tab');
      await checkState('active', getControl('Garden planner'));

      await press(t('projects.status.done'), 'radio');
      await checkState('done', 'New portfolio site');

      await press(t('projects.status.archived'), 'radio');
      await press('Neighbourhood podcast');
      await checkState('detail-with-snapshot', t('projects.origin.deleted'));

      await press(t('projects.origin.deleted'));
      await checkState('snapshot', t('projects.origin.snapshotHint'));
    },
  },
  {
    name: 'projects empty',
    async run({ t, press, checkState }) {
      await press(t('app.tabs.projects'), 'tab');
      await checkState('active', t('projects.empty.allTitle'));

      await press(t('projects.status.done'), 'radio');
      await checkState('done', t('projects.empty.doneTitle'));

      await press(t('projects.status.archived'), 'radio');
      await checkState('archived', t('projects.empty.archivedTitle'));
    },
  },
  {
    name: 'project form',
    async run({ page, t, press, fill, setFault, checkState }) {
      await press(t('app.tabs.projects'), 'tab');
      await press(t('projects.new'));
      await checkState('new', t('projects.form.description'));

      await pickDate(page, `${t('forms.dates.startDate')},`, '2026-03-01');
      await pickDate(page, `${t('forms.dates.dueDate')},`, '2026-02-20');
      await press(t('common.save'));
      await checkState('invalid', t('forms.errors.titleRequired'));

      await fill(t('forms.title'), 'Move office');
      await press(t('forms.dates.clearDue'));
      await setFault({ writes: 'fail' });
      await press(t('common.save'));
      await checkState('failed-save', t('common.saveError'));

      await setFault();
      await press(t('common.save'));
      await checkState('detail-without-tasks', t('projects.detail.emptyTitle'));
    },
  },
  {
    name: 'project detail',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, pressText, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await checkState('plan', t('projects.detail.gantt'));

      await press(t('projects.detail.moreActions'));
      await checkState('menu-sheet', t('planning.shift.summary'));

      await pressText(t('projects.deletion.project'));
      await checkState('delete-sheet', t('common.cancel'));
      await press(t('common.cancel'));

      await press(t('common.back'));
      await pressListRow(driver, 'Shelves under the stairs');
      await checkState('sketch-origin', t('projects.detail.gantt'));
    },
  },
  {
    name: 'milestone form',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await press(t('projects.milestone.add'));
      await press(t('common.save'));
      await checkState('invalid', t('forms.errors.titleRequired'));
      await press(t('common.back'));

      await pressListRow(driver, 'Prepare');
      await checkState('edit', t('projects.milestone.edit'));

      const keepTasksLabel = t('projects.milestone.keepTasks', { count: 4 });
      await press(t('projects.milestone.delete'));
      await checkState('delete-sheet', keepTasksLabel);

      await press(keepTasksLabel);
      await checkState('deleted-toast', t('common.undo'));
    },
  },
  {
    name: 'task form',
    parameters: { seed: 'demo' },
    async run(driver) {
      const { t, press, fill, setFault, dismissToast, checkState } = driver;
      await openProject(driver, 'Garden planner');
      await press(t('projects.task.new'));
      await checkState('new', t('projects.task.notes'));

      await fill(t('forms.title'), 'Hire a digger');
      await press(t('common.save'));
      await checkState(
        'added-toast',
        t('projects.added', { title: 'Hire a digger' }),
      );
      await dismissToast();

      await pressListRow(driver, 'Order timber');
      await checkState('edit', t('common.plan.overdue'));

      await fill(t('forms.emails.input'), 'ana@');
      await press(t('common.save'));
      await checkState('invalid', t('forms.errors.emailInvalid'));

      await fill(t('forms.emails.input'), 'mia@example.org');
      await setFault({ writes: 'fail' });
      await press(t('common.save'));
      await checkState('failed-save', t('common.saveError'));
    },
  },
];
