import type { Timestamp } from '../../../shared/domain/calendarDate';
import {
  countRecords,
  indexById,
  mapCollections,
  sumCounts,
  type RecordCounts,
  type Records,
} from './backupFormat';
import { mergeRecords } from './mergeRecords';

export interface RestoreSummary {
  backupCounts: RecordCounts;
  addedCounts: RecordCounts;
  /** The local records that a later version replaces. */
  updatedCounts: RecordCounts;
}

export interface RestorePlan {
  changedRecords: Records;
  summary: RestoreSummary;
}

interface VersionedRow {
  id: string;
  updatedAt?: Timestamp;
}

function findChangedRows<Row>(localRows: Row[], mergedRows: Row[]): Row[] {
  const unchangedRows = new Set(localRows);
  return mergedRows.filter(row => !unchangedRows.has(row));
}

function countUpdatedRows(
  localRows: VersionedRow[],
  mergedRows: VersionedRow[],
): number {
  const mergedRowsById = indexById(mergedRows);
  return localRows.filter(
    row => row.updatedAt !== mergedRowsById.get(row.id)?.updatedAt,
  ).length;
}

export function planRestore(local: Records, backup: Records): RestorePlan {
  const merged = mergeRecords(local, backup);
  return {
    changedRecords: {
      categories: findChangedRows(local.categories, merged.categories),
      ideas: findChangedRows(local.ideas, merged.ideas),
      projects: findChangedRows(local.projects, merged.projects),
      milestones: findChangedRows(local.milestones, merged.milestones),
      tasks: findChangedRows(local.tasks, merged.tasks),
    },
    summary: {
      backupCounts: countRecords(backup),
      addedCounts: mapCollections(
        name => merged[name].length - local[name].length,
      ),
      updatedCounts: mapCollections(name =>
        countUpdatedRows(local[name], merged[name]),
      ),
    },
  };
}

export function hasChanges(summary: RestoreSummary): boolean {
  return sumCounts(summary.addedCounts) + sumCounts(summary.updatedCounts) > 0;
}
