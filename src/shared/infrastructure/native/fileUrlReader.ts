import type { FileReadResult } from '../../ports/incomingFiles';

const LOCAL_URL_PATTERN = /^(content|file):/i;

/** Resolves with null if the file is missing or its read permission has expired. */
function loadBlob(url: string): Promise<Blob | null> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    // Android handles a content: URL only for this response type.
    request.responseType = 'blob';
    request.onload = () => resolve(request.response as Blob);
    request.onerror = () => resolve(null);
    request.send();
  });
}

function decodeBlob(blob: Blob): Promise<FileReadResult> {
  return new Promise(resolve => {
    const reader = new FileReader();
    // `result` is not a string after an error, or on iOS after invalid UTF-8.
    reader.onloadend = () =>
      resolve(
        typeof reader.result === 'string'
          ? { status: 'read', text: reader.result }
          : { status: 'unreadable' },
      );
    reader.readAsText(blob);
  });
}

/**
 * Reads a local file as UTF-8. Any scheme other than content: and file: is
 * refused, so this use of XMLHttpRequest cannot reach the network.
 */
export async function readFileUrl(
  url: string,
  maxByteCount: number,
): Promise<FileReadResult> {
  const blob = LOCAL_URL_PATTERN.test(url) ? await loadBlob(url) : null;
  if (blob === null) {
    return { status: 'unreadable' };
  }
  if (blob.size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  return decodeBlob(blob);
}
