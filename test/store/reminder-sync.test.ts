import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

async function addMath(store) {
  store.applyEdit((data) => ({ ...data, sessions: [buildSession({ timetableId: data.settings.activeTimetableId })] }));
  await store.syncAll();
}

test('does not request the permission at the first launch', async () => {
  const { adapters } = await launchStore();

  expect(adapters.scheduler.requestPermission).not.toHaveBeenCalled();
});

test('requests the permission and schedules when the first timetable gets a class', async () => {
  const { store, adapters } = await launchStore();

  await addMath(store);

  expect(adapters.scheduler.requestPermission).toHaveBeenCalledTimes(1);
  expect(adapters.scheduler.reminders).toMatchObject([{ title: 'Math' }]);
});

test('does not request the permission for a timetable that does not remind', async () => {
  const { store, adapters } = await launchStore({ data: buildData({ settings: { remindTimetableIds: [] } }) });

  await addMath(store);

  expect(adapters.scheduler.requestPermission).not.toHaveBeenCalled();
});

test('schedules nothing when the permission is refused', async () => {
  const { store, adapters } = await launchStore();
  adapters.scheduler.promptResult = 'denied';

  await addMath(store);

  expect(adapters.scheduler.reminders).toEqual([]);
});

test('does not call the scheduler while storage is unreadable', async () => {
  const adapters = createFakeAdapters();
  adapters.storage.isReadFailing = true;

  await launchStore({ adapters });

  expect(adapters.scheduler.replaceReminders).not.toHaveBeenCalled();
});

test('schedules an edit once when its storage write fails', async () => {
  const { store, adapters } = await launchStore();
  adapters.storage.isWriteFailing = true;
  adapters.scheduler.replaceReminders.mockClear();

  await addMath(store);
  await new Promise(setImmediate);

  expect(adapters.scheduler.replaceReminders).toHaveBeenCalledTimes(1);
});

test('reports a failure of the scheduler', async () => {
  const { store, adapters } = await launchStore();
  adapters.scheduler.isFailing = true;

  await addMath(store);

  expect(store.state.getState().failedJobs).toEqual(['reminders']);
});
