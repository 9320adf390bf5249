import createTables from '../../../../drizzle/0000_create_tables.sql';

/** The migration at index n raises the database version from n to n + 1. */
export const MIGRATIONS: readonly string[] = [createTables];
