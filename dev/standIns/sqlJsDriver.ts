import type { Database } from 'sql.js';
import type {
  SqlDriver,
  SqlValue,
} from '../../src/shared/infrastructure/database/sqlDriver';

export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export function isReadStatement(sql: string): boolean {
  return /^\s*(SELECT|WITH)\b/.test(sql);
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/.test(sql);
}
