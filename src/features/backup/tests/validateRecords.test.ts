import {
  buildCategory,
  buildIdea,
  buildSketch,
} from '../../../../test/factories';
import { parseBackup } from '../domain/parseBackup';
import {
  buildBackupText,
  FIXTURE_TEXT,
  ignoreProgress,
} from './backupTestSupport';

const fixture = JSON.parse(FIXTURE_TEXT);

/** Resolves with the invalid record, or with null for a valid file. */
function findInvalidRecord(members) {
  return parseBackup(buildBackupText(members), ignoreProgress).then(
    () => null,
    error => error.invalidRecord ?? error,
  );
}

/** Returns the fixture with one value of one record replaced. */
function changeFixture(collectionName, index, field, value) {
  const records = [...fixture[collectionName]];
  records[index] = { ...records[index], [field]: value };
  return { ...fixture, [collectionName]: records };
}

function buildStrokeSketch(strokeOverrides) {
  const [stroke] = buildSketch().strokes;
  return buildSketch({ strokes: [{ ...stroke, ...strokeOverrides }] });
}

const ELEVEN_ADDRESSES = [...'abcdefghijk'].map(name => `${name}@example.org`);

it.each([
  ['a name of 41 characters', 'categories', 0, 'name', 'x'.repeat(41)],
  ['a colour name', 'categories', 0, 'color', 'green'],
  ['an empty id', 'ideas', 1, 'id', ''],
  ['a blank title', 'ideas', 0, 'title', ' \n'],
  ['a null title', 'ideas', 0, 'title', null],
  ['a title of 121 characters', 'ideas', 0, 'title', 'x'.repeat(121)],
  ['a missing body', 'ideas', 0, 'body', undefined],
  ['an object as body', 'ideas', 0, 'body', {}],
  ['a body of 20,001 characters', 'ideas', 0, 'body', 'x'.repeat(20_001)],
  ['an unknown kind', 'ideas', 0, 'kind', 'audio'],
  ['a note with a sketch', 'ideas', 0, 'sketch', buildSketch()],
  ['a sketch idea without a sketch', 'ideas', 1, 'sketch', null],
  [
    'a sketch without strokes',
    'ideas',
    1,
    'sketch',
    buildSketch({ strokes: [] }),
  ],
  ['a canvas width of 0', 'ideas', 1, 'sketch', buildSketch({ width: 0 })],
  [
    'a stroke width of 3',
    'ideas',
    1,
    'sketch',
    buildStrokeSketch({ width: 3 }),
  ],
  [
    'a stroke without points',
    'ideas',
    1,
    'sketch',
    buildStrokeSketch({ points: [] }),
  ],
  [
    'a null coordinate',
    'ideas',
    1,
    'sketch',
    buildStrokeSketch({ points: [[1, null]] }),
  ],
  [
    '5,001 points',
    'ideas',
    1,
    'sketch',
    buildStrokeSketch({ points: Array(5001).fill([1, 1]) }),
  ],
  ['an incomplete address', 'ideas', 0, 'responsibleEmails', ['ana@']],
  [
    'a repeated address',
    'ideas',
    0,
    'responsibleEmails',
    ['a@example.org', 'a@example.org'],
  ],
  ['eleven addresses', 'ideas', 0, 'responsibleEmails', ELEVEN_ADDRESSES],
  [
    'a timestamp without a zone',
    'ideas',
    0,
    'updatedAt',
    '2026-03-01T12:00:00',
  ],
  [
    'a timestamp on 30 February',
    'ideas',
    0,
    'updatedAt',
    '2026-02-30T12:00:00Z',
  ],
  ['an unknown status', 'projects', 0, 'status', 'paused'],
  ['a link without a snapshot', 'projects', 0, 'originSnapshot', null],
  ['a missing snapshot', 'projects', 2, 'originSnapshot', undefined],
  ['a dueDate before startDate', 'projects', 0, 'dueDate', '2026-03-01'],
  ['a startDate of 30 February', 'milestones', 0, 'startDate', '2026-02-30'],
  ['a fractional position', 'milestones', 0, 'position', 0.5],
  ['a task title of 201 characters', 'tasks', 0, 'title', 'x'.repeat(201)],
  ['notes of 5,001 characters', 'tasks', 0, 'notes', 'x'.repeat(5001)],
  ['a done task without doneAt', 'tasks', 0, 'doneAt', null],
  ['an open task with doneAt', 'tasks', 1, 'doneAt', '2026-03-01T12:00:00Z'],
])('rejects %s', async (_name, collectionName, index, field, value) => {
  const members = changeFixture(collectionName, index, field, value);
  expect(await findInvalidRecord(members)).toMatchObject({
    reason: 'invalidValue',
    collectionName,
    index,
    field,
  });
});

it.each([
  ['ideas', 'categoryId'],
  ['projects', 'ideaId'],
  ['milestones', 'projectId'],
  ['tasks', 'projectId'],
  ['tasks', 'milestoneId'],
])('rejects %s whose %s is not in the file', async (collectionName, field) => {
  const members = changeFixture(collectionName, 0, field, 'unknown');
  expect(await findInvalidRecord(members)).toMatchObject({
    reason: 'missingReference',
    collectionName,
    field,
  });
});

it('rejects a task in a milestone of another project', async () => {
  const members = changeFixture(
    'tasks',
    0,
    'projectId',
    fixture.projects[1].id,
  );
  expect(await findInvalidRecord(members)).toEqual({
    reason: 'missingReference',
    collectionName: 'tasks',
    index: 0,
    field: 'milestoneId',
    title: 'Measure the plot',
  });
});

it.each([
  ['tasks', 'id'],
  ['projects', 'ideaId'],
])('rejects two %s with the same %s', async (collectionName, field) => {
  const value = fixture[collectionName][0][field];
  const members = changeFixture(collectionName, 1, field, value);
  expect(await findInvalidRecord(members)).toMatchObject({
    reason: 'duplicateValue',
    index: 1,
    field,
  });
});

it('rejects category names that differ only in case and composition', async () => {
  const categories = ['Ärzte', 'a\u0308rzte'].map(name =>
    buildCategory({ name }),
  );
  expect(await findInvalidRecord({ categories })).toMatchObject({
    reason: 'duplicateValue',
    index: 1,
    field: 'name',
  });
});

it('names the nested field of an invalid snapshot', async () => {
  const snapshot = { ...fixture.projects[0].originSnapshot, title: '' };
  const members = changeFixture('projects', 0, 'originSnapshot', snapshot);
  expect(await findInvalidRecord(members)).toMatchObject({
    field: 'originSnapshot.title',
  });
});

it.each([null, 7, 'text', []])('rejects %j as a record', async value => {
  expect(await findInvalidRecord({ ideas: [value] })).toMatchObject({
    index: 0,
    title: '',
  });
});

it('accepts values at their limits', async () => {
  const idea = buildIdea({
    title: `${'x'.repeat(119)}🌱`,
    responsibleEmails: ELEVEN_ADDRESSES.slice(1),
    sketch: buildStrokeSketch({ points: Array(5000).fill([1, 1]) }),
  });
  expect(await findInvalidRecord({ ideas: [idea] })).toBeNull();
});
