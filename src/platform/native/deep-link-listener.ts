import { AppState, Linking } from 'react-native';

import type { DeepLinkListener } from '@/platform/deep-link-listener';

export function createDeepLinkListener(): DeepLinkListener {
  // `getInitialURL` returns the launch URL on every call.
  let isLaunchUrlDelivered = false;

  return {
    subscribeToLinks(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

      function deliverLaunchUrl(url: string | null | undefined): void {
        if (!url || !isSubscribed || isLaunchUrlDelivered) return;
        isLaunchUrlDelivered = true;
        listener(url);
      }
      // After a rejection it is unknown whether there was a link, so the launch continues as a plain one.
      Linking.getInitialURL().then(deliverLaunchUrl, () => {});

      return () => {
        isSubscribed = false;
        subscription.remove();
        // Android keeps JavaScript running when it destroys the activity, and the next activity has its own launch URL.
        if (AppState.currentState === 'background') isLaunchUrlDelivered = false;
      };
    },
  };
}
