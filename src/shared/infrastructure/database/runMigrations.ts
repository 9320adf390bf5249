import { NewerDatabaseVersionError } from '../../ports/repository';
import { runSqlTransaction } from './runSqlTransaction';
import type { SqlDriver } from './sqlDriver';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

function splitStatements(migration: string): string[] {
  return migration
    .split(STATEMENT_SEPARATOR)
    .map(statement => statement.trim().replace(/;$/, ''));
}

async function readVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (row === undefined) {
    throw new Error('PRAGMA user_version returned no row');
  }
  return row.user_version;
}

async function applyMigration(
  driver: SqlDriver,
  migration: string,
  version: number,
): Promise<void> {
  for (const statement of splitStatements(migration)) {
    await driver.execute(statement);
  }
  const violations = await driver.execute('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new Error(
      `Migration violates foreign keys: version=${version}, violationCount=${violations.length}`,
    );
  }
  // A pragma cannot take a bound parameter.
  await driver.execute(`PRAGMA user_version = ${version}`);
}

/** Applies each pending migration in its own transaction, then enables foreign keys. */
export async function runMigrations(
  driver: SqlDriver,
  migrations: readonly string[],
): Promise<void> {
  const storedVersion = await readVersion(driver);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseVersionError(storedVersion, migrations.length);
  }

  // With foreign keys on, a table rebuild would cascade-delete the child rows.
  // The pragma has no effect inside a transaction.
  await driver.execute('PRAGMA foreign_keys = OFF');
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await runSqlTransaction(driver, () =>
        applyMigration(driver, migration, index + 1),
      );
    }
  }
  await driver.execute('PRAGMA foreign_keys = ON');
}
