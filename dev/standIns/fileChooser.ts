import { appendTemplate, getElement } from '../dom';
import { createIncomingFileSource } from './incomingFileSource';

/**
 * Stands in for the system's "Open with". The control shows on the Backup
 * screen, whose route name React Navigation writes to the document title.
 */
export function createFileChooser() {
  const source = createIncomingFileSource();
  const control = appendTemplate('file-chooser');
  const input = getElement<HTMLInputElement>('input', control);

  input.addEventListener('change', () => {
    const file = input.files?.[0];
    if (file) {
      source.sendFile(file);
    }
    // Choosing the same file again must fire another change event.
    input.value = '';
  });
  new MutationObserver(() => {
    control.hidden = document.title !== 'Backup';
  }).observe(getElement('title'), { childList: true });

  return source;
}
