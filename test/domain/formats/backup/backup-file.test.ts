import backupV1 from '@test/fixtures/backup-v1.json';
import { buildData, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';

import { decodeBackup, encodeBackup, MAX_BACKUP_FILE_BYTES } from '@/domain/formats/backup/backup-file';

const [TIMETABLE] = backupV1.data.timetables;
const SESSION = { ...backupV1.data.sessions[0], timetableId: TIMETABLE.id, rotationWeek: null };
const VACATION = { timetableId: TIMETABLE.id, enabled: true, startDate: '2027-03-10', resumeDate: '2027-04-12' };
const ZEROS = Array(500_000).fill(0);

/** Returns a version 1 file. */
function buildFile(dataFields = {}, headerFields = {}) {
  return JSON.stringify({ ...backupV1, data: { ...backupV1.data, ...dataFields }, ...headerFields });
}

function buildTimetableRecords(count) {
  return Array.from(
    { length: count },
    (_value, index) => backupV1.data.timetables[index] ?? { ...TIMETABLE, id: String(index) },
  );
}

function buildSessionRecords(count, fields = {}) {
  return Array.from({ length: count }, (_value, index) => ({
    ...SESSION,
    id: `${fields.timetableId}-${index}`,
    weekday: (index % 7) + 1,
    startMin: Math.floor(index / 7) * 5,
    durationMin: 5,
    ...fields,
  }));
}

test('backs up and restores the largest data that version 1 could hold', () => {
  const [subject, location, teacher, note] = [40, 40, 30, 500].map((length) => '\u0001'.repeat(length));
  const timetables = buildTimetableRecords(20);
  const sessions = timetables.flatMap(({ id }) =>
    buildSessionRecords(300, { timetableId: id, subject, location, teacher, note }),
  );

  const text = encodeBackup(decodeBackup(buildFile({ timetables, sessions })).value.data, NOW).value;

  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_FILE_BYTES);
  expect(decodeBackup(text).value.data.timetables.flatMap(({ schedule }) => schedule.sessions)).toHaveLength(6000);
});

test('omits deleted classes and references to a missing timetable', () => {
  const data = buildData({
    deletedSessions: [{ session: buildSession(), deletedAt: NOW.toISOString() }],
    settings: { remindTimetableIds: [TIMETABLE_ID, 'missing'] },
  });

  expect(decodeBackup(encodeBackup(data, NOW).value).value.data).toEqual(buildData());
});

test('refuses to write a file that it could not restore', () => {
  const timetables = Array.from({ length: 21 }, (_value, index) => buildTimetable({ id: String(index) }));

  expect(encodeBackup(buildData({ timetables }), NOW).error).toEqual({ code: 'tooManyTimetables' });
});

test('accepts a byte-order mark, indentation and CRLF line ends', () => {
  const editedText = `\uFEFF${JSON.stringify(backupV1, null, 2).replace(/\n/g, '\r\n')}`;

  expect(decodeBackup(editedText)).toEqual({ ok: true, value: decodeBackup(buildFile()).value });
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a calendar', 'BEGIN:VCALENDAR', 'notBackup'],
  ["another app's JSON", '{"version":1,"data":{}}', 'notBackup'],
  ['a newer version', buildFile({}, { version: 3, data: null }), 'newerVersion'],
  ['a truncated file', buildFile().slice(0, -20), 'incomplete'],
  ['a header without data', buildFile({}, { data: undefined }), 'incomplete'],
  ['an invalid class', buildFile({ sessions: [{ ...SESSION, weekday: 8 }] }), 'invalidSection'],
  [
    'a long list of zeros as skipped dates',
    buildFile({ sessions: [{ ...SESSION, excludedDates: ZEROS }] }),
    'invalidSection',
  ],
  ['overlapping classes in version 1', buildFile({ sessions: [SESSION, { ...SESSION, id: 'other' }] }), 'overlap'],
  [
    'an A class without a rotation',
    buildFile({
      timetables: backupV1.data.timetables.with(0, { ...TIMETABLE, weekRotation: null }),
      sessions: [{ ...SESSION, rotationWeek: 'A' }],
    }),
    'inconsistentSchedule',
  ],
  ['a dangling class', buildFile({ sessions: [{ ...SESSION, timetableId: 'missing' }] }), 'danglingId'],
  [
    'a dangling active timetable',
    buildFile({ settings: { ...backupV1.data.settings, activeTimetableId: 'missing' } }),
    'danglingId',
  ],
  ['a duplicate timetable id', buildFile({ timetables: [TIMETABLE, TIMETABLE] }), 'duplicateId'],
  ['a duplicate class id', buildFile({ sessions: buildSessionRecords(2, { id: 'same' }) }), 'duplicateId'],
  ['two vacations of one timetable', buildFile({ vacations: [VACATION, VACATION] }), 'duplicateId'],
  ['21 vacations', buildFile({ vacations: Array(21).fill(VACATION) }), 'invalidSection'],
  ['21 timetables', buildFile({ timetables: buildTimetableRecords(21) }), 'tooManyTimetables'],
  ['301 classes in a timetable', buildFile({ sessions: buildSessionRecords(301) }), 'tooManySessions'],
  ['a long list of zeros as classes', buildFile({ sessions: ZEROS }), 'tooManyTotalSessions'],
])('refuses %s', (_name, text, expectedCode) => {
  expect(decodeBackup(text).error.code).toBe(expectedCode);
});
