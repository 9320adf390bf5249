import type {
  Category,
  Idea,
  Milestone,
  Project,
  Task,
} from '../../src/shared/domain/entities';
import type { Repository } from '../../src/shared/ports/repository';

export interface Records {
  categories?: Category[];
  ideas?: Idea[];
  projects?: Project[];
  milestones?: Milestone[];
  tasks?: Task[];
}

export function saveRecords(repository: Repository, records: Records) {
  return repository.runInTransaction(async transaction => {
    await transaction.categories.save(records.categories ?? []);
    await transaction.ideas.save(records.ideas ?? []);
    await transaction.projects.save(records.projects ?? []);
    await transaction.milestones.save(records.milestones ?? []);
    await transaction.tasks.save(records.tasks ?? []);
  });
}
