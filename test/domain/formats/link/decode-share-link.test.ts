import { deflateRawSync, gzipSync } from 'node:zlib';

import { BASE_URL, buildDraft, buildLink, buildPayloadLink } from '@test/support/links';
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
    sessions: [{ weekday: 1, startMin: 540, durationMin: 50, subject: 'Math', location: 'Room 3', rotationWeek: 'B' }],
    periods: [{ startMin: 540, durationMin: 50 }],
    weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: true },
    excludedDateRanges: [{ startDate: '2027-03-29', endDate: '2027-04-09' }],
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
  expect(decodeShareLink(text)).toEqual({ ok: true, value: buildDraft() });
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
  ['newerVersion', 'version 2', buildPayloadLink({ ...PAYLOAD, v: 2 })],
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
