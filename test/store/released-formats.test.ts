import { createFakeAdapters } from '@test/fakes/adapters';
import backupV1 from '@test/fixtures/backup-v1.json';
import occurrencesV1 from '@test/fixtures/occurrences-v1.json';
import storageV1 from '@test/fixtures/storage-v1.json';
import { NOW } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { decodeBackup } from '@/domain/formats/backup/backup-file';
import { salvageStorage } from '@/domain/formats/storage/salvage';
import { decodeStorage } from '@/domain/formats/storage/storage-format';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { listDates } from '@/domain/time/date';
import { updateSettings } from '@/domain/timetable/settings-edits';

const ENTRIES_V1 = Object.fromEntries(Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]));

/** Returns the form of occurrences-v1.json, which release 1.0.0 computed. */
function listOccurrenceTexts({ timetables }) {
  const listTexts = (schedule) =>
    listDates(occurrencesV1.range).flatMap((date) =>
      resolveDay(schedule, date).occurrences.map(
        ({ startMin, durationMin, subject }) => `${date} ${startMin}+${durationMin} ${subject}`,
      ),
    );
  return Object.fromEntries(timetables.map(({ id, schedule }) => [id, listTexts(schedule)]));
}

function launchOnVersion1() {
  const adapters = createFakeAdapters();
  adapters.storage.entries = { ...ENTRIES_V1 };
  return launchStore({ adapters });
}

function expectWholeData(data, { timetables, sessions, settings }) {
  expect(data.settings).toMatchObject(settings);
  expect(data.timetables).toMatchObject(
    timetables.map(({ id, name, kind, label, createdAt }) => ({ id, name, kind, label, createdAt })),
  );
  expect(data.timetables.flatMap(({ schedule }) => schedule.sessions)).toMatchObject(
    sessions.map(({ id, subject, location, teacher, color, note }) => ({
      id,
      subject,
      location,
      teacher,
      color,
      note,
    })),
  );
}

describe('storage version 1', () => {
  test('opens whole', async () => {
    expectWholeData((await launchOnVersion1()).getData(), storageV1);
  });

  test('gives the same occurrences', async () => {
    expect(listOccurrenceTexts((await launchOnVersion1()).getData())).toEqual(occurrencesV1.storage);
  });

  test('gives the same occurrences after a settings edit and a restart', async () => {
    const { store, adapters } = await launchOnVersion1();
    store.applyEdit((data) => updateSettings(data, { leadMin: 5 }));
    await store.syncAll();

    expect(listOccurrenceTexts((await launchStore({ adapters })).getData())).toEqual(occurrencesV1.storage);
  });

  test('opens whole when a class has a week but its timetable has no rotation', () => {
    const timetables = storageV1.timetables.map((timetable) => ({ ...timetable, weekRotation: null }));

    expectWholeData(decodeStorage({ ...ENTRIES_V1, timetables: JSON.stringify(timetables) }).data, storageV1);
  });

  test('stores the vacation once', () => {
    expect(decodeStorage(ENTRIES_V1).data.timetables[1].schedule).toMatchObject({
      daysOff: [],
      vacation: { startDate: '2027-03-09', resumeDate: '2027-03-22' },
    });
  });

  test('attaches a class to the periods that it fills exactly', () => {
    expect(decodeStorage(ENTRIES_V1).data.timetables[0].schedule.sessions[0].time).toEqual({
      kind: 'periods',
      firstIndex: 0,
      lastIndex: 1,
    });
  });

  test('gives the same occurrences from a recovery copy without a version number', () => {
    const { data } = salvageStorage({ ...ENTRIES_V1, schemaVersion: null }, 'Recovered', NOW);

    expect(listOccurrenceTexts(data)).toEqual(occurrencesV1.storage);
  });
});

describe('backup version 1', () => {
  const { data } = decodeBackup(JSON.stringify(backupV1)).value;

  test('opens whole', () => {
    expectWholeData(data, backupV1.data);
  });

  test('gives the same occurrences', () => {
    expect(listOccurrenceTexts(data)).toEqual(occurrencesV1.backup);
  });
});
