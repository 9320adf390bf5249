import type { Draft, DraftSummary, DraftTarget } from '../../domain/draft';
import type { Transaction } from '../../ports/repository';
import {
  createRecordTable,
  type TableMapping,
  type WithJsonText,
} from './recordTable';
import type { SqlDriver } from './sqlDriver';

type DraftSummaryRow = WithJsonText<DraftSummary, 'target'>;

const SUMMARY_COLUMNS = 'target, title, updated_at AS updatedAt';

function parseSummaryRow(row: DraftSummaryRow): DraftSummary {
  return { ...row, target: JSON.parse(row.target) as DraftTarget };
}

const draftMapping: TableMapping<
  Draft,
  DraftSummaryRow & { formValues: string }
> = {
  tableName: 'drafts',
  selectedColumns: `${SUMMARY_COLUMNS}, form_values AS formValues`,
  fromRow: ({ formValues, ...row }) => ({
    ...parseSummaryRow(row),
    values: JSON.parse(formValues) as object,
  }),
  toRow: ({ target, title, updatedAt, values }) => ({
    id: target.recordId,
    project_id: 'projectId' in target ? target.projectId : null,
    target: JSON.stringify(target),
    title,
    updated_at: updatedAt,
    form_values: JSON.stringify(values),
  }),
};

export function createDraftTable(driver: SqlDriver): Transaction['drafts'] {
  const { operations } = createRecordTable(driver, draftMapping);
  return {
    findByRecordId: recordId => operations.findById(recordId),
    save: draft => operations.save([draft]),
    deleteByRecordId: recordId => operations.deleteByIds([recordId]),

    async listSummaries() {
      const rows = await driver.execute<DraftSummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM drafts ORDER BY updated_at DESC`,
      );
      return rows.map(parseSummaryRow);
    },
  };
}
