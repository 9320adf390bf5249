import type { Idea, Project } from '../../../shared/domain/entities';
import {
  useFormSource,
  useRecordForm,
  type FormSource,
} from '../../../shared/forms';
import {
  useRootNavigation,
  type RootStackParamList,
} from '../../../shared/navigation/routes';
import {
  findConvertibleIdea,
  saveProject,
} from '../application/projectUseCases';
import {
  projectSchema,
  toConversionValues,
  toProjectValues,
} from '../domain/formValues';

export type ProjectFormSource = FormSource<{
  record: Project | null;
  /** The idea that Save converts. */
  idea: Idea | null;
}>;

export function useProjectFormSource(
  params: RootStackParamList['ProjectForm'],
) {
  return useFormSource(params.recordId, async (repository, recordId) => ({
    record: await repository.projects.findById(recordId),
    idea: await findConvertibleIdea(repository, params.ideaId),
  }));
}

export function useProjectForm(source: ProjectFormSource) {
  const { recordId, record, idea, draftValues } = source;
  const navigation = useRootNavigation();
  return useRecordForm({
    target: { kind: 'project', recordId, ideaId: idea?.id },
    schema: projectSchema,
    initialValues: idea ? toConversionValues(idea) : toProjectValues(record),
    draftValues,
    save: (context, values) =>
      saveProject(context, { projectId: recordId, ideaId: idea?.id, values }),
    // Without the project's detail screen in the stack, popTo replaces the form.
    onSaved: () => {
      navigation.popTo('ProjectDetail', { projectId: recordId });
    },
  });
}
