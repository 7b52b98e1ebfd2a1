import { AppState } from 'react-native';

import type { AppLifecycle } from '@/platform/app-lifecycle';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
