import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createId } from '../../../shared/domain/createId';
import { createDraftWriter } from '../../../shared/forms/draftWriter';
import { useUseCaseRunner } from '../../../shared/query';

/** Keeps inline text as a task draft, which the task form opens after a restart. */
export function useQuickAddDraft(projectId: string) {
  const runUseCase = useUseCaseRunner();
  const [draftWriter] = useState(() =>
    createDraftWriter(
      { kind: 'task', recordId: createId(), projectId },
      runUseCase,
    ),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', draftWriter.flush);
    return () => {
      subscription.remove();
    };
  }, [draftWriter]);

  return function updateDraft(title: string, milestoneId: string | null) {
    if (title.trim() === '') {
      draftWriter.schedule(null);
      draftWriter.flush();
    } else {
      draftWriter.schedule({ title, values: { title, milestoneId } });
    }
  };
}
