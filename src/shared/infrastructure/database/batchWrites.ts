import type { SqlDriver, SqlValue } from './sqlDriver';

/** Column values by column name. Table and column names never come from users. */
export type SqlRow = { id: string } & Record<string, SqlValue>;

// The limit of SQLite before version 3.32.
const MAX_PARAMETER_COUNT = 999;

function splitIntoBatches<Item>(
  items: readonly Item[],
  parameterCountPerItem: number,
): Item[][] {
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / parameterCountPerItem);
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize));
  }
  return batches;
}

function buildPlaceholderList(count: number): string {
  return `(${Array<string>(count).fill('?').join(', ')})`;
}

async function findStoredRows(
  driver: SqlDriver,
  tableName: string,
  ids: readonly string[],
): Promise<Map<string, SqlRow>> {
  const storedRows = new Map<string, SqlRow>();
  for (const batch of splitIntoBatches(ids, 1)) {
    const rows = await driver.execute<SqlRow>(
      `SELECT * FROM ${tableName} WHERE id IN ${buildPlaceholderList(batch.length)}`,
      batch,
    );
    rows.forEach(row => storedRows.set(row.id, row));
  }
  return storedRows;
}

async function insertRows(
  driver: SqlDriver,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly SqlRow[],
): Promise<void> {
  const rowPlaceholders = buildPlaceholderList(columnNames.length);
  for (const batch of splitIntoBatches(rows, columnNames.length)) {
    await driver.execute(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap(row => columnNames.map(name => row[name] ?? null)),
    );
  }
}

async function updateRows(
  driver: SqlDriver,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly SqlRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, 2 * columnNames.length + 1)) {
    const valueById = `CASE id ${'WHEN ? THEN ? '.repeat(batch.length)}END`;
    await driver.execute(
      `UPDATE ${tableName}
       SET ${columnNames.map(name => `${name} = ${valueById}`).join(', ')}
       WHERE id IN ${buildPlaceholderList(batch.length)}`,
      [
        ...columnNames.flatMap(name =>
          batch.flatMap(row => [row.id, row[name] ?? null]),
        ),
        ...batch.map(row => row.id),
      ],
    );
  }
}

/**
 * Updates the rows whose id is stored and inserts the others. SQLite 3.9 has no
 * UPSERT, and INSERT OR REPLACE would delete child rows and conflicting rows.
 */
export async function saveRows(
  driver: SqlDriver,
  tableName: string,
  rows: readonly SqlRow[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  const storedRows = await findStoredRows(
    driver,
    tableName,
    rows.map(row => row.id),
  );
  const updatedRows = rows.filter(row => storedRows.has(row.id));
  const newRows = rows.filter(row => !storedRows.has(row.id));
  // Each column of an update costs two parameters a row, and a write to its indexes.
  const changedColumnNames = columnNames.filter(name =>
    updatedRows.some(row => row[name] !== storedRows.get(row.id)?.[name]),
  );
  if (changedColumnNames.length > 0) {
    await updateRows(driver, tableName, changedColumnNames, updatedRows);
  }
  await insertRows(driver, tableName, columnNames, newRows);
}

export async function deleteRows(
  driver: SqlDriver,
  tableName: string,
  ids: readonly string[],
): Promise<void> {
  for (const batch of splitIntoBatches(ids, 1)) {
    await driver.execute(
      `DELETE FROM ${tableName} WHERE id IN ${buildPlaceholderList(batch.length)}`,
      batch,
    );
  }
}
