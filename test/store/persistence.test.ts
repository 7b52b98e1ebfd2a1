import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, buildSessionDraft, NOW, TIMETABLE_ID } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { restoreBackup } from '@/domain/formats/backup/restore';
import { decodeStorage, encodeStorage } from '@/domain/formats/storage/storage-format';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { deleteSession } from '@/domain/timetable/session-deletion';
import { addSessions } from '@/domain/timetable/session-edits';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { setVacation } from '@/domain/timetable/vacation';

const MATH = buildSession();
const DATA = buildData({ sessions: [MATH] });
const RECOVERY_KEY = `recovery.${NOW.toISOString()}`;

/** Launches with `DATA` in storage, except for the raw values in `entries`. */
function launchWithStorage({ entries = {}, isReadFailing = false }) {
  if (isReadFailing) allowLoggedErrors();
  const adapters = createFakeAdapters();
  Object.assign(adapters.storage, { entries: { ...encodeStorage(DATA), ...entries }, isReadFailing });
  return launchStore({ adapters });
}

async function addArtClass(store) {
  store.editSchedule(store.state.getState().data.settings.activeTimetableId, (schedule) =>
    addSessions(schedule, [buildSessionDraft({ subject: 'Art', weekday: 2 })]),
  );
  await store.syncAll();
}

async function restoreStoredData(store) {
  store.applyEdit((data) => restoreBackup(data, DATA, '2027-03-10'));
  await store.syncAll();
}

async function listSubjectsAfterRestart(adapters) {
  const { getData } = await launchStore({ adapters });
  return getData()
    .timetables.flatMap(({ schedule }) => schedule.sessions)
    .map(({ subject }) => subject);
}

test('a fresh install keeps its timetable id across a restart', async () => {
  const firstLaunch = await launchStore();

  const secondLaunch = await launchStore({ adapters: firstLaunch.adapters });

  expect(secondLaunch.getData()).toEqual(firstLaunch.getData());
});

test('writes an edit as one transaction of the changed keys', async () => {
  const { store, adapters } = await launchStore();
  const setMany = jest.spyOn(adapters.storage, 'setMany');

  await addArtClass(store);

  expect(setMany.mock.calls).toEqual([[{ schemaVersion: '2', sessions: expect.stringContaining('Art') }]]);
});

test('purges a class that was deleted just before the app was killed', async () => {
  const { adapters } = await launchStore({ data: deleteSession(DATA, TIMETABLE_ID, MATH.id, NOW) });

  expect(adapters.storage.entries.sessions).toBe('[]');
});

describe('when a write fails', () => {
  async function launchWithFailedWrite() {
    allowLoggedErrors();
    const app = await launchStore({ data: DATA });
    app.adapters.storage.isWriteFailing = true;
    await addArtClass(app.store);
    return app;
  }

  test('reports it and keeps the edit in memory', async () => {
    const { store } = await launchWithFailedWrite();

    expect(store.state.getState()).toMatchObject({
      failedJobs: ['storage'],
      hasUnsavedData: true,
      data: { timetables: [{ schedule: { sessions: [MATH, { subject: 'Art' }] } }] },
    });
  });

  test('logs the exception', async () => {
    const { adapters } = await launchWithFailedWrite();

    expect(adapters.errorLog.logError).toHaveBeenCalledWith('storage', new Error('setMany failed'));
  });

  test('the next synchronisation stores the edit', async () => {
    const { store, adapters } = await launchWithFailedWrite();

    adapters.storage.isWriteFailing = false;
    await store.syncAll();

    expect(await listSubjectsAfterRestart(adapters)).toEqual(['Math', 'Art']);
  });
});

describe.each([
  ['the read fails', { isReadFailing: true }],
  ['sessions are not JSON', { entries: { sessions: '[{"subj' } }],
  ['timetables do not match their schema', { entries: { timetables: '[{"id":1}]' } }],
  ['the schema version is newer', { entries: { schemaVersion: '3' } }],
])('when %s', (_condition, storageOptions) => {
  test('shows an empty timetable', async () => {
    const { store } = await launchWithStorage(storageOptions);

    expect(store.state.getState()).toMatchObject({
      loadStatus: 'unreadable',
      data: { timetables: [{ schedule: EMPTY_SCHEDULE }] },
    });
  });

  test('writes nothing', async () => {
    const { adapters } = await launchWithStorage(storageOptions);

    expect(adapters.storage.writeCount).toBe(0);
  });
});

describe('after a failed read', () => {
  test('loading again restores the stored data', async () => {
    const { store, adapters, getData } = await launchWithStorage({ isReadFailing: true });

    adapters.storage.isReadFailing = false;
    await store.loadState();

    expect(getData()).toEqual(DATA);
  });

  test('the first edit is stored beside the data that now loads', async () => {
    const { store, adapters } = await launchWithStorage({ isReadFailing: true });

    adapters.storage.isReadFailing = false;
    await addArtClass(store);

    expect(await listSubjectsAfterRestart(adapters)).toEqual(['Math', 'Art']);
  });

  test('restoring a backup of the stored data adds no second copy', async () => {
    const { store, adapters, getData } = await launchWithStorage({ isReadFailing: true });

    adapters.storage.isReadFailing = false;
    await restoreStoredData(store);

    expect(getData()).toEqual(DATA);
  });

  test('restoring a backup keeps the stored wallpaper photo', async () => {
    const entries = { wallpaper: JSON.stringify({ ...DATA.wallpaper, photoUri: 'photo.jpg' }) };
    const { store, adapters, getData } = await launchWithStorage({ entries, isReadFailing: true });

    adapters.storage.isReadFailing = false;
    await restoreStoredData(store);

    expect(getData().wallpaper.photoUri).toBe('photo.jpg');
  });

  test('a vacation goes to the timetable that now loads', async () => {
    const { store, adapters, getData } = await launchWithStorage({ isReadFailing: true });
    adapters.storage.isReadFailing = false;

    store.applyEdit((data) => setVacation(data, data.settings.activeTimetableId, '2027-03-10', '2027-03-22'));
    await store.syncAll();

    expect(getData()).toEqual(setVacation(DATA, TIMETABLE_ID, '2027-03-10', '2027-03-22'));
  });

  test('another failed read fails the write of the first edit', async () => {
    const { store, adapters } = await launchWithStorage({ isReadFailing: true });

    await addArtClass(store);

    expect(adapters.storage.writeCount).toBe(0);
    expect(store.state.getState().failedJobs).toEqual(['storage']);
  });
});

test.each(['sessions', 'settings'])('the first edit copies unparsable %s to a recovery key', async (key) => {
  const { store, adapters } = await launchWithStorage({ entries: { [key]: '{broken' } });

  await addArtClass(store);

  expect(JSON.parse(adapters.storage.entries[RECOVERY_KEY])).toEqual({ ...encodeStorage(DATA), [key]: '{broken' });
});

test.each(['settings', 'vacations', 'wallpaper'])('invalid %s never discard classes', async (key) => {
  const { getData } = await launchWithStorage({ entries: { [key]: '42' } });

  expect(getData().timetables[0].schedule.sessions).toEqual([MATH]);
});

test('damaged settings are rewritten by an edit that does not change them', async () => {
  const { store, adapters } = await launchWithStorage({ entries: { settings: '{broken' } });

  await addArtClass(store);

  expect(decodeStorage(adapters.storage.entries).isDamaged).toBe(false);
});

describe('after a settings edit on damaged classes', () => {
  async function launchAndEdit() {
    const { adapters } = await launchStore({ data: DATA });
    adapters.storage.entries.sessions += 'x';
    const app = await launchStore({ adapters });
    app.store.applyEdit((data) => updateSettings(data, { leadMin: 5 }));
    await app.store.syncAll();
    return app;
  }

  test('the reminders stay', async () => {
    expect((await launchAndEdit()).adapters.scheduler.reminders[0]).toMatchObject({ title: 'Math' });
  });

  test('the recovery is still pending after a restart', async () => {
    const { store } = await launchStore({ adapters: (await launchAndEdit()).adapters });

    expect(store.state.getState().hasPendingRecovery).toBe(true);
  });

  test('a finished recovery is not offered after a restart', async () => {
    const { store, adapters } = await launchAndEdit();

    store.finishRecovery();
    await store.syncAll();

    expect((await launchStore({ adapters })).store.state.getState().hasPendingRecovery).toBe(false);
  });
});
