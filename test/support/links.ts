import { deflateSync, inflateSync } from 'node:zlib';

import fc from 'fast-check';

import { encodeShareLink } from '@/domain/formats/link/encode-share-link';

import { buildSchedule, buildSession } from './builders';

export const BASE_URL = 'weekglass://import';

export function buildDraft({ name = 'Spring', ...scheduleFields } = {}) {
  return { name, schedule: buildSchedule({ sessions: [buildSession()], ...scheduleFields }) };
}

export function buildLink(overrides = {}) {
  return encodeShareLink(buildDraft(overrides), BASE_URL).value;
}

/** Encodes with Node's zlib, independently of the app's encoder. */
export function buildPayloadLink(payload) {
  return `${BASE_URL}#${deflateSync(JSON.stringify(payload)).toString('base64url')}`;
}

/** Returns sessions whose random Hangul text barely compresses: about 270 link characters each. */
export function buildIncompressibleSessions(sessionCount) {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
  const text = fc.noBias(fc.string({ unit: syllable, minLength: 40, maxLength: 40 }));
  return fc
    .sample(fc.tuple(text, text), { seed: 1, numRuns: sessionCount })
    .map(([subject, location], index) => buildSession({ subject, location, startMin: index * 5, durationMin: 5 }));
}

export function readPayload(link) {
  return inflateSync(Buffer.from(link.split('#')[1], 'base64url')).toString();
}
