import { useTranslation } from 'react-i18next';
import type { SharedFile, SharedText, ShareResult } from '../ports/share';
import { showToast } from '../ui';
import { useServices } from './servicesContext';

/** Opens the share sheet and reports a failure. It never reports success. */
export function useShare() {
  const { t } = useTranslation();
  const { share } = useServices();

  async function reportFailure(result: Promise<ShareResult>) {
    try {
      if ((await result) === 'noAppAvailable') {
        showToast(t('common.noShareApp'));
      }
    } catch {
      showToast(t('common.shareError'));
    }
  }

  return {
    shareText: (content: SharedText) => reportFailure(share.shareText(content)),
    shareFile: (file: SharedFile) => reportFailure(share.shareFile(file)),
  };
}
