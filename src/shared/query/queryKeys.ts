import type { CalendarDate } from '../domain/calendarDate';
import type { ProjectStatus } from '../domain/entities';
import type { IdeaFilter } from '../ports/repository';

export const queryKeys = {
  categories: () => ['categories'],
  categoryIdeaCounts: () => ['categoryIdeaCounts'],
  ideaOverview: () => ['ideaOverview'],
  ideaPages: (filter: IdeaFilter) => ['ideaPages', filter],
  ideaDetail: (ideaId: string) => ['ideaDetail', ideaId],
  projectSummaries: (status: ProjectStatus, today: CalendarDate) => [
    'projectSummaries',
    status,
    today,
  ],
  plan: (projectId: string) => ['plan', projectId],
  recordCounts: () => ['recordCounts'],
  incomingBackup: (fileId: string) => ['incomingBackup', fileId],
  formSource: (formId: string) => ['formSource', formId],
  usedEmailAddresses: () => ['usedEmailAddresses'],
  launchDrafts: () => ['launchDrafts'],
  storedDrafts: () => ['storedDrafts'],
};
