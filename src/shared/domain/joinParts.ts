/** Joins the parts that have text, so that an empty part leaves no separator. */
export function joinParts(
  parts: readonly (string | null | undefined | false)[],
  separator = ', ',
): string {
  return parts.filter(Boolean).join(separator);
}
