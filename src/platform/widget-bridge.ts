import type { WidgetSnapshot } from '@/domain/widgets/snapshot-format';

export type WidgetBridge = {
  /** Stores `snapshot` where the widgets read it, then reloads them. */
  writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Resolves after pending touches and renders have been handled, also while the app is in the background. */
  waitForIdle: () => Promise<void>;
};
