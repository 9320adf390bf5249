import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Milestone, Project } from '../../../shared/domain/entities';
import { MAX_TITLE_LENGTH } from '../../../shared/domain/limits';
import {
  calculateProgress,
  isMilestoneOverdue,
  type Progress,
} from '../../../shared/domain/planRules';
import {
  DateRangeField,
  EmailField,
  FormScreen,
  useFormSource,
  type FormSource,
} from '../../../shared/forms';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/services';
import { QueryFallbackScreen } from '../../../shared/ui';
import { saveMilestone } from '../application/milestoneUseCases';
import { DeleteMilestoneButton } from '../components/forms/DeleteMilestoneButton';
import { TitleField } from '../components/forms/TitleField';
import { milestoneSchema, toScheduledValues } from '../domain/formValues';
import { usePlanItemForm } from '../hooks/usePlanItemForm';

type MilestoneFormSource = FormSource<{
  record: Milestone | null;
  project: Project;
  progress: Progress;
}>;

function MilestoneForm({ source }: { source: MilestoneFormSource }) {
  const { recordId, record, project, progress } = source;
  const { t } = useTranslation();
  const today = useToday();
  const { form, closeAfterDeletion } = usePlanItemForm({
    kind: 'milestone',
    source,
    schema: milestoneSchema,
    initialValues: toScheduledValues(record),
    save: (context, values) =>
      saveMilestone(context, {
        projectId: project.id,
        milestoneId: recordId,
        values,
      }),
  });
  const dueDate = useWatch({ control: form.methods.control, name: 'dueDate' });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'projects.milestone.edit' : 'projects.milestone.new')}
    >
      <TitleField maxLength={MAX_TITLE_LENGTH} autoFocus={record === null} />
      <DateRangeField
        projectRange={project}
        isOverdue={isMilestoneOverdue({ dueDate }, progress, today)}
      />
      <EmailField />
      {record && (
        <DeleteMilestoneButton
          milestone={record}
          taskCount={progress.taskCount}
          onDeleted={closeAfterDeletion}
        />
      )}
    </FormScreen>
  );
}

export function MilestoneFormScreen({
  route: { params },
}: RootScreenProps<'MilestoneForm'>) {
  const query = useFormSource(params.recordId, async (repository, id) => {
    const project = await repository.projects.findById(params.projectId);
    const record = await repository.milestones.findById(id);
    const tasks = await repository.tasks.listBySection(params.projectId, id);
    return project && { record, project, progress: calculateProgress(tasks) };
  });
  return query.data ? (
    <MilestoneForm source={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
