import { createFakeRepository } from '../../test/fakes/fakeRepository';
import { buildSeedRecords } from '../seeds/buildSeedRecords';
import { saveRecords } from '../seeds/records';

const NOW = new Date(2026, 2, 11, 10);

describe('buildSeedRecords', () => {
  it.each([
    ['demo', 24],
    ['limits', 3],
    ['small', 100],
  ])(
    'builds %s records that the database accepts',
    async (seedName, ideaCount) => {
      const repository = await createFakeRepository();

      await saveRecords(repository, buildSeedRecords(seedName, NOW));

      expect(await repository.ideas.count()).toBe(ideaCount);
    },
  );

  it('builds equal records from equal arguments', () => {
    expect(buildSeedRecords('small', NOW)).toEqual(
      buildSeedRecords('small', NOW),
    );
  });

  it('dates the demo records relative to now', () => {
    const { projects } = buildSeedRecords('demo', NOW);

    expect(projects[0]).toMatchObject({
      startDate: '2026-03-02',
      dueDate: '2026-04-03',
    });
  });

  it('builds the large data set at the size that the benchmark states', () => {
    const { ideas, projects, tasks } = buildSeedRecords('large', NOW);

    expect({
      ideaCount: ideas.length,
      sketchCount: ideas.filter(idea => idea.kind === 'sketch').length,
      projectCount: projects.length,
      mainTaskCount: tasks.filter(task => task.projectId === projects[0].id)
        .length,
    }).toEqual({
      ideaCount: 10_000,
      sketchCount: 1000,
      projectCount: 200,
      mainTaskCount: 3000,
    });
  });
});
