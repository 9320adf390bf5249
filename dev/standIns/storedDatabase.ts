// IndexedDB holds a database file, and a journal of the statements that ran
// after it was stored. A commit appends to the journal, so its cost does not
// grow with the database. Only a launch calls export(), which resets pragmas.
import { clear, createStore, get, promisifyRequest, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {
  SqlDriver,
  SqlValue,
} from '../../src/shared/infrastructure/database/sqlDriver';
import { createSqlJsDriver, isReadStatement } from './sqlJsDriver';

type Statement = [sql: string, parameters: readonly SqlValue[]];

export interface Seed {
  name: string;
  writeRecords(driver: SqlDriver): Promise<void>;
}

const FILE_KEY = 'file';
const SEED_NAME_KEY = 'seedName';
// Journal keys are arrays, which sort after every string key.
const JOURNAL_KEY_RANGE = IDBKeyRange.lowerBound([]);

const store = createStore('jotline-preview', 'database');

export async function clearStoredData() {
  localStorage.clear();
  await clear(store);
}

function replaceStoredFile(fileBytes: Uint8Array) {
  return store('readwrite', objectStore => {
    objectStore.put(fileBytes, FILE_KEY);
    objectStore.delete(JOURNAL_KEY_RANGE);
    return promisifyRequest(objectStore.transaction);
  });
}

function readJournal(): Promise<Statement[][]> {
  return store('readonly', objectStore =>
    promisifyRequest(objectStore.getAll(JOURNAL_KEY_RANGE)),
  );
}

/** COMMIT resolves only after the journal has stored the transaction. */
function addJournal(driver: SqlDriver): SqlDriver {
  const launchTime = Date.now();
  const pendingStatements: Statement[] = [];
  let commitCount = 0;
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const rows = await driver.execute<Row>(sql, parameters);
      if (!isReadStatement(sql)) {
        pendingStatements.push([sql, parameters]);
      }
      if (sql === 'COMMIT') {
        commitCount += 1;
        await set(
          [launchTime, commitCount],
          pendingStatements.splice(0),
          store,
        );
      }
      return rows;
    },
  };
}

/** `seed` replaces the stored records, unless they came from the same seed. */
export async function openStoredDatabase(seed: Seed | null) {
  const sqlJs = await initSqlJs({ locateFile: fileName => `/${fileName}` });

  if (seed && seed.name !== (await get(SEED_NAME_KEY, store))) {
    const seededDatabase = new sqlJs.Database();
    await seed.writeRecords(createSqlJsDriver(seededDatabase));
    await replaceStoredFile(seededDatabase.export());
    await set(SEED_NAME_KEY, seed.name, store);
    seededDatabase.close();
  }

  const database = new sqlJs.Database(await get<Uint8Array>(FILE_KEY, store));
  const statements = (await readJournal()).flat();
  if (statements.length > 0) {
    statements.forEach(([sql, parameters]) =>
      database.run(sql, [...parameters]),
    );
    await replaceStoredFile(database.export());
  }
  return addJournal(createSqlJsDriver(database));
}
