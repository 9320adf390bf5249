import type { Category } from '../../domain/entities';
import { normalizeCategoryName } from '../../domain/text';
import type { Transaction } from '../../ports/repository';
import { createRecordTable, type TableMapping } from './recordTable';
import type { SqlDriver } from './sqlDriver';

const categoryMapping: TableMapping<Category, Category> = {
  tableName: 'categories',
  selectedColumns: 'id, name, color, created_at AS createdAt',
  fromRow: row => row,
  toRow: category => ({
    id: category.id,
    name: category.name,
    normalized_name: normalizeCategoryName(category.name),
    color: category.color,
    created_at: category.createdAt,
  }),
};

export function createCategoryTable(
  driver: SqlDriver,
): Transaction['categories'] {
  return {
    ...createRecordTable(driver, categoryMapping).operations,

    async countIdeasByCategoryId() {
      const rows = await driver.execute<{ id: string; ideaCount: number }>(
        `SELECT category_id AS id, count(*) AS ideaCount FROM ideas
         WHERE category_id IS NOT NULL GROUP BY category_id`,
      );
      return Object.fromEntries(rows.map(row => [row.id, row.ideaCount]));
    },
  };
}
