import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { isOutsideProjectRange } from '../../../shared/domain/planRules';
import { useDateFormatter } from '../../../shared/i18n';

export interface ScheduleMarks {
  /** "2 – 13 Mar", "Overdue · 9 Mar", or null without dates. */
  dateText: string | null;
  isOverdue: boolean;
  warningText: string | null;
}

/** The dates and warnings of a milestone or task, in words. */
export function useScheduleMarks(
  item: DateRange,
  projectRange: DateRange,
  isOverdue: boolean,
): ScheduleMarks {
  const { t } = useTranslation();
  const { formatRange, formatShortDate } = useDateFormatter();
  return {
    dateText:
      isOverdue && item.dueDate !== null
        ? `${t('common.plan.overdue')} · ${formatShortDate(item.dueDate)}`
        : formatRange(item),
    isOverdue,
    warningText: isOutsideProjectRange(item, projectRange)
      ? t('common.plan.outsideProject')
      : null,
  };
}
