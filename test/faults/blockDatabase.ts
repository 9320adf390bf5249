import type { Repository } from '../../src/shared/ports/repository';
import { flushUpdates } from '../userActions';

/** Queues all reads and writes behind an open transaction, and returns the function that ends it. */
export function blockDatabase(repository: Repository) {
  let endTransaction = () => {};
  const blocker = new Promise<void>(resolve => {
    endTransaction = resolve;
  });
  void repository.runInTransaction(() => blocker);

  return async function unblockDatabase() {
    endTransaction();
    await flushUpdates();
  };
}
