import type {
  IncomingFile,
  IncomingFileSource,
} from '../../src/shared/ports/incomingFiles';

/** A file sent before the first subscription is the file that launched the app. */
export function createIncomingFileSource() {
  const listeners = new Set<(file: IncomingFile) => void>();
  let launchFile: IncomingFile | null = null;

  const source: IncomingFileSource = {
    subscribe(listener) {
      listeners.add(listener);
      if (launchFile) {
        listener(launchFile);
        launchFile = null;
      }
      return () => listeners.delete(listener);
    },
  };

  /** A null `content` is a file that cannot be read. */
  function sendFile(content: Pick<Blob, 'size' | 'text'> | null) {
    const file: IncomingFile = {
      async readText(maxByteCount) {
        if (!content) {
          return { status: 'unreadable' };
        }
        return content.size > maxByteCount
          ? { status: 'tooLarge' }
          : { status: 'read', text: await content.text() };
      },
    };
    launchFile = listeners.size === 0 ? file : null;
    listeners.forEach(listener => listener(file));
  }

  return { ...source, sendFile };
}
