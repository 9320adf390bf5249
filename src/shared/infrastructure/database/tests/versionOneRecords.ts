/** The records in test/fixtures/database-v1.sqlite. Neither changes after a release. */
const CREATED_AT = '2026-03-01T09:00:00.000Z';
const UPDATED_AT = '2026-03-05T17:30:00.000Z';

const sketch = {
  width: 350,
  height: 500,
  strokes: [
    {
      color: '#0F172A',
      width: 5,
      points: [
        [10, 20],
        [120.5, 80],
      ],
    },
    { color: '#DC2626', width: 10, points: [[40, 40]] },
  ],
};

export const categories = [
  { id: 'category-1', name: 'Küche', color: '#22C55E', createdAt: CREATED_AT },
];

export const ideas = [
  {
    id: 'idea-1',
    title: 'Garden planner 🌱',
    kind: 'note',
    body: 'Three beds\nHerbs by the Straße',
    sketch: null,
    categoryId: 'category-1',
    status: 'converted',
    responsibleEmails: ['ana@example.org'],
    createdAt: CREATED_AT,
    updatedAt: UPDATED_AT,
  },
  {
    id: 'idea-2',
    title: 'Greenhouse front',
    kind: 'sketch',
    body: '',
    sketch,
    categoryId: null,
    status: 'idea',
    responsibleEmails: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  },
];

export const projects = [
  {
    id: 'project-1',
    title: 'Garden',
    description: 'Three beds',
    ideaId: 'idea-1',
    originSnapshot: {
      title: 'Garden planner',
      kind: 'note',
      body: 'Three beds',
      sketch: null,
    },
    startDate: '2026-03-02',
    dueDate: '2026-04-03',
    status: 'active',
    responsibleEmails: ['ana@example.org', 'tom@example.org'],
    createdAt: CREATED_AT,
    updatedAt: UPDATED_AT,
  },
  {
    id: 'project-2',
    title: 'Shed',
    description: '',
    ideaId: null,
    originSnapshot: { title: 'Shed', kind: 'sketch', body: '', sketch },
    startDate: null,
    dueDate: null,
    status: 'archived',
    responsibleEmails: [],
    createdAt: CREATED_AT,
    updatedAt: UPDATED_AT,
  },
];

export const milestones = [
  {
    id: 'milestone-1',
    projectId: 'project-1',
    title: 'Prepare',
    startDate: '2026-03-02',
    dueDate: '2026-03-13',
    position: 0,
    responsibleEmails: ['tom@example.org'],
    updatedAt: UPDATED_AT,
  },
];

export const tasks = [
  {
    id: 'task-1',
    projectId: 'project-1',
    milestoneId: 'milestone-1',
    title: 'Measure the plot',
    notes: 'South fence',
    startDate: '2026-03-02',
    dueDate: '2026-03-03',
    done: true,
    doneAt: UPDATED_AT,
    position: 0,
    responsibleEmails: ['ana@example.org'],
    updatedAt: UPDATED_AT,
  },
  {
    id: 'task-2',
    projectId: 'project-1',
    milestoneId: null,
    title: 'Choose a rain barrel',
    notes: '',
    startDate: null,
    dueDate: null,
    done: false,
    doneAt: null,
    position: 3,
    responsibleEmails: [],
    updatedAt: UPDATED_AT,
  },
];
