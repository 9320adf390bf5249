import { screen } from '@testing-library/react-native';
import { dragPointer, rotatePhone } from '../sketchActions';
import { pressButton, pressByRole } from '../userActions';
import {
  category,
  milestone,
  note,
  openCategories,
  openProject,
  openRecord,
  task,
} from './sampleRecords';

export interface FormScenario {
  name: string;
  /** The table that receives the form's record. */
  tableName: string;
  isNewRecord: boolean;
  /** Navigates from the first tab to the form, over `SAMPLE_RECORDS`. */
  openForm: () => Promise<void>;
  inputLabel: string;
  saveLabel: string;
}

const NEW_RECORD = {
  isNewRecord: true,
  inputLabel: 'Title',
  saveLabel: 'Save',
};
const STORED_RECORD = { ...NEW_RECORD, isNewRecord: false };

export function getInputValue(label: string) {
  return screen.getByLabelText(label).props.value;
}

export async function openNewIdea(kind: 'Note' | 'Sketch') {
  await pressButton('New idea');
  await pressButton(kind === 'Note' ? /Write it down/ : /Draw it by hand/);
}

export async function openNoteEditor() {
  await openRecord(note);
  await pressButton('Edit');
}

export async function openConversionForm() {
  await openRecord(note);
  await pressButton('Convert to project');
}

export async function openTaskForm() {
  await openProject();
  await openRecord(task);
}

export async function openMilestoneForm() {
  await openProject();
  await openRecord(milestone);
}

export const NEW_RECORD_FORMS: FormScenario[] = [
  {
    ...NEW_RECORD,
    name: 'a new note',
    tableName: 'ideas',
    openForm: () => openNewIdea('Note'),
  },
  {
    ...NEW_RECORD,
    name: 'a new sketch',
    tableName: 'ideas',
    async openForm() {
      await openNewIdea('Sketch');
      await rotatePhone('portrait');
      await dragPointer('pen', [
        [50, 50],
        [200, 200],
      ]);
    },
  },
  {
    ...NEW_RECORD,
    name: 'a new category',
    tableName: 'categories',
    inputLabel: 'Name',
    async openForm() {
      await openCategories();
      await pressButton('New category');
    },
  },
  {
    ...NEW_RECORD,
    name: 'a new project',
    tableName: 'projects',
    async openForm() {
      await pressByRole('tab', 'Projects');
      await pressButton('New project');
    },
  },
  {
    ...NEW_RECORD,
    name: 'a conversion',
    tableName: 'projects',
    saveLabel: 'Convert',
    openForm: openConversionForm,
  },
  {
    ...NEW_RECORD,
    name: 'a new milestone',
    tableName: 'milestones',
    async openForm() {
      await openProject();
      await pressButton('Add milestone');
    },
  },
  {
    ...NEW_RECORD,
    name: 'a new task',
    tableName: 'tasks',
    async openForm() {
      await openProject();
      await pressButton('New task');
    },
  },
];

export const STORED_RECORD_FORMS: FormScenario[] = [
  {
    ...STORED_RECORD,
    name: 'a stored note',
    tableName: 'ideas',
    openForm: openNoteEditor,
  },
  {
    ...STORED_RECORD,
    name: 'a stored category',
    tableName: 'categories',
    inputLabel: 'Name',
    async openForm() {
      await openCategories();
      await openRecord({ title: category.name });
    },
  },
  {
    ...STORED_RECORD,
    name: 'a stored project',
    tableName: 'projects',
    async openForm() {
      await openProject();
      await pressButton('Edit');
    },
  },
  {
    ...STORED_RECORD,
    name: 'a stored milestone',
    tableName: 'milestones',
    openForm: openMilestoneForm,
  },
  {
    ...STORED_RECORD,
    name: 'a stored task',
    tableName: 'tasks',
    openForm: openTaskForm,
  },
];

export const ALL_FORMS = [...NEW_RECORD_FORMS, ...STORED_RECORD_FORMS];
