import type { RecordReader } from '../ports/repository';

/** Like `findById`, but rejects when no record has `recordId`. */
export async function requireRecord<Entity>(
  reader: RecordReader<Entity>,
  entityName: 'Idea' | 'Milestone' | 'Task',
  recordId: string,
): Promise<Entity> {
  const record = await reader.findById(recordId);
  if (record === null) {
    throw new Error(
      `${entityName} not found: ${entityName.toLowerCase()}Id=${recordId}`,
    );
  }
  return record;
}
