import { buildIdea, saveRecords } from '../../factories';
import { createFakeRepository, type FakeRepository } from '../fakeRepository';

function saveIdea(repository: FakeRepository) {
  return saveRecords(repository, { ideas: [buildIdea()] });
}

function saveDraft(repository: FakeRepository) {
  return repository.runInTransaction(transaction =>
    transaction.drafts.save({
      target: { kind: 'note', recordId: 'note-1' },
      title: 'Order tiles',
      updatedAt: '2026-03-11T10:00:00.000Z',
      values: {},
    }),
  );
}

describe.each([
  ['failNextWrite', (repository: FakeRepository) => repository.failNextWrite()],
  [
    'failStatement',
    (repository: FakeRepository) => repository.failStatement(2),
  ],
])('%s', (_name, injectFailure) => {
  it('fails only the next transaction', async () => {
    const repository = await createFakeRepository();
    injectFailure(repository);

    await expect(saveIdea(repository)).rejects.toThrow('Injected failure');
    await saveIdea(repository);

    expect(await repository.ideas.count()).toBe(1);
  });

  it('is not consumed by a draft save', async () => {
    const repository = await createFakeRepository();
    injectFailure(repository);

    await saveDraft(repository);

    await expect(saveIdea(repository)).rejects.toThrow('Injected failure');
  });
});

describe('failReads', () => {
  it('fails only the reads that match sqlPattern', async () => {
    const repository = await createFakeRepository();

    repository.failReads(/FROM ideas/);

    await expect(repository.ideas.count()).rejects.toThrow('Injected failure');
    await expect(repository.projects.count()).resolves.toBe(0);
  });
});
