import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  buildMilestone,
  buildProject,
  buildSketch,
  buildTask,
} from '../../../../../test/factories';
import { openSqlRepository } from '../../database/openSqlRepository';
import { openSqliteDriver } from '../openSqliteDriver';
import { installFakeAndroidSqliteModule } from './fakeAndroidSqliteModule';

const category = buildCategory({ name: 'Ärzte' });
const { idea: note, project } = buildConvertedIdea(
  {
    body: 'Küche 🌱 2026',
    categoryId: category.id,
    responsibleEmails: ['tom@example.org'],
  },
  { startDate: '2026-03-01', responsibleEmails: ['ana@example.org'] },
);
const sketchIdea = buildIdea({ title: 'Greenhouse', sketch: buildSketch() });
const emptyProject = buildProject({ status: 'archived' });
const projectId = project.id;
const milestone = buildMilestone({ projectId, position: 9 });
const doneTask = buildTask({
  projectId,
  milestoneId: milestone.id,
  position: 2,
  done: true,
  dueDate: '2026-03-02',
});
const overdueTask = buildTask({
  projectId,
  milestoneId: milestone.id,
  position: 10,
  title: 'Call roofer',
  dueDate: '2026-03-09',
  responsibleEmails: ['ana@example.org'],
});
const unassignedTask = buildTask({ projectId, position: 4 });
const draftSummary = {
  target: { kind: 'task', recordId: 'draft-1', projectId },
  title: 'Order tiles',
  updatedAt: '2026-03-11T09:00:00.000Z',
};
const draft = { ...draftSummary, values: { title: 'Order tiles' } };
const recordsByTableName = {
  categories: [category],
  ideas: [note, sketchIdea],
  projects: [project, emptyProject],
  milestones: [milestone],
  tasks: [doneTask, overdueTask, unassignedTask],
};

let repository;

beforeAll(async () => {
  const { fileName } = await installFakeAndroidSqliteModule();
  repository = await openSqlRepository(await openSqliteDriver(fileName));
  await repository.runInTransaction(async transaction => {
    for (const [tableName, records] of Object.entries(recordsByTableName)) {
      await transaction[tableName].save(records);
    }
    await transaction.drafts.save(draft);
  });
});

describe.each(Object.entries(recordsByTableName))(
  '%s',
  (tableName, records) => {
    it('finds a record by id', async () => {
      expect(await repository[tableName].findById(records[0].id)).toEqual(
        records[0],
      );
    });

    it('finds null for an unknown id', async () => {
      expect(await repository[tableName].findById('unknown')).toBeNull();
    });

    it('lists all records', async () => {
      expect(await repository[tableName].listAll()).toEqual(records);
    });

    it('counts the records', async () => {
      expect(await repository[tableName].count()).toBe(records.length);
    });
  },
);

describe('category queries', () => {
  it('counts the ideas of each category', async () => {
    expect(await repository.categories.countIdeasByCategoryId()).toEqual({
      [category.id]: 1,
    });
  });
});

describe('idea summaries', () => {
  async function listTitles(filter, cursor = null, pageSize = 10) {
    const summaries = await repository.ideas.listSummaries(
      { searchText: '', ...filter },
      cursor,
      pageSize,
    );
    return summaries.map(summary => summary.title);
  }

  it.each([
    ['all ideas', {}, ['Greenhouse', 'Garden planner']],
    ['a category', { categoryId: category.id }, ['Garden planner']],
    ['a null category', { categoryId: null }, ['Greenhouse']],
    ['search words', { searchText: '2026 kuche' }, ['Garden planner']],
  ])('selects %s', async (_name, filter, expectedTitles) => {
    expect(await listTitles(filter)).toEqual(expectedTitles);
  });

  it('applies a pageSize that is bound as a string', async () => {
    expect(await listTitles({}, null, 1)).toEqual(['Greenhouse']);
  });

  it('continues after the cursor', async () => {
    expect(await listTitles({}, sketchIdea)).toEqual(['Garden planner']);
  });
});

describe('project queries', () => {
  it('finds the project of an idea', async () => {
    expect(await repository.projects.findByIdeaId(note.id)).toEqual(project);
  });

  it('loads a plan', async () => {
    expect(await repository.projects.findPlan(projectId)).toEqual({
      project,
      originIdea: note,
      milestones: [milestone],
      tasks: [doneTask, unassignedTask, overdueTask],
    });
  });

  it('summarises a project with tasks', async () => {
    expect(
      await repository.projects.listSummaries('active', '2026-03-11'),
    ).toMatchObject([
      {
        id: projectId,
        isFromIdea: true,
        taskCount: 3,
        doneCount: 1,
        overdueCount: 1,
        nextTask: { title: 'Call roofer', dueDate: '2026-03-09' },
      },
    ]);
  });

  it('summarises a project without tasks', async () => {
    expect(
      await repository.projects.listSummaries('archived', '2026-03-11'),
    ).toMatchObject([{ isFromIdea: false, taskCount: 0, nextTask: null }]);
  });
});

describe('milestone and task queries', () => {
  it('lists the milestones of a project', async () => {
    expect(await repository.milestones.listByProject(projectId)).toEqual([
      milestone,
    ]);
  });

  it('returns the next milestone position', async () => {
    expect(await repository.milestones.getNextPosition(projectId)).toBe(10);
  });

  it('lists the tasks of a project in numeric position order', async () => {
    expect(await repository.tasks.listByProject(projectId)).toEqual([
      doneTask,
      unassignedTask,
      overdueTask,
    ]);
  });

  it.each([
    ['a milestone', milestone.id, [doneTask, overdueTask]],
    ['a null milestone', null, [unassignedTask]],
  ])('lists the tasks of %s', async (_name, milestoneId, expectedTasks) => {
    expect(
      await repository.tasks.listBySection(projectId, milestoneId),
    ).toEqual(expectedTasks);
  });

  it.each([
    ['a milestone', milestone.id, 11],
    ['a null milestone', null, 5],
  ])('returns the next task position of %s', async (_name, id, position) => {
    expect(await repository.tasks.getNextPosition(projectId, id)).toBe(
      position,
    );
  });
});

describe('draft and email address queries', () => {
  it('finds a draft', async () => {
    expect(await repository.drafts.findValues('draft-1')).toEqual(draft.values);
  });

  it('lists the draft summaries', async () => {
    expect(await repository.drafts.listSummaries()).toEqual([draftSummary]);
  });

  it('lists the most used address first', async () => {
    expect(await repository.emailAddresses.listUsed()).toEqual([
      'ana@example.org',
      'tom@example.org',
    ]);
  });
});
