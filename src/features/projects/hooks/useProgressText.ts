import { useTranslation } from 'react-i18next';
import type { Progress } from '../../../shared/domain/planRules';

/** `text` is "2 of 8", and `label` is its wording for screen readers. */
export function useProgressText({ doneCount, taskCount }: Progress) {
  const { t } = useTranslation();
  if (taskCount === 0) {
    const text = t('projects.progress.noTasks');
    return { text, label: text };
  }
  return {
    text: t('projects.progress.count', { doneCount, taskCount }),
    label: t('projects.progress.label', { doneCount, taskCount }),
  };
}
