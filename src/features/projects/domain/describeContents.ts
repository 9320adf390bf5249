import type { TFunction } from 'i18next';
import type { PlanRows } from '../../../shared/domain/planChange';

/** "2 milestones and 8 tasks", without an empty part. Null when both are empty. */
export function describeContents(
  { milestones = [], tasks = [] }: PlanRows,
  t: TFunction,
): string | null {
  const first = t('projects.milestoneCount', { count: milestones.length });
  const second = t('projects.taskCount', { count: tasks.length });
  if (milestones.length === 0) {
    return tasks.length === 0 ? null : second;
  }
  return tasks.length === 0 ? first : t('projects.pair', { first, second });
}
