import { WIDGET_DEBOUNCE_MS, type WidgetBridge } from '@/platform/widget-bridge';

import { throwIfFailing } from '../device-state';

export function createWidgetBridge(): WidgetBridge {
  return {
    async writeSnapshot(snapshot) {
      throwIfFailing('widgetBridge');
      localStorage.setItem('dev.widgetSnapshot', JSON.stringify(snapshot));
    },
    waitForIdle: () => new Promise((resolve) => setTimeout(resolve)),
    waitForDebounce: () => new Promise((resolve) => setTimeout(resolve, WIDGET_DEBOUNCE_MS)),
  };
}
