import { createFakeRepository } from '../../../../test/fakes/fakeRepository';
import { createBackupFile } from '../application/createBackupFile';
import { FIXTURE_TEXT, ignoreProgress, restoreText } from './backupTestSupport';

const CATEGORY_ID = 'c0000000-0000-4000-8000-000000000001';
const NOTE_ID = 'a0000000-0000-4000-8000-000000000001';
const PROJECT_ID = 'b0000000-0000-4000-8000-000000000001';
const MILESTONE_ID = 'd0000000-0000-4000-8000-000000000001';

describe('the version 1 backup fixture', () => {
  let repository;

  beforeAll(async () => {
    repository = await createFakeRepository();
    await restoreText(repository, FIXTURE_TEXT);
  });

  it('restores the category', async () => {
    expect(await repository.categories.listAll()).toEqual([
      {
        id: CATEGORY_ID,
        name: 'Küche',
        color: '#22C55E',
        createdAt: '2026-02-01T08:00:00.000Z',
      },
    ]);
  });

  it('restores the note and the sketch', async () => {
    expect(await repository.ideas.listAll()).toEqual([
      {
        id: NOTE_ID,
        title: 'Garden planner 🌱',
        kind: 'note',
        body: 'Three raised beds.\n"Herbs" by the door.',
        sketch: null,
        categoryId: CATEGORY_ID,
        status: 'converted',
        responsibleEmails: ['ana@example.org'],
        createdAt: '2026-02-02T08:00:00.000Z',
        updatedAt: '2026-02-05T08:00:00.000Z',
      },
      {
        id: 'a0000000-0000-4000-8000-000000000002',
        title: 'Greenhouse front',
        kind: 'sketch',
        body: '',
        sketch: {
          width: 350,
          height: 500,
          strokes: [
            {
              color: '#0F172A',
              width: 5,
              points: [
                [40, 300],
                [175.5, 120],
                [310, 300],
              ],
            },
            { color: '#EA580C', width: 10, points: [[300, 60]] },
          ],
        },
        categoryId: null,
        status: 'idea',
        responsibleEmails: [],
        createdAt: '2026-02-03T08:00:00.000Z',
        updatedAt: '2026-02-03T08:00:00.000Z',
      },
    ]);
  });

  it('restores the linked, the unlinked and the standalone project', async () => {
    expect(await repository.projects.listAll()).toEqual([
      {
        id: PROJECT_ID,
        title: 'Garden planner',
        description: 'Three raised beds.',
        ideaId: NOTE_ID,
        originSnapshot: {
          title: 'Garden planner',
          kind: 'note',
          body: 'Three raised beds.',
          sketch: null,
        },
        startDate: '2026-03-02',
        dueDate: '2026-04-03',
        status: 'active',
        responsibleEmails: ['ana@example.org', 'tom@example.org'],
        createdAt: '2026-02-04T08:00:00.000Z',
        updatedAt: '2026-02-06T08:00:00.000Z',
      },
      {
        id: 'b0000000-0000-4000-8000-000000000002',
        title: 'Bookshelf',
        description: '',
        ideaId: null,
        originSnapshot: {
          title: 'Shelf outline',
          kind: 'sketch',
          body: '',
          sketch: {
            width: 350,
            height: 500,
            strokes: [
              {
                color: '#2563EB',
                width: 2,
                points: [
                  [20, 20],
                  [20, 400],
                ],
              },
            ],
          },
        },
        startDate: null,
        dueDate: '2026-01-31',
        status: 'done',
        responsibleEmails: [],
        createdAt: '2026-01-04T08:00:00.000Z',
        updatedAt: '2026-02-01T09:00:00.000Z',
      },
      {
        id: 'b0000000-0000-4000-8000-000000000003',
        title: 'Move office',
        description: '',
        ideaId: null,
        originSnapshot: null,
        startDate: null,
        dueDate: null,
        status: 'archived',
        responsibleEmails: [],
        createdAt: '2026-01-05T08:00:00.000Z',
        updatedAt: '2026-01-05T08:00:00.000Z',
      },
    ]);
  });

  it('restores the milestone', async () => {
    expect(await repository.milestones.listAll()).toEqual([
      {
        id: MILESTONE_ID,
        projectId: PROJECT_ID,
        title: 'Prepare',
        startDate: '2026-03-02',
        dueDate: '2026-03-13',
        position: 0,
        responsibleEmails: ['ana@example.org'],
        updatedAt: '2026-02-07T08:00:00.000Z',
      },
    ]);
  });

  it('restores the done and the open task', async () => {
    expect(await repository.tasks.listAll()).toEqual([
      {
        id: 'e0000000-0000-4000-8000-000000000001',
        projectId: PROJECT_ID,
        milestoneId: MILESTONE_ID,
        title: 'Measure the plot',
        notes: '',
        startDate: '2026-03-02',
        dueDate: '2026-03-03',
        done: true,
        doneAt: '2026-03-03T16:00:00.000Z',
        position: 0,
        responsibleEmails: [],
        updatedAt: '2026-03-03T16:00:00.000Z',
      },
      {
        id: 'e0000000-0000-4000-8000-000000000002',
        projectId: PROJECT_ID,
        milestoneId: null,
        title: 'Choose a rain barrel',
        notes: 'At least 200 litres',
        startDate: null,
        dueDate: null,
        done: false,
        doneAt: null,
        position: 3,
        responsibleEmails: ['tom@example.org'],
        updatedAt: '2026-02-08T08:00:00.000Z',
      },
    ]);
  });

  it('makes the restored ideas searchable', async () => {
    const matches = await repository.ideas.listSummaries(
      { searchText: 'herbs' },
      null,
      10,
    );
    expect(matches.map(idea => idea.id)).toEqual([NOTE_ID]);
  });

  it('is the format that the app writes', async () => {
    const now = new Date('2026-03-10T12:00:00.000Z');
    const file = await createBackupFile(repository, now, ignoreProgress);
    expect(JSON.parse(file.text)).toEqual(JSON.parse(FIXTURE_TEXT));
  });
});
