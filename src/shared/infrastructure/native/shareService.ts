import { encode } from 'js-base64';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { buildExcerpt } from '../../domain/text';
import type {
  SharedFile,
  SharedText,
  ShareResult,
  ShareService,
} from '../../ports/share';

// Android fails to deliver an intent whose text approaches 128 kB.
const MAX_ANDROID_TEXT_LENGTH = 50_000;
// A file name has at most 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;
const RESERVED_FILE_NAME_PATTERN = /[\\/:*?"<>|]/g;

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  try {
    await Share.open({ ...options, failOnCancel: false });
    return 'presented';
  } catch (error) {
    if (error instanceof Error && error.message === 'not_available') {
      return 'noAppAvailable';
    }
    throw error;
  }
}

function buildTextFileName(subject: string): string {
  const baseName = buildExcerpt(
    subject.replace(RESERVED_FILE_NAME_PATTERN, '_'),
    MAX_BASE_NAME_LENGTH,
  );
  return `${baseName}.txt`;
}

function shareFile(
  { fileName, mimeType, text }: SharedFile,
  subject: string,
): Promise<ShareResult> {
  return openShareSheet({
    subject,
    title: subject,
    // With `url` and `filename`, Android would append a second extension.
    urls: [`data:${mimeType};base64,${encode(text)}`],
    filenames: [fileName],
    type: mimeType,
    // The library's file provider serves the internal cache directory only.
    useInternalStorage: true,
  });
}

function shareText({ subject, text }: SharedText): Promise<ShareResult> {
  if (Platform.OS === 'android' && text.length > MAX_ANDROID_TEXT_LENGTH) {
    const fileName = buildTextFileName(subject);
    return shareFile({ fileName, mimeType: 'text/plain', text }, subject);
  }
  // Without `title`, Android heads the sheet with the English word "Share".
  return openShareSheet({ subject, title: subject, message: text });
}

export const shareService: ShareService = {
  shareText,
  shareFile: file => shareFile(file, file.fileName),
};
