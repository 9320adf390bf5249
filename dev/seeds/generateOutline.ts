import { PROJECT_STATUSES } from '../../src/shared/domain/entities';
import { DEMO_IDEAS } from './demoIdeas';
import {
  BOOKSHELF,
  COAST_ROUTE,
  FLOOR_PLAN,
  GREENHOUSE,
  LOGO,
} from './drawings';
import { ANA, MIA, TOM } from './emailAddresses';
import type { Random } from './random';
import {
  CATEGORY_COLORS,
  type DayRange,
  type IdeaOutline,
  type ProjectOutline,
  type SeedOutline,
} from './recordBuilder';

export interface SeedSize {
  ideaCount: number;
  projectCount: number;
  /** The size of the newest project, whose title is MAIN_PROJECT_TITLE. */
  taskCount: number;
  dayCount: number;
}

export const MAIN_PROJECT_TITLE = 'Restore the old mill';

const TASKS_PER_MILESTONE = 30;
const DRAWINGS = [GREENHOUSE, BOOKSHELF, LOGO, FLOOR_PLAN, COAST_ROUTE];
const CATEGORY_NAMES = [...Object.keys(CATEGORY_COLORS), undefined];
const EMAIL_LISTS = [[], [], [], [ANA], [TOM], [MIA], [TOM, ANA]];
const VERBS =
  'Plan Order Measure Paint Repair Check Clear Price Fit Draw'.split(' ');
const NOUNS =
  'roof windows kitchen garden workshop stairs gate terrace cellar wiring floor signs'.split(
    ' ',
  );
const WORDS = DEMO_IDEAS.flatMap(({ content }) =>
  typeof content === 'string' ? content.split(/\s+/) : [],
);

function generateTitle(random: Random) {
  return `${random.pickItem(VERBS)} the ${random.pickItem(NOUNS)}`;
}

/** Half of the texts have under 20 words, a tenth over 120, and a few about 2,000. */
function generateText(random: Random) {
  const wordCount = Math.min(
    2000,
    Math.floor(14 / (1 - random.nextFraction())) - 10,
  );
  return Array.from({ length: wordCount }, () => random.pickItem(WORDS)).join(
    ' ',
  );
}

function generateIdea(index: number, random: Random): IdeaOutline {
  return {
    title: `${generateTitle(random)} ${index + 1}`,
    content:
      index % 10 === 1 ? random.pickItem(DRAWINGS) : generateText(random),
    ageInDays: index / 8,
    categoryName: random.pickItem(CATEGORY_NAMES),
    emails: random.pickItem(EMAIL_LISTS),
  };
}

/** Spreads the tasks over `dayCount` days, a third of which are in the past. */
function generatePlan(taskCount: number, dayCount: number, random: Random) {
  const firstDay = -Math.round(dayCount / 3);
  const getStartDay = (taskIndex: number) =>
    firstDay + Math.floor((taskIndex * dayCount) / taskCount);
  const getDayRange = (startIndex: number, endIndex: number): DayRange => [
    getStartDay(startIndex),
    getStartDay(endIndex) + 7,
  ];

  const tasks = Array.from({ length: taskCount }, (_, index) => {
    const startDay = getStartDay(index);
    const dueDay = startDay + random.nextInteger(0, 7);
    return {
      title: `${generateTitle(random)} ${index + 1}`,
      days: [startDay, dueDay] satisfies DayRange,
      done: dueDay < 0 && random.nextFraction() < 0.9,
      emails: random.pickItem(EMAIL_LISTS),
      notes: index % 5 === 0 ? generateText(random).slice(0, 500) : '',
    };
  });
  const milestoneCount = Math.ceil(taskCount / TASKS_PER_MILESTONE);
  const milestones = Array.from({ length: milestoneCount }, (_, index) => {
    const startIndex = index * TASKS_PER_MILESTONE;
    const endIndex = Math.min(startIndex + TASKS_PER_MILESTONE, taskCount);
    return {
      title: `Phase ${index + 1}`,
      days: getDayRange(startIndex, endIndex),
      tasks: tasks.slice(startIndex, endIndex),
    };
  });
  return { days: getDayRange(0, taskCount), milestones };
}

export function generateOutline(size: SeedSize, random: Random): SeedOutline {
  const ideas = Array.from({ length: size.ideaCount }, (_, index) =>
    generateIdea(index, random),
  );
  const projects: ProjectOutline[] = [
    {
      title: MAIN_PROJECT_TITLE,
      ageInDays: 0,
      ...generatePlan(size.taskCount, size.dayCount, random),
    },
  ];
  for (let index = 1; index < size.projectCount; index += 1) {
    projects.push({
      title: `${generateTitle(random)} ${index + 1}`,
      ageInDays: index,
      status: random.pickItem(['active', ...PROJECT_STATUSES]),
      origin: index % 2 === 0 ? ideas.pop() : undefined,
      ...generatePlan(random.nextInteger(3, 20), 60, random),
    });
  }
  return { ideas, projects };
}
