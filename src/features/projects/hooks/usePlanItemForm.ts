import type { AnyObjectSchema } from 'yup';
import type { Project } from '../../../shared/domain/entities';
import type { PlanChange } from '../../../shared/domain/planChange';
import { useRecordForm, type FormSource } from '../../../shared/forms';
import { useRootNavigation } from '../../../shared/navigation/routes';
import type { UseCase } from '../../../shared/ports/useCase';
import { refreshAfterPlanChange } from '../../../shared/query';
import type { ScheduledValues } from '../domain/formValues';

interface PlanItemFormOptions<Values> {
  kind: 'milestone' | 'task';
  source: FormSource<{ project: Project }>;
  schema: AnyObjectSchema;
  initialValues: Values;
  save: UseCase<Values, PlanChange>;
}

/** The form of a milestone or task. It returns to the screen that opened it. */
export function usePlanItemForm<Values extends ScheduledValues>({
  kind,
  source: { recordId, project, draftValues },
  ...formOptions
}: PlanItemFormOptions<Values>) {
  const navigation = useRootNavigation();
  const form = useRecordForm({
    ...formOptions,
    target: { kind, recordId, projectId: project.id },
    draftValues,
    refreshQueries: refreshAfterPlanChange,
    onSaved: () => {
      navigation.goBack();
    },
  });

  function closeAfterDeletion() {
    form.discard();
    navigation.goBack();
  }

  return { form, closeAfterDeletion };
}
