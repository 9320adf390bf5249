import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createSqlJsDatabase,
  createSqlJsDriver,
} from '../../../../../test/fakes/fakeRepository';
import { openSqlRepository } from '../openSqlRepository';
import * as expectedRecords from './versionOneRecords';

const FIXTURE_PATH = path.resolve(
  __dirname,
  '../../../../../test/fixtures/database-v1.sqlite',
);

async function openFixture() {
  const database = await createSqlJsDatabase(readFileSync(FIXTURE_PATH));
  return openSqlRepository(createSqlJsDriver(database));
}

describe('a version 1 database', () => {
  it.each(['categories', 'ideas', 'projects', 'milestones', 'tasks'])(
    'opens with all of its %s',
    async tableName => {
      const repository = await openFixture();

      expect(await repository[tableName].listAll()).toEqual(
        expectedRecords[tableName],
      );
    },
  );

  it('opens with its draft', async () => {
    const repository = await openFixture();

    expect(await repository.drafts.findValues('task-3')).toEqual({
      title: 'Order tiles',
    });
  });

  it('finds its ideas by search', async () => {
    const repository = await openFixture();

    const summaries = await repository.ideas.listSummaries(
      { searchText: 'strasse' },
      null,
      10,
    );

    expect(summaries.map(summary => summary.id)).toEqual(['idea-1']);
  });
});
