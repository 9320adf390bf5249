import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createSqlJsDatabase,
  createSqlJsDriver,
  dumpTables,
} from '../../../../../test/fakes/fakeRepository';
import { NewerDatabaseVersionError } from '../../../ports/repository';
import { MIGRATIONS } from '../migrations';
import { runMigrations } from '../runMigrations';

const MIGRATION_DIRECTORY = path.resolve(__dirname, '../../../../../drizzle');

function buildMigration(...statements) {
  return statements.join(';\n--> statement-breakpoint\n');
}

const CREATE_PARENT_AND_CHILD = buildMigration(
  'CREATE TABLE parents (id text PRIMARY KEY, name text)',
  'CREATE TABLE children (id text, parent_id text REFERENCES parents (id) ON DELETE CASCADE)',
  "INSERT INTO parents VALUES ('parent-1', 'Parent')",
  "INSERT INTO children VALUES ('child-1', 'parent-1')",
);

async function openVersionOneDatabase() {
  const database = await createSqlJsDatabase();
  const driver = createSqlJsDriver(database);
  await runMigrations(driver, [CREATE_PARENT_AND_CHILD]);
  return { database, driver };
}

describe('MIGRATIONS', () => {
  it('lists every generated file in order', () => {
    const fileTexts = readdirSync(MIGRATION_DIRECTORY)
      .filter(fileName => fileName.endsWith('.sql'))
      .sort()
      .map(fileName =>
        readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'),
      );

    expect(MIGRATIONS).toEqual(fileTexts);
  });
});

describe('runMigrations', () => {
  it('applies only the pending migrations', async () => {
    const { driver } = await openVersionOneDatabase();

    await runMigrations(driver, [
      CREATE_PARENT_AND_CHILD,
      "UPDATE parents SET name = 'Renamed'",
    ]);

    expect(await driver.execute('SELECT name FROM parents')).toEqual([
      { name: 'Renamed' },
    ]);
  });

  it('leaves foreign keys on', async () => {
    const { driver } = await openVersionOneDatabase();

    expect(await driver.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  it('keeps the child rows of a rebuilt table', async () => {
    const { driver } = await openVersionOneDatabase();
    const rebuildParents = buildMigration(
      'CREATE TABLE new_parents (id text PRIMARY KEY, name text NOT NULL)',
      'INSERT INTO new_parents SELECT id, name FROM parents',
      'DROP TABLE parents',
      'ALTER TABLE new_parents RENAME TO parents',
    );

    await runMigrations(driver, [CREATE_PARENT_AND_CHILD, rebuildParents]);

    expect(await driver.execute('SELECT id FROM children')).toEqual([
      { id: 'child-1' },
    ]);
  });

  it.each([
    [
      'fails',
      buildMigration('DELETE FROM children', 'DROP TABLE missing'),
      /no such table/,
    ],
    ['orphans a row', 'DELETE FROM parents', /violates foreign keys/],
  ])(
    'rolls back a migration that %s',
    async (_name, migration, expectedError) => {
      const { database, driver } = await openVersionOneDatabase();
      const tablesBefore = await dumpTables(database);

      await expect(
        runMigrations(driver, [CREATE_PARENT_AND_CHILD, migration]),
      ).rejects.toThrow(expectedError);

      expect(await dumpTables(database)).toEqual(tablesBefore);
      expect(await driver.execute('PRAGMA user_version')).toEqual([
        { user_version: 1 },
      ]);
    },
  );

  it('refuses a newer database and changes no byte of it', async () => {
    const { database, driver } = await openVersionOneDatabase();
    await driver.execute('PRAGMA user_version = 2');
    const bytesBefore = database.export();

    await expect(
      runMigrations(driver, [CREATE_PARENT_AND_CHILD]),
    ).rejects.toThrow(NewerDatabaseVersionError);

    expect(database.export()).toEqual(bytesBefore);
  });
});
