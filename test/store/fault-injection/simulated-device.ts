import { createFakeAdapters } from '@test/fakes/adapters';

import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { isTimetableReminded } from '@/domain/reminders/reminder-settings';
import { addDays, getLocalDate, getLocalInstant } from '@/domain/time/date';
import { findTimetable, getTimetable } from '@/domain/timetable/app-data';
import { createAppStore } from '@/store/app-store';

import { createEditContext } from './user-edits';

export function listRecordIds({ timetables }) {
  return timetables.flatMap(({ id, schedule }) => [id, ...schedule.sessions.map((session) => session.id)]);
}

/** Reminders never stop or restart without the user choosing it, so only `chosenId` may differ in whether it reminds. */
function expectUnchangedReminding(before, after, chosenId) {
  const ids = before.timetables.map(({ id }) => id).filter((id) => id !== chosenId && findTimetable(after, id));
  const describeReminding = (data) =>
    ids.map((id) => {
      const { term, vacation } = getTimetable(data, id).schedule;
      return { isReminded: isTimetableReminded(data.settings, id), term, vacation };
    });

  expect(describeReminding(after)).toEqual(describeReminding(before));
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

  function runEdit(canRemove, chosenId, edit) {
    const previousData = device.getData();
    const previousIds = listRecordIds(previousData);
    device.store.tryEdit((data) => {
      const result = edit(data);
      return 'ok' in result ? result : { ok: true, value: result };
    });
    expectUnchangedReminding(previousData, device.getData(), chosenId);
    const currentIds = listRecordIds(device.getData());
    const missingIds = previousIds.filter((id) => !currentIds.includes(id));
    if (canRemove) missingIds.forEach((id) => device.removedIds.add(id));
  }

  return Object.assign(device, {
    applyUserEdit({ apply, undo, canRemove, getChosenId }, index) {
      const context = createEditContext(device.getData(), device.adapters.clock.now, index);
      const chosenId = getChosenId?.(context);
      runEdit(canRemove, chosenId, () => apply(context));
      const editedData = device.getData();
      if (undo) undoStack.push(() => runEdit(true, chosenId, (data) => undo(data, context, editedData)));
    },
    undo() {
      undoStack.pop()?.();
    },
    recordSavedIds() {
      const { timetables, sessions } = device.adapters.storage.entries;
      for (const { id, deletedAt } of [...JSON.parse(timetables), ...JSON.parse(sessions)]) {
        if (!deletedAt) device.savedIds.add(id);
      }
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
