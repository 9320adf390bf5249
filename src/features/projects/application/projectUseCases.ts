import type { Idea, Project } from '../../../shared/domain/entities';
import type { RepositoryReader } from '../../../shared/ports/repository';
import type { WriteContext } from '../../../shared/ports/useCase';
import { toScheduledFields, type ProjectValues } from '../domain/formValues';

interface SaveProjectInput {
  projectId: string;
  /** The idea that a new project converts. */
  ideaId?: string;
  values: ProjectValues;
}

/** Returns null for an idea that is deleted or already converted. */
export async function findConvertibleIdea(
  repository: RepositoryReader,
  ideaId: string | undefined,
): Promise<Idea | null> {
  const idea = ideaId ? await repository.ideas.findById(ideaId) : null;
  return idea?.status === 'idea' ? idea : null;
}

function buildOriginFields(
  idea: Idea | null,
): Pick<Project, 'ideaId' | 'originSnapshot'> {
  if (idea === null) {
    return { ideaId: null, originSnapshot: null };
  }
  const { id, title, kind, body, sketch } = idea;
  return { ideaId: id, originSnapshot: { title, kind, body, sketch } };
}

/** Updates or creates a project. Without a convertible idea, a new project is standalone. */
export async function saveProject(
  { transaction, now }: WriteContext,
  { projectId, ideaId, values }: SaveProjectInput,
): Promise<void> {
  const editedFields = {
    ...toScheduledFields(values),
    description: values.description,
    status: values.status,
    updatedAt: now,
  };
  const storedProject = await transaction.projects.findById(projectId);
  if (storedProject) {
    await transaction.projects.save([{ ...storedProject, ...editedFields }]);
    return;
  }

  const idea = await findConvertibleIdea(transaction, ideaId);
  await transaction.projects.save([
    {
      id: projectId,
      createdAt: now,
      ...editedFields,
      ...buildOriginFields(idea),
    },
  ]);
  if (idea) {
    await transaction.ideas.save([
      { ...idea, status: 'converted', updatedAt: now },
    ]);
  }
}

/** Deletes a project with its milestones and tasks. Its idea can be converted again. */
export async function deleteProject(
  { transaction, now }: WriteContext,
  projectId: string,
): Promise<void> {
  const project = await transaction.projects.findById(projectId);
  const idea = project?.ideaId
    ? await transaction.ideas.findById(project.ideaId)
    : null;
  await transaction.projects.deleteByIds([projectId]);
  if (idea) {
    await transaction.ideas.save([{ ...idea, status: 'idea', updatedAt: now }]);
  }
}
