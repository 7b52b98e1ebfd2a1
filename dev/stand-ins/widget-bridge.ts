import type { WidgetBridge } from '@/platform/widget-bridge';

import { throwIfFailing } from '../device-state';

export function createWidgetBridge(): WidgetBridge {
  return {
    async writeSnapshot(snapshot) {
      throwIfFailing('widgetBridge');
      localStorage.setItem('dev.widgetSnapshot', JSON.stringify(snapshot));
    },
    waitForIdle: () => new Promise((resolve) => setTimeout(resolve)),
  };
}
