export type FileReadResult =
  | { status: 'read'; text: string }
  | { status: 'tooLarge' }
  | { status: 'unreadable' };

/** A file that the user opened with Jotline from another app. */
export interface IncomingFile {
  /** A file above `maxByteCount` is not decoded. */
  readText(maxByteCount: number): Promise<FileReadResult>;
}

export interface IncomingFileSource {
  /**
   * Reports the file that launched the app, once, and then each later file.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}
