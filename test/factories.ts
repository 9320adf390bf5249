import type {
  Category,
  Idea,
  Milestone,
  Project,
  Task,
} from '../src/shared/domain/entities';
import type { Sketch } from '../src/shared/domain/sketch';

export { saveRecords } from '../dev/seeds/records';

/** Like `Partial<Entity>`, but a calendar date can be a plain string. */
type Overrides<Entity> = {
  [Key in keyof Entity]?: Key extends 'startDate' | 'dueDate'
    ? string | null
    : Entity[Key];
};

const TIMESTAMP = '2026-03-01T12:00:00.000Z';

let sequenceNumber = 0;

/** Returns a UUID that sorts after every earlier one. */
function createId() {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: createId(),
    name: 'Home',
    color: '#22C55E',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSketch(overrides: Partial<Sketch> = {}): Sketch {
  const points: [number, number][] = [
    [10, 10],
    [100, 100],
  ];
  return {
    width: 300,
    height: 400,
    strokes: [{ color: '#0F172A', width: 5, points }],
    ...overrides,
  };
}

/** Builds a note, or a sketch idea when `overrides` has a `sketch`. */
export function buildIdea(overrides: Partial<Idea> = {}): Idea {
  return {
    id: createId(),
    title: 'Garden planner',
    kind: overrides.sketch ? 'sketch' : 'note',
    body: '',
    sketch: null,
    categoryId: null,
    status: 'idea',
    responsibleEmails: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

function buildScheduledFields() {
  return {
    id: createId(),
    startDate: null,
    dueDate: null,
    responsibleEmails: [],
    updatedAt: TIMESTAMP,
  };
}

export function buildProject(overrides: Overrides<Project> = {}) {
  return {
    ...buildScheduledFields(),
    title: 'Move office',
    description: '',
    ideaId: null,
    originSnapshot: null,
    status: 'active',
    createdAt: TIMESTAMP,
    ...overrides,
  } as Project;
}

/** Builds an idea and the project that it was converted to. */
export function buildConvertedIdea(
  ideaOverrides: Partial<Idea> = {},
  projectOverrides: Overrides<Project> = {},
) {
  const idea = buildIdea({ status: 'converted', ...ideaOverrides });
  const { title, kind, body, sketch } = idea;
  const project = buildProject({
    title,
    ideaId: idea.id,
    originSnapshot: { title, kind, body, sketch },
    ...projectOverrides,
  });
  return { idea, project };
}

/** The default `position` follows the order of the calls. */
export function buildMilestone(
  overrides: Overrides<Milestone> & { projectId: string },
) {
  return {
    ...buildScheduledFields(),
    title: 'Prepare',
    position: sequenceNumber,
    ...overrides,
  } as Milestone;
}

/** The default `position` follows the order of the calls. */
export function buildTask(overrides: Overrides<Task> & { projectId: string }) {
  return {
    ...buildScheduledFields(),
    milestoneId: null,
    title: 'Order timber',
    notes: '',
    done: false,
    doneAt: overrides.done ? TIMESTAMP : null,
    position: sequenceNumber,
    ...overrides,
  } as Task;
}
