import { inflateSync } from 'node:zlib';

import { buildSessionDraft } from '@test/support/builders';
import { BASE_URL, buildDraft, buildIncompressibleSessions, buildLink } from '@test/support/links';

import { encodeShareLink } from '@/domain/formats/link/encode-share-link';

const PLAIN_PAYLOAD = '{"v":1,"n":"Spring","s":[[1,540,50,"Math","Room 3","#86CBFA"]]}';

function readPayload(link) {
  return inflateSync(Buffer.from(link.split('#')[1], 'base64url')).toString();
}

test('writes only v, n and s for a plain timetable', () => {
  expect(readPayload(buildLink())).toBe(PLAIN_PAYLOAD);
});

test('omits teachers, notes, labels, identifiers and skipped dates', () => {
  const session = buildSessionDraft({ id: 'a', teacher: 'Teacher', note: 'Note', excludedDates: ['2027-03-15'] });

  expect(readPayload(buildLink({ id: 'b', label: 'Child', sessions: [session] }))).toBe(PLAIN_PAYLOAD);
});

test('adds periods, the rotation and days off under version 1', () => {
  const link = buildLink({
    sessions: [buildSessionDraft({ rotationWeek: 'B' })],
    periods: [{ startMin: 540, durationMin: 50 }],
    weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: true },
    excludedDateRanges: [{ startDate: '2027-03-29', endDate: '2027-04-09' }],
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
  [
    'days off exceed 400 ranges',
    { excludedDateRanges: Array(401).fill({ startDate: '2027-03-29', endDate: '2027-03-29' }) },
  ],
])('refuses a timetable whose %s', (_, fields) => {
  expect(encodeShareLink(buildDraft(fields), BASE_URL)).toEqual({ ok: false, error: 'tooLarge' });
});
