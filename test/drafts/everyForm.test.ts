import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '..';
import { emitAppState } from '../fakes/fakeAppState';
import {
  ALL_FORMS,
  getInputValue,
  NEW_RECORD_FORMS,
  STORED_RECORD_FORMS,
} from '../faults/formScenarios';
import {
  DRAFT_TIMEOUT_MS,
  queryDraftPrompt,
  renderAfterKill,
  renderForm,
  typeAndWaitForDraft,
} from './draftTestSupport';

describe.each(NEW_RECORD_FORMS)(
  'the draft of $name',
  ({ openForm, inputLabel, saveLabel, tableName }) => {
    function typeWithoutDelay(text: string) {
      fireEvent.changeText(screen.getByLabelText(inputLabel), text);
    }

    it('is at most one second behind steady typing', async () => {
      const { listDraftTitles } = await renderForm(openForm);
      const keystrokesPerTimeout = 5;

      for (let length = 1; length <= 2 * keystrokesPerTimeout; length += 1) {
        typeWithoutDelay('a'.repeat(length));
        await advanceTime(DRAFT_TIMEOUT_MS / keystrokesPerTimeout);

        const [title = ''] = await listDraftTitles();
        expect(length - title.length).toBeLessThan(keystrokesPerTimeout);
      }
    });

    it('is written at once when the app goes to the background', async () => {
      const { listDraftTitles } = await renderForm(openForm);

      typeWithoutDelay('Order tiles');
      await act(async () => emitAppState('background'));

      expect(await listDraftTitles()).toEqual(['Order tiles']);
    });

    it('is removed by Save, together with its pending write', async () => {
      const app = await renderForm(openForm);
      await typeAndWaitForDraft(inputLabel, 'Order');

      typeWithoutDelay('Order tiles');
      await pressButton(saveLabel);
      await advanceTime(DRAFT_TIMEOUT_MS);

      expect(await app.listDraftTitles()).toEqual([]);
      expect(await app.listStoredTitles(tableName)).toContain('Order tiles');
    });

    it('has the latest text after a failed save', async () => {
      const { repository, listDraftTitles } = await renderForm(openForm);
      repository.failNextWrite();

      typeWithoutDelay('Order tiles');
      await pressButton(saveLabel);

      expect(await listDraftTitles()).toEqual(['Order tiles']);
    });

    it('is removed by Discard, together with its pending write', async () => {
      const { listDraftTitles } = await renderForm(openForm);
      await typeAndWaitForDraft(inputLabel, 'Order');
      typeWithoutDelay('Order tiles');

      await pressButton(tableName === 'categories' ? 'Close' : 'Back');
      await pressButton('Discard');
      await advanceTime(DRAFT_TIMEOUT_MS);

      expect(await listDraftTitles()).toEqual([]);
    });
  },
);

it.each(ALL_FORMS)(
  'restores $name after a kill, and saves it without a duplicate',
  async ({ openForm, inputLabel, saveLabel, tableName, isNewRecord }) => {
    const app = await renderAfterKill(openForm, { label: inputLabel });
    const titlesBefore = await app.listStoredTitles(tableName);

    await pressButton('Continue draft');
    expect(getInputValue(inputLabel)).toBe('Order tiles');
    await pressButton(saveLabel);
    await app.relaunchApp();

    const titles = await app.listStoredTitles(tableName);
    expect(titles).toContain('Order tiles');
    expect(titles).toHaveLength(titlesBefore.length + (isNewRecord ? 1 : 0));
    expect(queryDraftPrompt()).not.toBeOnTheScreen();
  },
);

it.each(STORED_RECORD_FORMS)(
  'removes the draft of $name when the change is reverted',
  async ({ openForm, inputLabel }) => {
    const { listDraftTitles } = await renderForm(openForm);
    const storedText = getInputValue(inputLabel);
    await typeAndWaitForDraft(inputLabel, 'Order tiles');
    expect(await listDraftTitles()).toEqual(['Order tiles']);

    await typeAndWaitForDraft(inputLabel, storedText);

    expect(await listDraftTitles()).toEqual([]);
  },
);
