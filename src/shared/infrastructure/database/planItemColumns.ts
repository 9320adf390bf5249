import type { Milestone, Task } from '../../domain/entities';
import type { SqlRow } from './batchWrites';

/** The select list for the columns that milestones and tasks share. */
export const PLAN_ITEM_COLUMNS = `id, project_id AS projectId, title,
  start_date AS startDate, due_date AS dueDate, position,
  responsible_emails AS responsibleEmails, updated_at AS updatedAt`;

export function toPlanItemRow(item: Milestone | Task): SqlRow {
  return {
    id: item.id,
    project_id: item.projectId,
    title: item.title,
    start_date: item.startDate,
    due_date: item.dueDate,
    position: item.position,
    responsible_emails: JSON.stringify(item.responsibleEmails),
    updated_at: item.updatedAt,
  };
}
