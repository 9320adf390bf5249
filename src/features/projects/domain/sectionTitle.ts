import type { TFunction } from 'i18next';
import type { Milestone } from '../../../shared/domain/entities';

/** A plan without milestones has one section, which is simply "Tasks". */
export function getSectionTitle(
  milestone: Milestone | null,
  hasMilestones: boolean,
  t: TFunction,
): string {
  if (milestone) {
    return milestone.title;
  }
  return hasMilestones
    ? t('projects.sections.withoutMilestone')
    : t('projects.sections.tasks');
}
