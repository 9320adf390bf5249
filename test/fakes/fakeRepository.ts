import initSqlJs, { type Database } from 'sql.js';
import {
  createSqlJsDriver,
  isReadStatement,
  isWriteStatement,
} from '../../dev/standIns/sqlJsDriver';
import { openSqlRepository } from '../../src/shared/infrastructure/database/openSqlRepository';
import type { SqlDriver } from '../../src/shared/infrastructure/database/sqlDriver';

export { createSqlJsDriver };

export type FakeRepository = Awaited<ReturnType<typeof createFakeRepository>>;

// A save starts by looking up the stored rows.
const DRAFT_SAVE_PATTERN = /^SELECT \* FROM drafts\b/;
const DRAFT_STATEMENT_PATTERN = /^(INSERT INTO|UPDATE|DELETE FROM) drafts\b/;

/** Opens an in-memory database, empty or from the bytes of a database file. */
export async function createSqlJsDatabase(fileBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(fileBytes);
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpTables(database: Database) {
  const driver = createSqlJsDriver(database);
  const tables = await driver.execute<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
  );
  const rowsByTableName: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    rowsByTableName[name] = await driver.execute(
      `SELECT * FROM "${name}" ORDER BY 1, 2`,
    );
  }
  return rowsByTableName;
}

/** The app's SQL repository on an in-memory database, with fault injection. */
export async function createFakeRepository() {
  const database = await createSqlJsDatabase();
  const driver = createSqlJsDriver(database);
  const statementLog: string[] = [];
  let shouldFailNextWrite = false;
  let failingStatementNumber: number | null = null;
  let failingReadPattern: RegExp | null = null;
  let transaction: { statementCount: number; isDraftSave: boolean } | null =
    null;

  function shouldFail(sql: string) {
    if (!transaction) {
      return isReadStatement(sql) && failingReadPattern?.test(sql);
    }
    transaction.statementCount += 1;
    if (transaction.statementCount === 1) {
      transaction.isDraftSave = DRAFT_SAVE_PATTERN.test(sql);
    }
    if (transaction.isDraftSave) {
      return false;
    }
    const isRecordWrite =
      isWriteStatement(sql) && !DRAFT_STATEMENT_PATTERN.test(sql);
    if (shouldFailNextWrite && isRecordWrite) {
      shouldFailNextWrite = false;
      return true;
    }
    return transaction.statementCount === failingStatementNumber;
  }

  const faultInjectingDriver: SqlDriver = {
    async execute<Row>(...[sql, parameters]: Parameters<SqlDriver['execute']>) {
      statementLog.push(sql);
      if (sql !== 'ROLLBACK' && shouldFail(sql)) {
        throw new Error(`Injected failure: sql=${sql}`);
      }
      const rows = await driver.execute<Row>(sql, parameters);
      if (sql.startsWith('BEGIN')) {
        transaction = { statementCount: 0, isDraftSave: false };
      } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
        if (!transaction?.isDraftSave) {
          failingStatementNumber = null;
        }
        transaction = null;
      }
      return rows;
    },
  };

  const repository = await openSqlRepository(faultInjectingDriver);
  statementLog.length = 0;

  return {
    ...repository,
    database,
    /** Every statement since the database opened, the failed ones included. */
    statementLog,
    dumpTables: () => dumpTables(database),
    /** Fails the next statement that writes a record. Drafts are not records. */
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    /**
     * Fails one statement of the next transaction that is not a draft save.
     * `statementNumber` 1 follows BEGIN, and the last one is COMMIT.
     */
    failStatement(statementNumber: number) {
      failingStatementNumber = statementNumber;
    },
    /** Fails each read outside a transaction whose SQL matches `sqlPattern`. */
    failReads(sqlPattern = /./) {
      failingReadPattern = sqlPattern;
    },
    restoreReads() {
      failingReadPattern = null;
    },
  };
}
