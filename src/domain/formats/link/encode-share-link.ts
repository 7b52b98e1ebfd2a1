import { deflate } from 'pako';

import type { Result } from '@/domain/common/result';
import { MAX_LINK_FRAGMENT_LENGTH } from '@/domain/timetable/limits';
import type { TimetableDraft } from '@/domain/timetable/timetable-draft';

import { encodeBase64Url } from './base64url';
import { buildPayload, MAX_LINK_DATE_RANGE_COUNT } from './payload';

// Hermes has TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

/** Returns `shareBaseUrl` with `draft` in its fragment. Refuses a link that `decodeShareLink` would find too large. */
export function encodeShareLink(draft: TimetableDraft, shareBaseUrl: string): Result<string, 'tooLarge'> {
  if (draft.excludedDateRanges.length > MAX_LINK_DATE_RANGE_COUNT) return { ok: false, error: 'tooLarge' };
  // The row and text limits keep every payload below MAX_LINK_PAYLOAD_BYTES.
  const bytes = new TextEncoder().encode(JSON.stringify(buildPayload(draft)));
  const fragment = encodeBase64Url(deflate(bytes));
  if (fragment.length > MAX_LINK_FRAGMENT_LENGTH) return { ok: false, error: 'tooLarge' };
  return { ok: true, value: `${shareBaseUrl}#${fragment}` };
}

/** Returns true when a browser can open `link`, and false when only the app can. */
export function isWebLink(link: string): boolean {
  return /^https?:\/\//i.test(link);
}
