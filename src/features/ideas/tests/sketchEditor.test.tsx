import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  submitText,
  typeText,
} from '../../../../test';
import { dragPointer, getCanvas } from '../../../../test/sketchActions';
import {
  LINE_A,
  LINE_B,
  openNewSketch,
  openSavedSketch,
  saveAndReadIdea,
  saveAndReadPoints,
} from './sketchTestSupport';

const savedStrokes = [{ color: '#0F172A', width: 5 as const, points: LINE_A }];

describe('sketch editor', () => {
  it('stores a title of spaces as the default title', async () => {
    const { repository } = await openNewSketch();
    await typeText('Title', '   ');
    await dragPointer('pen', LINE_A);

    expect((await saveAndReadIdea(repository)).title).toBe(
      'Sketch, 11 Mar 2026',
    );
  });

  it('removes the empty-sketch message at the first stroke', async () => {
    await openNewSketch();
    await pressButton('Save');

    await dragPointer('pen', LINE_A);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('adds strokes to a saved sketch', async () => {
    const { repository } = await openSavedSketch(savedStrokes);

    await dragPointer('pen', LINE_B);

    expect(await saveAndReadPoints(repository)).toEqual([LINE_A, LINE_B]);
  });

  it('does not save a cleared sketch over the stored one', async () => {
    const { repository } = await openSavedSketch(savedStrokes);

    await pressButton('Clear canvas');

    expect(await saveAndReadPoints(repository)).toEqual([LINE_A]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Draw something before you save.',
    );
  });

  it('keeps the drawing when the write fails', async () => {
    const { repository } = await openNewSketch();
    await dragPointer('pen', LINE_A);
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Could not save. Try again.',
    );
    expect(await saveAndReadPoints(repository)).toEqual([LINE_A]);
  });

  it('asks before it discards a stroke', async () => {
    await openSavedSketch(savedStrokes);
    await dragPointer('pen', LINE_B);

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes without a question when every change is undone', async () => {
    await openSavedSketch(savedStrokes);
    await dragPointer('pen', LINE_B);
    await pressButton('Undo');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describe('sketch details', () => {
  it('stores a new category and a pending address', async () => {
    const { repository } = await openNewSketch();
    await dragPointer('pen', LINE_A);
    await pressButton('Details');
    await pressButton('New category');
    await typeText('Name', 'Home');
    await submitText('Name');
    await typeText('Add email address', 'Ana@Example.org');
    await pressButton('Done');

    const idea = await saveAndReadIdea(repository);

    const categories = await repository.categories.listAll();
    const category = categories.find(({ name }) => name === 'Home');
    expect(idea).toMatchObject({
      categoryId: category?.id,
      responsibleEmails: ['ana@example.org'],
    });
  });

  it('opens with the error when an invalid address blocks Save', async () => {
    await openNewSketch();
    await dragPointer('pen', LINE_A);
    await pressButton('Details');
    await typeText('Add email address', 'ana@');
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter an address like name@example.com',
    );
  });
});

describe('sketch draft', () => {
  it('restores the strokes and the title after the process is killed', async () => {
    const { repository, relaunchApp } = await openNewSketch();
    await typeText('Title', 'Greenhouse');
    await dragPointer('pen', LINE_A);
    await advanceTime(1000);

    await relaunchApp();
    await pressButton(/^Continue/);

    expect(getCanvas()).toHaveAccessibleName('Canvas, 1 stroke');
    await pressButton('Save');
    expect(await repository.ideas.listAll()).toMatchObject([
      { title: 'Greenhouse', sketch: { strokes: [{ points: LINE_A }] } },
    ]);
    expect(await repository.drafts.listSummaries()).toEqual([]);
  });
});
