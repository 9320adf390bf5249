export type SqlValue = string | number | null;

/**
 * One connection to SQLite. Callers keep to the dialect of SQLite 3.9, which
 * Android 7 ships, and `openSqlRepository` serialises their calls.
 */
export interface SqlDriver {
  /**
   * Runs one statement, which starts with its keyword and has no semicolon.
   * Resolves with its rows, as objects keyed by column name.
   */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}
