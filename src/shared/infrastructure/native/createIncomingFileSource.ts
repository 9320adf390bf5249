import { Linking } from 'react-native';
import type { IncomingFileSource } from '../../ports/incomingFiles';
import { readFileUrl } from './fileUrlReader';

export function createIncomingFileSource(): IncomingFileSource {
  // Linking.getInitialURL returns the same URL on every call.
  let hasReportedInitialUrl = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;

      function reportUrl(url: string) {
        listener({ readText: maxByteCount => readFileUrl(url, maxByteCount) });
      }

      void Linking.getInitialURL().then(url => {
        if (url && isSubscribed && !hasReportedInitialUrl) {
          hasReportedInitialUrl = true;
          reportUrl(url);
        }
      });
      const subscription = Linking.addEventListener('url', event =>
        reportUrl(event.url),
      );

      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
