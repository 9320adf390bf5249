import {
  buildCategory,
  buildIdea,
  buildSketch,
} from '../../../../test/factories';
import { createI18n } from '../../../shared/i18n/createI18n';
import { buildIdeaShareText } from '../domain/buildIdeaShareText';

const { t } = createI18n('en');
const category = buildCategory({ name: 'Home' });

describe('buildIdeaShareText', () => {
  it('lists the title, category, body and addresses of a note', () => {
    const idea = buildIdea({
      body: 'Three raised beds.\n\nHerbs by the door.\n',
      responsibleEmails: ['ana@example.org', 'tom@example.org'],
    });

    expect(buildIdeaShareText(idea, category, t).split('\n')).toEqual([
      'Garden planner',
      'Category: Home',
      '',
      'Three raised beds.',
      '',
      'Herbs by the door.',
      '',
      'Responsible: ana@example.org, tom@example.org',
    ]);
  });

  it('omits the empty parts and their line breaks', () => {
    const idea = buildIdea({ body: ' \n' });

    expect(buildIdeaShareText(idea, undefined, t)).toBe('Garden planner');
  });

  it('replaces a drawing with a sentence, and lists no address', () => {
    const idea = buildIdea({
      sketch: buildSketch(),
      responsibleEmails: ['ana@example.org'],
    });

    expect(buildIdeaShareText(idea, category, t)).toBe(
      'Garden planner\nCategory: Home\n\nThis idea contains a sketch.',
    );
  });

  it('uses the language of t', () => {
    const idea = buildIdea({ sketch: buildSketch() });

    expect(buildIdeaShareText(idea, category, createI18n('de').t)).toBe(
      'Garden planner\nKategorie: Home\n\nDiese Idee enthält eine Skizze.',
    );
  });

  it('keeps a category name that looks like a translation placeholder', () => {
    const unusualCategory = buildCategory({ name: '{{name}} $t(common.back)' });

    expect(buildIdeaShareText(buildIdea(), unusualCategory, t)).toBe(
      'Garden planner\nCategory: {{name}} $t(common.back)',
    );
  });
});
