import type { DraftSummary, DraftTarget } from '../../domain/draft';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { buildExcerpt } from '../../domain/text';
import type { Transaction } from '../../ports/repository';
import { deleteRows, saveRows } from './batchWrites';
import type { WithJsonText } from './recordTable';
import type { SqlDriver } from './sqlDriver';

export function createDraftTable(driver: SqlDriver): Transaction['drafts'] {
  return {
    async findValues(recordId) {
      const [row] = await driver.execute<{ formValues: string }>(
        'SELECT form_values AS formValues FROM drafts WHERE id = ?',
        [recordId],
      );
      return row ? (JSON.parse(row.formValues) as object) : null;
    },

    async listSummaries() {
      const rows = await driver.execute<WithJsonText<DraftSummary, 'target'>>(
        'SELECT target, title, updated_at AS updatedAt FROM drafts ORDER BY updated_at DESC',
      );
      return rows.map(row => ({
        ...row,
        target: JSON.parse(row.target) as DraftTarget,
      }));
    },

    save: ({ target, title, updatedAt, values }) =>
      saveRows(driver, 'drafts', [
        {
          id: target.recordId,
          project_id: 'projectId' in target ? target.projectId : null,
          target: JSON.stringify(target),
          title: buildExcerpt(title, MAX_TITLE_LENGTH),
          updated_at: updatedAt,
          form_values: JSON.stringify(values),
        },
      ]),

    deleteByRecordId: recordId => deleteRows(driver, 'drafts', [recordId]),
  };
}
