import { screen, within } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  buildIdea,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
  submitText,
  typeText,
} from '../../../../test';
import {
  renderAfterKill,
  renderForm,
} from '../../../../test/drafts/draftTestSupport';
import {
  getInputValue,
  openNewIdea,
  openNoteEditor,
  openTaskForm,
} from '../../../../test/faults/formScenarios';
import { note, task } from '../../../../test/faults/sampleRecords';

const EMAIL_LABEL = 'Add email address';

describe('the character counter', () => {
  it('appears at 90% of the limit', async () => {
    await renderForm(openNoteEditor);

    await typeText('Title', 'a'.repeat(107));
    expect(screen.queryByText(/\/ 120$/)).not.toBeOnTheScreen();

    await typeText('Title', 'a'.repeat(108));
    expect(screen.getByText('108 / 120')).toBeOnTheScreen();
  });

  it('counts an emoji as one character, also beyond the limit', async () => {
    await renderForm(openNoteEditor);

    await typeText('Title', '🌱'.repeat(121));

    expect(screen.getByText('121 / 120')).toBeOnTheScreen();
  });
});

describe('a blocked save', () => {
  const FIELD_OFFSETS = { Title: 0, Notes: 100, [EMAIL_LABEL]: 500 };

  /** Jest has no layout, so this reports an offset for the field around each input. */
  function measureField(this: View, _container: View, onSuccess) {
    const field = screen.UNSAFE_root.find(node => node.instance === this);
    for (const [label, y] of Object.entries(FIELD_OFFSETS)) {
      if (within(field).queryByLabelText(label)) {
        onSuccess(0, y);
      }
    }
  }

  beforeEach(() => {
    jest.mocked(View.prototype.measureLayout).mockImplementation(measureField);
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  });

  it.each([
    { notes: 'Larch', expectedY: 488 },
    { notes: 'a'.repeat(5001), expectedY: 88 },
  ])(
    'scrolls to the first error, at $expectedY',
    async ({ notes, expectedY }) => {
      await renderForm(openTaskForm);
      await typeText(EMAIL_LABEL, 'ana@');
      await typeText('Notes', notes);

      await pressButton('Save');

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
        y: expectedY,
      });
    },
  );
});

describe('the date range', () => {
  it('stores cleared dates as null', async () => {
    const { repository } = await renderForm(openTaskForm);

    await pressButton('Clear start date');
    await pressButton('Clear due date');
    await pressButton('Save');

    expect(await repository.tasks.findById(task.id)).toMatchObject({
      startDate: null,
      dueDate: null,
    });
  });

  it('drops the order error when the start date is cleared', async () => {
    await renderForm(openTaskForm);
    await pickDate(/^Start date/, '2026-03-20');
    expect(screen.getByText(/^Due date must be/)).toBeOnTheScreen();

    await pressButton('Clear start date');

    expect(screen.queryByText(/^Due date must be/)).not.toBeOnTheScreen();
  });

  it('opens the picker of an empty due date on the start date', async () => {
    await renderForm(openTaskForm);
    await pickDate(/^Start date/, '2026-03-13');
    await pressButton('Clear due date');

    await pressButton('Due date, No date');

    expect(getInputValue('Date picker')).toBe('2026-03-13');
  });

  it('keeps a date when the picker is cancelled', async () => {
    await renderForm(openTaskForm);

    await pressButton(/^Due date/);
    await pressButton('Cancel date picker');

    expect(screen.getByLabelText('Due date, 15 Mar 2026')).toBeOnTheScreen();
  });
});

describe('the email field', () => {
  async function renderWithUsedAddresses() {
    const responsibleEmails = ['ana@example.org', 'tom@example.org'];
    await renderApp({ records: { ideas: [buildIdea({ responsibleEmails })] } });
    await openNewIdea('Note');
  }

  function querySuggestion(address: string) {
    return screen.queryByRole('button', { name: `Add ${address}` });
  }

  it('suggests the used addresses that match the typed text', async () => {
    await renderWithUsedAddresses();

    await typeText(EMAIL_LABEL, 'TO');

    expect(querySuggestion('tom@example.org')).toBeOnTheScreen();
    expect(querySuggestion('ana@example.org')).not.toBeOnTheScreen();
  });

  it('replaces the typed text with a chosen suggestion', async () => {
    await renderWithUsedAddresses();
    await typeText(EMAIL_LABEL, 'to');

    await pressButton('Add tom@example.org');

    expect(screen.getByLabelText('Remove tom@example.org')).toBeOnTheScreen();
    expect(getInputValue(EMAIL_LABEL)).toBe('');
    expect(querySuggestion('tom@example.org')).not.toBeOnTheScreen();
  });

  it('adds a valid pending address on Save', async () => {
    const { repository } = await renderForm(openTaskForm);
    await typeText(EMAIL_LABEL, 'ana@example.org');
    await submitText(EMAIL_LABEL);
    await typeText(EMAIL_LABEL, 'Tom@Example.org');

    await pressButton('Save');

    expect(await repository.tasks.findById(task.id)).toMatchObject({
      responsibleEmails: ['ana@example.org', 'tom@example.org'],
    });
  });

  it('blocks Save with an invalid pending address, and keeps the text', async () => {
    await renderForm(openTaskForm);
    await typeText(EMAIL_LABEL, 'ana@');

    await pressButton('Save');

    expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
    expect(getInputValue(EMAIL_LABEL)).toBe('ana@');
  });
});

describe('the select input', () => {
  it('keeps its value when the options cannot be read', async () => {
    const { repository, relaunchApp } = await renderAfterKill(openNoteEditor);
    repository.failReads(/FROM categories/);
    await relaunchApp();
    await pressButton('Continue draft');
    expect(
      screen.getByText('Could not load your categories.'),
    ).toBeOnTheScreen();

    await pressButton('Save');

    expect(await repository.ideas.findById(note.id)).toMatchObject({
      categoryId: note.categoryId,
    });
  });

  it('clears its value when the user chooses none', async () => {
    const { repository } = await renderForm(openTaskForm);

    await selectOption('Milestone', 'No milestone');
    await pressButton('Save');

    expect(await repository.tasks.findById(task.id)).toMatchObject({
      milestoneId: null,
    });
  });
});
