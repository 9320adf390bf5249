import { createInvalidRecordError } from './backupError';
import type { CollectionName, Records } from './backupFormat';
import type { BatchRunner } from './batchRunner';
import {
  InvalidFieldError,
  parseRecord,
  type RecordSchema,
} from './fieldParsers';
import {
  categorySchema,
  ideaSchema,
  milestoneSchema,
  projectSchema,
  taskSchema,
} from './recordSchemas';
import { validateRelations } from './validateRelations';

export type UnvalidatedRecords = Record<CollectionName, readonly unknown[]>;

function validateRecord<Entity>(
  schema: RecordSchema<Entity>,
  collectionName: CollectionName,
  index: number,
  value: unknown,
): Entity {
  try {
    return parseRecord(schema, value);
  } catch (error) {
    if (!(error instanceof InvalidFieldError)) {
      throw error;
    }
    throw createInvalidRecordError(collectionName, index, value, {
      reason: 'invalidValue',
      field: error.field || collectionName,
    });
  }
}

/**
 * Returns the records with normalised text and timestamps and without unknown
 * keys. Throws a BackupError for the first record that breaks a rule.
 */
export async function validateRecords(
  values: UnvalidatedRecords,
  runInBatches: BatchRunner,
): Promise<Records> {
  async function validateCollection<Entity>(
    collectionName: CollectionName,
    schema: RecordSchema<Entity>,
  ) {
    const entities: Entity[] = [];
    await runInBatches(values[collectionName], batch => {
      for (const value of batch) {
        entities.push(
          validateRecord(schema, collectionName, entities.length, value),
        );
      }
    });
    return entities;
  }

  const records: Records = {
    categories: await validateCollection('categories', categorySchema),
    ideas: await validateCollection('ideas', ideaSchema),
    projects: await validateCollection('projects', projectSchema),
    milestones: await validateCollection('milestones', milestoneSchema),
    tasks: await validateCollection('tasks', taskSchema),
  };
  validateRelations(records);
  return records;
}
