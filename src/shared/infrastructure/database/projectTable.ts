import type { IdeaContent, Project } from '../../domain/entities';
import type { Transaction } from '../../ports/repository';
import { listProjectSummaries } from './listProjectSummaries';
import {
  createRecordTable,
  parseNullableJson,
  stringifyNullableJson,
  type TableMapping,
  type WithJsonText,
} from './recordTable';
import type { SqlDriver } from './sqlDriver';

type ProjectRow = WithJsonText<Project, 'originSnapshot' | 'responsibleEmails'>;

const projectMapping: TableMapping<Project, ProjectRow> = {
  tableName: 'projects',
  selectedColumns: `id, title, description, idea_id AS ideaId,
    origin_snapshot AS originSnapshot, start_date AS startDate,
    due_date AS dueDate, status, responsible_emails AS responsibleEmails,
    created_at AS createdAt, updated_at AS updatedAt`,
  fromRow: row => ({
    ...row,
    originSnapshot: parseNullableJson(row.originSnapshot) as IdeaContent | null,
    responsibleEmails: JSON.parse(row.responsibleEmails) as string[],
  }),
  toRow: project => ({
    id: project.id,
    title: project.title,
    description: project.description,
    idea_id: project.ideaId,
    origin_snapshot: stringifyNullableJson(project.originSnapshot),
    start_date: project.startDate,
    due_date: project.dueDate,
    status: project.status,
    responsible_emails: JSON.stringify(project.responsibleEmails),
    created_at: project.createdAt,
    updated_at: project.updatedAt,
  }),
};

export function createProjectTable(
  driver: SqlDriver,
  {
    ideas,
    milestones,
    tasks,
  }: Pick<Transaction, 'ideas' | 'milestones' | 'tasks'>,
): Transaction['projects'] {
  const table = createRecordTable(driver, projectMapping);
  return {
    ...table.operations,

    findByIdeaId: ideaId => table.selectOne('WHERE idea_id = ?', [ideaId]),

    async findPlan(projectId) {
      const project = await table.operations.findById(projectId);
      if (project === null) {
        return null;
      }
      return {
        project,
        originIdea:
          project.ideaId === null ? null : await ideas.findById(project.ideaId),
        milestones: await milestones.listByProject(projectId),
        tasks: await tasks.listByProject(projectId),
      };
    },

    listSummaries: (status, today) =>
      listProjectSummaries(driver, status, today),
  };
}
