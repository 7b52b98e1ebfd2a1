import { shallow } from 'zustand/shallow';

import { getLocalDate } from '@/domain/time/date';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';
import { listSourceValues, type SnapshotCache } from '@/domain/widgets/snapshot-cache';
import type { Adapters } from '@/platform/adapters';

import { canReplaceOutputs, reportFailure, type StateStore } from './app-state';
import { createSerialJob } from './serial-job';
import { waitUntilStable } from './wait-until-stable';

/** Returns a function that writes the snapshot if its inputs have changed. Its promise never rejects. */
export function createWidgetSync(state: StateStore, { clock, errorLog, widgetBridge }: Adapters): () => Promise<void> {
  const cache: SnapshotCache = {};
  /** Null until the first write, and after one that failed. */
  let writtenInputs: unknown[] | null = null;

  function listInputs(): unknown[] {
    const { data, localizer } = state.getState();
    const today = getLocalDate(clock.getNow());
    return [today, localizer, data.settings.activeTimetableId, ...data.timetables.flatMap(listSourceValues)];
  }

  async function waitUntilEditsPause(): Promise<void> {
    if (writtenInputs && !shallow(writtenInputs, listInputs()))
      await waitUntilStable(listInputs, widgetBridge.waitForDebounce);
  }

  async function writeSnapshot(): Promise<void> {
    const inputs = listInputs();
    if (shallow(inputs, writtenInputs)) return;
    const { data, localizer } = state.getState();
    const options = { cache, waitForIdle: widgetBridge.waitForIdle };
    writtenInputs = null;
    await widgetBridge.writeSnapshot(await buildWidgetSnapshot(data, clock.getNow(), localizer, options));
    writtenInputs = inputs;
  }

  return createSerialJob(async () => {
    if (!canReplaceOutputs(state.getState())) return;
    try {
      await waitUntilEditsPause();
      await writeSnapshot();
    } catch (error) {
      errorLog.logError('widgets', error);
      reportFailure(state, 'widgets');
    }
  });
}
