import { advanceTime, pressButton, pressByRole, selectOption } from '..';
import {
  getInputValue,
  openConversionForm,
  openMilestoneForm,
  openNewIdea,
  openNoteEditor,
  openTaskForm,
} from '../faults/formScenarios';
import {
  milestone,
  note,
  openCategories,
  openProject,
  openProjectAction,
  openRecord,
  task,
} from '../faults/sampleRecords';
import {
  DRAFT_TIMEOUT_MS,
  queryDraftPrompt,
  renderAfterKill,
} from './draftTestSupport';

type Action = () => Promise<void>;

/** Leaves the draft "Order tiles", postpones it, runs `changeData` and launches again. */
async function renderWithOutdatedDraft(
  openForm: Action,
  changeData: Action,
  label = 'Title',
) {
  const app = await renderAfterKill(openForm, { label });
  await pressButton('Decide later');
  await changeData();
  await app.relaunchApp();
  return app;
}

async function continueAndSave() {
  await pressButton('Continue draft');
  await pressButton('Save');
}

async function deleteNote() {
  await openRecord(note);
  await pressButton('Delete');
  await pressButton('Delete idea');
}

async function deleteCategory() {
  await openCategories();
  await pressButton('Delete Home');
  await pressButton('Delete category');
}

async function deleteMilestone(answer: string) {
  await openMilestoneForm();
  await pressButton('Delete milestone');
  await pressButton(answer);
}

async function deleteProject() {
  await openProject();
  await pressButton('More actions');
  await pressButton('Delete project');
  await pressButton('Delete project');
}

describe('a draft whose record was deleted', () => {
  it('creates the note again, with all its fields', async () => {
    const { repository } = await renderWithOutdatedDraft(
      openNoteEditor,
      deleteNote,
    );

    await continueAndSave();

    expect(await repository.ideas.count()).toBe(2);
    expect(await repository.ideas.findById(note.id)).toMatchObject({
      title: 'Order tiles',
      body: note.body,
      categoryId: note.categoryId,
    });
  });

  it('creates the category again', async () => {
    const app = await renderWithOutdatedDraft(
      async () => {
        await openCategories();
        await openRecord({ title: 'Home' });
      },
      deleteCategory,
      'Name',
    );

    await continueAndSave();

    expect(await app.listStoredTitles('categories')).toEqual(['Order tiles']);
  });

  it('creates the project again', async () => {
    const app = await renderWithOutdatedDraft(async () => {
      await openProject();
      await pressButton('Edit');
    }, deleteProject);

    await continueAndSave();

    expect(await app.listStoredTitles('projects')).toEqual(['Order tiles']);
  });

  it('creates the task again, without its deleted milestone', async () => {
    const { repository } = await renderWithOutdatedDraft(openTaskForm, () =>
      deleteMilestone('Delete milestone and 2 tasks'),
    );

    await continueAndSave();

    expect(await repository.tasks.listAll()).toMatchObject([
      { id: task.id, title: 'Order tiles', milestoneId: null },
    ]);
  });
});

describe('a draft that refers to a deleted record', () => {
  it('saves a note as Uncategorised', async () => {
    const { repository } = await renderWithOutdatedDraft(async () => {
      await openNewIdea('Note');
      await selectOption('Category', 'Home');
    }, deleteCategory);

    await continueAndSave();

    expect(await repository.ideas.listAll()).toContainEqual(
      expect.objectContaining({ title: 'Order tiles', categoryId: null }),
    );
  });

  it('saves a task without a milestone', async () => {
    const { repository } = await renderWithOutdatedDraft(
      async () => {
        await openProject();
        await pressButton('New task');
        await selectOption('Milestone', milestone.title);
      },
      () => deleteMilestone('Delete milestone, keep tasks'),
    );

    await continueAndSave();

    expect(await repository.tasks.listAll()).toContainEqual(
      expect.objectContaining({ title: 'Order tiles', milestoneId: null }),
    );
  });

  it('saves a conversion as a standalone project', async () => {
    const { repository } = await renderWithOutdatedDraft(
      openConversionForm,
      deleteNote,
    );

    await continueAndSave();

    expect(await repository.projects.listAll()).toContainEqual(
      expect.objectContaining({
        title: 'Order tiles',
        description: note.body,
        ideaId: null,
      }),
    );
  });

  it('is deleted with the project of its task', async () => {
    const app = await renderWithOutdatedDraft(openTaskForm, deleteProject);

    expect(queryDraftPrompt()).not.toBeOnTheScreen();
    expect(await app.listDraftTitles()).toEqual([]);
  });
});

describe('a draft that is older than its record', () => {
  it('does not convert an idea a second time', async () => {
    const { repository } = await renderWithOutdatedDraft(
      openConversionForm,
      async () => {
        await openConversionForm();
        await pressButton('Convert');
      },
    );

    await continueAndSave();

    const projects = await repository.projects.listAll();
    expect(projects.filter(({ ideaId }) => ideaId === note.id)).toMatchObject([
      { title: note.title },
    ]);
  });

  it('keeps later changes to the fields that it did not edit', async () => {
    const { repository } = await renderWithOutdatedDraft(
      openTaskForm,
      async () => {
        await openProject();
        await openProjectAction('Shift dates');
        await pressButton('Shift 1 week later');
        await pressByRole('checkbox', task.title);
      },
    );

    await continueAndSave();

    expect(await repository.tasks.findById(task.id)).toMatchObject({
      title: 'Order tiles',
      startDate: '2026-03-18',
      done: true,
    });
  });
});

it('keeps a change to a field that is not on screen across two kills', async () => {
  const app = await renderAfterKill(
    async () => {
      await openNewIdea('Sketch');
      await pressButton('Details');
    },
    { label: 'Add email address', text: 'ana@exa' },
  );
  await pressButton('Continue draft');
  await advanceTime(DRAFT_TIMEOUT_MS);
  await app.relaunchApp();

  await pressButton('Continue draft');
  await pressButton('Details');

  expect(getInputValue('Add email address')).toBe('ana@exa');
});
