import { AppState, Linking } from 'react-native';

import type { DeepLinkListener } from '@/platform/deep-link-listener';

export function createDeepLinkListener(): DeepLinkListener {
  // `getInitialURL` returns the launch URL on every call.
  let isLaunchUrlDelivered = false;

  return {
    subscribeToLinks(listener, onError) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

      function deliverLaunchUrl(url: string | null | undefined): void {
        if (!url || !isSubscribed || isLaunchUrlDelivered) return;
        isLaunchUrlDelivered = true;
        listener(url);
      }
      Linking.getInitialURL().then(deliverLaunchUrl, onError);

      return () => {
        isSubscribed = false;
        subscription.remove();
        // Android keeps JavaScript running when it destroys the activity, and the next activity has its own launch URL.
        if (AppState.currentState === 'background') isLaunchUrlDelivered = false;
      };
    },
  };
}
