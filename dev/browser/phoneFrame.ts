import { appendTemplate, getElement } from '../dom';
import { getParameter } from '../parameters';
import { clearStoredData } from '../standIns/storedDatabase';

export function shouldShowPhoneFrame() {
  return (
    getParameter('frame') !== 'off' &&
    matchMedia('(min-width: 700px) and (min-height: 500px)').matches
  );
}

async function restartPreview(seedName: string | null) {
  getElement('iframe').remove();
  await clearStoredData();
  const url = new URL(location.href);
  url.searchParams.delete('seed');
  if (seedName) {
    url.searchParams.set('seed', seedName);
  }
  location.replace(url);
}

/** An iframe gives the app the window dimensions of a phone, its sheets included. */
export function showPhoneFrame() {
  const page = appendTemplate('phone-frame');
  const appUrl = new URL(location.href);
  appUrl.searchParams.set('frame', 'off');
  appUrl.searchParams.set('insets', 'phone');
  getElement<HTMLIFrameElement>('iframe', page).src = appUrl.href;
  getElement('#load-demo-data', page).onclick = () => restartPreview('demo');
  getElement('#reset', page).onclick = () => restartPreview(null);
}
