import type { RepositoryReader } from '../../../shared/ports/repository';
import {
  COLLECTION_NAMES,
  mapCollections,
  type RecordCounts,
  type Records,
} from '../domain/backupFormat';

export async function readAllRecords(
  repository: RepositoryReader,
): Promise<Records> {
  return {
    categories: await repository.categories.listAll(),
    ideas: await repository.ideas.listAll(),
    projects: await repository.projects.listAll(),
    milestones: await repository.milestones.listAll(),
    tasks: await repository.tasks.listAll(),
  };
}

export async function readRecordCounts(
  repository: RepositoryReader,
): Promise<RecordCounts> {
  const counts = mapCollections(() => 0);
  for (const name of COLLECTION_NAMES) {
    counts[name] = await repository[name].count();
  }
  return counts;
}
