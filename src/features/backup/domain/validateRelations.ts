import type { Milestone, Task } from '../../../shared/domain/entities';
import { normalizeCategoryName } from '../../../shared/domain/text';
import { createInvalidRecordError, type RecordViolation } from './backupError';
import {
  COLLECTION_NAMES,
  indexById,
  type CollectionName,
  type Records,
} from './backupFormat';

interface Rule<Entity> extends RecordViolation {
  isSatisfied: (record: Entity) => boolean;
}

/** The rule holds state: use it for one pass over one collection. Null keys can repeat. */
function createUniqueRule<Entity>(
  field: string,
  getKey: (record: Entity) => string | null,
): Rule<Entity> {
  const seenKeys = new Set<string | null>();
  return {
    field,
    reason: 'duplicateValue',
    isSatisfied(record) {
      const key = getKey(record);
      const isFirstOccurrence = !seenKeys.has(key);
      seenKeys.add(key);
      return key === null || isFirstOccurrence;
    },
  };
}

function createReferenceRule<Field extends string>(
  field: Field,
  targets: readonly { id: string }[],
): Rule<Record<Field, string | null>> {
  const targetsById = indexById(targets);
  return {
    field,
    reason: 'missingReference',
    isSatisfied(record) {
      const targetId: string | null = record[field];
      return targetId === null || targetsById.has(targetId);
    },
  };
}

/** Checks the unique keys and foreign keys of the database schema. */
export function validateRelations(records: Records): void {
  function enforceRule<Name extends CollectionName>(
    collectionName: Name,
    { isSatisfied, ...violation }: Rule<Records[Name][number]>,
  ) {
    const rows: Records[Name][number][] = records[collectionName];
    const index = rows.findIndex(row => !isSatisfied(row));
    if (index >= 0) {
      throw createInvalidRecordError(
        collectionName,
        index,
        rows[index],
        violation,
      );
    }
  }

  for (const collectionName of COLLECTION_NAMES) {
    enforceRule(
      collectionName,
      createUniqueRule('id', record => record.id),
    );
  }
  enforceRule(
    'categories',
    createUniqueRule('name', category => normalizeCategoryName(category.name)),
  );
  enforceRule(
    'projects',
    createUniqueRule('ideaId', project => project.ideaId),
  );

  enforceRule('ideas', createReferenceRule('categoryId', records.categories));
  enforceRule('projects', createReferenceRule('ideaId', records.ideas));
  enforceRule('milestones', createReferenceRule('projectId', records.projects));
  enforceRule('tasks', createReferenceRule('projectId', records.projects));

  const milestonesById = indexById(records.milestones);
  enforceRule('tasks', {
    field: 'milestoneId',
    reason: 'missingReference',
    isSatisfied: task => hasValidMilestone(task, milestonesById),
  });
}

/** A task has no milestone, or one of its own project. */
export function hasValidMilestone(
  { milestoneId, projectId }: Task,
  milestonesById: ReadonlyMap<string, Milestone>,
): boolean {
  return (
    milestoneId === null ||
    milestonesById.get(milestoneId)?.projectId === projectId
  );
}
