const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

/** Unifies line breaks and removes NUL, at which SQLite would cut the text. */
export function normalizeMultilineText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replaceAll('\0', '');
}

export function normalizeTitle(text: string): string {
  return normalizeMultilineText(text).replaceAll('\n', ' ').trim();
}

/** Two category names are duplicates when their results are equal. */
export function normalizeCategoryName(name: string): string {
  return normalizeTitle(name).normalize('NFC').toLowerCase();
}

/** Folds case, accents, ligatures, and the quotes that phone keyboards substitute. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replaceAll('ø', 'o')
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"');
}

/** Returns the distinct normalised words of `text`, without double quotes. */
export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[^\s"]+/g))];
}

/** Returns the start of `text` on one line, with at most `maxLength` code points. */
export function buildExcerpt(text: string, maxLength: number): string {
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  // A code point has at most two UTF-16 units.
  return Array.from(singleLineText.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}
