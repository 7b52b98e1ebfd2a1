import { deflate } from 'pako';

import type { Result } from '@/domain/common/result';
import { encodeUtf8 } from '@/domain/formats/utf8';
import { buildPayloadV1 } from '@/domain/formats/v1/link-payload';
import { buildPayloadV2 } from '@/domain/formats/v2/link-payload';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { findExceededLimit, MAX_LINK_FRAGMENT_LENGTH, MAX_LINK_PAYLOAD_BYTES } from '@/domain/timetable/limits';

import { encodeBase64Url } from './base64url';
import { getSharedSchedule } from './shared-schedule';

const TOO_LARGE = { ok: false, error: 'tooLarge' } as const;

/** Returns `shareBaseUrl` with `draft` in its fragment. Refuses a link that `decodeShareLink` would find too large. */
export function encodeShareLink({ name, schedule }: TimetableDraft, shareBaseUrl: string): Result<string, 'tooLarge'> {
  const draft = { name, schedule: getSharedSchedule(schedule) };
  if (findExceededLimit(draft.schedule)) return TOO_LARGE;
  // A version 1 reader ignores unknown keys, so anything more needs version 2, which it refuses.
  const bytes = encodeUtf8(JSON.stringify(buildPayloadV1(draft) ?? buildPayloadV2(draft)));
  if (bytes.length > MAX_LINK_PAYLOAD_BYTES) return TOO_LARGE;
  const fragment = encodeBase64Url(deflate(bytes));
  return fragment.length > MAX_LINK_FRAGMENT_LENGTH ? TOO_LARGE : { ok: true, value: `${shareBaseUrl}#${fragment}` };
}

/** Returns true when a browser can open `link`, and false when only the app can. */
export function isWebLink(link: string): boolean {
  return /^https?:\/\//i.test(link);
}
