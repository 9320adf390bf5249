import { createBatchRunner } from '../domain/batchRunner';

/** Runs two lists of 500 items on a fake clock, and returns the order of events. */
async function recordEvents(batchDurationMs) {
  const events = [];
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => time);
  const runInBatches = createBatchRunner(1000, fraction => {
    setTimeout(() => events.push(`render ${fraction}`), 0);
  });
  for (const items of [Array(500), Array(500)]) {
    await runInBatches(items, batch => {
      events.push(`batch ${batch.length}`);
      time += batchDurationMs;
    });
  }
  return events;
}

afterEach(() => {
  jest.mocked(Date.now).mockRestore();
});

it('lets the progress render after each 50 ms of work', async () => {
  expect(await recordEvents(25)).toEqual([
    'batch 250',
    'batch 250',
    'render 0.5',
    'batch 250',
    'batch 250',
    'render 1',
  ]);
});

it('finishes short work without yielding', async () => {
  expect(await recordEvents(1)).toEqual(Array(4).fill('batch 250'));
});
