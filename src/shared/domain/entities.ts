import type { DateRange, Timestamp } from './calendarDate';
import type { Sketch } from './sketch';

export const IDEA_KINDS = ['note', 'sketch'] as const;
export const IDEA_STATUSES = ['idea', 'converted'] as const;
export const PROJECT_STATUSES = ['active', 'done', 'archived'] as const;

export type IdeaKind = (typeof IDEA_KINDS)[number];
export type IdeaStatus = (typeof IDEA_STATUSES)[number];
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface Category {
  id: string;
  name: string;
  color: string;
  createdAt: Timestamp;
}

export interface IdeaContent {
  title: string;
  kind: IdeaKind;
  body: string;
  sketch: Sketch | null;
}

export interface Idea extends IdeaContent {
  id: string;
  categoryId: string | null;
  status: IdeaStatus;
  responsibleEmails: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Project extends DateRange {
  id: string;
  title: string;
  description: string;
  ideaId: string | null;
  /** The idea as it was at conversion. It outlives the idea. */
  originSnapshot: IdeaContent | null;
  status: ProjectStatus;
  responsibleEmails: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Milestone extends DateRange {
  id: string;
  projectId: string;
  title: string;
  /** Sort key within the project. Values can have gaps. */
  position: number;
  responsibleEmails: string[];
  updatedAt: Timestamp;
}

export interface Task extends DateRange {
  id: string;
  projectId: string;
  milestoneId: string | null;
  title: string;
  notes: string;
  done: boolean;
  doneAt: Timestamp | null;
  /** Sort key among the tasks with the same `milestoneId`. Values can have gaps. */
  position: number;
  responsibleEmails: string[];
  updatedAt: Timestamp;
}

/** A project with all of its rows. Both lists are sorted by `position`. */
export interface Plan {
  project: Project;
  originIdea: Idea | null;
  milestones: Milestone[];
  tasks: Task[];
}
