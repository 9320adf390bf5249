import { isCalendarDate } from '../src/shared/domain/calendarDate';

function matchOneOf(...allowedValues: string[]) {
  return (value: string) => allowedValues.includes(value);
}

const VALIDATORS = {
  seed: matchOneOf('demo', 'limits', 'small', 'medium', 'large'),
  today: isCalendarDate,
  locale: (value: string) => /^[a-z]{2,3}(-[A-Z]{2})?$/.test(value),
  reads: matchOneOf('slow', 'fail', 'empty'),
  writes: matchOneOf('fail'),
  open: matchOneOf('fail', 'newer'),
  share: matchOneOf('none'),
  fontScale: (value: string) => Number(value) >= 0.5 && Number(value) <= 4,
  insets: matchOneOf('phone'),
  frame: matchOneOf('off'),
};

export type ParameterName = keyof typeof VALIDATORS;

/** Reads the URL on each call, so `history.replaceState` changes a running preview. */
export function getParameter(name: ParameterName): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null && !VALIDATORS[name](value)) {
    throw new Error(`Invalid preview parameter: ${name}=${value}`);
  }
  return value;
}

export function validateParameters() {
  (Object.keys(VALIDATORS) as ParameterName[]).forEach(getParameter);
}
