import type { AppLifecycle } from '@/platform/app-lifecycle';

import { deviceState } from '../device-state';

/** A change of a device setting counts as a visit to the system settings and a return to the app. */
export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      const unsubscribe = deviceState.subscribe(() => listener());
      window.addEventListener('focus', listener);
      return () => {
        unsubscribe();
        window.removeEventListener('focus', listener);
      };
    },
  };
}
