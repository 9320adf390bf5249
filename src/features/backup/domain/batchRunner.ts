/** Receives the finished fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type BatchRunner = <Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
) => Promise<void>;

const BATCH_SIZE = 250;
// Each yield costs a timer and a render, so fast batches share one.
const YIELD_INTERVAL_MS = 50;

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a function that processes lists in batches and lets the UI render between
 * them. `totalItemCount` is the combined length of all lists to come.
 */
export function createBatchRunner(
  totalItemCount: number,
  onProgress: ProgressListener,
): BatchRunner {
  let processedItemCount = 0;
  let lastYieldTime = Date.now();
  return async (items, processBatch) => {
    for (let index = 0; index < items.length; index += BATCH_SIZE) {
      const batch = items.slice(index, index + BATCH_SIZE);
      await processBatch(batch);
      processedItemCount += batch.length;
      if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        onProgress(processedItemCount / totalItemCount);
        await yieldToEventLoop();
        lastYieldTime = Date.now();
      }
    }
  };
}
