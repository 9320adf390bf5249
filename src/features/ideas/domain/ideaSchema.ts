import { mixed, object, string, type AnyObjectSchema } from 'yup';
import type { EmailInput } from '../../../shared/domain/emailAddresses';
import type { Idea, IdeaKind } from '../../../shared/domain/entities';
import {
  createMultilineTextSchema,
  createOptionalTitleSchema,
  createTitleSchema,
  emailInputSchema,
  type ValidationCode,
} from '../../../shared/domain/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import type { Sketch } from '../../../shared/domain/sketch';

export interface IdeaValues extends Pick<
  Idea,
  'title' | 'body' | 'sketch' | 'categoryId'
> {
  emails: EmailInput;
}

const commonSchema = object({
  body: createMultilineTextSchema(MAX_BODY_LENGTH),
  categoryId: string().nullable().defined(),
  emails: emailInputSchema,
});

/** A note needs a title, and a sketch needs a stroke. */
export const IDEA_SCHEMAS: Record<IdeaKind, AnyObjectSchema> = {
  note: commonSchema.shape({ title: createTitleSchema(MAX_TITLE_LENGTH) }),
  sketch: commonSchema.shape({
    title: createOptionalTitleSchema(MAX_TITLE_LENGTH),
    sketch: mixed<Sketch>()
      .nullable()
      .test(
        'hasStroke',
        'required' satisfies ValidationCode,
        sketch => (sketch?.strokes.length ?? 0) > 0,
      ),
  }),
};
