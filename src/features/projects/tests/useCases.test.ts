import {
  buildConvertedIdea,
  buildIdea,
  buildSketch,
  saveRecords,
} from '../../../../test/factories';
import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import type { UseCase } from '../../../shared/ports/useCase';
import {
  deleteMilestone,
  saveMilestone,
} from '../application/milestoneUseCases';
import { deleteProject, saveProject } from '../application/projectUseCases';
import { addTasks, saveTask, setTaskDone } from '../application/taskUseCases';
import { toProjectValues, toTaskValues } from '../domain/formValues';
import { buildGardenPlan, toRecords } from './fixtures';

const NOW = '2026-03-11T10:00:00.000Z';
const PROJECT_VALUES = { ...toProjectValues(null), title: 'Greenhouse' };

async function createDatabase(records: Parameters<typeof saveRecords>[1]) {
  const repository = await createFakeRepository();
  await saveRecords(repository, records);
  function runUseCase<Input>(operation: UseCase<Input, unknown>, input: Input) {
    return repository.runInTransaction(transaction =>
      operation({ transaction, now: NOW }, input),
    );
  }
  return { repository, runUseCase };
}

async function createGardenDatabase() {
  const plan = buildGardenPlan();
  const projectId = plan.project.id;
  const { repository, runUseCase } = await createDatabase(toRecords(plan));
  async function readTitles(milestoneId: string | null) {
    const tasks = await repository.tasks.listBySection(projectId, milestoneId);
    return tasks.map(task => task.title);
  }
  return { ...plan, projectId, repository, runUseCase, readTitles };
}

describe('saveProject', () => {
  it('links a converted idea and copies it into the snapshot', async () => {
    const sketch = buildSketch();
    const idea = buildIdea({ title: 'Front view', sketch });
    const { repository, runUseCase } = await createDatabase({ ideas: [idea] });

    await runUseCase(saveProject, {
      projectId: 'new',
      ideaId: idea.id,
      values: PROJECT_VALUES,
    });

    expect(await repository.projects.findPlan('new')).toMatchObject({
      project: {
        originSnapshot: { title: 'Front view', kind: 'sketch', sketch },
      },
      originIdea: { id: idea.id, status: 'converted', updatedAt: NOW },
    });
  });

  it.each(['converted', 'deleted'])(
    'creates a standalone project when the idea is %s',
    async state => {
      const { idea, project } = buildConvertedIdea();
      const { repository, runUseCase } = await createDatabase(
        state === 'converted' ? { ideas: [idea], projects: [project] } : {},
      );

      await runUseCase(saveProject, {
        projectId: 'new',
        ideaId: idea.id,
        values: PROJECT_VALUES,
      });

      expect(await repository.projects.findById('new')).toMatchObject({
        ideaId: null,
        originSnapshot: null,
      });
    },
  );

  it('keeps the link and the snapshot of an edited project', async () => {
    const { idea, project } = buildConvertedIdea();
    const { repository, runUseCase } = await createDatabase({
      ideas: [idea],
      projects: [project],
    });

    await runUseCase(saveProject, {
      projectId: project.id,
      values: PROJECT_VALUES,
    });

    expect(await repository.projects.findById(project.id)).toEqual({
      ...project,
      title: 'Greenhouse',
      updatedAt: NOW,
    });
  });
});

describe('deleteProject', () => {
  it('deletes the milestones and tasks', async () => {
    const { projectId, repository, runUseCase } = await createGardenDatabase();

    await runUseCase(deleteProject, projectId);

    expect(await repository.milestones.count()).toBe(0);
    expect(await repository.tasks.count()).toBe(0);
  });

  it('returns the linked idea to the status "idea"', async () => {
    const { idea, project } = buildConvertedIdea();
    const { repository, runUseCase } = await createDatabase({
      ideas: [idea],
      projects: [project],
    });

    await runUseCase(deleteProject, project.id);

    expect((await repository.ideas.findById(idea.id))?.status).toBe('idea');
  });
});

describe('milestones', () => {
  it('adds a new milestone last', async () => {
    const { projectId, repository, runUseCase } = await createGardenDatabase();

    await runUseCase(saveMilestone, {
      projectId,
      milestoneId: 'new',
      values: PROJECT_VALUES,
    });

    expect(await repository.milestones.listByProject(projectId)).toMatchObject([
      { title: 'Prepare' },
      { title: 'Build beds' },
      { title: 'Greenhouse' },
    ]);
  });

  it('moves kept tasks after the tasks without a milestone', async () => {
    const { milestones, runUseCase, readTitles } = await createGardenDatabase();

    await runUseCase(deleteMilestone, {
      milestoneId: milestones[0].id,
      shouldKeepTasks: true,
    });

    expect(await readTitles(null)).toEqual([
      'Choose a rain barrel',
      'Measure the plot',
      'Order timber',
      'Clear the lawn',
    ]);
  });
});

describe('tasks', () => {
  it('keeps the position and doneAt of an edited task', async () => {
    const { projectId, tasks, repository, runUseCase } =
      await createGardenDatabase();
    const [task] = tasks;
    const values = { ...toTaskValues(task), title: 'Measure twice' };

    await runUseCase(saveTask, { projectId, taskId: task.id, values });

    expect(await repository.tasks.findById(task.id)).toEqual({
      ...task,
      title: 'Measure twice',
      updatedAt: NOW,
    });
  });

  it('saves a task without a milestone when its milestone is deleted', async () => {
    const { projectId, runUseCase, readTitles } = await createGardenDatabase();
    const values = {
      ...toTaskValues(null),
      milestoneId: 'deleted',
      title: 'Water',
    };

    await runUseCase(saveTask, { projectId, taskId: 'new', values });

    expect(await readTitles(null)).toEqual(['Choose a rain barrel', 'Water']);
  });

  it('adds several tasks last, in the given order', async () => {
    const { projectId, milestones, runUseCase, readTitles } =
      await createGardenDatabase();
    const milestoneId = milestones[1].id;

    await runUseCase(addTasks, {
      projectId,
      milestoneId,
      titles: ['Sow', 'Rake'],
    });

    expect(await readTitles(milestoneId)).toEqual([
      'Fill with soil',
      'Sow',
      'Rake',
    ]);
  });

  it.each([
    { taskIndex: 1, done: true, expected: NOW },
    { taskIndex: 0, done: false, expected: null },
  ])(
    'sets doneAt to $expected for done=$done',
    async ({ taskIndex, done, expected }) => {
      const { tasks, repository, runUseCase } = await createGardenDatabase();
      const { id } = tasks[taskIndex];

      await runUseCase(setTaskDone, { id, done });

      expect((await repository.tasks.findById(id))?.doneAt).toBe(expected);
    },
  );
});
