import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';
import type { SnapshotCache } from '@/domain/widgets/snapshot-cache';
import type { Adapters } from '@/platform/adapters';

import { reportFailure, type StateStore } from './app-state';
import { createSerialJob } from './serial-job';

/** Returns a function that writes the snapshot of the current data. Its promise never rejects. */
export function createWidgetSync(state: StateStore, { clock, widgetBridge }: Adapters): () => Promise<void> {
  const cache: SnapshotCache = {};

  return createSerialJob(async () => {
    const { data, loadStatus, localizer } = state.getState();
    if (loadStatus !== 'loaded') return;
    try {
      const options = { cache, waitForIdle: widgetBridge.waitForIdle };
      await widgetBridge.writeSnapshot(await buildWidgetSnapshot(data, clock.getNow(), localizer, options));
    } catch {
      reportFailure(state, 'widgets');
    }
  });
}
