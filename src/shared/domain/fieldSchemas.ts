import { mixed, string } from 'yup';
import {
  isCalendarDate,
  isDateRangeOrdered,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import {
  commitPendingEmails,
  type EmailInput,
  type EmailProblem,
} from './emailAddresses';
import {
  countCodePoints,
  normalizeMultilineText,
  normalizeTitle,
} from './text';

/** Schemas report these codes as their messages, and the fields translate them. */
export type ValidationCode =
  'required' | 'tooLong' | 'dateOrder' | 'duplicateName' | EmailProblem;

function createTextSchema(
  maxLength: number,
  normalizeText: (text: string) => string,
) {
  return string()
    .defined()
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeText(value) : value,
    )
    .test(
      'maxLength',
      'tooLong' satisfies ValidationCode,
      text => countCodePoints(text) <= maxLength,
    );
}

export function createOptionalTitleSchema(maxLength: number) {
  return createTextSchema(maxLength, normalizeTitle);
}

export function createTitleSchema(maxLength: number) {
  return createOptionalTitleSchema(maxLength).required(
    'required' satisfies ValidationCode,
  );
}

export function createMultilineTextSchema(maxLength: number) {
  return createTextSchema(maxLength, normalizeMultilineText);
}

const calendarDateSchema = mixed<CalendarDate>(isCalendarDate)
  .nullable()
  .defined();

/** Spread into the object schema of anything with a start and a due date. */
export const dateRangeSchemaFields = {
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema.test(
    'dateOrder',
    'dateOrder' satisfies ValidationCode,
    (_dueDate, context) => isDateRangeOrdered(context.parent as DateRange),
  ),
};

/** Adds the valid pending addresses, and fails while any pending text remains. */
export const emailInputSchema = mixed<EmailInput>()
  .defined()
  .transform((input: EmailInput) => commitPendingEmails(input).value)
  .test('pendingText', (input, context) => {
    const { problem } = commitPendingEmails(input);
    return problem === null || context.createError({ message: problem });
  });
