import { MAX_TASK_TITLE_LENGTH } from '../../../shared/domain/limits';
import {
  countCodePoints,
  normalizeTitle,
  splitLines,
} from '../../../shared/domain/text';

// Chat apps put word joiners and direction marks around their list markers.
const FORMAT_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u2060]/g;
// A dash before a digit is a minus sign. Word's bullets are in U+F020 to U+F0FF,
// or "o" and "§" before a tab.
const BULLET_PATTERN =
  /^(?:[-–—*+]+(?:\s+|$)|[-–—](?=\p{L})|[•◦▪▫‣⁃·●○■►▶➤➢→➡👉🔸🔹\uF020-\uF0FF]\uFE0F?\s*|[o§]\t\s*)/u;
// "1. ", "1.2. ", "2)", "(3)", "a) ", keycap emoji, and "a." or "iv." before a tab,
// but not "3.5 m", "2 coats" or "z. B.".
const NUMBERING_PATTERN =
  /^(?:(?:\d{1,3}\.)+(?:\s+|$)|\(?\d{1,3}\)\s*|\(?[a-z]\)\s+|\d\uFE0F?\u20E3\s*|(?:[a-zA-Z]|[ivxIVX]+)\.\t\s*)/;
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
  const lines = splitLines(text.replace(FORMAT_CHARACTER_PATTERN, ''))
    .map(normalizeTitle)
    .filter(line => line !== '');
  return lines
    .map(line => removeListMarkers(line, lines.length > 1))
    .filter(title => title !== '');
}
