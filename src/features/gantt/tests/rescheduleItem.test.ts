import {
  buildProject,
  buildTask,
  saveRecords,
} from '../../../../test/factories';
import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import { rescheduleItem } from '../application/rescheduleItem';
import { buildRange } from './fixtures';

const now = '2026-03-11T10:00:00.000Z';
const dates = buildRange('2026-04-03', '2026-04-10');
const project = buildProject();
const task = buildTask({ projectId: project.id, dueDate: '2026-03-20' });

async function runReschedule(item) {
  const repository = await createFakeRepository();
  await saveRecords(repository, { projects: [project], tasks: [task] });
  const change = await repository.runInTransaction(transaction =>
    rescheduleItem({ transaction, now }, { item, dates }),
  );
  return { repository, change };
}

describe('rescheduleItem', () => {
  it('stores the dates and updatedAt', async () => {
    const { repository } = await runReschedule({ kind: 'task', record: task });

    expect(await repository.tasks.findById(task.id)).toEqual({
      ...task,
      ...dates,
      updatedAt: now,
    });
  });

  it('returns the stored row for Undo when item is out of date', async () => {
    const record = { ...task, title: 'Old title' };

    const { change } = await runReschedule({ kind: 'task', record });

    expect(change.before.tasks).toEqual([task]);
  });

  it.each([
    ['task', 'Task not found: taskId=deleted'],
    ['milestone', 'Milestone not found: milestoneId=deleted'],
  ])('rejects a deleted %s', async (kind, expectedMessage) => {
    await expect(
      runReschedule({ kind, record: { id: 'deleted' } }),
    ).rejects.toThrow(expectedMessage);
  });
});
