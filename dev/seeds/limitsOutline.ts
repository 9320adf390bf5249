import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../src/shared/domain/limits';
import type { Shape } from './handDrawing';
import type { SeedOutline } from './recordBuilder';

const FILLER_TEXT =
  ' for the Gemeinschaftsgartenbewässerungsanlage behind the old railway station, with everyone from the neighbourhood.';

/** Repeats the filler text after `prefix`, up to exactly `length` characters. */
function padText(prefix: string, length: number) {
  return `${prefix.padEnd(length - 1, FILLER_TEXT)}.`;
}

export const LONGEST_TEXTS = {
  category: padText('Topic', MAX_CATEGORY_NAME_LENGTH),
  note: padText('Note', MAX_TITLE_LENGTH),
  almostFullSketch: padText('Sketch', MAX_TITLE_LENGTH),
  fullSketch: padText('Full sketch', MAX_TITLE_LENGTH),
  project: padText('Project', MAX_TITLE_LENGTH),
  milestone: padText('Milestone', MAX_TITLE_LENGTH),
  task: padText('Task', MAX_TASK_TITLE_LENGTH),
};

const TEN_ADDRESSES = [
  'neighbourhood.association.treasurer@community-garden.example.org',
  ...['ana', 'tom', 'mia', 'office', 'plumber'].map(
    name => `${name}@example.org`,
  ),
  ...['electrician', 'volunteers', 'bookings', 'suppliers'].map(
    name => `${name}@community-garden.example.org`,
  ),
];

/** A line of this length is drawn with 25 points, so 200 lines fill a sketch. */
function traceHatching(lineCount: number): Shape[] {
  return Array.from({ length: lineCount }, (_, index) => {
    const y = 60 + 2 * index;
    return ['#2563EB', `54,${y} 336,${y}`, 2];
  });
}

const IDEA_FIELDS = {
  categoryName: LONGEST_TEXTS.category,
  emails: TEN_ADDRESSES,
};

/** Records with the longest texts, the most addresses and the most sketch points. */
export const LIMITS_OUTLINE: SeedOutline = {
  categoryColors: { [LONGEST_TEXTS.category]: '#14B8A6' },
  ideas: [
    {
      ...IDEA_FIELDS,
      title: LONGEST_TEXTS.almostFullSketch,
      content: traceHatching(184),
      ageInDays: 400,
    },
    {
      ...IDEA_FIELDS,
      title: LONGEST_TEXTS.fullSketch,
      content: traceHatching(200),
      ageInDays: 401,
    },
  ],
  projects: [
    {
      title: LONGEST_TEXTS.project,
      description: padText('Description', MAX_BODY_LENGTH),
      ageInDays: 0,
      days: [-100, 400],
      emails: TEN_ADDRESSES,
      origin: {
        ...IDEA_FIELDS,
        title: LONGEST_TEXTS.note,
        content: padText('Body', MAX_BODY_LENGTH),
        ageInDays: 0,
      },
      milestones: [
        {
          title: LONGEST_TEXTS.milestone,
          days: [-110, -1],
          emails: TEN_ADDRESSES,
          tasks: [
            {
              title: LONGEST_TEXTS.task,
              notes: padText('Notes', MAX_TASK_NOTES_LENGTH),
              days: [-105, -2],
              emails: TEN_ADDRESSES,
            },
          ],
        },
      ],
      tasks: [{ title: padText('Unscheduled task', MAX_TASK_TITLE_LENGTH) }],
    },
  ],
};
