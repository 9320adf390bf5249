import { createI18n } from '../createI18n';
import { createDateFormatter } from '../dateFormatter';

function createFormatter(languageTag) {
  const { t } = createI18n(languageTag.slice(0, 2));
  return createDateFormatter(languageTag, '2026-03-11', t);
}

describe('formatDate', () => {
  it.each([
    ['en-GB', '1 Mar 2026'],
    ['en-US', 'Mar 1, 2026'],
    ['de', '1. März 2026'],
    ['fr', '1 mars 2026'],
    ['es', '1 mar 2026'],
  ])('formats 2026-03-01 in %s as %s', (languageTag, expectedText) => {
    expect(createFormatter(languageTag).formatDate('2026-03-01')).toBe(
      expectedText,
    );
  });
});

describe('formatRange', () => {
  it.each([
    ['en-GB', '2026-03-02', '2026-03-13', '2 – 13 Mar'],
    ['en-US', '2026-03-02', '2026-03-13', 'Mar 2 – 13'],
    ['de', '2026-03-02', '2026-03-13', '2. – 13. März'],
    ['en-GB', '2026-03-02', '2026-04-03', '2 Mar – 3 Apr'],
    ['en-US', '2027-03-02', '2027-03-13', 'Mar 2 – 13, 2027'],
    ['en-GB', '2026-12-28', '2027-01-04', '28 Dec 2026 – 4 Jan 2027'],
    ['en-GB', '2026-03-02', '2026-03-02', '2 Mar'],
    ['en-GB', '2026-03-02', null, 'From 2 Mar'],
    ['en-GB', null, '2026-03-02', 'Due 2 Mar'],
    ['en-GB', null, null, null],
  ])(
    'formats in %s from %s to %s as %p',
    (languageTag, startDate, dueDate, expectedText) => {
      expect(
        createFormatter(languageTag).formatRange({ startDate, dueDate }),
      ).toBe(expectedText);
    },
  );
});

describe('formatTimestamp', () => {
  it('uses the local day of the instant', () => {
    const timestamp = new Date(2026, 2, 10, 23, 59).toISOString();

    expect(createFormatter('en-GB').formatTimestamp(timestamp)).toBe(
      'Yesterday',
    );
  });

  it('adds the year outside the current one', () => {
    const timestamp = new Date(2025, 11, 31, 12).toISOString();

    expect(createFormatter('en-GB').formatTimestamp(timestamp)).toBe(
      '31 Dec 2025',
    );
  });
});
