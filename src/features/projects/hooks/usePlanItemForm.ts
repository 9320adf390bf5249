import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import type { Project } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';
import { useRecordForm, type FormSource } from '../../../shared/forms';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { UseCase } from '../../../shared/ports/useCase';
import { refreshAfterPlanChange } from '../../../shared/query';
import { showToast } from '../../../shared/ui';
import type { ScheduledValues } from '../domain/formValues';
import { shortenTitle } from '../domain/shortenTitle';

interface PlanItemFormOptions<Values> {
  kind: 'milestone' | 'task';
  source: FormSource<{ record: object | null; project: Project }>;
  schema: AnyObjectSchema;
  initialValues: Values;
  save: UseCase<Values, PlanChange>;
}

/** The form of a milestone or task. It returns to the screen that opened it. */
export function usePlanItemForm<Values extends ScheduledValues>({
  kind,
  source: { recordId, record, project, draftValues },
  ...formOptions
}: PlanItemFormOptions<Values>) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const form = useRecordForm({
    ...formOptions,
    target: { kind, recordId, projectId: project.id },
    draftValues,
    refreshQueries: refreshAfterPlanChange,
    onSaved: ({ after }) => {
      navigation.goBack();
      const item = after.tasks?.[0] ?? after.milestones?.[0];
      // A new item goes last, which can be off screen.
      if (record === null && item) {
        showToast(t('projects.added', { title: shortenTitle(item.title) }));
      }
    },
  });

  function closeAfterDeletion() {
    form.discard();
    navigation.goBack();
  }

  return { form, closeAfterDeletion };
}
