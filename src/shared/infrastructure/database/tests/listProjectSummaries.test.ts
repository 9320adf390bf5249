import {
  buildMilestone,
  buildProject,
  buildTask,
  saveRecords,
} from '../../../../../test/factories';
import { createFakeRepository } from '../../../../../test/fakes/fakeRepository';

const project = buildProject();
const firstMilestone = buildMilestone({ projectId: project.id });
const secondMilestone = buildMilestone({ projectId: project.id });

async function summarizeTasks(taskOverrides) {
  const repository = await createFakeRepository();
  await saveRecords(repository, {
    projects: [project],
    milestones: [firstMilestone, secondMilestone],
    tasks: taskOverrides.map(overrides =>
      buildTask({ projectId: project.id, ...overrides }),
    ),
  });
  const [summary] = await repository.projects.listSummaries(
    'active',
    '2026-03-11',
  );
  return summary;
}

describe('listProjectSummaries', () => {
  it('counts all, done and overdue tasks', async () => {
    const summary = await summarizeTasks([
      { dueDate: '2026-03-10' },
      { dueDate: '2026-03-10', done: true },
      { dueDate: '2026-03-11' },
    ]);

    expect(summary).toMatchObject({
      taskCount: 3,
      doneCount: 1,
      overdueCount: 1,
    });
  });

  it('selects the open task with the earliest dueDate', async () => {
    const summary = await summarizeTasks([
      { title: 'Undated' },
      { title: 'Done', dueDate: '2026-03-01', done: true },
      { title: 'Later', dueDate: '2026-03-20' },
      { title: 'Earlier', dueDate: '2026-03-15' },
    ]);

    expect(summary.nextTask).toEqual({
      title: 'Earlier',
      dueDate: '2026-03-15',
    });
  });

  it('selects the first open task in plan order when none has a dueDate', async () => {
    const summary = await summarizeTasks([
      { title: 'Without milestone' },
      { title: 'Second milestone', milestoneId: secondMilestone.id },
      { title: 'First milestone', milestoneId: firstMilestone.id },
    ]);

    expect(summary.nextTask.title).toBe('First milestone');
  });

  it('has no nextTask when every task is done', async () => {
    expect((await summarizeTasks([{ done: true }])).nextTask).toBeNull();
  });
});
