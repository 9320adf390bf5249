import type { Task } from '../../domain/entities';
import type { Transaction } from '../../ports/repository';
import { PLAN_ITEM_COLUMNS, toPlanItemRow } from './planItemColumns';
import {
  createRecordTable,
  selectNumber,
  type TableMapping,
  type WithJsonText,
} from './recordTable';
import type { SqlDriver } from './sqlDriver';

type TaskRow = WithJsonText<Omit<Task, 'done'>, 'responsibleEmails'> & {
  done: 0 | 1;
};

const taskMapping: TableMapping<Task, TaskRow> = {
  tableName: 'tasks',
  selectedColumns: `${PLAN_ITEM_COLUMNS}, milestone_id AS milestoneId, notes,
    done, done_at AS doneAt`,
  fromRow: row => ({
    ...row,
    done: row.done === 1,
    responsibleEmails: JSON.parse(row.responsibleEmails) as string[],
  }),
  toRow: task => ({
    ...toPlanItemRow(task),
    milestone_id: task.milestoneId,
    notes: task.notes,
    done: task.done ? 1 : 0,
    done_at: task.doneAt,
  }),
};

// Android binds a null SELECT parameter as an empty string, so callers bind ''
// for "no milestone" on every platform and nullif turns it back into NULL.
const SECTION_CONDITION = "project_id = ? AND milestone_id IS nullif(?, '')";

export function createTaskTable(driver: SqlDriver): Transaction['tasks'] {
  const table = createRecordTable(driver, taskMapping);
  return {
    ...table.operations,

    listByProject: projectId =>
      table.selectMany('WHERE project_id = ? ORDER BY position', [projectId]),

    listBySection: (projectId, milestoneId) =>
      table.selectMany(`WHERE ${SECTION_CONDITION} ORDER BY position`, [
        projectId,
        milestoneId ?? '',
      ]),

    getNextPosition: (projectId, milestoneId) =>
      selectNumber(
        driver,
        `SELECT coalesce(max(position) + 1, 0) AS value FROM tasks WHERE ${SECTION_CONDITION}`,
        [projectId, milestoneId ?? ''],
      ),
  };
}
