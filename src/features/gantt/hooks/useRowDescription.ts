import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { joinParts } from '../../../shared/domain/joinParts';
import { isOutsideProjectRange } from '../../../shared/domain/planRules';
import { useDateFormatter } from '../../../shared/i18n';
import { useToday } from '../../../shared/services';
import { getItemStatus, type GanttRow, type ItemStatus } from '../domain/rows';

const KIND_KEYS = {
  milestone: 'gantt.row.milestone',
  task: 'gantt.row.task',
} as const;

const STATUS_KEYS = {
  open: 'gantt.row.open',
  overdue: 'common.plan.overdue',
  done: 'gantt.row.done',
} as const;

interface RowDescription {
  title: string;
  status: ItemStatus | null;
  isOutsideProject: boolean;
  /** The title, kind, dates and state, for a screen reader. */
  label: string;
}

export function useRowDescription(
  row: GanttRow,
  project: DateRange,
): RowDescription {
  const { t } = useTranslation();
  const { formatFullRange } = useDateFormatter();
  const today = useToday();

  if (row.kind === 'heading') {
    const title = t('gantt.withoutMilestone');
    return { title, label: title, status: null, isOutsideProject: false };
  }

  const { record } = row;
  const status = getItemStatus(row, today);
  const isOutsideProject = isOutsideProjectRange(record, project);
  const labelParts = [
    record.title,
    t(KIND_KEYS[row.kind]),
    formatFullRange(record) ?? t('gantt.row.noDates'),
    t(STATUS_KEYS[status]),
    row.kind === 'milestone' &&
      row.progress.taskCount > 0 &&
      t('gantt.row.progress', { ...row.progress }),
    isOutsideProject && t('common.plan.outsideProject'),
  ];
  return {
    title: record.title,
    status,
    isOutsideProject,
    label: joinParts(labelParts),
  };
}
