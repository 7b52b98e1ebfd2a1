import { deflateRawSync, gzipSync } from 'node:zlib';

import { buildBellSchedule, buildDaysOff, buildRotation, buildSessionDraft } from '@test/support/builders';
import { BASE_URL, buildDraft, buildLink, buildPayloadLink, readPayload } from '@test/support/links';
import { Inflate } from 'pako';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';

const MATH = [1, 540, 50, 'Math', 'Room 3', '#86CBFA'];
const PAYLOAD = { v: 1, n: 'Spring', s: [MATH] };
const LINK = buildLink();
/** Every later release must still decode this link. */
const VERSION_1_LINK =
  'weekglass://import#eJw9yrEKwjAABuFXkXP9A2naapvNCm4uOoYMDqIOtiVWEcR3l6A4Hve9eOAL0ePZj-nSnxA3fAiF6sqqtmJ7mM6I3TBcZyVi3izW3WaF6IhRjJl_cc6EDzjrlsaWxjZoSvdjFM_M_sO16BeVsS0xvj-d5SHt';

test('decodes a version 1 link with every optional field', () => {
  expect(decodeShareLink(VERSION_1_LINK).value).toMatchObject({
    name: 'Spring',
    schedule: {
      sessions: [buildSessionDraft({ rotationIndexes: [1], periods: [0] })],
      bellSchedules: [buildBellSchedule(['09:00-09:50'])],
      rotation: buildRotation({ pausesOverBreaks: true, schoolWeekdays: [1] }),
      daysOff: [buildDaysOff('2027-03-29', '2027-04-09')],
    },
  });
});

test.each([
  ['from another encoder', buildPayloadLink(PAYLOAD)],
  ['on any host', LINK.replace(BASE_URL, 'https://example.org/t/?from=chat')],
  ['inside a message', `My week #school (${LINK}).\nSee you!`],
  ['directly followed by Hangul', `${LINK}이야`],
  ['after another URL with a long fragment', `https://example.org/#${'a'.repeat(200)} ${LINK}`],
  ['with unknown keys and trailing elements', buildPayloadLink({ ...PAYLOAD, s: [[...MATH, null, 1]], z: 1 })],
])('decodes a link %s', (_, text) => {
  expect(decodeShareLink(text)).toMatchObject({ ok: true, value: buildDraft({ sessions: [buildSessionDraft()] }) });
});

test.each([
  ['no version', { v: undefined }],
  ['a blank name', { n: ' ' }],
  ['weekday 8', { s: [MATH.with(0, 8)] }],
  ['a class that ends after midnight', { s: [MATH.with(1, 1400)] }],
  ['a duration of 301 minutes', { s: [MATH.with(2, 301)] }],
  ['a colour that is not hexadecimal', { s: [MATH.with(5, 'red')] }],
  ['an incomplete class', { s: [MATH.slice(0, 5)] }],
  ['overlapping classes', { s: [MATH, MATH.with(1, 570)] }],
  ['a week letter without a rotation', { s: [[...MATH, 'A']] }],
  ['an anchor date that is not a Monday', { r: ['2027-03-09', false] }],
  ['401 date ranges', { x: Array(401).fill(['2027-03-08', '2027-03-08']) }],
  ['a reversed date range', { x: [['2027-03-09', '2027-03-08']] }],
])('rejects a payload with %s', (_, fields) => {
  expect(decodeShareLink(buildPayloadLink({ ...PAYLOAD, ...fields }))).toEqual({ ok: false, error: 'corrupt' });
});

test.each([
  ['gzip', gzipSync],
  ['raw deflate', deflateRawSync],
])('rejects a %s stream', (_, compress) => {
  expect(decodeShareLink(`#${compress(JSON.stringify(PAYLOAD)).toString('base64url')}`).error).toBe('corrupt');
});

test.each([
  ['noFragment', 'a URL without a fragment', BASE_URL],
  ['corrupt', 'a link without its checksum', LINK.slice(0, -4)],
  ['newerVersion', 'version 3', buildPayloadLink({ ...PAYLOAD, v: 3 })],
  ['tooLarge', 'a fragment over 16 KiB', `#${'A'.repeat(16 * 1024 + 1)}`],
  ['tooLarge', 'a payload over 256 KiB', buildPayloadLink({ ...PAYLOAD, z: ' '.repeat(256 * 1024) })],
])('returns %s for %s', (error, _, text) => {
  expect(decodeShareLink(text)).toEqual({ ok: false, error });
});

test('keeps at most 256 KiB of a 10 MB payload', () => {
  const onData = jest.spyOn(Inflate.prototype, 'onData');

  decodeShareLink(buildPayloadLink({ ...PAYLOAD, z: ' '.repeat(10_000_000) }));

  expect(onData.mock.calls.reduce((byteCount, [chunk]) => byteCount + chunk.length, 0)).toBe(256 * 1024);
});

test.each([
  ['a class without a time', { s: [['Math', '', '#86CBFA', null, null, null, 1]] }],
  ['a class in a missing period', { s: [['Math', '', '#86CBFA', [0, 0], null, null, 1]] }],
  ['a rotation without an anchor', { r: ['day', 6, [1], true, []] }],
  ['a day with missing bell times', { d: [['2027-03-15', '4']] }],
  ['a last day before the first', { t: ['2027-03-15', '2027-03-01'] }],
])('rejects a version 2 payload with %s', (_, fields) => {
  const payload = JSON.parse(readPayload(buildLink({ term: { startDate: '2027-03-01', endDate: null } })));

  expect(decodeShareLink(buildPayloadLink({ ...payload, ...fields })).error).toBe('corrupt');
});
