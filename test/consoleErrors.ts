import { format } from 'node:util';

let messages: string[] = [];
let allowedPatterns: RegExp[] = [];

/** Lets the current test log errors that match `pattern`. */
export function allowConsoleError(pattern: RegExp) {
  allowedPatterns.push(pattern);
}

export function recordConsoleErrors() {
  messages = [];
  allowedPatterns = [];
  console.error = (...values) => messages.push(format(...values));
}

export function assertNoConsoleErrors() {
  const unexpectedMessages = messages.filter(
    message => !allowedPatterns.some(pattern => pattern.test(message)),
  );
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console.error:\n${unexpectedMessages.join('\n\n')}`,
    );
  }
}
