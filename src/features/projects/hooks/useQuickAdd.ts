import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../shared/domain/createId';
import { joinParts } from '../../../shared/domain/joinParts';
import { splitLines } from '../../../shared/domain/text';
import { useDraftWriter } from '../../../shared/forms';
import { usePlanWrite } from '../../../shared/query';
import { addTasks } from '../application/taskUseCases';
import { isTaskTitleTooLong, parseTaskTitles } from '../domain/taskLines';

/** The text of the inline "Add task" row, and the section that it belongs to. */
interface Entry {
  milestoneId: string | null;
  text: string;
}

export type QuickAdd = ReturnType<typeof useQuickAdd>;

export function useQuickAdd(projectId: string) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState<Entry>({ milestoneId: null, text: '' });
  // Return, blur and the end of a write can each arrive before the next render.
  const entryRef = useRef(entry);
  const lastWriteRef = useRef<Promise<void>>(undefined);
  const [recordId] = useState(createId);
  const draftWriter = useDraftWriter({ kind: 'task', recordId, projectId });

  const addTasksAndRemoveDraft: typeof addTasks = async (context, input) => {
    const change = await addTasks(context, input);
    await context.transaction.drafts.deleteByRecordId(recordId);
    return change;
  };
  const singleWrite = usePlanWrite(addTasksAndRemoveDraft);
  const listWrite = usePlanWrite(addTasksAndRemoveDraft, {
    buildUndoMessage: (_change, { titles }) =>
      t('planning.quickAdd.added', { count: titles.length }),
  });

  /** After a restart, the task form opens this draft. */
  function updateDraft({ text: title, milestoneId }: Entry) {
    draftWriter.schedule(
      title.trim() === '' ? null : { title, values: { title, milestoneId } },
    );
  }

  function updateEntry(changes: Partial<Entry>) {
    const previousText = entryRef.current.text;
    const nextEntry = { ...entryRef.current, ...changes };
    entryRef.current = nextEntry;
    setEntry(nextEntry);
    if (previousText !== '' || nextEntry.text !== '') {
      updateDraft(nextEntry);
    }
  }

  async function writeTitles(titles: string[], milestoneId: string | null) {
    const write = titles.length > 1 ? listWrite : singleWrite;
    // The input is already cleared, but its draft must stay until the tasks are stored.
    draftWriter.pause();
    try {
      await write.mutateAsync({ projectId, milestoneId, titles });
    } catch {
      // `usePlanWrite` shows the error. The titles return ahead of any newer text.
      updateEntry({
        text: joinParts([...titles, entryRef.current.text], '\n'),
      });
    } finally {
      draftWriter.resume();
    }
  }

  /** Clears the input before the write, so that typing can go on. Over-long lines stay. */
  function submit() {
    const { text, milestoneId } = entryRef.current;
    const titles = parseTaskTitles(text);
    const validTitles = titles.filter(title => !isTaskTitleTooLong(title));
    updateEntry({ text: titles.filter(isTaskTitleTooLong).join('\n') });
    if (validTitles.length > 0) {
      lastWriteRef.current = writeTitles(validTitles, milestoneId);
    }
  }

  return {
    ...entry,
    hasUnsavedText:
      entry.text.trim() !== '' || singleWrite.isPending || listWrite.isPending,
    submit,

    selectSection(milestoneId: string | null) {
      submit();
      updateEntry({ milestoneId });
    },

    /** A new line break comes from a paste or a hardware Return key, and submits. */
    changeText(text: string) {
      const previousLineCount = splitLines(entryRef.current.text).length;
      updateEntry({ text });
      if (splitLines(text).length > previousLineCount) {
        submit();
      }
    },

    /** Resolves with true when no text is left unsaved. */
    async saveRemainingText(): Promise<boolean> {
      submit();
      await lastWriteRef.current;
      return entryRef.current.text === '';
    },

    discard() {
      updateEntry({ text: '' });
    },
  };
}
