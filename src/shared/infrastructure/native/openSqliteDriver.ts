import {
  enablePromise,
  openDatabase,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlDriver, SqlValue } from '../database/sqlDriver';

enablePromise(true);

/** Opens the database file, which is created if missing and never replaced. */
export async function openSqliteDriver(fileName: string): Promise<SqlDriver> {
  // The promise that openDatabase returns resolves even when the open fails, so
  // the result comes from its callbacks. The default location is not in iCloud.
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    openDatabase({ name: fileName, location: 'default' }, resolve, reject);
  });

  return {
    // BEGIN and COMMIT also arrive here: database.transaction() would commit at
    // the first await of an async callback.
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const [resultSet] = await database.executeSql(sql, [...parameters]);
      return resultSet.rows.raw() as Row[];
    },
  };
}
