import type { DraftTarget } from '../domain/draft';
import type { WriteContext } from '../ports/useCase';
import type { UseCaseRunner } from '../query/useWrite';

const WRITE_DELAY_MS = 500;

export interface DraftContent {
  title: string;
  values: object;
}

export type DraftWriter = ReturnType<typeof createDraftWriter>;

/** Synchronises the stored draft of one form with its values. */
export function createDraftWriter(
  target: DraftTarget,
  runUseCase: UseCaseRunner,
) {
  // Null while the form is unchanged, which removes the draft.
  let latestContent: DraftContent | null = null;
  let hasUnwrittenContent = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = false;
  let isDiscarded = false;

  function storeDraft(
    { transaction, now }: WriteContext,
    content: DraftContent | null,
  ) {
    return content === null
      ? transaction.drafts.deleteByRecordId(target.recordId)
      : transaction.drafts.save({ ...content, target, updatedAt: now });
  }

  function flush() {
    clearTimeout(timer);
    timer = undefined;
    if (isPaused || !hasUnwrittenContent) {
      return;
    }
    hasUnwrittenContent = false;
    // The form still holds the values, so a failure is retried at the next flush.
    runUseCase(storeDraft, latestContent).catch(() => {
      hasUnwrittenContent = true;
    });
  }

  return {
    flush,

    /** The delay runs from the first unwritten change, so steady typing cannot postpone it. */
    schedule(content: DraftContent | null) {
      if (!isDiscarded) {
        latestContent = content;
        hasUnwrittenContent = true;
        timer ??= setTimeout(flush, WRITE_DELAY_MS);
      }
    },

    /** Stops all writes, so that none can recreate the draft that Save removes. */
    pause() {
      isPaused = true;
    },

    resume() {
      isPaused = false;
      flush();
    },

    /** Removes the draft, and ignores later changes. */
    discard() {
      isDiscarded = true;
      isPaused = false;
      latestContent = null;
      hasUnwrittenContent = true;
      flush();
    },
  };
}
