import { AppState } from 'react-native';

import type { WidgetTimetable } from '@/domain/widgets/snapshot-format';
import { WIDGET_DEBOUNCE_MS, type WidgetBridge } from '@/platform/widget-bridge';

import NativeWeekglass from './specs/NativeWeekglass';

// React Native installs this global but does not declare its type.
declare function requestIdleCallback(callback: () => void): unknown;

/** Android pauses `setTimeout` in the background, and iOS suspends the app, just when the widgets become visible. */
function waitForDebounce(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(endWait, WIDGET_DEBOUNCE_MS);
    const subscription = AppState.addEventListener('change', endWait);

    function endWait(): void {
      clearTimeout(timeout);
      subscription.remove();
      resolve();
    }
  });
}

export function createWidgetBridge(): WidgetBridge {
  /** What each position in native storage is known to hold. */
  const storedTimetables: (WidgetTimetable | undefined)[] = [];

  return {
    async writeSnapshot({ timetables, ...fields }) {
      storedTimetables.splice(timetables.length);
      for (const [position, timetable] of timetables.entries()) {
        if (storedTimetables[position] === timetable) continue;
        storedTimetables[position] = undefined;
        await NativeWeekglass.writeWidgetTimetable(position, JSON.stringify(timetable));
        storedTimetables[position] = timetable;
      }
      const index = { ...fields, timetables: timetables.map(({ id, title }) => ({ id, title })) };
      await NativeWeekglass.writeWidgetIndex(JSON.stringify(index), timetables.length);
    },
    // An idle callback is a runtime scheduler task and needs no timer, so it also runs in the background.
    waitForIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
    waitForDebounce,
  };
}
