import type { RecordReader, RecordWriter } from '../../ports/repository';
import { deleteRows, saveRows, type SqlRow } from './batchWrites';
import type { SqlDriver, SqlValue } from './sqlDriver';

const LIST_PAGE_SIZE = 500;

/** The row type of a record whose `JsonKey` properties are stored as JSON text. */
export type WithJsonText<Entity, JsonKey extends keyof Entity> = Omit<
  Entity,
  JsonKey
> & { [Key in JsonKey]: null extends Entity[Key] ? string | null : string };

export interface TableMapping<Entity, Row> {
  tableName: string;
  /** The select list, with each column aliased to its property name. */
  selectedColumns: string;
  fromRow(row: Row): Entity;
  toRow(record: Entity): SqlRow;
}

export function parseNullableJson(text: string | null): unknown {
  return text === null ? null : JSON.parse(text);
}

export function stringifyNullableJson(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

/** Runs a query that selects one number with the alias `value`. */
export async function selectNumber(
  driver: SqlDriver,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row] = await driver.execute<{ value: number }>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Query returned no row: sql=${sql}`);
  }
  return row.value;
}

/** Returns the operations that all record tables share. */
export function createRecordTable<Entity extends { id: string }, Row>(
  driver: SqlDriver,
  mapping: TableMapping<Entity, Row>,
) {
  const { tableName, selectedColumns } = mapping;

  async function selectMany(clauses: string, parameters?: readonly SqlValue[]) {
    const rows = await driver.execute<Row>(
      `SELECT ${selectedColumns} FROM ${tableName} ${clauses}`,
      parameters,
    );
    return rows.map(row => mapping.fromRow(row));
  }

  async function selectOne(clauses: string, parameters: readonly SqlValue[]) {
    const [record] = await selectMany(clauses, parameters);
    return record ?? null;
  }

  // Android runs a query again from its first row for each 2 MB of its result.
  async function listAll() {
    const records: Entity[] = [];
    let page: Entity[];
    do {
      page = await selectMany('WHERE id > ? ORDER BY id LIMIT ?', [
        records.at(-1)?.id ?? '',
        LIST_PAGE_SIZE,
      ]);
      records.push(...page);
    } while (page.length === LIST_PAGE_SIZE);
    return records;
  }

  const operations: RecordReader<Entity> & RecordWriter<Entity> = {
    findById: id => selectOne('WHERE id = ?', [id]),
    listAll,
    count: () =>
      selectNumber(driver, `SELECT count(*) AS value FROM ${tableName}`),
    save: records =>
      saveRows(
        driver,
        tableName,
        records.map(record => mapping.toRow(record)),
      ),
    deleteByIds: ids => deleteRows(driver, tableName, ids),
  };

  return { operations, selectMany, selectOne };
}
