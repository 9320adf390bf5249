import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  buildMilestone,
  buildProject,
  buildTask,
  saveRecords,
} from '../../../../../test/factories';
import { createFakeRepository } from '../../../../../test/fakes/fakeRepository';

const project = buildProject();
const otherProject = buildProject();
const otherMilestone = buildMilestone({ projectId: otherProject.id });
const converted = buildConvertedIdea();

describe('the schema', () => {
  it.each([
    [
      'two categories whose names differ in case only',
      {
        categories: [
          buildCategory({ name: 'Ärzte' }),
          buildCategory({ name: 'ärzte' }),
        ],
      },
      /UNIQUE/,
    ],
    [
      'an idea with an unknown categoryId',
      { ideas: [buildIdea({ categoryId: 'missing' })] },
      /FOREIGN KEY/,
    ],
    [
      'a sketch idea without a sketch',
      { ideas: [buildIdea({ kind: 'sketch' })] },
      /ideas_sketch/,
    ],
    [
      'a title of 121 code points',
      { ideas: [buildIdea({ title: 'a'.repeat(121) })] },
      /ideas_title_length/,
    ],
    [
      'two projects with one ideaId',
      {
        ideas: [converted.idea],
        projects: [converted.project, { ...converted.project, id: 'second' }],
      },
      /UNIQUE/,
    ],
    [
      'a dueDate before startDate',
      {
        projects: [
          buildProject({ startDate: '2026-03-02', dueDate: '2026-03-01' }),
        ],
      },
      /projects_date_order/,
    ],
    [
      'a task in the milestone of another project',
      {
        projects: [project, otherProject],
        milestones: [otherMilestone],
        tasks: [
          buildTask({ projectId: project.id, milestoneId: otherMilestone.id }),
        ],
      },
      /FOREIGN KEY/,
    ],
  ])('rejects %s', async (_name, records, expectedError) => {
    const repository = await createFakeRepository();

    await expect(saveRecords(repository, records)).rejects.toThrow(
      expectedError,
    );
  });
});
