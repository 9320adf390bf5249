import type { Repository, Transaction } from '../../ports/repository';
import { createCategoryTable } from './categoryTable';
import { createDraftTable } from './draftTable';
import { createIdeaTable } from './ideaTable';
import { listUsedEmailAddresses } from './listUsedEmailAddresses';
import { MIGRATIONS } from './migrations';
import { createMilestoneTable } from './milestoneTable';
import { createProjectTable } from './projectTable';
import { runMigrations } from './runMigrations';
import { runSqlTransaction } from './runSqlTransaction';
import type { SqlDriver } from './sqlDriver';
import { createTaskTable } from './taskTable';

function createTables(driver: SqlDriver): Transaction {
  const ideas = createIdeaTable(driver);
  const milestones = createMilestoneTable(driver);
  const tasks = createTaskTable(driver);
  return {
    ideas,
    milestones,
    tasks,
    categories: createCategoryTable(driver),
    projects: createProjectTable(driver, { ideas, milestones, tasks }),
    drafts: createDraftTable(driver),
    emailAddresses: { listUsed: () => listUsedEmailAddresses(driver) },
  };
}

/** Returns a function that starts each job after all earlier jobs have settled. */
function createSerialQueue() {
  let lastJob: Promise<unknown> = Promise.resolve();
  return function enqueueJob<Result>(
    runJob: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastJob.then(runJob);
    // The job's own caller receives the rejection through `result`.
    lastJob = result.catch(() => undefined);
    return result;
  };
}

/**
 * Migrates the database and returns its repository. Reads share the connection
 * with transactions, so they wait in the same queue and see no uncommitted row.
 */
export async function openSqlRepository(
  driver: SqlDriver,
): Promise<Repository> {
  await runMigrations(driver, MIGRATIONS);

  const enqueueJob = createSerialQueue();
  const queuedDriver: SqlDriver = {
    execute: (sql, parameters) =>
      enqueueJob(() => driver.execute(sql, parameters)),
  };
  const transaction = createTables(driver);

  return {
    ...createTables(queuedDriver),
    runInTransaction: callback =>
      enqueueJob(() => runSqlTransaction(driver, () => callback(transaction))),
  };
}
