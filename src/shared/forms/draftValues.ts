/** All values of a form, and the names of those that the user has not changed. */
interface StoredDraftValues {
  unchangedFieldNames?: readonly string[];
}

export function toStoredDraftValues(
  values: object,
  dirtyFields: object,
): StoredDraftValues {
  const unchangedFieldNames = Object.keys(values).filter(
    name => !(name in dirtyFields),
  );
  return { ...values, unchangedFieldNames };
}

/**
 * Returns the values that a draft puts into its form. While the record exists,
 * it supplies the unchanged fields, so an old draft does not revert later writes.
 */
export function selectDraftValues(
  { unchangedFieldNames = [], ...values }: StoredDraftValues,
  hasRecord: boolean,
): object {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => !hasRecord || !unchangedFieldNames.includes(name),
    ),
  );
}
