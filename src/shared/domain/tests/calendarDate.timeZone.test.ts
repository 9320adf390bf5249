import {
  addCalendarDays,
  isCalendarDate,
  toCalendarDate,
  toDayNumber,
  toLocalNoon,
} from '../calendarDate';

describe('toCalendarDate', () => {
  it('returns the local day one minute after midnight', () => {
    expect(toCalendarDate(new Date(2026, 2, 1, 0, 1))).toBe('2026-03-01');
  });

  it('returns the local day one minute before midnight', () => {
    expect(toCalendarDate(new Date(2026, 2, 1, 23, 59))).toBe('2026-03-01');
  });

  it.each([
    '1900-01-01',
    '2026-03-08',
    '2026-03-29',
    '2026-04-05',
    '2199-12-31',
  ])('reverses toLocalNoon for %s', date => {
    expect(toCalendarDate(toLocalNoon(date))).toBe(date);
  });
});

describe('toDayNumber', () => {
  it('counts from 1970-01-01', () => {
    expect(toDayNumber('1970-01-11')).toBe(10);
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2026-03-27', 4, '2026-03-31'],
    ['2026-10-23', 4, '2026-10-27'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('isCalendarDate', () => {
  it.each(['1900-01-01', '2028-02-29', '2199-12-31'])('accepts %s', value => {
    expect(isCalendarDate(value)).toBe(true);
  });

  it.each(['1899-12-31', '2200-01-01', '2026-02-29', '2026-3-1', '', 20260301])(
    'rejects %p',
    value => {
      expect(isCalendarDate(value)).toBe(false);
    },
  );
});
