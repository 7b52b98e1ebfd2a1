import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

async function launchWithMath() {
  const app = await launchStore({ data: buildData({ sessions: [buildSession()] }) });
  return { ...app, bridge: app.adapters.widgetBridge };
}

function renameSubject(store, subject) {
  store.editSchedule(TIMETABLE_ID, (schedule) => ({ ...schedule, sessions: [{ ...schedule.sessions[0], subject }] }));
}

test('writes the stored classes after loading', async () => {
  const { bridge } = await launchWithMath();

  expect(bridge.snapshot.sessions).toMatchObject([{ subject: 'Math' }]);
});

test('writes no snapshot while storage is unreadable', async () => {
  allowLoggedErrors();
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.storage, 'getMany').mockRejectedValue(new Error('I/O error'));

  await launchStore({ adapters });

  expect(adapters.widgetBridge.writeSnapshot).not.toHaveBeenCalled();
});

test('ends with the latest data when an edit arrives during a build', async () => {
  const { store, bridge } = await launchWithMath();
  bridge.waitForIdle.mockImplementationOnce(async () => renameSubject(store, 'Music'));

  renameSubject(store, 'Art');
  await store.syncAll();
  await store.syncAll();

  expect(bridge.snapshot.timetables[0].rows).toMatchObject([{ subject: 'Music' }]);
});

test('a burst of edits is written once', async () => {
  const { store, bridge } = await launchWithMath();
  bridge.writeSnapshot.mockClear();
  bridge.waitForDebounce.mockImplementationOnce(async () => renameSubject(store, 'Music'));
  bridge.waitForDebounce.mockImplementationOnce(async () => renameSubject(store, 'Latin'));

  renameSubject(store, 'Art');
  await store.syncAll();
  await store.syncAll();

  expect(bridge.writeSnapshot.mock.calls).toMatchObject([[{ sessions: [{ subject: 'Latin' }] }]]);
});

test('an edit of the wallpaper writes no snapshot', async () => {
  const { store, bridge } = await launchWithMath();

  store.applyEdit((data) => ({ ...data, wallpaper: { ...data.wallpaper } }));
  await store.syncAll();

  expect(bridge.writeSnapshot).toHaveBeenCalledTimes(1);
});

test('moves the covered days on return to the foreground', async () => {
  const { store, adapters, bridge } = await launchWithMath();
  const { firstEpochDay } = bridge.snapshot.timetables[0];
  const stopWatching = store.watchDevice();
  const nextSnapshot = new Promise((resolve) => bridge.writeSnapshot.mockImplementationOnce(resolve));

  adapters.clock.now = new Date('2027-03-15T08:00');
  adapters.appLifecycle.emitForeground();
  stopWatching();

  expect((await nextSnapshot).timetables[0].firstEpochDay).toBe(firstEpochDay + 5);
});

test('reports a failed write', async () => {
  allowLoggedErrors();
  const { store, bridge } = await launchWithMath();
  bridge.writeSnapshot.mockRejectedValueOnce(new Error('Disk full'));

  renameSubject(store, 'Art');
  await store.syncAll();

  expect(store.state.getState().failedJobs).toEqual(['widgets']);
});

test('a retry writes the edit whose write failed', async () => {
  allowLoggedErrors();
  const { store, bridge } = await launchWithMath();
  bridge.writeSnapshot.mockRejectedValueOnce(new Error('Disk full'));
  renameSubject(store, 'Art');
  await store.syncAll();

  await store.syncAll();

  expect(bridge.snapshot.sessions).toMatchObject([{ subject: 'Art' }]);
});
