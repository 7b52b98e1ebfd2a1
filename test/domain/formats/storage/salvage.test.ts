import { buildBellSchedule, buildData, buildLocalizer, buildRotation, buildSession, NOW } from '@test/support/builders';
import fc from 'fast-check';

import { describeLosses } from '@/domain/formats/backup/backup-text';
import { addSalvagedData } from '@/domain/formats/backup/restore';
import { salvageStorage } from '@/domain/formats/storage/salvage';
import { decodeStorage, encodeStorage } from '@/domain/formats/storage/storage-format';

const SESSIONS = ['Math', 'Art', 'Music'].map((subject, index) =>
  buildSession({ subject, weekday: index + 1, note: '{"id":"x"} }{' }),
);
const ENTRIES = encodeStorage(buildData({ sessions: SESSIONS }));

function salvageEntries(changedEntries) {
  return salvageStorage({ ...ENTRIES, ...changedEntries }, 'Recovered', NOW);
}

function listSubjects({ data }) {
  return data.timetables[0].schedule.sessions.map(({ subject }) => subject);
}

test('keeps the classes before the point where the text is cut off', () => {
  const salvage = salvageEntries({ sessions: ENTRIES.sessions.slice(0, -30) });

  expect(listSubjects(salvage)).toEqual(['Math', 'Art']);
  expect(salvage.losses.damagedSections).toEqual(['sessions']);
});

test('keeps the classes on both sides of a corrupted one', () => {
  expect(listSubjects(salvageEntries({ sessions: ENTRIES.sessions.replace('"Art"', '"Art') }))).toEqual([
    'Math',
    'Music',
  ]);
});

test('names each invalid class that it leaves out', () => {
  const sessions = [
    buildSession({ subject: 'Latin', weekday: 9 }),
    buildSession({ subject: 'Drama', rotationIndex: 3 }),
  ];

  const { losses } = salvageEntries(encodeStorage(buildData({ sessions })));

  expect(describeLosses(losses, buildLocalizer())).toEqual([
    '2 classes are invalid or overlap another (Latin, Drama).',
  ]);
});

test('rebuilds a missing timetable for its classes', () => {
  const { data, losses } = salvageEntries({ timetables: null });

  expect(data).toMatchObject({ timetables: [{ name: 'Recovered', schedule: { sessions: SESSIONS } }] });
  expect(losses.timetableCount).toBe(1);
});

test('keeps the name of a timetable whose periods are invalid', () => {
  const { data } = salvageEntries({
    timetables: ENTRIES.timetables.replace('"bellSchedules":[]', '"bellSchedules":0'),
  });

  expect(data.timetables).toMatchObject([{ name: 'Spring', schedule: { bellSchedules: [] } }]);
});

test('gives a rebuilt timetable the rotation that its A classes need', () => {
  const { data } = salvageEntries({
    ...encodeStorage(buildData({ sessions: [buildSession({ rotationIndexes: [0] })] })),
    timetables: '[',
  });

  expect(data.timetables[0].schedule.rotation).toEqual(buildRotation());
});

test('returns no data when nothing is valid', () => {
  expect(salvageEntries({ timetables: '{', sessions: '42' }).data).toBeNull();
});

test('gives storable data after any span of the stored text is removed', () => {
  const currentData = buildData({ name: 'Autumn', sessions: SESSIONS });

  fc.assert(
    fc.property(fc.constantFrom('timetables', 'sessions', 'settings'), fc.nat(), fc.nat(300), (key, offset, length) => {
      const startIndex = offset % ENTRIES[key].length;
      const text = ENTRIES[key].slice(0, startIndex) + ENTRIES[key].slice(startIndex + length);
      const { value } = addSalvagedData(currentData, salvageEntries({ [key]: text }).data, '2027-03-10');
      expect(decodeStorage(encodeStorage(value)).isDamaged).toBe(false);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('keeps the time of a class whose periods are lost', () => {
  const fields = { bellSchedules: [buildBellSchedule(['08:10-08:55'])], sessions: [buildSession({ periods: [0] })] };

  const { data } = salvageEntries({ ...encodeStorage(buildData(fields)), timetables: null });

  expect(data.timetables[0].schedule.sessions[0].time).toEqual({ kind: 'clock', startMin: 490, durationMin: 45 });
});
