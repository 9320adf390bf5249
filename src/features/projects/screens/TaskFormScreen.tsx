import { useTranslation } from 'react-i18next';
import type { Milestone, Project, Task } from '../../../shared/domain/entities';
import {
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
} from '../../../shared/domain/limits';
import {
  EmailField,
  FormScreen,
  useFormSource,
  type FormSource,
} from '../../../shared/forms';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { QueryFallbackScreen } from '../../../shared/ui';
import { saveTask } from '../application/taskUseCases';
import { DeleteTaskButton } from '../components/forms/DeleteTaskButton';
import {
  DoneField,
  MilestoneField,
  TaskDatesField,
} from '../components/forms/taskFields';
import { TitleAndTextFields } from '../components/forms/TitleAndTextFields';
import { taskSchema, toTaskValues } from '../domain/formValues';
import { usePlanItemForm } from '../hooks/usePlanItemForm';

type TaskFormSource = FormSource<{
  record: Task | null;
  project: Project;
  milestones: Milestone[];
}>;

function TaskForm({ source }: { source: TaskFormSource }) {
  const { recordId, record, project, milestones } = source;
  const { t } = useTranslation();
  const { form, closeAfterDeletion } = usePlanItemForm({
    kind: 'task',
    source,
    schema: taskSchema,
    initialValues: toTaskValues(record),
    save: (context, values) =>
      saveTask(context, { projectId: project.id, taskId: recordId, values }),
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'projects.task.edit' : 'projects.task.new')}
    >
      <TitleAndTextFields
        maxTitleLength={MAX_TASK_TITLE_LENGTH}
        shouldFocusTitle={record === null}
        textField={{
          name: 'notes',
          label: t('projects.task.notes'),
          maxLength: MAX_TASK_NOTES_LENGTH,
        }}
      />
      <TaskDatesField project={project} milestones={milestones} />
      {milestones.length > 0 && <MilestoneField milestones={milestones} />}
      <EmailField />
      <DoneField />
      {record && (
        <DeleteTaskButton task={record} onDeleted={closeAfterDeletion} />
      )}
    </FormScreen>
  );
}

export function TaskFormScreen({
  route: { params },
}: RootScreenProps<'TaskForm'>) {
  const query = useFormSource(params.recordId, async (repository, id) => {
    const project = await repository.projects.findById(params.projectId);
    const record = await repository.tasks.findById(id);
    const milestones = await repository.milestones.listByProject(
      params.projectId,
    );
    return project && { record, project, milestones };
  });
  return query.data ? (
    <TaskForm source={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
