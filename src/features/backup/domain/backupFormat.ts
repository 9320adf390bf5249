import type { Timestamp } from '../../../shared/domain/calendarDate';
import type {
  Category,
  Idea,
  Milestone,
  Project,
  Task,
} from '../../../shared/domain/entities';

export const BACKUP_FORMAT = 'jotline-backup';
export const BACKUP_VERSION = 1;

/** A phone holds the whole file in memory several times while it shares or parses it. */
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A record refers only to collections earlier in this list. */
export const COLLECTION_NAMES = [
  'categories',
  'ideas',
  'projects',
  'milestones',
  'tasks',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordCounts = Record<CollectionName, number>;

export interface Records {
  categories: Category[];
  ideas: Idea[];
  projects: Project[];
  milestones: Milestone[];
  tasks: Task[];
}

export interface Backup {
  createdAt: Timestamp;
  records: Records;
}

export function mapCollections<Value>(
  getValue: (collectionName: CollectionName) => Value,
): Record<CollectionName, Value> {
  return {
    categories: getValue('categories'),
    ideas: getValue('ideas'),
    projects: getValue('projects'),
    milestones: getValue('milestones'),
    tasks: getValue('tasks'),
  };
}

export function countRecords(
  records: Record<CollectionName, readonly unknown[]>,
): RecordCounts {
  return mapCollections(name => records[name].length);
}

export function sumCounts(counts: RecordCounts): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + counts[name], 0);
}

export function indexById<Row extends { id: string }>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}
