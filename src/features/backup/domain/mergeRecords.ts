import type { Timestamp } from '../../../shared/domain/calendarDate';
import type {
  Category,
  Idea,
  Milestone,
  Project,
  Task,
} from '../../../shared/domain/entities';
import { normalizeCategoryName } from '../../../shared/domain/text';
import { indexById, type Records } from './backupFormat';
import { resolvePositions } from './resolvePositions';
import { hasValidMilestone } from './validateRelations';

/**
 * Returns the rows of both sides, with the later version of a row on both.
 * `adaptRow` fits a winning backup row to the local data.
 */
function mergeByUpdatedAt<Row extends { id: string; updatedAt: Timestamp }>(
  localRows: readonly Row[],
  backupRows: readonly Row[],
  adaptRow: (backupRow: Row, localRow: Row | undefined) => Row,
): Row[] {
  const rowsById = indexById(localRows);
  for (const backupRow of backupRows) {
    const localRow = rowsById.get(backupRow.id);
    if (localRow === undefined || backupRow.updatedAt > localRow.updatedAt) {
      rowsById.set(backupRow.id, adaptRow(backupRow, localRow));
    }
  }
  return [...rowsById.values()];
}

/** Maps the id of each backup category that exists locally to its local id. */
function matchCategories(local: Category[], backup: Category[]) {
  const localById = indexById(local);
  const localByName = new Map(
    local.map(category => [normalizeCategoryName(category.name), category]),
  );
  const localIdsByBackupId = new Map<string | null, string>();
  for (const { id, name } of backup) {
    const match =
      localById.get(id) ?? localByName.get(normalizeCategoryName(name));
    if (match) {
      localIdsByBackupId.set(id, match.id);
    }
  }
  return localIdsByBackupId;
}

function collectLinkedIdeaIds(projects: Project[]) {
  return new Set(projects.map(project => project.ideaId));
}

/** A local link is never removed or moved, so no idea gains a second project. */
function mergeProjects(local: Project[], backup: Project[]): Project[] {
  const linkedIdeaIds = collectLinkedIdeaIds(local);
  return mergeByUpdatedAt(local, backup, (project, localProject) => {
    if (localProject?.ideaId) {
      const { ideaId, originSnapshot } = localProject;
      return { ...project, ideaId, originSnapshot };
    }
    return linkedIdeaIds.has(project.ideaId)
      ? { ...project, ideaId: null }
      : project;
  });
}

function deriveIdeaStatuses(ideas: Idea[], projects: Project[]): Idea[] {
  const linkedIdeaIds = collectLinkedIdeaIds(projects);
  return ideas.map(idea => {
    const status = linkedIdeaIds.has(idea.id) ? 'converted' : 'idea';
    return status === idea.status ? idea : { ...idea, status };
  });
}

/** The app never moves a row to another project, and local tasks rely on that. */
function keepLocalProject<Row extends Milestone | Task>(
  row: Row,
  localRow: Row | undefined,
): Row {
  return localRow ? { ...row, projectId: localRow.projectId } : row;
}

function mergeMilestones(local: Milestone[], backup: Milestone[]) {
  const milestones = mergeByUpdatedAt(local, backup, keepLocalProject);
  return resolvePositions(local, milestones, row => row.projectId);
}

function mergeTasks(local: Task[], backup: Task[], milestones: Milestone[]) {
  const milestonesById = indexById(milestones);
  const tasks = mergeByUpdatedAt(local, backup, (backupTask, localTask) => {
    const task = keepLocalProject(backupTask, localTask);
    return hasValidMilestone(task, milestonesById)
      ? task
      : { ...task, milestoneId: null };
  });
  return resolvePositions(
    local,
    tasks,
    row => `${row.projectId}/${row.milestoneId ?? ''}`,
  );
}

/**
 * Returns all records as they are after a restore. An unchanged record is the
 * same object as in `local`. No `updatedAt` is set to the time of the restore,
 * which would take precedence over the edits in a later backup.
 */
export function mergeRecords(local: Records, backup: Records): Records {
  const localCategoryIds = matchCategories(local.categories, backup.categories);
  const ideas = mergeByUpdatedAt(local.ideas, backup.ideas, idea => ({
    ...idea,
    categoryId: localCategoryIds.get(idea.categoryId) ?? idea.categoryId,
  }));
  const projects = mergeProjects(local.projects, backup.projects);
  const milestones = mergeMilestones(local.milestones, backup.milestones);

  return {
    categories: [
      ...local.categories,
      ...backup.categories.filter(({ id }) => !localCategoryIds.has(id)),
    ],
    ideas: deriveIdeaStatuses(ideas, projects),
    projects,
    milestones,
    tasks: mergeTasks(local.tasks, backup.tasks, milestones),
  };
}
