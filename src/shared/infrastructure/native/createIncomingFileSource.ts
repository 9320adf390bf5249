import { Linking } from 'react-native';
import type { IncomingFileSource } from '../../ports/incomingFiles';
import { readFileUrl } from './fileUrlReader';

export function createIncomingFileSource(): IncomingFileSource {
  // Linking.getInitialURL repeats the launch URL, and on Android the latest one.
  let hasReportedUrl = false;

  return {
    subscribe(listener) {
      let isSubscribed = true;

      function reportUrl(url: string) {
        hasReportedUrl = true;
        listener({ readText: maxByteCount => readFileUrl(url, maxByteCount) });
      }

      void Linking.getInitialURL().then(url => {
        if (url && isSubscribed && !hasReportedUrl) {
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
