import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  saveRecords,
} from '../../../../test/factories';
import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import type { UseCase } from '../../../shared/ports/useCase';
import { changeIdeaCategory } from '../application/changeIdeaCategory';
import { deleteIdea } from '../application/deleteIdea';
import { saveIdea } from '../application/saveIdea';

const NOW = '2026-03-11T10:00:00.000Z';

async function setUpRepository(records = {}) {
  const repository = await createFakeRepository();
  await saveRecords(repository, records);

  function runUseCase<Input, Result>(
    write: UseCase<Input, Result>,
    input: Input,
  ) {
    return repository.runInTransaction(transaction =>
      write({ transaction, now: NOW }, input),
    );
  }

  return { repository, runUseCase };
}

describe('saveIdea', () => {
  it('creates an unconverted idea at the current time', async () => {
    const { repository, runUseCase } = await setUpRepository();

    await runUseCase(saveIdea, buildIdea());

    expect(await repository.ideas.listAll()).toMatchObject([
      { status: 'idea', createdAt: NOW, updatedAt: NOW },
    ]);
  });

  it('keeps the status and createdAt of a stored idea', async () => {
    const { idea, project } = buildConvertedIdea({
      createdAt: '2026-02-01T12:00:00.000Z',
    });
    const { repository, runUseCase } = await setUpRepository({
      ideas: [idea],
      projects: [project],
    });

    await runUseCase(
      saveIdea,
      buildIdea({ id: idea.id, title: 'Herb garden' }),
    );

    expect(await repository.ideas.listAll()).toMatchObject([
      {
        title: 'Herb garden',
        status: 'converted',
        createdAt: '2026-02-01T12:00:00.000Z',
        updatedAt: NOW,
      },
    ]);
  });

  it('clears a categoryId whose category was deleted', async () => {
    const { runUseCase } = await setUpRepository();

    const idea = await runUseCase(
      saveIdea,
      buildIdea({ categoryId: 'deleted' }),
    );

    expect(idea.categoryId).toBeNull();
  });
});

describe('changeIdeaCategory', () => {
  it('changes only categoryId and updatedAt', async () => {
    const category = buildCategory();
    const idea = buildIdea({ body: 'Raised beds' });
    const { repository, runUseCase } = await setUpRepository({
      categories: [category],
      ideas: [idea],
    });

    await runUseCase(changeIdeaCategory, {
      ideaId: idea.id,
      categoryId: category.id,
    });

    expect(await repository.ideas.listAll()).toEqual([
      { ...idea, categoryId: category.id, updatedAt: NOW },
    ]);
  });

  it('rejects an unknown ideaId', async () => {
    const { runUseCase } = await setUpRepository();

    await expect(
      runUseCase(changeIdeaCategory, { ideaId: 'deleted', categoryId: null }),
    ).rejects.toThrow('Idea not found: ideaId=deleted');
  });
});

describe('deleteIdea', () => {
  it('unlinks the project, which keeps its originSnapshot', async () => {
    const { idea, project } = buildConvertedIdea();
    const { repository, runUseCase } = await setUpRepository({
      ideas: [idea],
      projects: [project],
    });

    await runUseCase(deleteIdea, idea.id);

    expect(await repository.ideas.count()).toBe(0);
    expect(await repository.projects.listAll()).toEqual([
      { ...project, ideaId: null, updatedAt: NOW },
    ]);
  });
});
