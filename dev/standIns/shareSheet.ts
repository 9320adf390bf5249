import type { ShareResult, ShareService } from '../../src/shared/ports/share';
import { getElement, openDialog } from '../dom';
import { getParameter } from '../parameters';

async function presentSheet(
  title: string,
  content: HTMLElement,
): Promise<ShareResult> {
  if (getParameter('share') === 'none') {
    return 'noAppAvailable';
  }
  const dialog = openDialog('share-sheet', title);
  getElement('h2', dialog).after(content);
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  return 'presented';
}

export const shareSheet: ShareService = {
  shareText({ subject, text }) {
    const textBlock = document.createElement('pre');
    textBlock.textContent = text;
    textBlock.tabIndex = 0;
    return presentSheet(subject, textBlock);
  },

  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.textContent = 'Download';
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    const result = await presentSheet(fileName, link);
    URL.revokeObjectURL(link.href);
    return result;
  },
};
