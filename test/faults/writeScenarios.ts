import { screen } from '@testing-library/react-native';
import { FIXTURE_TEXT } from '../../src/features/backup/tests/backupTestSupport';
import {
  dragBar,
  getBarFrame,
} from '../../src/features/gantt/tests/ganttDriver';
import { typeAndWaitForDraft } from '../drafts/draftTestSupport';
import type { renderApp } from '../renderApp';
import {
  openFile,
  pressButton,
  pressByRole,
  submitText,
  typeText,
} from '../userActions';
import {
  ALL_FORMS,
  getInputValue,
  openMilestoneForm,
  openNewIdea,
  openTaskForm,
  type FormScenario,
} from './formScenarios';
import {
  convertedIdea,
  note,
  openCategories,
  openProject,
  openProjectAction,
  openRecord,
  task,
} from './sampleRecords';

type App = Awaited<ReturnType<typeof renderApp>>;

export interface WriteScenario {
  name: string;
  /** Navigates from the first tab, and fills in the form if there is one. */
  prepare: (app: App) => Promise<void>;
  /** Starts the write. It also serves as the retry. */
  submit: () => Promise<void>;
  /** Returns what a failed write must leave on screen. */
  readScreen: () => unknown;
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function listLabels(pattern: RegExp) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

const listTaskLabels = () =>
  listLabels(/^(Order timber|Measure the plot|Paint|Sand)/);

function toWriteScenario(form: FormScenario): WriteScenario {
  return {
    name: `saving ${form.name}`,
    async prepare() {
      await form.openForm();
      await typeText(form.inputLabel, 'Order tiles');
    },
    submit: () => pressButton(form.saveLabel),
    readScreen: () => getInputValue(form.inputLabel),
  };
}

function buildMilestoneDeletion(answer: string): WriteScenario {
  return {
    name: `“${answer}”`,
    prepare: openMilestoneForm,
    submit: () => pressButtons('Delete milestone', answer),
    readScreen: () => getInputValue('Title'),
  };
}

function buildUndo(name: string, prepare: () => Promise<void>): WriteScenario {
  return {
    name: `Undo of ${name}`,
    prepare,
    submit: () => pressButton('Undo'),
    readScreen: listTaskLabels,
  };
}

async function openShiftSheet() {
  await openProject();
  await openProjectAction('Shift dates');
  await pressButton('Increase amount');
}

async function openReorderScreen() {
  await openProject();
  await openProjectAction('Reorder');
}

const IDEA_SCENARIOS: WriteScenario[] = [
  {
    name: 'changing the category of an idea',
    prepare: () => openRecord(note),
    async submit() {
      await pressButton(/change category$/);
      await pressByRole('radio', 'Uncategorised');
    },
    readScreen: () => listLabels(/change category$/),
  },
  {
    name: 'deleting a converted idea',
    prepare: () => openRecord(convertedIdea),
    submit: () => pressButtons('Delete', 'Delete idea'),
    readScreen: () => screen.getAllByText(convertedIdea.title).length,
  },
  {
    name: 'deleting a category',
    prepare: openCategories,
    submit: () => pressButtons('Delete Home', 'Delete category'),
    readScreen: () => listLabels(/^Home,/),
  },
  {
    name: 'discarding a draft at launch',
    async prepare({ relaunchApp }) {
      await openNewIdea('Note');
      await typeAndWaitForDraft('Title', 'Order tiles');
      await relaunchApp();
    },
    submit: () => pressButton('Discard draft'),
    readScreen: () => screen.getAllByText('Order tiles').length,
  },
  {
    name: 'restoring a backup',
    prepare: ({ services }) => openFile(services, FIXTURE_TEXT),
    submit: () => pressButton('Restore'),
    readScreen: () => listLabels(/to add/),
  },
];

const PLAN_SCENARIOS: WriteScenario[] = [
  {
    name: 'deleting a project',
    prepare: openProject,
    submit: () =>
      pressButtons('More actions', 'Delete project', 'Delete project'),
    readScreen: listTaskLabels,
  },
  buildMilestoneDeletion('Delete milestone, keep tasks'),
  buildMilestoneDeletion('Delete milestone and 2 tasks'),
  {
    name: 'deleting a task',
    async prepare() {
      await openTaskForm();
      await typeText('Notes', 'Larch');
    },
    submit: () => pressButton('Delete task'),
    readScreen: () => getInputValue('Notes'),
  },
  {
    name: 'adding a task inline',
    async prepare() {
      await openProject();
      await pressButton('Add task to Prepare');
      await typeText('Task title', 'Order tiles');
    },
    submit: () => submitText('Task title'),
    readScreen: () => getInputValue('Task title'),
  },
  {
    name: 'ticking a task',
    prepare: openProject,
    submit: () => pressByRole('checkbox', task.title),
    readScreen: () =>
      screen.queryAllByRole('checkbox', { checked: true }).length,
  },
  {
    name: 'shifting dates',
    prepare: openShiftSheet,
    submit: () => pressButton('Shift 2 weeks later'),
    readScreen: () => screen.getAllByDisplayValue('2').length,
  },
  {
    name: 'moving a task',
    prepare: openReorderScreen,
    submit: () => pressButtons('Order timber, 1 of 2', 'Move down'),
    readScreen: () => listLabels(/\d of 2$/),
  },
  {
    name: 'moving a milestone',
    async prepare() {
      await openReorderScreen();
      await pressByRole('radio', 'Milestones');
    },
    submit: () => pressButtons('Prepare, 1 of 2', 'Move down'),
    readScreen: () => listLabels(/\d of 2$/),
  },
  {
    name: 'dragging a bar',
    async prepare() {
      await openProject();
      await pressButton('Gantt');
    },
    submit: () => dragBar(task, 30),
    readScreen: () => getBarFrame(task),
  },
];

const UNDO_SCENARIOS: WriteScenario[] = [
  buildUndo('a task deletion', async () => {
    await openTaskForm();
    await pressButton('Delete task');
  }),
  buildUndo('a milestone deletion', async () => {
    await openMilestoneForm();
    await pressButtons('Delete milestone', 'Delete milestone, keep tasks');
  }),
  buildUndo('a pasted list', async () => {
    await openProject();
    await pressButton('Add task to Prepare');
    await typeText('Task title', 'Sand\nPaint');
  }),
  buildUndo('a shift', async () => {
    await openShiftSheet();
    await pressButton('Shift 2 weeks later');
  }),
];

export const WRITE_SCENARIOS = [
  ...ALL_FORMS.map(toWriteScenario),
  ...IDEA_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...UNDO_SCENARIOS,
];
