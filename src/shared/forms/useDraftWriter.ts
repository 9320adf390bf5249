import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { DraftTarget } from '../domain/draft';
import { useUseCaseRunner } from '../query';
import { createDraftWriter, type DraftWriter } from './draftWriter';

/** Returns the writer for the first `target`. It flushes when the app state changes, and on unmount. */
export function useDraftWriter(target: DraftTarget): DraftWriter {
  const runUseCase = useUseCaseRunner();
  const [draftWriter] = useState(() => createDraftWriter(target, runUseCase));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', draftWriter.flush);
    return () => {
      subscription.remove();
      draftWriter.flush();
    };
  }, [draftWriter]);

  return draftWriter;
}
