import { boolean, mixed, object, string } from 'yup';
import {
  IDEA_KINDS,
  IDEA_STATUSES,
  PROJECT_STATUSES,
  type IdeaContent,
  type Project,
  type Task,
} from '../../../shared/domain/entities';
import {
  createMultilineTextSchema,
  createTitleSchema,
  dateRangeSchemaFields,
} from '../../../shared/domain/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import {
  isColor,
  isEmailList,
  isId,
  isInstant,
  isInteger,
  isSketch,
  stripUnknownSketchKeys,
  toTimestamp,
} from './valueRules';

const idSchema = mixed(isId).defined();
const timestampSchema = mixed(isInstant)
  .defined()
  .transform((value: unknown) =>
    isInstant(value) ? toTimestamp(value) : value,
  );
const titleSchema = createTitleSchema(MAX_TITLE_LENGTH);
const bodySchema = createMultilineTextSchema(MAX_BODY_LENGTH);

const ideaContentFields = {
  title: titleSchema,
  kind: string().oneOf(IDEA_KINDS).defined(),
  body: bodySchema,
  sketch: mixed(isSketch)
    .nullable()
    .defined()
    .transform((value: unknown) =>
      isSketch(value) ? stripUnknownSketchKeys(value) : value,
    )
    .test(
      'matchesKind',
      (sketch, { parent }) =>
        (sketch !== null) === ((parent as IdeaContent).kind === 'sketch'),
    ),
};

const editableRecordFields = {
  id: idSchema,
  responsibleEmails: mixed(isEmailList).defined(),
  updatedAt: timestampSchema,
};

const planItemFields = {
  ...editableRecordFields,
  ...dateRangeSchemaFields,
  projectId: idSchema,
  position: mixed(isInteger).defined(),
};

export const categorySchema = object({
  id: idSchema,
  name: createTitleSchema(MAX_CATEGORY_NAME_LENGTH),
  color: mixed(isColor).defined(),
  createdAt: timestampSchema,
});

export const ideaSchema = object({
  ...editableRecordFields,
  ...ideaContentFields,
  categoryId: idSchema.nullable(),
  status: string().oneOf(IDEA_STATUSES).defined(),
  createdAt: timestampSchema,
});

export const projectSchema = object({
  ...editableRecordFields,
  ...dateRangeSchemaFields,
  title: titleSchema,
  description: bodySchema,
  ideaId: idSchema.nullable(),
  originSnapshot: object(ideaContentFields)
    .default(undefined)
    .nullable()
    .defined()
    .test(
      'presentWhenLinked',
      (snapshot, { parent }) =>
        snapshot !== null || (parent as Project).ideaId === null,
    ),
  status: string().oneOf(PROJECT_STATUSES).defined(),
  createdAt: timestampSchema,
});

export const milestoneSchema = object({
  ...planItemFields,
  title: titleSchema,
});

export const taskSchema = object({
  ...planItemFields,
  milestoneId: idSchema.nullable(),
  title: createTitleSchema(MAX_TASK_TITLE_LENGTH),
  notes: createMultilineTextSchema(MAX_TASK_NOTES_LENGTH),
  done: boolean().defined(),
  doneAt: timestampSchema
    .nullable()
    .test(
      'matchesDone',
      (doneAt, { parent }) => (doneAt !== null) === (parent as Task).done,
    ),
});
