import {
  buildIdea,
  buildProject,
  buildTask,
  saveRecords,
} from '../../../../../test/factories';
import { createFakeRepository } from '../../../../../test/fakes/fakeRepository';

const project = buildProject();
const tasks = Array.from({ length: 1200 }, (_, index) =>
  buildTask({ projectId: project.id, title: `Task ${index}` }),
);

async function createRepositoryWithTasks() {
  const repository = await createFakeRepository();
  await saveRecords(repository, { projects: [project], tasks });
  return repository;
}

describe('save', () => {
  it('inserts more rows than one statement holds', async () => {
    const repository = await createRepositoryWithTasks();

    expect(await repository.tasks.listAll()).toEqual(tasks);
  });

  it('gives each updated row its own values', async () => {
    const repository = await createRepositoryWithTasks();
    const editedTasks = tasks.map(task => ({
      ...task,
      notes: `${task.title} notes`,
    }));

    await saveRecords(repository, { tasks: editedTasks });

    expect(await repository.tasks.listAll()).toEqual(editedTasks);
  });

  it('stores changes to different columns in different rows', async () => {
    const repository = await createRepositoryWithTasks();
    const editedTasks = [
      { ...tasks[0], title: 'Renamed' },
      { ...tasks[1], notes: 'Annotated' },
      ...tasks.slice(2),
    ];

    await saveRecords(repository, { tasks: editedTasks });

    expect(await repository.tasks.listAll()).toEqual(editedTasks);
  });

  it('writes only the columns that changed', async () => {
    const repository = await createRepositoryWithTasks();

    await saveRecords(repository, { tasks: [{ ...tasks[0], notes: 'Oak' }] });

    const update = repository.statementLog.find(sql =>
      sql.startsWith('UPDATE'),
    );
    expect(update.match(/\w+(?= = )/g)).toEqual(['notes']);
  });

  it('binds at most 999 parameters in a statement', async () => {
    const repository = await createRepositoryWithTasks();

    await saveRecords(repository, {
      tasks: tasks.map(task => ({ ...task, title: 'Renamed', notes: 'Oak' })),
    });

    const parameterCounts = repository.statementLog.map(
      sql => sql.split('?').length - 1,
    );
    expect(Math.max(...parameterCounts)).toBeLessThanOrEqual(999);
  });

  it('keeps the tasks of an updated project', async () => {
    const repository = await createRepositoryWithTasks();

    await saveRecords(repository, {
      projects: [{ ...project, title: 'Renamed' }],
    });

    expect(await repository.tasks.count()).toBe(1200);
  });

  it('stores SQL syntax in a title as text', async () => {
    const repository = await createFakeRepository();
    const idea = buildIdea({ title: "'); DROP TABLE ideas; -- ?" });

    await saveRecords(repository, { ideas: [idea] });

    expect(await repository.ideas.findById(idea.id)).toEqual(idea);
  });
});

describe('deleteByIds', () => {
  it('deletes more rows than one statement holds', async () => {
    const repository = await createRepositoryWithTasks();
    const deletedIds = tasks.slice(1).map(task => task.id);

    await repository.runInTransaction(transaction =>
      transaction.tasks.deleteByIds(deletedIds),
    );

    expect(await repository.tasks.listAll()).toEqual([tasks[0]]);
  });
});
