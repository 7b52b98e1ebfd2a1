import {
  buildBellSchedule,
  buildDaysOff,
  buildRotation,
  buildSession,
  buildSessionDraft,
} from '@test/support/builders';
import { BASE_URL, buildDraft, buildIncompressibleSessions, buildLink, readPayload } from '@test/support/links';

import { encodeShareLink } from '@/domain/formats/link/encode-share-link';

const PLAIN_PAYLOAD = '{"v":1,"n":"Spring","s":[[1,540,50,"Math","Room 3","#86CBFA"]]}';

test('writes only v, n and s for a plain timetable', () => {
  expect(readPayload(buildLink())).toBe(PLAIN_PAYLOAD);
});

test('omits teachers, notes, labels, identifiers and dated notes', () => {
  const session = buildSessionDraft({
    id: 'a',
    teacher: 'Teacher',
    note: 'Note',
    overrides: [{ date: '2027-03-15', note: 'Note' }],
  });

  expect(readPayload(buildLink({ id: 'b', label: 'Child', sessions: [session] }))).toBe(PLAIN_PAYLOAD);
});

test('adds periods, the rotation and days off under version 1', () => {
  const link = buildLink({
    sessions: [buildSessionDraft({ rotationIndexes: [1] })],
    bellSchedules: [buildBellSchedule(['09:00-09:50'])],
    rotation: buildRotation({ pausesOverBreaks: true }),
    daysOff: [buildDaysOff('2027-03-29', '2027-04-09')],
  });

  expect(JSON.parse(readPayload(link))).toEqual({
    v: 1,
    n: 'Spring',
    s: [[1, 540, 50, 'Math', 'Room 3', '#86CBFA', 'B']],
    p: [[540, 50]],
    r: ['2027-03-08', true],
    x: [['2027-03-29', '2027-04-09']],
  });
});

test.each([
  ['fragment exceeds 16 KiB', { sessions: buildIncompressibleSessions(100) }],
  ['days off exceed 400 ranges', { daysOff: Array(401).fill(buildDaysOff('2027-03-29')) }],
])('refuses a timetable whose %s', (_, fields) => {
  expect(encodeShareLink(buildDraft(fields), BASE_URL)).toEqual({ ok: false, error: 'tooLarge' });
});

test.each([
  ['a cancelled date', { sessions: [buildSession({ cancelledDates: ['2027-03-15'] })] }],
  ['two classes that collide', { sessions: [buildSession(), buildSession({ subject: 'Piano' })] }],
  ['a last day', { term: { startDate: null, endDate: '2027-07-16' } }],
  ['named days off', { daysOff: [buildDaysOff('2027-03-19', '2027-03-19', 'Staff day')] }],
  [
    'a week that only version 1 would pause',
    { rotation: buildRotation({ pausesOverBreaks: true }), daysOff: [buildDaysOff('2027-03-15')] },
  ],
])('writes version 2 for %s', (_, fields) => {
  expect(JSON.parse(readPayload(buildLink(fields))).v).toBe(2);
});
