/** Android reports a completed share as cancelled, so both are `presented`. */
export type ShareResult = 'presented' | 'noAppAvailable';

export interface SharedText {
  subject: string;
  text: string;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareService {
  shareText(content: SharedText): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
}
