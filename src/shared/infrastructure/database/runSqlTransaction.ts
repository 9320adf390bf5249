import type { SqlDriver } from './sqlDriver';

/** The caller must have exclusive use of `driver` until the result settles. */
export async function runSqlTransaction<Result>(
  driver: SqlDriver,
  callback: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN');
  try {
    const result = await callback();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and
    // ROLLBACK fails. The first error is the one to report.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
