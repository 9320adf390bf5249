import { MAX_EMAIL_COUNT } from './limits';

/** The value of the email field: accepted addresses and the text still in its input. */
export interface EmailInput {
  addresses: string[];
  pendingText: string;
}

export type EmailProblem = 'emailInvalid' | 'emailLimit' | 'emailDuplicate';

// RFC 5321 limits an address to 254 characters.
const MAX_ADDRESS_LENGTH = 254;
const ADDRESS_PATTERN =
  /^[^\s\0@,;:<>()"]+@[^\s\0@,;:<>()".]+(\.[^\s\0@,;:<>()".]+)+$/;
const QUOTED_NAME_PATTERN = /["“„][^"“”]*["“”]/g;
// An entry ends at a semicolon, line break or comma outside double quotes. The comma
// in an unquoted `Last, First <address>`, as Outlook copies it, does not end it.
const ENTRY_PATTERN =
  /[^@<>,;"“„\n\r]+,[^@<>,;"“„\n\r]+<[^<>]*>|(?:["“„][^"“”\n\r]*["“”]|[^,;\n\r])+/g;
// Contact apps wrap copied addresses in zero-width and direction marks.
const FORMAT_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
// Outlook puts an address in quotes or brackets, and a sentence ends after one.
const SURROUNDING_PUNCTUATION_PATTERN = /^['"‘“„([]+|['"’”“)\].!?]+$/g;

export function isEmailAddress(text: string): boolean {
  return (
    text.length <= MAX_ADDRESS_LENGTH &&
    text === text.toLowerCase() &&
    ADDRESS_PATTERN.test(text)
  );
}

function normalizeAddress(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(SURROUNDING_PUNCTUATION_PATTERN, '')
    .replace(/^mailto:/, '');
}

/** Drops the display name around each `<address>`, and keeps any bare address beside it. */
function findAddressCandidates(entry: string): string[] {
  if (!entry.includes('<')) {
    return entry.split(/\s+/);
  }
  return entry
    .replace(QUOTED_NAME_PATTERN, ' ')
    .split(/[\s<>]+/)
    .filter(word => word.includes('@'));
}

/** Returns the addresses in `entry`, or null if it has none or an invalid one. */
function parseEntry(entry: string): string[] | null {
  const addresses = findAddressCandidates(entry).map(normalizeAddress);
  return addresses.length > 0 && addresses.every(isEmailAddress)
    ? [...new Set(addresses)]
    : null;
}

function splitEntries(text: string): string[] {
  const entries =
    text.replace(FORMAT_CHARACTER_PATTERN, '').match(ENTRY_PATTERN) ?? [];
  return entries.map(entry => entry.trim()).filter(entry => entry !== '');
}

/**
 * Moves the addresses in `pendingText` to `addresses`. Entries that are invalid
 * or above the limit stay in `pendingText`, and duplicates are dropped.
 * `problem` is the most serious of the three.
 */
export function commitPendingEmails(input: EmailInput): {
  value: EmailInput;
  problem: EmailProblem | null;
} {
  const addresses = [...input.addresses];
  const rejectedEntries: string[] = [];
  const problems = new Set<EmailProblem>();

  for (const entry of splitEntries(input.pendingText)) {
    const parsedAddresses = parseEntry(entry);
    if (parsedAddresses === null) {
      problems.add('emailInvalid');
      rejectedEntries.push(entry);
    }
    for (const address of parsedAddresses ?? []) {
      if (addresses.includes(address)) {
        problems.add('emailDuplicate');
      } else if (addresses.length >= MAX_EMAIL_COUNT) {
        problems.add('emailLimit');
        rejectedEntries.push(address);
      } else {
        addresses.push(address);
      }
    }
  }

  const problemsBySeverity: EmailProblem[] = [
    'emailInvalid',
    'emailLimit',
    'emailDuplicate',
  ];
  return {
    value: { addresses, pendingText: rejectedEntries.join(', ') },
    problem: problemsBySeverity.find(problem => problems.has(problem)) ?? null,
  };
}

export function toEmailInput(addresses: readonly string[] = []): EmailInput {
  return { addresses: [...addresses], pendingText: '' };
}
