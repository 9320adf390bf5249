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
function buildFormValues({ title, text, dates, addresses, flag }) {
  return {
    title,
    ...dates,
    emails: toEmailInput(addresses),
    description: text,
    notes: text,
    status: flag ? 'done' : 'active',
    done: flag,
  };
}

async function writeCategory({ context, input }, id) {
  // The form rejects a duplicate name before the use case runs.
  const namesake = await context.transaction.categories.findByName(
    input.categoryName,
  );
  if (namesake === null || namesake.id === id) {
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
    milestoneId: input.flag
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
function withRecord(collectionName, runAction) {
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
  editCategory: withRecord('categories', (step, { id }) =>
    writeCategory(step, id),
  ),
  deleteCategory: withRecord('categories', ({ context }, { id }) =>
    deleteCategory(context, id),
  ),

  createIdea: step => writeIdea(step, createId(), step.input.sketch),
  editIdea: withRecord('ideas', (step, { id, sketch }) =>
    writeIdea(step, id, sketch),
  ),
  changeIdeaCategory: withRecord(
    'ideas',
    ({ context, input, records }, { id }) =>
      changeIdeaCategory(context, {
        ideaId: id,
        categoryId: selectOptionalId(records.categories, input.secondIndex),
      }),
  ),
  convertIdea: withRecord('ideas', (step, { id }) =>
    writeProject(step, createId(), id),
  ),
  deleteIdea: withRecord('ideas', ({ context }, { id }) =>
    deleteIdea(context, id),
  ),

  createProject: step => writeProject(step, createId()),
  editProject: withRecord('projects', (step, { id }) => writeProject(step, id)),
  shiftPlan: withRecord('projects', shiftPlan),
  deleteProject: withRecord('projects', ({ context }, { id }) =>
    deleteProject(context, id),
  ),

  createMilestone: withRecord('projects', (step, { id }) =>
    writeMilestone(step, id, createId()),
  ),
  editMilestone: withRecord('milestones', (step, { id, projectId }) =>
    writeMilestone(step, projectId, id),
  ),
  moveMilestone: withRecord('milestones', ({ context, input }, record) =>
    moveMilestone(context, buildMove(record, input)),
  ),
  rescheduleMilestone: withRecord(
    'milestones',
    ({ context, input: { dates } }, record) =>
      rescheduleItem(context, { item: { kind: 'milestone', record }, dates }),
  ),
  deleteMilestone: withRecord('milestones', ({ context, input }, { id }) =>
    deleteMilestone(context, { milestoneId: id, shouldKeepTasks: input.flag }),
  ),

  createTask: withRecord('projects', (step, { id }) =>
    writeTask(step, id, createId()),
  ),
  addTasks: withRecord('projects', ({ context, input, records }, { id }) =>
    addTasks(context, {
      projectId: id,
      milestoneId: selectMilestoneId(records, id, input.secondIndex),
      titles: [input.title, 'Second task'],
    }),
  ),
  editTask: withRecord('tasks', (step, { id, projectId }) =>
    writeTask(step, projectId, id),
  ),
  setTaskDone: withRecord('tasks', ({ context, input }, { id }) =>
    setTaskDone(context, { id, done: input.flag }),
  ),
  moveTask: withRecord('tasks', ({ context, input }, record) =>
    moveTask(context, buildMove(record, input)),
  ),
  rescheduleTask: withRecord('tasks', ({ context, input: { dates } }, record) =>
    rescheduleItem(context, { item: { kind: 'task', record }, dates }),
  ),
  deleteTask: withRecord('tasks', ({ context }, { id }) =>
    deleteTask(context, id),
  ),

  undo: ({ context, undoableChange }) =>
    undoableChange &&
    writePlanChange(context, invertPlanChange(undoableChange)),
};
