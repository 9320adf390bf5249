import type { Idea } from '../../domain/entities';
import type { Sketch } from '../../domain/sketch';
import { buildSketchThumbnail } from '../../domain/sketchThumbnail';
import { buildExcerpt, splitSearchWords } from '../../domain/text';
import type {
  IdeaCursor,
  IdeaFilter,
  IdeaSummary,
  Transaction,
} from '../../ports/repository';
import {
  createRecordTable,
  parseNullableJson,
  stringifyNullableJson,
  type TableMapping,
  type WithJsonText,
} from './recordTable';
import type { SqlDriver } from './sqlDriver';

type IdeaRow = WithJsonText<Idea, 'sketch' | 'responsibleEmails'>;

interface Condition {
  sql: string;
  parameters: string[];
}

const MAX_EXCERPT_LENGTH = 160;
const SUMMARY_COLUMNS =
  'id, title, kind, category_id AS categoryId, status, created_at AS createdAt';

const ideaMapping: TableMapping<Idea, IdeaRow> = {
  tableName: 'ideas',
  selectedColumns: `${SUMMARY_COLUMNS}, body, sketch,
    responsible_emails AS responsibleEmails, updated_at AS updatedAt`,
  fromRow: row => ({
    ...row,
    sketch: parseNullableJson(row.sketch) as Sketch | null,
    responsibleEmails: JSON.parse(row.responsibleEmails) as string[],
  }),
  toRow: idea => ({
    id: idea.id,
    title: idea.title,
    kind: idea.kind,
    category_id: idea.categoryId,
    status: idea.status,
    responsible_emails: JSON.stringify(idea.responsibleEmails),
    created_at: idea.createdAt,
    updated_at: idea.updatedAt,
    excerpt: buildExcerpt(idea.body, MAX_EXCERPT_LENGTH),
    search_text: splitSearchWords(`${idea.title} ${idea.body}`).join(' '),
    thumbnail: stringifyNullableJson(
      idea.sketch && buildSketchThumbnail(idea.sketch),
    ),
    body: idea.body,
    sketch: stringifyNullableJson(idea.sketch),
  }),
};

function buildConditions(
  { categoryId, searchText }: IdeaFilter,
  cursor: IdeaCursor | null,
): Condition[] {
  // instr, unlike LIKE, gives % and _ no special meaning.
  const conditions = splitSearchWords(searchText).map((word): Condition => ({
    sql: 'instr(search_text, ?)',
    parameters: [word],
  }));
  if (categoryId === null) {
    // Android binds a null SELECT parameter as an empty string.
    conditions.push({ sql: 'category_id IS NULL', parameters: [] });
  } else if (categoryId !== undefined) {
    conditions.push({ sql: 'category_id = ?', parameters: [categoryId] });
  }
  if (cursor !== null) {
    conditions.push({
      sql: 'created_at <= ? AND (created_at < ? OR id < ?)',
      parameters: [cursor.createdAt, cursor.createdAt, cursor.id],
    });
  }
  return conditions;
}

export function createIdeaTable(driver: SqlDriver): Transaction['ideas'] {
  return {
    ...createRecordTable(driver, ideaMapping).operations,

    async listSummaries(filter, cursor, pageSize) {
      const conditions = buildConditions(filter, cursor);
      const rows = await driver.execute<WithJsonText<IdeaSummary, 'thumbnail'>>(
        `SELECT ${SUMMARY_COLUMNS}, excerpt, thumbnail FROM ideas
         WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || '1'}
         ORDER BY created_at DESC, id DESC LIMIT ?`,
        [...conditions.flatMap(({ parameters }) => parameters), pageSize],
      );
      return rows.map(row => ({
        ...row,
        thumbnail: parseNullableJson(row.thumbnail) as Sketch | null,
      }));
    },

    async clearCategory(categoryId, updatedAt) {
      await driver.execute(
        'UPDATE ideas SET category_id = NULL, updated_at = ? WHERE category_id = ?',
        [updatedAt, categoryId],
      );
    },
  };
}
