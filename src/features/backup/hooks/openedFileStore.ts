import { useSyncExternalStore } from 'react';
import { createId } from '../../../shared/domain/createId';
import type { IncomingFile } from '../../../shared/ports/incomingFiles';

export interface OpenedFile {
  /** Differs each time, also when the same file is opened again. */
  id: string;
  file: IncomingFile;
}

// An IncomingFile holds a function, so it cannot be a route parameter.
let openedFile: OpenedFile | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function setOpenedFile(file: IncomingFile): void {
  openedFile = { id: createId(), file };
  listeners.forEach(listener => listener());
}

/** Returns the file that was last opened with the app. */
export function useOpenedFile(): OpenedFile {
  const file = useSyncExternalStore(subscribe, () => openedFile);
  if (file === null) {
    throw new Error('useOpenedFile was called before setOpenedFile');
  }
  return file;
}
