import {
  buildIdea,
  buildProject,
  buildTask,
} from '../../../../../test/factories';
import { openSqlRepository } from '../../database/openSqlRepository';
import { openSqliteDriver } from '../openSqliteDriver';
import { installFakeAndroidSqliteModule } from './fakeAndroidSqliteModule';

let sqlite;

beforeEach(async () => {
  sqlite = await installFakeAndroidSqliteModule();
});

async function openRepository() {
  return openSqlRepository(await openSqliteDriver(sqlite.fileName));
}

function waitForPendingCallbacks() {
  return new Promise(resolve => setTimeout(resolve, 10));
}

describe('opening', () => {
  it('uses the location that iOS excludes from iCloud', async () => {
    await openSqliteDriver(sqlite.fileName);

    expect(sqlite.nativeModule.open.mock.calls[0][0].dblocation).toBe('nosync');
  });

  it('rejects and keeps the file when the open fails', async () => {
    sqlite.failNextOpen();

    await expect(openRepository()).rejects.toThrow('Could not open database');
    expect(sqlite.nativeModule.delete).not.toHaveBeenCalled();
  });

  it('succeeds on a retry after a failed open', async () => {
    sqlite.failNextOpen();
    await openRepository().catch(() => undefined);

    const repository = await openRepository();

    expect(await repository.ideas.count()).toBe(0);
  });

  it('keeps the records when the database is opened again', async () => {
    const repository = await openRepository();
    await repository.runInTransaction(({ ideas }) => ideas.save([buildIdea()]));

    const reopenedRepository = await openRepository();

    expect(await reopenedRepository.ideas.count()).toBe(1);
  });
});

describe('statements', () => {
  it('receives query parameters as strings, as on Android', async () => {
    const driver = await openSqliteDriver(sqlite.fileName);

    const rows = await driver.execute('SELECT ? AS one, ? AS none', [1, null]);

    expect(rows).toEqual([{ one: '1', none: '' }]);
  });

  it('runs the next statement after one has failed', async () => {
    const driver = await openSqliteDriver(sqlite.fileName);

    await expect(driver.execute('SELECT * FROM missing')).rejects.toMatchObject(
      {
        message: 'no such table: missing',
      },
    );
    expect(await driver.execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

describe('transactions', () => {
  it('commits writes on both sides of an await', async () => {
    const repository = await openRepository();

    await repository.runInTransaction(async ({ ideas }) => {
      await ideas.save([buildIdea()]);
      await waitForPendingCallbacks();
      await ideas.save([buildIdea()]);
    });

    expect(await repository.ideas.count()).toBe(2);
  });

  it('rolls back when the callback rejects after an await', async () => {
    const repository = await openRepository();

    const result = repository.runInTransaction(async ({ ideas }) => {
      await ideas.save([buildIdea()]);
      await waitForPendingCallbacks();
      throw new Error('Callback failed');
    });

    await expect(result).rejects.toThrow('Callback failed');
    expect(await repository.ideas.count()).toBe(0);
  });

  it('rolls back when a statement violates a foreign key', async () => {
    const repository = await openRepository();

    const result = repository.runInTransaction(async ({ projects, tasks }) => {
      await projects.save([buildProject()]);
      await tasks.save([buildTask({ projectId: 'missing' })]);
    });

    await expect(result).rejects.toMatchObject({
      message: 'FOREIGN KEY constraint failed',
    });
    expect(await repository.projects.count()).toBe(0);
  });

  it('inserts, updates and deletes more rows than one statement can bind', async () => {
    const repository = await openRepository();
    const project = buildProject();
    const records = Array.from({ length: 1100 }, () =>
      buildTask({ projectId: project.id }),
    );

    await repository.runInTransaction(async ({ projects, tasks }) => {
      await projects.save([project]);
      await tasks.save(records);
      await tasks.save(records.map(task => ({ ...task, title: 'Renamed' })));
      await tasks.deleteByIds(records.slice(0, -1).map(task => task.id));
    });

    expect(await repository.tasks.listAll()).toEqual([
      { ...records.at(-1), title: 'Renamed' },
    ]);
  });
});

describe('concurrent callers', () => {
  async function saveIdeaAndFail({ ideas }) {
    await ideas.save([buildIdea({ title: 'Rolled back' })]);
    await waitForPendingCallbacks();
    throw new Error('Callback failed');
  }

  it('keeps the write of one transaction when another rolls back', async () => {
    const repository = await openRepository();
    const idea = buildIdea({ title: 'Committed' });

    await Promise.allSettled([
      repository.runInTransaction(saveIdeaAndFail),
      repository.runInTransaction(({ ideas }) => ideas.save([idea])),
    ]);

    expect(await repository.ideas.listAll()).toEqual([idea]);
  });

  it('shows a read no uncommitted row', async () => {
    const repository = await openRepository();
    let ideaCount;

    await repository
      .runInTransaction(async ({ ideas }) => {
        await ideas.save([buildIdea()]);
        ideaCount = repository.ideas.count();
        await waitForPendingCallbacks();
        throw new Error('Callback failed');
      })
      .catch(() => undefined);

    expect(await ideaCount).toBe(0);
  });

  it('gives each transaction the result of the one before', async () => {
    const repository = await openRepository();
    const project = buildProject();
    await repository.runInTransaction(({ projects }) =>
      projects.save([project]),
    );

    const appendTask = () =>
      repository.runInTransaction(async ({ tasks }) => {
        const position = await tasks.getNextPosition(project.id, null);
        await tasks.save([buildTask({ projectId: project.id, position })]);
        return position;
      });

    expect(
      await Promise.all([appendTask(), appendTask(), appendTask()]),
    ).toEqual([0, 1, 2]);
  });
});
