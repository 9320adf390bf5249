import { MAX_TASK_TITLE_LENGTH } from '../../../shared/domain/limits';
import {
  countCodePoints,
  normalizeTitle,
  splitLines,
} from '../../../shared/domain/text';

// A dash before a digit is a minus sign. U+F0A7 and U+F0B7 are Word's bullets.
const BULLET_PATTERN =
  /^(?:[-–—*+]+(?:\s+|$)|[-–—](?=\p{L})|[•◦▪▫‣⁃·●○■\uF0A7\uF0B7]\s*)/u;
// "1. ", "1.2. ", "2)", "(3)" and "a) ", but neither "3.5 m" nor "2 coats".
const NUMBERING_PATTERN =
  /^(?:(?:\d{1,3}\.)+(?:\s+|$)|\(?\d{1,3}\)\s*|\(?[a-z]\)\s+)/;
const CHECKBOX_PATTERN = /^(?:\[[ xX✓]?\]|[□☐☑☒✓✔✅⬜]\uFE0F?)\s*/u;

function removeListMarkers(line: string, isPartOfList: boolean): string {
  const text = line.replace(BULLET_PATTERN, '');
  // On its own, "1. Stock streichen" starts with a German ordinal number.
  const unnumberedText = isPartOfList
    ? text.replace(NUMBERING_PATTERN, '')
    : text;
  return unnumberedText.replace(CHECKBOX_PATTERN, '');
}

export function isTaskTitleTooLong(title: string): boolean {
  return countCodePoints(title) > MAX_TASK_TITLE_LENGTH;
}

/** Returns one title for each line of `text` that has more than list markers. */
export function parseTaskTitles(text: string): string[] {
  const lines = splitLines(text)
    .map(normalizeTitle)
    .filter(line => line !== '');
  return lines
    .map(line => removeListMarkers(line, lines.length > 1))
    .filter(title => title !== '');
}
