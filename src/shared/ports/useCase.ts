import type { Timestamp } from '../domain/calendarDate';
import type { Transaction } from './repository';

export interface WriteContext {
  transaction: Transaction;
  /** The `updatedAt` of every row that the use case writes. */
  now: Timestamp;
}

/** A write. It runs inside one transaction, which rolls back if it rejects. */
export type UseCase<Input, Result> = (
  context: WriteContext,
  input: Input,
) => Promise<Result>;
