import type { Records } from '../../src/features/backup/domain/backupFormat';

function hasRow(rows, id) {
  return rows.some(row => row.id === id);
}

function hasPositionCollision(rows, row) {
  return rows.some(
    other =>
      other !== row &&
      other.projectId === row.projectId &&
      other.milestoneId === row.milestoneId &&
      other.position === row.position,
  );
}

/** Compares plain records, so that it does not depend on the app's own checks. */
export function expectInvariants({
  categories,
  ideas,
  projects,
  milestones,
  tasks,
}: Records) {
  const violations = {
    ideasWithWrongStatus: ideas.filter(
      idea =>
        projects.filter(project => project.ideaId === idea.id).length !==
        (idea.status === 'converted' ? 1 : 0),
    ),
    orphanedRows: [
      ...ideas.filter(
        ({ categoryId }) => categoryId && !hasRow(categories, categoryId),
      ),
      ...projects.filter(({ ideaId }) => ideaId && !hasRow(ideas, ideaId)),
      ...[...milestones, ...tasks].filter(
        ({ projectId }) => !hasRow(projects, projectId),
      ),
      ...tasks.filter(
        ({ milestoneId, projectId }) =>
          milestoneId &&
          !hasRow(
            milestones.filter(row => row.projectId === projectId),
            milestoneId,
          ),
      ),
    ],
    rowsDueBeforeStart: [...projects, ...milestones, ...tasks].filter(
      ({ startDate, dueDate }) => startDate && dueDate && dueDate < startDate,
    ),
    rowsWithEqualPosition: [milestones, tasks].flatMap(rows =>
      rows.filter(row => hasPositionCollision(rows, row)),
    ),
  };
  expect(violations).toEqual({
    ideasWithWrongStatus: [],
    orphanedRows: [],
    rowsDueBeforeStart: [],
    rowsWithEqualPosition: [],
  });
}
