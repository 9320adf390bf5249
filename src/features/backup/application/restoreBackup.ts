import type { RecordWriter } from '../../../shared/ports/repository';
import type { WriteContext } from '../../../shared/ports/useCase';
import { countRecords, sumCounts, type Records } from '../domain/backupFormat';
import {
  createBatchRunner,
  type ProgressListener,
} from '../domain/batchRunner';
import { planRestore, type RestoreSummary } from '../domain/planRestore';
import { readAllRecords } from './readRecords';

interface RestoreInput {
  /** The validated records of a backup. */
  records: Records;
  onProgress: ProgressListener;
}

/** Merges `records` into the database, and writes only the rows that change. */
export async function restoreBackup(
  { transaction }: WriteContext,
  { records, onProgress }: RestoreInput,
): Promise<RestoreSummary> {
  const localRecords = await readAllRecords(transaction);
  const { changedRecords, summary } = planRestore(localRecords, records);
  const runInBatches = createBatchRunner(
    sumCounts(countRecords(changedRecords)),
    onProgress,
  );

  function saveRows<Entity>(table: RecordWriter<Entity>, rows: Entity[]) {
    return runInBatches(rows, batch => table.save(batch));
  }

  // In this order, no row ever refers to a row that is not stored.
  await saveRows(transaction.categories, changedRecords.categories);
  await saveRows(transaction.ideas, changedRecords.ideas);
  await saveRows(transaction.projects, changedRecords.projects);
  await saveRows(transaction.milestones, changedRecords.milestones);
  await saveRows(transaction.tasks, changedRecords.tasks);
  return summary;
}
