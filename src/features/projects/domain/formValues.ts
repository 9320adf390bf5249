import { object } from 'yup';
import type { DateRange } from '../../../shared/domain/calendarDate';
import {
  toEmailInput,
  type EmailInput,
} from '../../../shared/domain/emailAddresses';
import type {
  Idea,
  Milestone,
  Project,
  ProjectStatus,
  Task,
} from '../../../shared/domain/entities';
import {
  createMultilineTextSchema,
  createTitleSchema,
  dateRangeSchemaFields,
  emailInputSchema,
} from '../../../shared/domain/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';

/** The values that the project, milestone and task forms have in common. */
export interface ScheduledValues extends DateRange {
  title: string;
  emails: EmailInput;
}

export interface ProjectValues extends ScheduledValues {
  description: string;
  status: ProjectStatus;
}

export interface TaskValues extends ScheduledValues {
  notes: string;
  milestoneId: string | null;
  done: boolean;
}

export const milestoneSchema = object({
  title: createTitleSchema(MAX_TITLE_LENGTH),
  ...dateRangeSchemaFields,
  emails: emailInputSchema,
});

export const projectSchema = milestoneSchema.shape({
  description: createMultilineTextSchema(MAX_BODY_LENGTH),
});

export const taskSchema = milestoneSchema.shape({
  title: createTitleSchema(MAX_TASK_TITLE_LENGTH),
  notes: createMultilineTextSchema(MAX_TASK_NOTES_LENGTH),
});

export function toScheduledValues(
  record: Project | Milestone | Task | null,
): ScheduledValues {
  return {
    title: record?.title ?? '',
    startDate: record?.startDate ?? null,
    dueDate: record?.dueDate ?? null,
    emails: toEmailInput(record?.responsibleEmails),
  };
}

export function toScheduledFields(values: ScheduledValues) {
  return {
    title: values.title,
    startDate: values.startDate,
    dueDate: values.dueDate,
    responsibleEmails: values.emails.addresses,
  };
}

export function toProjectValues(project: Project | null): ProjectValues {
  return {
    ...toScheduledValues(project),
    description: project?.description ?? '',
    status: project?.status ?? 'active',
  };
}

export function toConversionValues(idea: Idea): ProjectValues {
  return {
    ...toProjectValues(null),
    title: idea.title,
    description: idea.kind === 'note' ? idea.body : '',
    emails: toEmailInput(idea.responsibleEmails),
  };
}

export function toTaskValues(task: Task | null): TaskValues {
  return {
    ...toScheduledValues(task),
    notes: task?.notes ?? '',
    milestoneId: task?.milestoneId ?? null,
    done: task?.done ?? false,
  };
}
