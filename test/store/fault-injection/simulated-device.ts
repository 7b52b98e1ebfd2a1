import { createFakeAdapters } from '@test/fakes/adapters';

import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { addDays, getLocalDate, getLocalInstant } from '@/domain/time/date';
import { createAppStore } from '@/store/app-store';

import { createEditContext } from './user-edits';

export function listRecordIds({ timetables, sessions }) {
  return [...timetables, ...sessions].filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
}

/** Starts the app on a busy interface: the widget job waits for idle time, which only `finishJobs` provides. */
async function startProcess(adapters) {
  const idleCallbacks = [];
  const queueIdleCallback = () => new Promise((resolve) => idleCallbacks.push(resolve));
  adapters.widgetBridge.waitForIdle.mockImplementation(queueIdleCallback);
  const store = createAppStore(adapters);

  async function finishJobs() {
    adapters.widgetBridge.waitForIdle.mockResolvedValue();
    idleCallbacks.splice(0).forEach((resolve) => resolve());
    await store.syncAll();
    adapters.widgetBridge.waitForIdle.mockImplementation(queueIdleCallback);
  }

  await store.loadState();
  return { store, adapters, finishJobs, getData: () => store.state.getState().data };
}

/** A store on fake adapters that records which classes and timetables were saved and which the user removed. */
export async function launchDevice(initialData) {
  const initialAdapters = createFakeAdapters();
  initialAdapters.storage.entries = encodeStorage(initialData);
  const device = { ...(await startProcess(initialAdapters)), savedIds: new Set(), removedIds: new Set() };
  let undoStack = [];

  function runEdit(canRemove, edit) {
    const previousIds = listRecordIds(device.getData());
    device.store.tryEdit((data) => {
      const result = edit(data);
      return 'ok' in result ? result : { ok: true, value: result };
    });
    const currentIds = listRecordIds(device.getData());
    const missingIds = previousIds.filter((id) => !currentIds.includes(id));
    if (canRemove) missingIds.forEach((id) => device.removedIds.add(id));
  }

  return Object.assign(device, {
    applyUserEdit({ apply, undo, canRemove }, index) {
      const context = createEditContext(device.getData(), device.adapters.clock.now, index);
      runEdit(canRemove, () => apply(context));
      if (undo) undoStack.push((data) => undo(data, context));
    },
    undo() {
      if (undoStack.length > 0) runEdit(true, undoStack.pop());
    },
    recordSavedIds() {
      const { timetables, sessions } = device.adapters.storage.entries;
      listRecordIds({ timetables: JSON.parse(timetables), sessions: JSON.parse(sessions) }).forEach((id) =>
        device.savedIds.add(id),
      );
    },
    returnAfterDays(dayCount) {
      const { clock } = device.adapters;
      clock.now = getLocalInstant(addDays(getLocalDate(clock.now), dayCount), 600);
      const stopWatching = device.store.watchDevice();
      device.adapters.appLifecycle.emitForeground();
      stopWatching();
    },
    /** Kills the process without waiting for its jobs, which then finish against the discarded adapters. */
    async restart(isReadFailing) {
      const { clock, storage, scheduler, widgetBridge } = device.adapters;
      const adapters = createFakeAdapters({ now: clock.now });
      Object.assign(adapters.storage, {
        entries: { ...storage.entries },
        isReadFailing,
        isWriteFailing: storage.isWriteFailing,
      });
      adapters.scheduler.reminders = scheduler.reminders;
      adapters.widgetBridge.snapshot = widgetBridge.snapshot;
      undoStack = [];
      Object.assign(device, await startProcess(adapters));
    },
  });
}
