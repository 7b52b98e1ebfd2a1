import type { WidgetBridge } from '@/platform/widget-bridge';

import NativeWeekglass from './specs/NativeWeekglass';

// React Native installs this global but does not declare its type.
declare function requestIdleCallback(callback: () => void): unknown;

export function createWidgetBridge(): WidgetBridge {
  return {
    writeSnapshot: (snapshot) => NativeWeekglass.writeWidgetSnapshot(JSON.stringify(snapshot)),
    // Android pauses `setTimeout` in the background. An idle callback is a runtime scheduler task and needs no timer.
    waitForIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  };
}
