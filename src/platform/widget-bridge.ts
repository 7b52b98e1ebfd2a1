import type { WidgetSnapshot } from '@/domain/widgets/snapshot-format';

/** Longer than the time between two taps in quick fill. Reminders are planned after the same pause. */
export const WIDGET_DEBOUNCE_MS = 600;

export type WidgetBridge = {
  /** Stores `snapshot` where the widgets read it, then reloads them. */
  writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Resolves after pending touches and renders have been handled, also while the app is in the background. */
  waitForIdle: () => Promise<void>;
  /** Resolves after `WIDGET_DEBOUNCE_MS`, or as soon as the app is not in the foreground. */
  waitForDebounce: () => Promise<void>;
};
