import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import { createDraftWriter } from '../draftWriter';

const NOW = '2026-03-11T10:00:00.000Z';

/** Returns a writer whose first write fails. */
async function createFailingWriter() {
  const repository = await createFakeRepository();
  const runUseCase = jest
    .fn((operation, input) =>
      repository.runInTransaction(transaction =>
        operation({ transaction, now: NOW }, input),
      ),
    )
    .mockRejectedValueOnce(new Error('Injected draft write failure'));
  const writer = createDraftWriter(
    { kind: 'note', recordId: 'idea-1' },
    runUseCase,
  );

  return {
    writer,
    writeTitle(title: string) {
      writer.schedule({ title, values: { title } });
      writer.flush();
    },
    readValues: () => repository.drafts.findValues('idea-1'),
  };
}

it('retries a failed write at the next flush', async () => {
  const { writer, writeTitle, readValues } = await createFailingWriter();
  writeTitle('Order');
  expect(await readValues()).toBeNull();

  writer.flush();

  expect(await readValues()).toEqual({ title: 'Order' });
});

it('does not retry a failed write over a newer one', async () => {
  const { writer, writeTitle, readValues } = await createFailingWriter();
  writeTitle('Order');
  writeTitle('Order tiles');
  await readValues();

  writer.flush();

  expect(await readValues()).toEqual({ title: 'Order tiles' });
});

it('ignores changes after a discard', async () => {
  const { writer, writeTitle, readValues } = await createFailingWriter();
  writer.discard();

  writeTitle('Order');

  expect(await readValues()).toBeNull();
});
