import backupV1 from '@test/fixtures/backup-v1.json';
import { buildData, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';

import { decodeBackup, encodeBackup, MAX_BACKUP_FILE_BYTES } from '@/domain/formats/backup/backup-file';

const VACATION = { timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-10', resumeDate: '2027-04-12' };

function buildFile(dataFields = {}, headerFields = {}) {
  const header = { format: 'weekglass-backup', version: 1, createdAt: NOW.toISOString() };
  return JSON.stringify({ ...header, data: buildData(dataFields), ...headerFields });
}

function buildTimetables(count) {
  return Array.from({ length: count }, (_value, index) => buildTimetable({ id: `timetable-${index + 1}` }));
}

function buildSessions(count, fields = {}) {
  return Array.from({ length: count }, (_value, index) =>
    buildSession({ weekday: (index % 7) + 1, startMin: Math.floor(index / 7) * 5, durationMin: 5, ...fields }),
  );
}

test('decodes every field that it encoded', () => {
  const timetable = buildTimetable({
    periods: [{ startMin: 540, durationMin: 50 }],
    weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: true },
    excludedDateRanges: [{ startDate: '2027-03-10', endDate: '2027-04-11' }],
  });
  const data = buildData({
    timetables: [timetable, buildTimetable({ id: 'child', kind: 'imported', label: '첫째' })],
    sessions: [buildSession({ teacher: 'Kim', note: '"a"\n🧪', rotationWeek: 'B', excludedDates: ['2027-05-03'] })],
    vacations: [VACATION],
    settings: { leadMin: 30, reminderScope: 'firstClass', activeTimetableId: 'child' },
  });

  expect(decodeBackup(encodeBackup(data, NOW).value).value).toEqual({ createdAt: NOW.toISOString(), data });
});

test('restores the largest data that the app can hold', () => {
  const [subject, location, teacher, note] = [40, 40, 30, 500].map((length) => '\u0001'.repeat(length));
  const timetables = buildTimetables(20);
  const sessions = timetables.flatMap(({ id }) =>
    buildSessions(300, { timetableId: id, subject, location, teacher, note }),
  );

  const text = encodeBackup(buildData({ timetables, sessions }), NOW).value;

  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_FILE_BYTES);
  expect(decodeBackup(text).value.data.sessions).toHaveLength(6000);
});

test('omits deleted classes and references to a missing timetable', () => {
  const data = buildData({
    sessions: [buildSession({ deletedAt: NOW.toISOString() }), buildSession({ timetableId: 'missing' })],
    vacations: [{ ...VACATION, timetableId: 'missing' }],
    settings: { remindTimetableIds: [TIMETABLE_ID, 'missing'] },
  });

  expect(decodeBackup(encodeBackup(data, NOW).value).value.data).toEqual(buildData());
});

test('restores a version 1 file whole', () => {
  expect(decodeBackup(JSON.stringify(backupV1)).value.data).toMatchObject(backupV1.data);
});

test('refuses to write a file that it could not restore', () => {
  expect(encodeBackup(buildData({ timetables: buildTimetables(21) }), NOW).error).toEqual({
    code: 'tooManyTimetables',
  });
});

test('accepts a byte-order mark, indentation and CRLF line ends', () => {
  const text = buildFile({ sessions: [buildSession()] });
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, '\r\n')}`;

  expect(decodeBackup(editedText)).toEqual({ ok: true, value: decodeBackup(text).value });
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a calendar', 'BEGIN:VCALENDAR', 'notBackup'],
  ["another app's JSON", '{"version":1,"data":{}}', 'notBackup'],
  ['a newer version', buildFile({}, { version: 2, data: null }), 'newerVersion'],
  ['a truncated file', buildFile().slice(0, -20), 'incomplete'],
  ['a header without data', buildFile({}, { data: undefined }), 'incomplete'],
  ['an invalid class', buildFile({ sessions: [buildSession({ weekday: 8 })] }), 'invalidSection'],
  ['overlapping classes', buildFile({ sessions: [buildSession(), buildSession({ startMin: 570 })] }), 'overlap'],
  ['an A class without a rotation', buildFile({ sessions: [buildSession({ rotationWeek: 'A' })] }), 'missingRotation'],
  ['a dangling class', buildFile({ sessions: [buildSession({ timetableId: 'missing' })] }), 'danglingId'],
  ['a dangling active timetable', buildFile({ settings: { activeTimetableId: 'missing' } }), 'danglingId'],
  ['a duplicate timetable id', buildFile({ timetables: [buildTimetable(), buildTimetable()] }), 'duplicateId'],
  ['a duplicate class id', buildFile({ sessions: buildSessions(2, { id: 'same' }) }), 'duplicateId'],
  ['two vacations of one timetable', buildFile({ vacations: [VACATION, VACATION] }), 'duplicateId'],
  ['21 vacations', buildFile({ vacations: Array(21).fill(VACATION) }), 'invalidSection'],
  ['21 timetables', buildFile({ timetables: buildTimetables(21) }), 'tooManyTimetables'],
  ['301 classes in a timetable', buildFile({ sessions: buildSessions(301) }), 'tooManySessions'],
  ['6001 unvalidated classes', buildFile({ sessions: Array(6001).fill(0) }), 'tooManyTotalSessions'],
])('refuses %s', (_name, text, expectedCode) => {
  expect(decodeBackup(text).error.code).toBe(expectedCode);
});
