import { NativeModules } from 'react-native';
import type { QueryExecResult } from 'sql.js';
import { createSqlJsDatabase } from '../../../../../test/fakes/fakeRepository';
import type { SqlValue } from '../../database/sqlDriver';

const MAX_PARAMETER_COUNT = 999;
// sql.js accepts this syntax, which is newer than the SQLite 3.9 of Android 7.
const NEWER_SYNTAX_PATTERN =
  /\b(RETURNING|DO (UPDATE|NOTHING)|NULLS (FIRST|LAST)|OVER|TRUE|FALSE|iif|json_\w+)\b/i;

let fileCount = 0;

/** The Android module returns rows as maps, in which the columns have no order. */
function buildUnorderedRows({ columns, values }: QueryExecResult) {
  return values.map(row =>
    Object.fromEntries(
      columns.map((name, index) => [name, row[index]]).reverse(),
    ),
  );
}

/**
 * Replaces the native module under react-native-sqlite-storage with a model of
 * the library's SQLitePlugin.java on an in-memory database.
 */
export async function installFakeAndroidSqliteModule() {
  const database = await createSqlJsDatabase();
  let isInTransaction = false;
  let shouldFailNextOpen = false;

  async function executeStatement(sql: string, parameters: SqlValue[]) {
    if (parameters.length > MAX_PARAMETER_COUNT) {
      throw new Error('too many SQL variables');
    }
    if (NEWER_SYNTAX_PATTERN.test(sql)) {
      throw new Error(`Syntax is newer than SQLite 3.9: sql=${sql}`);
    }
    if (sql.includes(';')) {
      throw new Error(
        `Android runs one statement, with no semicolon: sql=${sql}`,
      );
    }
    const firstWord = sql.trim().split(/\s/, 1).join().toLowerCase();
    switch (firstWord) {
      case 'insert':
      case 'update':
      case 'delete':
        database.run(sql, parameters);
        return { rowsAffected: database.getRowsModified() };
      case 'begin':
        database.run('BEGIN');
        isInTransaction = true;
        return { rowsAffected: 0 };
      case 'commit':
      case 'rollback':
        if (!isInTransaction) {
          throw new Error('there is no current transaction');
        }
        isInTransaction = false;
        database.run(firstWord);
        return { rowsAffected: 0 };
      default: {
        const strings = parameters.map(value => String(value ?? ''));
        const [result] = database.exec(sql, strings);
        return result ? { rows: buildUnorderedRows(result) } : {};
      }
    }
  }

  const nativeModule = {
    open: jest.fn((_options, onSuccess, onError) => {
      setImmediate(shouldFailNextOpen ? onError : onSuccess);
      shouldFailNextOpen = false;
    }),
    delete: jest.fn(),
    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = [];
      for (const { qid, sql, params } of executes) {
        results.push(
          await executeStatement(sql, params).then(
            result => ({ qid, type: 'success', result }),
            ({ message }) => ({ qid, type: 'error', result: { message } }),
          ),
        );
      }
      setImmediate(() => onSuccess(results));
    },
  };
  NativeModules.SQLite = nativeModule;

  fileCount += 1;
  return {
    nativeModule,
    /** Unique, because the library remembers each name that it has opened. */
    fileName: `test-${fileCount}.db`,
    failNextOpen() {
      shouldFailNextOpen = true;
    },
  };
}
