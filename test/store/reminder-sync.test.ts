import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { activateTimetable } from '@/domain/timetable/settings-edits';

async function addMath(store) {
  const { activeTimetableId } = store.state.getState().data.settings;
  store.editSchedule(activeTimetableId, (schedule) => ({ ...schedule, sessions: [buildSession()] }));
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
  allowLoggedErrors();
  const adapters = createFakeAdapters();
  adapters.storage.isReadFailing = true;

  await launchStore({ adapters });

  expect(adapters.scheduler.replaceReminders).not.toHaveBeenCalled();
});

test('schedules an edit once when its storage write fails', async () => {
  allowLoggedErrors();
  const { store, adapters } = await launchStore();
  adapters.storage.isWriteFailing = true;
  adapters.scheduler.replaceReminders.mockClear();

  await addMath(store);
  await new Promise(setImmediate);

  expect(adapters.scheduler.replaceReminders).toHaveBeenCalledTimes(1);
});

test('reports a failure of the scheduler', async () => {
  allowLoggedErrors();
  const { store, adapters } = await launchStore();
  adapters.scheduler.isFailing = true;

  await addMath(store);

  expect(store.state.getState().failedJobs).toEqual(['reminders']);
});

test('does no work for an edit until the app is idle', async () => {
  const { store, adapters } = await launchStore();
  adapters.widgetBridge.waitForIdle.mockImplementation(() => new Promise(() => {}));

  void addMath(store);
  await new Promise(setImmediate);

  expect(adapters.scheduler.reminders).toEqual([]);
});

describe('with a scheduled plan', () => {
  /** Returns how many plans are scheduled after `applyChange`. The first reminder is at 12:50 today. */
  async function countPlans(applyChange) {
    const timetables = [
      buildTimetable({ sessions: [buildSession({ weekday: 3, startMin: 780 })] }),
      buildTimetable({ id: 'other' }),
    ];
    const { store, adapters } = await launchStore({ data: buildData({ timetables }) });
    adapters.scheduler.replaceReminders.mockClear();

    applyChange({ store, ...adapters });
    await store.syncAll();

    return adapters.scheduler.replaceReminders.mock.calls.length;
  }

  test.each([
    ['another active timetable', ({ store }) => store.applyEdit((data) => activateTimetable(data, 'other'))],
    [
      'an edit of a timetable that does not remind',
      ({ store }) => store.editSchedule('other', (schedule) => ({ ...schedule, sessions: [buildSession()] })),
    ],
    ['a later minute before the first delivery', ({ clock }) => (clock.now = new Date('2027-03-10T12:49'))],
  ])('does not plan again for %s', async (_name, applyChange) => {
    expect(await countPlans(applyChange)).toBe(0);
  });

  test.each([
    ['a delivery', ({ clock }) => (clock.now = new Date('2027-03-10T12:50'))],
    ['a clock that was set back', ({ clock }) => (clock.now = new Date('2027-03-10T08:00'))],
    ['another time zone', ({ deviceInfo }) => (deviceInfo.getTimeZoneId = () => 'Africa/Lagos')],
    ['another permission', ({ scheduler }) => (scheduler.canScheduleExactAlarms = false)],
  ])('plans again after %s', async (_name, applyChange) => {
    expect(await countPlans(applyChange)).toBe(1);
  });
});

describe('after an edit of a timetable', () => {
  function renameSubject(store, subject) {
    store.editSchedule(TIMETABLE_ID, (schedule) => ({ ...schedule, sessions: [{ ...schedule.sessions[0], subject }] }));
  }

  test('a burst of edits is scheduled once, with the last edit', async () => {
    const { store, adapters } = await launchStore({ data: buildData({ sessions: [buildSession()] }) });
    let endDebounce;
    adapters.widgetBridge.waitForDebounce.mockReturnValue(new Promise((resolve) => (endDebounce = resolve)));
    adapters.scheduler.replaceReminders.mockClear();

    for (const subject of ['Art', 'Music', 'Latin']) {
      renameSubject(store, subject);
      await new Promise(setImmediate);
    }
    endDebounce();
    await new Promise(setImmediate);

    expect(adapters.scheduler.replaceReminders).toHaveBeenCalledTimes(1);
    expect(adapters.scheduler.reminders).toMatchObject([{ title: 'Latin' }]);
  });

  test('a requested synchronisation does not wait for the edits to pause', async () => {
    const { store, adapters } = await launchStore({ data: buildData({ sessions: [buildSession()] }) });
    adapters.widgetBridge.waitForDebounce.mockReturnValue(new Promise(() => {}));

    renameSubject(store, 'Art');
    await store.reminders.syncReminders();

    expect(adapters.scheduler.reminders).toMatchObject([{ title: 'Art' }]);
  });
});
