import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  buildMilestone,
  buildProject,
  buildTask,
} from '../../../../test/factories';
import { mergeRecords } from '../domain/mergeRecords';
import { buildRecords, EARLIER, LATER } from './backupTestSupport';

function mergeSides(local, backup) {
  return mergeRecords(buildRecords(local), buildRecords(backup));
}

function listPositions(rows) {
  return rows.map(row => [row.title, row.position]);
}

describe('versions', () => {
  it.each([
    ['takes a later backup version', LATER, 'Backup'],
    ['keeps a later local version', EARLIER, 'Local'],
    ['keeps the local version on a tie', buildIdea().updatedAt, 'Local'],
  ])('%s', (_name, updatedAt, expectedTitle) => {
    const idea = buildIdea({ title: 'Local' });
    const { ideas } = mergeSides(
      { ideas: [idea] },
      { ideas: [{ ...idea, title: 'Backup', updatedAt }] },
    );
    expect(ideas.map(row => row.title)).toEqual([expectedTitle]);
  });

  it('keeps the records that only one side has', () => {
    const [localIdea, backupIdea] = [buildIdea(), buildIdea()];
    const { ideas } = mergeSides(
      { ideas: [localIdea] },
      { ideas: [backupIdea] },
    );
    expect(ideas).toEqual([localIdea, backupIdea]);
  });
});

describe('categories', () => {
  it('keeps the local name of a category with the same id', () => {
    const category = buildCategory({ name: 'House' });
    const { categories } = mergeSides(
      { categories: [category] },
      { categories: [{ ...category, name: 'Home' }] },
    );
    expect(categories).toEqual([category]);
  });

  it('remaps ideas to the local category with the same name', () => {
    const localCategory = buildCategory({ name: 'Ärzte' });
    const backupCategory = buildCategory({ name: 'ärzte' });
    const merged = mergeSides(
      { categories: [localCategory] },
      {
        categories: [backupCategory],
        ideas: [buildIdea({ categoryId: backupCategory.id })],
      },
    );
    expect(merged.categories).toEqual([localCategory]);
    expect(merged.ideas[0].categoryId).toBe(localCategory.id);
  });

  it('matches by id before name', () => {
    const home = buildCategory({ name: 'Home' });
    const work = buildCategory({ name: 'Work' });
    const { ideas } = mergeSides(
      { categories: [home, work] },
      {
        categories: [{ ...home, name: 'Work' }],
        ideas: [buildIdea({ categoryId: home.id })],
      },
    );
    expect(ideas[0].categoryId).toBe(home.id);
  });
});

describe('links', () => {
  const { idea, project } = buildConvertedIdea();
  const linkedRecords = { ideas: [idea], projects: [project] };

  it('leaves only the snapshot to a second project of the same idea', () => {
    const otherProject = { ...project, id: 'other', updatedAt: LATER };
    const { projects } = mergeSides(linkedRecords, {
      ideas: [idea],
      projects: [otherProject],
    });
    expect(projects).toEqual([project, { ...otherProject, ideaId: null }]);
  });

  it('keeps the local link when a later version has none', () => {
    const laterProject = { ...project, title: 'Renamed', updatedAt: LATER };
    const { projects } = mergeSides(linkedRecords, {
      projects: [{ ...laterProject, ideaId: null }],
    });
    expect(projects).toEqual([laterProject]);
  });

  it('marks a local idea as converted when its project returns', () => {
    const localIdea = { ...idea, status: 'idea', updatedAt: LATER };
    const { ideas } = mergeSides({ ideas: [localIdea] }, linkedRecords);
    expect(ideas).toEqual([{ ...localIdea, status: 'converted' }]);
  });

  it('keeps an idea converted when its later version is not', () => {
    const { ideas } = mergeSides(linkedRecords, {
      ideas: [{ ...idea, status: 'idea', updatedAt: LATER }],
    });
    expect(ideas[0].status).toBe('converted');
  });

  it('returns a deleted idea unconverted when the later project has no link', () => {
    const unlinkedProject = { ...project, ideaId: null, updatedAt: LATER };
    const { ideas } = mergeSides(
      { projects: [unlinkedProject] },
      linkedRecords,
    );
    expect(ideas[0].status).toBe('idea');
  });
});

describe('plans', () => {
  const projectId = buildProject().id;
  const taskA = buildTask({ projectId, title: 'A', position: 0 });
  const taskB = buildTask({ projectId, title: 'B', position: 1 });
  const taskC = buildTask({ projectId, title: 'C', position: 2 });

  it('adds missing tasks after the local ones, in their own order', () => {
    const { tasks } = mergeSides({ tasks: [taskC] }, { tasks: [taskB, taskA] });
    expect(listPositions(tasks)).toEqual([
      ['C', 2],
      ['A', 3],
      ['B', 4],
    ]);
  });

  it('adds a missing milestone after the local ones', () => {
    const { milestones } = mergeSides(
      { milestones: [buildMilestone({ projectId, title: 'A', position: 0 })] },
      { milestones: [buildMilestone({ projectId, title: 'B', position: 0 })] },
    );
    expect(listPositions(milestones)).toEqual([
      ['A', 0],
      ['B', 1],
    ]);
  });

  it('applies a later reordering', () => {
    const { tasks } = mergeSides(
      { tasks: [taskA, taskB] },
      {
        tasks: [
          { ...taskA, position: 1, updatedAt: LATER },
          { ...taskB, position: 0, updatedAt: LATER },
        ],
      },
    );
    expect(listPositions(tasks)).toEqual([
      ['B', 0],
      ['A', 1],
    ]);
  });

  it('separates colliding positions in their local order', () => {
    const { tasks } = mergeSides(
      { tasks: [taskC, taskB, taskA] },
      { tasks: [{ ...taskB, position: 0, updatedAt: LATER }] },
    );
    expect(listPositions(tasks)).toEqual([
      ['A', 0],
      ['B', 1],
      ['C', 2],
    ]);
  });

  it('puts a task that moved to another section last', () => {
    const milestone = buildMilestone({ projectId });
    const { tasks } = mergeSides(
      {
        milestones: [milestone],
        tasks: [{ ...taskA, milestoneId: milestone.id }, taskB],
      },
      { tasks: [{ ...taskA, updatedAt: LATER }] },
    );
    expect(listPositions(tasks)).toEqual([
      ['B', 1],
      ['A', 2],
    ]);
  });

  it('keeps a task in its local project, without the other project’s milestone', () => {
    const milestone = buildMilestone({ projectId: 'other' });
    const movedTask = {
      ...taskA,
      projectId: 'other',
      milestoneId: milestone.id,
      updatedAt: LATER,
    };
    const { tasks } = mergeSides(
      { tasks: [taskA] },
      { milestones: [milestone], tasks: [movedTask] },
    );
    expect(tasks).toEqual([{ ...taskA, updatedAt: LATER }]);
  });

  it('keeps a milestone in its local project', () => {
    const milestone = buildMilestone({ projectId });
    const { milestones } = mergeSides(
      { milestones: [milestone] },
      { milestones: [{ ...milestone, projectId: 'other', updatedAt: LATER }] },
    );
    expect(milestones).toEqual([{ ...milestone, updatedAt: LATER }]);
  });
});
