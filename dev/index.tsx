import { createRoot } from 'react-dom/client';
import { BackHandler } from 'react-native';
import { App } from '../src/app/App';
import { applyFontScale } from './browser/fontScale';
import { shouldShowPhoneFrame, showPhoneFrame } from './browser/phoneFrame';
import { supportSubmitBehavior } from './browser/submitBehavior';
import { convertWheelToDrag } from './browser/wheelToDrag';
import { getElement } from './dom';
import { getParameter, validateParameters } from './parameters';
import { createPreviewServices } from './standIns/previewServices';

function adaptBrowser() {
  // react-native-modal subscribes, and react-native-web logs an error for it.
  BackHandler.addEventListener = () => ({ remove() {} });
  convertWheelToDrag();
  supportSubmitBehavior();
  document.body.classList.toggle('phone-insets', !!getParameter('insets'));
  const fontScale = getParameter('fontScale');
  if (fontScale) {
    applyFontScale(Number(fontScale));
  }
}

async function startPreview() {
  validateParameters();
  if (shouldShowPhoneFrame()) {
    getElement('#root').remove();
    showPhoneFrame();
    return;
  }
  adaptBrowser();
  const services = await createPreviewServices();
  performance.mark('app-mount');
  const root = createRoot(getElement('#root'));
  root.render(<App services={services} />);
  // The benchmark sends this event to drop all screens and the query cache.
  addEventListener('remount-app', ({ timeStamp }) => {
    root.render(<App key={timeStamp} services={services} />);
  });
}

startPreview().catch((error: unknown) => {
  getElement('#root').textContent = String(error);
  throw error;
});
