import { deleteCategory } from '../../src/features/categories/application/deleteCategory';
import { saveCategory } from '../../src/features/categories/application/saveCategory';
import { rescheduleItem } from '../../src/features/gantt/application/rescheduleItem';
import { changeIdeaCategory } from '../../src/features/ideas/application/changeIdeaCategory';
import { deleteIdea } from '../../src/features/ideas/application/deleteIdea';
import { saveIdea } from '../../src/features/ideas/application/saveIdea';
import {
  deleteMilestone,
  moveMilestone,
  saveMilestone,
} from '../../src/features/projects/application/milestoneUseCases';
import {
  deleteProject,
  saveProject,
} from '../../src/features/projects/application/projectUseCases';
import { shiftSchedule } from '../../src/features/projects/application/shiftSchedule';
import {
  addTasks,
  deleteTask,
  moveTask,
  saveTask,
  setTaskDone,
} from '../../src/features/projects/application/taskUseCases';
import { calculateShift } from '../../src/features/projects/domain/shift';
import { createId } from '../../src/shared/domain/createId';
import { toEmailInput } from '../../src/shared/domain/emailAddresses';
import { invertPlanChange } from '../../src/shared/domain/planChange';
import { normalizeCategoryName } from '../../src/shared/domain/text';
import { writePlanChange } from '../../src/shared/query/writePlanChange';

function selectRow(rows, index) {
  return rows[index % rows.length];
}

function selectOptionalId(rows, index) {
  return selectRow([...rows, null], index)?.id ?? null;
}

function selectMilestoneId({ milestones }, projectId, index) {
  return selectOptionalId(
    milestones.filter(row => row.projectId === projectId),
    index,
  );
}

/** The values of the project, milestone and task forms together. */
function buildFormValues({ title, text, dates, addresses, isOptionSelected }) {
  return {
    title,
    ...dates,
    emails: toEmailInput(addresses),
    description: text,
    notes: text,
    status: isOptionSelected ? 'done' : 'active',
    done: isOptionSelected,
  };
}

async function writeCategory({ context, input, records }, id) {
  // The form rejects a duplicate name before the use case runs.
  const isDuplicateName = records.categories.some(
    category =>
      category.id !== id &&
      normalizeCategoryName(category.name) ===
        normalizeCategoryName(input.categoryName),
  );
  if (!isDuplicateName) {
    await saveCategory(context, {
      id,
      name: input.categoryName,
      color: '#3B82F6',
    });
  }
}

async function writeIdea({ context, input, records }, id, sketch) {
  await saveIdea(context, {
    id,
    title: input.title,
    kind: sketch ? 'sketch' : 'note',
    body: sketch ? '' : input.text,
    sketch,
    categoryId: selectOptionalId(records.categories, input.secondIndex),
    responsibleEmails: input.addresses,
  });
}

function writeProject({ context, input }, projectId, ideaId?) {
  return saveProject(context, {
    projectId,
    ideaId,
    values: buildFormValues(input),
  });
}

function writeMilestone({ context, input }, projectId, milestoneId) {
  return saveMilestone(context, {
    projectId,
    milestoneId,
    values: buildFormValues(input),
  });
}

function writeTask({ context, input, records }, projectId, taskId) {
  const milestoneId = selectMilestoneId(records, projectId, input.secondIndex);
  return saveTask(context, {
    projectId,
    taskId,
    values: { ...buildFormValues(input), milestoneId },
  });
}

function buildMove({ id, projectId }, { secondIndex }) {
  return { projectId, itemId: id, toIndex: secondIndex % 4 };
}

async function shiftPlan({ context, input, records }, { id: projectId }) {
  const shift = {
    milestoneId: input.isOptionSelected
      ? null
      : selectMilestoneId(records, projectId, input.secondIndex),
    dayCount: input.dayCount,
  };
  const plan = await context.transaction.projects.findPlan(projectId);
  // The sheet offers only a shift without a problem.
  return calculateShift(plan, shift).problem
    ? undefined
    : shiftSchedule(context, { projectId, ...shift });
}

/** Builds an action on one existing record. It does nothing in an empty collection. */
function buildActionOnRecord(collectionName, runAction) {
  return step => {
    const record = selectRow(step.records[collectionName], step.input.index);
    return record && runAction(step, record);
  };
}

/**
 * Everything that a user can write, through the app's use cases. An action that
 * changes a plan resolves with its PlanChange, and any other with undefined.
 */
export const ACTIONS = {
  createCategory: step => writeCategory(step, createId()),
  editCategory: buildActionOnRecord('categories', (step, { id }) =>
    writeCategory(step, id),
  ),
  deleteCategory: buildActionOnRecord('categories', ({ context }, { id }) =>
    deleteCategory(context, id),
  ),

  createIdea: step => writeIdea(step, createId(), step.input.sketch),
  editIdea: buildActionOnRecord('ideas', (step, { id, sketch }) =>
    writeIdea(step, id, sketch),
  ),
  changeIdeaCategory: buildActionOnRecord(
    'ideas',
    ({ context, input, records }, { id }) =>
      changeIdeaCategory(context, {
        ideaId: id,
        categoryId: selectOptionalId(records.categories, input.secondIndex),
      }),
  ),
  convertIdea: buildActionOnRecord('ideas', (step, { id }) =>
    writeProject(step, createId(), id),
  ),
  deleteIdea: buildActionOnRecord('ideas', ({ context }, { id }) =>
    deleteIdea(context, id),
  ),

  createProject: step => writeProject(step, createId()),
  editProject: buildActionOnRecord('projects', (step, { id }) =>
    writeProject(step, id),
  ),
  shiftPlan: buildActionOnRecord('projects', shiftPlan),
  deleteProject: buildActionOnRecord('projects', ({ context }, { id }) =>
    deleteProject(context, id),
  ),

  createMilestone: buildActionOnRecord('projects', (step, { id }) =>
    writeMilestone(step, id, createId()),
  ),
  editMilestone: buildActionOnRecord('milestones', (step, { id, projectId }) =>
    writeMilestone(step, projectId, id),
  ),
  moveMilestone: buildActionOnRecord(
    'milestones',
    ({ context, input }, record) =>
      moveMilestone(context, buildMove(record, input)),
  ),
  rescheduleMilestone: buildActionOnRecord(
    'milestones',
    ({ context, input: { dates } }, record) =>
      rescheduleItem(context, { item: { kind: 'milestone', record }, dates }),
  ),
  deleteMilestone: buildActionOnRecord(
    'milestones',
    ({ context, input }, { id }) =>
      deleteMilestone(context, {
        milestoneId: id,
        shouldKeepTasks: input.isOptionSelected,
      }),
  ),

  createTask: buildActionOnRecord('projects', (step, { id }) =>
    writeTask(step, id, createId()),
  ),
  addTasks: buildActionOnRecord(
    'projects',
    ({ context, input, records }, { id }) =>
      addTasks(context, {
        projectId: id,
        milestoneId: selectMilestoneId(records, id, input.secondIndex),
        titles: [input.title, 'Second task'],
      }),
  ),
  editTask: buildActionOnRecord('tasks', (step, { id, projectId }) =>
    writeTask(step, projectId, id),
  ),
  setTaskDone: buildActionOnRecord('tasks', ({ context, input }, { id }) =>
    setTaskDone(context, { id, done: input.isOptionSelected }),
  ),
  moveTask: buildActionOnRecord('tasks', ({ context, input }, record) =>
    moveTask(context, buildMove(record, input)),
  ),
  rescheduleTask: buildActionOnRecord(
    'tasks',
    ({ context, input: { dates } }, record) =>
      rescheduleItem(context, { item: { kind: 'task', record }, dates }),
  ),
  deleteTask: buildActionOnRecord('tasks', ({ context }, { id }) =>
    deleteTask(context, id),
  ),

  undo: ({ context, undoableChange }) =>
    undoableChange &&
    writePlanChange(context, invertPlanChange(undoableChange)),
};
