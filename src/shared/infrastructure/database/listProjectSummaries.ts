import type { CalendarDate } from '../../domain/calendarDate';
import type { ProjectStatus } from '../../domain/entities';
import type { ProjectSummary } from '../../ports/repository';
import type { SqlDriver } from './sqlDriver';

interface ProjectSummaryRow extends Omit<
  ProjectSummary,
  'isFromIdea' | 'nextTask'
> {
  isFromIdea: 0 | 1;
  nextTaskTitle: string | null;
  nextTaskDueDate: CalendarDate | null;
}

const COUNT_TASKS = 'SELECT count(*) FROM tasks WHERE project_id = project.id';

// Among the open tasks with the earliest due date, the first in plan order. If no
// open task has a due date, min() is NULL and IS matches all of them.
const SELECT_NEXT_TASK_ID = `
  SELECT task.id FROM tasks AS task
  LEFT JOIN milestones AS milestone ON milestone.id = task.milestone_id
  WHERE task.project_id = project.id AND task.done = 0 AND task.due_date IS (
    SELECT min(due_date) FROM tasks WHERE project_id = project.id AND done = 0
  )
  ORDER BY milestone.id IS NULL, milestone.position, task.position LIMIT 1`;

export async function listProjectSummaries(
  driver: SqlDriver,
  status: ProjectStatus,
  today: CalendarDate,
): Promise<ProjectSummary[]> {
  const rows = await driver.execute<ProjectSummaryRow>(
    `SELECT project.id AS id, project.title AS title, project.status AS status,
       project.start_date AS startDate, project.due_date AS dueDate,
       project.origin_snapshot IS NOT NULL AS isFromIdea,
       (${COUNT_TASKS}) AS taskCount,
       (${COUNT_TASKS} AND done = 1) AS doneCount,
       (${COUNT_TASKS} AND done = 0 AND due_date < ?) AS overdueCount,
       next_task.title AS nextTaskTitle, next_task.due_date AS nextTaskDueDate
     FROM projects AS project
     LEFT JOIN tasks AS next_task ON next_task.id = (${SELECT_NEXT_TASK_ID})
     WHERE project.status = ?
     ORDER BY project.created_at DESC`,
    [today, status],
  );
  return rows.map(({ isFromIdea, nextTaskTitle, nextTaskDueDate, ...row }) => ({
    ...row,
    isFromIdea: isFromIdea === 1,
    nextTask:
      nextTaskTitle === null
        ? null
        : { title: nextTaskTitle, dueDate: nextTaskDueDate },
  }));
}
