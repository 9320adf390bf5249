import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import {
  toCalendarDate,
  toDayNumber,
  toLocalNoon,
  type CalendarDate,
  type DateRange,
  type Timestamp,
} from '../domain/calendarDate';
import type { LanguageTag } from './resolveLocale';

interface DatePatterns {
  locale: Locale;
  day: string;
  dayMonth: string;
  yearSuffix: string;
  isMonthFirst?: boolean;
}

const DAY_FIRST_PATTERNS = { day: 'd', dayMonth: 'd MMM', yearSuffix: ' yyyy' };

const DATE_PATTERNS: Record<LanguageTag, DatePatterns> = {
  'en-GB': { ...DAY_FIRST_PATTERNS, locale: enGB },
  'en-US': {
    locale: enUS,
    day: 'd',
    dayMonth: 'MMM d',
    yearSuffix: ', yyyy',
    isMonthFirst: true,
  },
  de: { ...DAY_FIRST_PATTERNS, locale: de, day: 'd.', dayMonth: 'd. MMM' },
  fr: { ...DAY_FIRST_PATTERNS, locale: fr },
  es: { ...DAY_FIRST_PATTERNS, locale: es },
};

export type DateFormatter = ReturnType<typeof createDateFormatter>;

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isSameMonth(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** The examples are in en-GB, with `today` in 2026. */
export function createDateFormatter(
  languageTag: LanguageTag,
  today: CalendarDate,
  t: TFunction,
) {
  const { locale, day, dayMonth, yearSuffix, isMonthFirst } =
    DATE_PATTERNS[languageTag];

  /** `pattern` is a date-fns pattern. */
  function formatPattern(date: CalendarDate, pattern: string): string {
    return format(toLocalNoon(date), pattern, { locale });
  }

  /** "2 Mar 2026" */
  function formatDate(date: CalendarDate): string {
    return formatPattern(date, dayMonth + yearSuffix);
  }

  /** "2 Mar", with the year only outside the current one. */
  function formatShortDate(date: CalendarDate): string {
    return isSameYear(date, today)
      ? formatPattern(date, dayMonth)
      : formatDate(date);
  }

  /** "Yesterday", "Today" or "Tomorrow", and otherwise the result of `formatOther`. */
  function formatRelativeDate(
    date: CalendarDate,
    formatOther = formatShortDate,
  ): string {
    switch (toDayNumber(date) - toDayNumber(today)) {
      case -1:
        return t('common.dates.yesterday');
      case 0:
        return t('common.dates.today');
      case 1:
        return t('common.dates.tomorrow');
      default:
        return formatOther(date);
    }
  }

  /** The relative date of the local day on which `timestamp` falls. */
  function formatTimestamp(
    timestamp: Timestamp,
    formatOther = formatShortDate,
  ): string {
    return formatRelativeDate(toCalendarDate(new Date(timestamp)), formatOther);
  }

  /** "2 Mar 2026 – 3 Apr 2026", "From 2 Mar 2026", "Due 3 Apr 2026", or null without dates. */
  function formatFullRange(
    { startDate, dueDate }: DateRange,
    formatEach = formatDate,
  ): string | null {
    if (startDate === null) {
      return dueDate && t('common.dates.due', { date: formatEach(dueDate) });
    }
    if (dueDate === null) {
      return t('common.dates.from', { date: formatEach(startDate) });
    }
    return startDate === dueDate
      ? formatEach(dueDate)
      : `${formatEach(startDate)} – ${formatEach(dueDate)}`;
  }

  /** "2 – 13 Mar": like `formatFullRange`, without the parts that both dates share. */
  function formatRange(
    range: DateRange,
    { shouldIncludeYear = false } = {},
  ): string | null {
    const { startDate, dueDate } = range;
    if (startDate === null || dueDate === null || startDate === dueDate) {
      return formatFullRange(
        range,
        shouldIncludeYear ? formatDate : formatShortDate,
      );
    }
    if (!isSameYear(startDate, dueDate)) {
      return formatFullRange(range);
    }
    const isOneMonth = isSameMonth(startDate, dueDate);
    const startPattern = isOneMonth && !isMonthFirst ? day : dayMonth;
    const duePattern = isOneMonth && isMonthFirst ? day : dayMonth;
    const hasYear = shouldIncludeYear || !isSameYear(dueDate, today);
    return [
      formatPattern(startDate, startPattern),
      formatPattern(dueDate, hasYear ? duePattern + yearSuffix : duePattern),
    ].join(' – ');
  }

  return {
    languageTag,
    /** 0 is Sunday and 1 is Monday. */
    weekStartsOn: locale.options?.weekStartsOn ?? 1,
    formatPattern,
    formatDate,
    formatShortDate,
    formatRelativeDate,
    formatTimestamp,
    formatFullRange,
    formatRange,
  };
}
