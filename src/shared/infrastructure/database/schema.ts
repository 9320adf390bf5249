// drizzle-kit generates the migrations from this file. The app does not import it.
import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

const isDateRangeOrdered = sql`due_date >= start_date`;
const hasEmails = sql`responsible_emails <> '[]'`;

function isLengthBetween(columnName: string, min: number, max: number): SQL {
  return sql.raw(`length(${columnName}) BETWEEN ${min} AND ${max}`);
}

export const categories = sqliteTable(
  'categories',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    // NOCASE folds ASCII only, so the app stores the folded name.
    normalizedName: text('normalized_name').notNull().unique(),
    color: text('color').notNull(),
    createdAt: text('created_at').notNull(),
  },
  () => [check('categories_name_length', isLengthBetween('name', 1, 40))],
);

export const ideas = sqliteTable(
  'ideas',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    kind: text('kind').notNull(),
    categoryId: text('category_id').references(() => categories.id),
    status: text('status').notNull(),
    responsibleEmails: text('responsible_emails').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    excerpt: text('excerpt').notNull(),
    searchText: text('search_text').notNull(),
    thumbnail: text('thumbnail'),
    // The large columns are last, so that a list query reads none of their pages.
    body: text('body').notNull(),
    sketch: text('sketch'),
  },
  table => [
    // With searchText in the index, a search reads only the rows that match.
    index('ideas_by_creation').on(table.createdAt, table.id, table.searchText),
    index('ideas_by_category').on(table.categoryId, table.createdAt, table.id),
    index('ideas_by_emails').on(table.responsibleEmails).where(hasEmails),
    check('ideas_title_length', isLengthBetween('title', 1, 120)),
    check('ideas_body_length', isLengthBetween('body', 0, 20_000)),
    check('ideas_kind', sql`kind IN ('note', 'sketch')`),
    check('ideas_status', sql`status IN ('idea', 'converted')`),
    check('ideas_sketch', sql`(kind = 'sketch') = (sketch IS NOT NULL)`),
  ],
);

export const projects = sqliteTable(
  'projects',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    ideaId: text('idea_id')
      .unique()
      .references(() => ideas.id),
    startDate: text('start_date'),
    dueDate: text('due_date'),
    status: text('status').notNull(),
    responsibleEmails: text('responsible_emails').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    description: text('description').notNull(),
    originSnapshot: text('origin_snapshot'),
  },
  table => [
    index('projects_by_status').on(table.status, table.createdAt),
    index('projects_by_emails').on(table.responsibleEmails).where(hasEmails),
    check('projects_title_length', isLengthBetween('title', 1, 120)),
    check(
      'projects_description_length',
      isLengthBetween('description', 0, 20_000),
    ),
    check('projects_status', sql`status IN ('active', 'done', 'archived')`),
    check('projects_date_order', isDateRangeOrdered),
    check(
      'projects_origin_snapshot',
      sql`idea_id IS NULL OR origin_snapshot IS NOT NULL`,
    ),
  ],
);

function createPlanItemColumns() {
  return {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    startDate: text('start_date'),
    dueDate: text('due_date'),
    position: integer('position').notNull(),
    responsibleEmails: text('responsible_emails').notNull(),
    updatedAt: text('updated_at').notNull(),
  };
}

export const milestones = sqliteTable(
  'milestones',
  createPlanItemColumns(),
  table => [
    uniqueIndex('milestones_by_project').on(table.projectId, table.id),
    index('milestones_by_emails').on(table.responsibleEmails).where(hasEmails),
    check('milestones_title_length', isLengthBetween('title', 1, 120)),
    check('milestones_date_order', isDateRangeOrdered),
  ],
);

export const tasks = sqliteTable(
  'tasks',
  {
    ...createPlanItemColumns(),
    milestoneId: text('milestone_id'),
    done: integer('done').notNull(),
    doneAt: text('done_at'),
    notes: text('notes').notNull(),
  },
  table => [
    // The key includes project_id, so a task cannot join another project's milestone.
    foreignKey({
      columns: [table.projectId, table.milestoneId],
      foreignColumns: [milestones.projectId, milestones.id],
    }),
    index('tasks_by_section').on(
      table.projectId,
      table.milestoneId,
      table.position,
    ),
    index('tasks_by_due_date').on(table.projectId, table.done, table.dueDate),
    index('tasks_by_emails').on(table.responsibleEmails).where(hasEmails),
    check('tasks_title_length', isLengthBetween('title', 1, 200)),
    check('tasks_notes_length', isLengthBetween('notes', 0, 5000)),
    check('tasks_done', sql`done = (done_at IS NOT NULL)`),
    check('tasks_date_order', isDateRangeOrdered),
  ],
);

export const drafts = sqliteTable('drafts', {
  // The id of the record that the form edits or will create.
  id: text('id').primaryKey(),
  projectId: text('project_id').references(() => projects.id, {
    onDelete: 'cascade',
  }),
  target: text('target').notNull(),
  title: text('title').notNull(),
  updatedAt: text('updated_at').notNull(),
  formValues: text('form_values').notNull(),
});
