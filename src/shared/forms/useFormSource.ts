import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createId } from '../domain/createId';
import type { RepositoryReader } from '../ports/repository';
import { queryKeys, useReadOnce } from '../query';
import { selectDraftValues } from './draftValues';

/** What a form starts from: the result of its loader, its record's id and any draft. */
export type FormSource<Data> = Data & {
  recordId: string;
  draftValues: object | null;
};

/**
 * Loads a form's record and draft once. Without `requestedId` it allocates the id
 * of a new record, so that a repeated save cannot duplicate it. The data is null
 * when `load` returns null, or when `requestedId` has neither a record nor a draft.
 * A draft whose record was deleted opens as a new record with the same id.
 */
export function useFormSource<Data extends { record: object | null }>(
  requestedId: string | undefined,
  load: (
    repository: RepositoryReader,
    recordId: string,
  ) => Promise<Data | null>,
): UseQueryResult<FormSource<Data> | null> {
  const [formId] = useState(createId);
  const recordId = requestedId ?? formId;

  return useReadOnce(queryKeys.formSource(formId), async repository => {
    const data = await load(repository, recordId);
    const storedValues = await repository.drafts.findValues(recordId);
    const isMissing =
      requestedId !== undefined && !data?.record && !storedValues;
    if (data === null || isMissing) {
      return null;
    }
    const draftValues =
      storedValues && selectDraftValues(storedValues, data.record !== null);
    return { ...data, recordId, draftValues };
  });
}
