import { buildIdea, buildSketch } from '../../../../test/factories';
import { parseBackup } from '../domain/parseBackup';
import {
  buildBackupText,
  FIXTURE_TEXT,
  ignoreProgress,
} from './backupTestSupport';

function parseText(text) {
  return parseBackup(text, ignoreProgress);
}

async function parseIdea(idea) {
  const { records } = await parseText(buildBackupText({ ideas: [idea] }));
  return records.ideas[0];
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

describe('a backup that an editor saved again', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t')],
    ['reversed keys', JSON.stringify(JSON.parse(FIXTURE_TEXT), reverseKeys)],
    ['escaped letters', FIXTURE_TEXT.replace('ü', '\\u00fc')],
    ['timestamps without milliseconds', FIXTURE_TEXT.replaceAll('.000Z', 'Z')],
    [
      'timestamps with an offset',
      FIXTURE_TEXT.replaceAll('T08:00:00.000Z', 'T09:00:00+01:00'),
    ],
    [
      'timestamps with a space and a short offset',
      FIXTURE_TEXT.replaceAll('T08:00:00.000Z', ' 09:00:00+0100'),
    ],
  ])('parses the same with %s', async (_name, text) => {
    expect(await parseText(text)).toEqual(await parseText(FIXTURE_TEXT));
  });

  it('drops unknown keys at every level', async () => {
    const idea = buildIdea({ sketch: buildSketch() });
    const strokes = idea.sketch.strokes.map(stroke => ({ ...stroke, tool: 1 }));
    const sketch = { ...idea.sketch, strokes, layer: 2 };
    expect(await parseIdea({ ...idea, sketch, rating: 3 })).toEqual(idea);
  });

  it('normalises text as the forms do', async () => {
    const idea = buildIdea({ title: ' Call\nroofer ', body: 'a\r\nb\0' });
    expect(await parseIdea(idea)).toMatchObject({
      title: 'Call roofer',
      body: 'a\nb',
    });
  });
});

describe('a file that is not a usable backup', () => {
  it.each([
    ['plain text', 'Shopping list', 'notBackup'],
    ['the JSON of another app', '{"version":1,"ideas":[]}', 'notBackup'],
    ['a JSON array', '[]', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['an empty file', '', 'damaged'],
    ['a truncated backup', FIXTURE_TEXT.slice(0, 900), 'damaged'],
    ['a missing collection', buildBackupText({ tasks: undefined }), 'damaged'],
    ['a missing version', buildBackupText({ version: undefined }), 'damaged'],
    ['a missing createdAt', buildBackupText({ createdAt: null }), 'damaged'],
    [
      'a newer version with another structure',
      '{"format":"jotline-backup","version":2}',
      'newerVersion',
    ],
  ])('rejects %s', async (_name, text, code) => {
    await expect(parseText(text)).rejects.toMatchObject({ code });
  });
});
