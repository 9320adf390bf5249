import type { CalendarDate, Timestamp } from '../domain/calendarDate';
import type { Draft, DraftSummary } from '../domain/draft';
import type {
  Category,
  Idea,
  Milestone,
  Plan,
  Project,
  ProjectStatus,
  Task,
} from '../domain/entities';
import type { Progress } from '../domain/planRules';
import type { Sketch } from '../domain/sketch';

export interface RecordReader<Entity> {
  findById(id: string): Promise<Entity | null>;
  /** Returns every record in full, sorted by `id`. Not for list screens. */
  listAll(): Promise<Entity[]>;
  count(): Promise<number>;
}

export interface RecordWriter<Entity> {
  /** Inserts or updates `records` exactly as given, in batches. */
  save(records: readonly Entity[]): Promise<void>;
  deleteByIds(ids: readonly string[]): Promise<void>;
}

export interface CategoryReader extends RecordReader<Category> {
  /** A category without ideas has no entry. */
  countIdeasByCategoryId(): Promise<Record<string, number>>;
}

export interface IdeaSummary extends Pick<
  Idea,
  'id' | 'title' | 'kind' | 'categoryId' | 'status' | 'createdAt'
> {
  excerpt: string;
  /** A simplified copy of the sketch, cropped to its strokes. */
  thumbnail: Sketch | null;
}

export interface IdeaFilter {
  /** Undefined selects all ideas, and null selects the uncategorised ones. */
  categoryId?: string | null;
  searchText: string;
}

/** The last idea of the previous page. */
export type IdeaCursor = Pick<Idea, 'createdAt' | 'id'>;

export interface IdeaReader extends RecordReader<Idea> {
  /** Returns up to `pageSize` matches after `cursor`, newest first. */
  listSummaries(
    filter: IdeaFilter,
    cursor: IdeaCursor | null,
    pageSize: number,
  ): Promise<IdeaSummary[]>;
}

export interface IdeaWriter extends RecordWriter<Idea> {
  /** Moves every idea of `categoryId` to Uncategorised. */
  clearCategory(categoryId: string, updatedAt: Timestamp): Promise<void>;
}

export interface ProjectSummary
  extends
    Pick<Project, 'id' | 'title' | 'startDate' | 'dueDate' | 'status'>,
    Progress {
  isFromIdea: boolean;
  overdueCount: number;
  /** The open task with the earliest due date, else the first open task. */
  nextTask: Pick<Task, 'title' | 'dueDate'> | null;
}

export interface ProjectReader extends RecordReader<Project> {
  findByIdeaId(ideaId: string): Promise<Project | null>;
  findPlan(projectId: string): Promise<Plan | null>;
  /** Returns the projects with `status`, newest first. */
  listSummaries(
    status: ProjectStatus,
    today: CalendarDate,
  ): Promise<ProjectSummary[]>;
}

export interface MilestoneReader extends RecordReader<Milestone> {
  /** Sorted by `position`. */
  listByProject(projectId: string): Promise<Milestone[]>;
  getNextPosition(projectId: string): Promise<number>;
}

export interface TaskReader extends RecordReader<Task> {
  /** Sorted by `position`. */
  listByProject(projectId: string): Promise<Task[]>;
  /** Sorted by `position`. A null `milestoneId` selects the tasks without one. */
  listBySection(projectId: string, milestoneId: string | null): Promise<Task[]>;
  getNextPosition(
    projectId: string,
    milestoneId: string | null,
  ): Promise<number>;
}

export interface DraftReader {
  findValues(recordId: string): Promise<Draft['values'] | null>;
  /** Newest first. */
  listSummaries(): Promise<DraftSummary[]>;
}

export interface DraftWriter {
  save(draft: Draft): Promise<void>;
  deleteByRecordId(recordId: string): Promise<void>;
}

export interface EmailAddressReader {
  /** Returns the addresses on all records, most used first. */
  listUsed(): Promise<string[]>;
}

export interface RepositoryReader {
  categories: CategoryReader;
  ideas: IdeaReader;
  projects: ProjectReader;
  milestones: MilestoneReader;
  tasks: TaskReader;
  drafts: DraftReader;
  emailAddresses: EmailAddressReader;
}

/**
 * The repository scoped to one transaction, and the only type that can write.
 * Deleting a project also deletes its milestones, its tasks and their drafts.
 * Deleting any other record fails while a row refers to it.
 */
export interface Transaction extends RepositoryReader {
  categories: CategoryReader & RecordWriter<Category>;
  ideas: IdeaReader & IdeaWriter;
  projects: ProjectReader & RecordWriter<Project>;
  milestones: MilestoneReader & RecordWriter<Milestone>;
  tasks: TaskReader & RecordWriter<Task>;
  drafts: DraftReader & DraftWriter;
}

export interface Repository extends RepositoryReader {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback`
   * must use `transaction`: a call on the outer repository would wait for itself.
   */
  runInTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

/** A later release wrote the database, and this release leaves it untouched. */
export class NewerDatabaseVersionError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(
      `Database version is not supported: databaseVersion=${databaseVersion}, supportedVersion=${supportedVersion}`,
    );
  }
}
