import { Inflate } from 'pako';
import * as z from 'zod';

import type { Result } from '@/domain/common/result';
import { parsePayloadV1 } from '@/domain/formats/v1/link-payload';
import { parsePayloadV2 } from '@/domain/formats/v2/link-payload';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { findExceededLimit, MAX_LINK_FRAGMENT_LENGTH, MAX_LINK_PAYLOAD_BYTES } from '@/domain/timetable/limits';

import { decodeBase64Url } from './base64url';
import { listLinkFragments } from './fragments';

// The phone's entry point installs TextDecoder, which React Native's types do not declare.
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string };

export type LinkError = 'noFragment' | 'corrupt' | 'newerVersion' | 'tooLarge';

/** Bounds the work for a text with many fragments. */
const MAX_CANDIDATE_COUNT = 4;

const headerSchema = z.object({ v: z.int() });

class PayloadSizeError extends Error {}

/** Decodes the first valid link in `text`, which is a URL, a fragment with its `#`, or a message that contains one. */
export function decodeShareLink(text: string): Result<TimetableDraft, LinkError> {
  const results = listLinkFragments(text).slice(0, MAX_CANDIDATE_COUNT).map(decodeFragment);
  return results.find((result) => result.ok) ?? results[0] ?? { ok: false, error: 'noFragment' };
}

function decodeFragment(fragment: string): Result<TimetableDraft, LinkError> {
  if (fragment.length > MAX_LINK_FRAGMENT_LENGTH) return { ok: false, error: 'tooLarge' };
  try {
    const json: unknown = JSON.parse(inflatePayload(decodeBase64Url(fragment)));
    const { v: version } = headerSchema.parse(json);
    if (version > 2) return { ok: false, error: 'newerVersion' };
    const draft = version === 2 ? parsePayloadV2(json) : parsePayloadV1(json);
    return findExceededLimit(draft.schedule) ? { ok: false, error: 'tooLarge' } : { ok: true, value: draft };
  } catch (error) {
    return { ok: false, error: error instanceof PayloadSizeError ? 'tooLarge' : 'corrupt' };
  }
}

/** pako has no output limit, so this throws from the chunk callback, which stops a decompression bomb early. */
function inflatePayload(bytes: Uint8Array): string {
  // An explicit `windowBits` turns off pako's detection of gzip.
  const inflater = new Inflate({ windowBits: 15 });
  const appendChunk = inflater.onData.bind(inflater);
  let byteCount = 0;
  inflater.onData = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_LINK_PAYLOAD_BYTES) {
      throw new PayloadSizeError(`payload must not exceed ${MAX_LINK_PAYLOAD_BYTES} bytes`);
    }
    appendChunk(chunk);
  };
  if (!inflater.push(bytes, true)) throw new Error(`bytes must be a complete zlib stream: ${inflater.msg}`);
  return new TextDecoder().decode(inflater.result);
}
