import {
  addCalendarDays,
  toCalendarDate,
} from '../../src/shared/domain/calendarDate';
import type { Idea, ProjectStatus } from '../../src/shared/domain/entities';
import { drawSketch, type Shape } from './handDrawing';
import type { Random } from './random';
import type { Records } from './records';

/** Start and due date, in days from today. */
export type DayRange = [start: number | null, due: number | null];

export interface IdeaOutline {
  title: string;
  /** The body of a note, or the shapes of a sketch. */
  content: string | Shape[];
  ageInDays: number;
  categoryName?: string;
  emails?: string[];
}

interface ItemOutline {
  title: string;
  days?: DayRange;
  emails?: string[];
}

export interface TaskOutline extends ItemOutline {
  done?: boolean;
  notes?: string;
}

export interface ProjectOutline extends ItemOutline {
  ageInDays: number;
  status?: ProjectStatus;
  description?: string;
  origin?: IdeaOutline;
  isOriginDeleted?: boolean;
  milestones?: (ItemOutline & { tasks: TaskOutline[] })[];
  tasks?: TaskOutline[];
}

export interface SeedOutline {
  /** By category name. The default is `CATEGORY_COLORS`. */
  categoryColors?: Record<string, string>;
  ideas: IdeaOutline[];
  projects: ProjectOutline[];
}

export const CATEGORY_COLORS = {
  Home: '#22C55E',
  Work: '#3B82F6',
  Travel: '#FB923C',
  Gifts: '#EC4899',
  Writing: '#A855F7',
};

const MILLISECONDS_PER_DAY = 86_400_000;

/** Gives the records of `outline` their ids, links and dates relative to `now`. */
export function buildRecords(
  outline: SeedOutline,
  now: Date,
  random: Random,
): Records {
  const today = toCalendarDate(now);
  const toDate = (dayOffset: number | null) =>
    dayOffset === null ? null : addCalendarDays(today, dayOffset);
  const toTimestamp = (ageInDays: number) =>
    new Date(now.getTime() - ageInDays * MILLISECONDS_PER_DAY).toISOString();

  const { categoryColors = CATEGORY_COLORS } = outline;
  const categories = Object.entries(categoryColors).map(([name, color]) => ({
    id: random.nextUuid(),
    name,
    color,
    createdAt: toTimestamp(400),
  }));

  function buildIdea({ content, ...idea }: IdeaOutline): Idea {
    const isNote = typeof content === 'string';
    const category = categories.find(({ name }) => name === idea.categoryName);
    return {
      id: random.nextUuid(),
      title: idea.title,
      kind: isNote ? 'note' : 'sketch',
      body: isNote ? content : '',
      sketch: isNote ? null : drawSketch(content, random),
      categoryId: category?.id ?? null,
      status: 'idea',
      responsibleEmails: idea.emails ?? [],
      createdAt: toTimestamp(idea.ageInDays),
      updatedAt: toTimestamp(idea.ageInDays),
    };
  }

  const records: Required<Records> = {
    categories,
    ideas: outline.ideas.map(buildIdea),
    projects: [],
    milestones: [],
    tasks: [],
  };

  function addProject(project: ProjectOutline) {
    const updatedAt = toTimestamp(project.ageInDays);
    const buildItem = ({ title, days, emails = [] }: ItemOutline) => ({
      id: random.nextUuid(),
      title,
      startDate: toDate(days?.[0] ?? null),
      dueDate: toDate(days?.[1] ?? null),
      responsibleEmails: emails,
      updatedAt,
    });

    const origin = project.origin && buildIdea(project.origin);
    const linkedIdea = project.isOriginDeleted ? undefined : origin;
    if (linkedIdea) {
      records.ideas.push({ ...linkedIdea, status: 'converted' });
    }
    const { id: projectId, ...projectFields } = buildItem(project);
    records.projects.push({
      ...projectFields,
      id: projectId,
      description: project.description ?? '',
      ideaId: linkedIdea?.id ?? null,
      originSnapshot: origin
        ? {
            title: origin.title,
            kind: origin.kind,
            body: origin.body,
            sketch: origin.sketch,
          }
        : null,
      status: project.status ?? 'active',
      createdAt: updatedAt,
    });

    function addTasks(tasks: TaskOutline[], milestoneId: string | null) {
      tasks.forEach((task, position) =>
        records.tasks.push({
          ...buildItem(task),
          projectId,
          milestoneId,
          position,
          notes: task.notes ?? '',
          done: task.done ?? false,
          doneAt: task.done ? updatedAt : null,
        }),
      );
    }

    project.milestones?.forEach((milestoneOutline, position) => {
      const milestone = { ...buildItem(milestoneOutline), projectId, position };
      records.milestones.push(milestone);
      addTasks(milestoneOutline.tasks, milestone.id);
    });
    addTasks(project.tasks ?? [], null);
  }

  outline.projects.forEach(addProject);
  return records;
}
