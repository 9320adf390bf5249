import { MAX_TITLE_LENGTH } from '../../../src/shared/domain/limits';
import type { Flow } from '../flow';

export const IDEA_FLOWS: Flow[] = [
  {
    name: 'ideas list',
    parameters: { seed: 'demo' },
    async run({ t, press, fill, closeSheet, checkState }) {
      await checkState('all', 'Greenhouse front');

      await press(t('ideas.newIdea.title'));
      await checkState('new-idea-sheet', t('ideas.newIdea.noteHint'));
      await closeSheet();

      await press(t('categories.uncategorised'), 'radio');
      await checkState('uncategorised', 'Repair café');
      await press(t('ideas.filter.all'), 'radio');

      await fill(t('ideas.search.label'), 'zeppelin', 'searchbox');
      await checkState('no-results', t('ideas.noResults.message'));

      await press('Home', 'radio');
      await checkState(
        'no-results-in-category',
        t('ideas.noResults.searchAll'),
      );
    },
  },
  {
    name: 'note editor',
    async run({ t, press, fill, setFault, checkState }) {
      await checkState('no-ideas', t('ideas.empty.title'));

      await press(t('ideas.newNote'));
      await checkState('new', t('ideas.newNote'));

      await fill(t('forms.emails.input'), 'ana@');
      await press(t('common.save'));
      await checkState('invalid', t('forms.errors.titleRequired'));

      await fill(t('forms.emails.input'), '');
      await fill(t('forms.title'), 'Long title '.repeat(12));
      await press(t('common.save'));
      await checkState(
        'too-long',
        t('forms.errors.tooLong', { maxLength: MAX_TITLE_LENGTH }),
      );

      await fill(t('forms.title'), 'Call roofer');
      await setFault({ writes: 'fail' });
      await press(t('common.save'));
      await checkState('failed-save', t('common.saveError'));

      await press(t('common.back'));
      await checkState('discard-sheet', t('forms.discard.title'));
    },
  },
  {
    name: 'note detail',
    parameters: { seed: 'demo' },
    async run({ t, press, setFault, dismissToast, checkState }) {
      await press('Garden planner');
      await checkState('converted', t('ideas.detail.openProject'));

      await press(t('ideas.detail.changeCategory', { name: 'Home' }));
      await checkState('category-sheet', t('categories.add'));

      await setFault({ writes: 'fail' });
      await press('Work', 'radio');
      await checkState('failed-save-toast', t('common.saveError'));

      await setFault({ share: 'none' });
      await press(t('common.share'));
      await checkState('no-share-app-toast', t('common.noShareApp'));
      await dismissToast();

      await press(t('common.delete'));
      await checkState('delete-sheet', t('ideas.delete.convertedMessage'));
      await press(t('common.cancel'));

      await press(t('common.edit'));
      await checkState('editor', t('ideas.editor.editNote'));
    },
  },
  {
    name: 'sketch detail',
    parameters: { seed: 'demo' },
    async run({ t, press, getControl, checkState }) {
      await press('Greenhouse front');
      await checkState('unconverted', t('ideas.detail.convert'));

      await press(t('ideas.detail.convert'));
      await checkState('convert-form', t('projects.form.convertHint'));
      await press(t('common.back'));

      await press(t('common.edit'));
      await checkState('editor', getControl(t('sketch.tools.pen'), 'radio'));

      await press(t('sketch.details'));
      await checkState('editor-details-sheet', t('common.responsible'));
    },
  },
  {
    name: 'sketch editor',
    async run({ t, press, getControl, setFault, checkState }) {
      const canvas = getControl(t('sketch.canvas', { count: 0 }), 'img');
      await press(t('ideas.newSketch'));
      await checkState('new', canvas);

      await press(t('common.save'));
      await checkState('invalid', t('sketch.errors.empty'));

      await canvas.click();
      await setFault({ writes: 'fail' });
      await press(t('common.save'));
      await checkState('failed-save', t('common.saveError'));
    },
  },
];
