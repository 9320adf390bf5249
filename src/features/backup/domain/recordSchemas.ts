import {
  isCalendarDate,
  isDateRangeOrdered,
  type DateRange,
} from '../../../shared/domain/calendarDate';
import {
  IDEA_KINDS,
  IDEA_STATUSES,
  PROJECT_STATUSES,
  type Category,
  type Idea,
  type IdeaContent,
  type Milestone,
  type Project,
  type Task,
} from '../../../shared/domain/entities';
import {
  createMultilineTextSchema,
  createTitleSchema,
} from '../../../shared/domain/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import {
  acceptIf,
  acceptOneOf,
  acceptText,
  allowNull,
  parseRecord,
  requireThat,
  type RecordSchema,
} from './fieldParsers';
import {
  isColor,
  isEmailList,
  isId,
  isInteger,
  isJsonObject,
  isSketch,
  parseTimestamp,
  stripUnknownSketchKeys,
} from './valueRules';

const parseId = acceptIf(isId);
const parseDate = allowNull(acceptIf(isCalendarDate));
const parseTitle = acceptText(createTitleSchema(MAX_TITLE_LENGTH));
const parseBody = acceptText(createMultilineTextSchema(MAX_BODY_LENGTH));

function parseSketch(value: unknown) {
  return isSketch(value) ? stripUnknownSketchKeys(value) : undefined;
}

const ideaContentSchema: RecordSchema<IdeaContent> = {
  title: parseTitle,
  kind: acceptOneOf(IDEA_KINDS),
  body: parseBody,
  sketch: requireThat(
    allowNull(parseSketch),
    (sketch, { kind }) => (sketch !== null) === (kind === 'sketch'),
  ),
};

function parseOriginSnapshot(value: unknown) {
  return isJsonObject(value)
    ? parseRecord(ideaContentSchema, value, 'originSnapshot.')
    : undefined;
}

const dateRangeSchema: RecordSchema<DateRange> = {
  startDate: parseDate,
  dueDate: requireThat(parseDate, (dueDate, { startDate }) =>
    isDateRangeOrdered({ startDate, dueDate } as DateRange),
  ),
};

const editableRecordFields = {
  id: parseId,
  responsibleEmails: acceptIf(isEmailList),
  updatedAt: parseTimestamp,
};

export const categorySchema: RecordSchema<Category> = {
  id: parseId,
  name: acceptText(createTitleSchema(MAX_CATEGORY_NAME_LENGTH)),
  color: acceptIf(isColor),
  createdAt: parseTimestamp,
};

export const ideaSchema: RecordSchema<Idea> = {
  ...editableRecordFields,
  ...ideaContentSchema,
  categoryId: allowNull(parseId),
  status: acceptOneOf(IDEA_STATUSES),
  createdAt: parseTimestamp,
};

export const projectSchema: RecordSchema<Project> = {
  ...editableRecordFields,
  ...dateRangeSchema,
  title: parseTitle,
  description: parseBody,
  ideaId: allowNull(parseId),
  originSnapshot: requireThat(
    allowNull(parseOriginSnapshot),
    (snapshot, { ideaId }) => snapshot !== null || ideaId === null,
  ),
  status: acceptOneOf(PROJECT_STATUSES),
  createdAt: parseTimestamp,
};

export const milestoneSchema: RecordSchema<Milestone> = {
  ...editableRecordFields,
  ...dateRangeSchema,
  projectId: parseId,
  title: parseTitle,
  position: acceptIf(isInteger),
};

export const taskSchema: RecordSchema<Task> = {
  ...milestoneSchema,
  milestoneId: allowNull(parseId),
  title: acceptText(createTitleSchema(MAX_TASK_TITLE_LENGTH)),
  notes: acceptText(createMultilineTextSchema(MAX_TASK_NOTES_LENGTH)),
  done: acceptOneOf([true, false]),
  doneAt: requireThat(
    allowNull(parseTimestamp),
    (doneAt, { done }) => (doneAt !== null) === done,
  ),
};
