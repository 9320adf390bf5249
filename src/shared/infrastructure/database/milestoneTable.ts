import type { Milestone } from '../../domain/entities';
import type { Transaction } from '../../ports/repository';
import { PLAN_ITEM_COLUMNS, toPlanItemRow } from './planItemColumns';
import {
  createRecordTable,
  selectNumber,
  type TableMapping,
  type WithJsonText,
} from './recordTable';
import type { SqlDriver } from './sqlDriver';

type MilestoneRow = WithJsonText<Milestone, 'responsibleEmails'>;

const milestoneMapping: TableMapping<Milestone, MilestoneRow> = {
  tableName: 'milestones',
  selectedColumns: PLAN_ITEM_COLUMNS,
  fromRow: row => ({
    ...row,
    responsibleEmails: JSON.parse(row.responsibleEmails) as string[],
  }),
  toRow: toPlanItemRow,
};

export function createMilestoneTable(
  driver: SqlDriver,
): Transaction['milestones'] {
  const table = createRecordTable(driver, milestoneMapping);
  return {
    ...table.operations,

    listByProject: projectId =>
      table.selectMany('WHERE project_id = ? ORDER BY position', [projectId]),

    getNextPosition: projectId =>
      selectNumber(
        driver,
        'SELECT coalesce(max(position) + 1, 0) AS value FROM milestones WHERE project_id = ?',
        [projectId],
      ),
  };
}
