import { toBase64 } from '@exodus/bytes/base64.js';
import { getBOMEncoding, isomorphicDecode, isomorphicEncode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import type { Result } from '@/domain/common/result';
import { isCalendarText } from '@/domain/import/calendar/calendar-markers';

import { type BinaryFormat, identifyBinaryFormat } from './binary-format';

/**
 * A route parameter. A workbook is a string, because React Navigation requires serialisable state and traverses it.
 * `fileName` is null for pasted cells.
 */
export type ImportFile = { fileName: string | null; text: string } | { fileName: string; workbookBase64: string };

export type FileRefusal = Exclude<BinaryFormat, 'workbook'> | 'legacyEncoding' | 'unknownFormat';

const HEAD_BYTE_COUNT = 1024;

/** RFC 5545 section 3.1: a line may be folded within a UTF-8 sequence, so it has to be unfolded before decoding. */
function unfoldCharacters(calendarBytes: Uint8Array): Uint8Array {
  return isomorphicEncode(isomorphicDecode(calendarBytes).replace(/\r?\n[ \t](?=[\x80-\xBF])/g, ''));
}

/** Returns null when `bytes` is invalid in the encoding of its byte-order mark or, without one, in UTF-8. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function decodeFile(fileName: string, bytes: Uint8Array): Result<ImportFile, FileRefusal> {
  const format = identifyBinaryFormat(fileName, bytes);
  if (format === 'workbook') return { ok: true, value: { fileName, workbookBase64: toBase64(bytes) } };
  if (format) return { ok: false, error: format };

  const head = isomorphicDecode(bytes.subarray(0, HEAD_BYTE_COUNT));
  const text = decodeText(isCalendarText(head) ? unfoldCharacters(bytes) : bytes);
  if ((text ?? head).includes('\0')) return { ok: false, error: 'unknownFormat' };
  return text === null ? { ok: false, error: 'legacyEncoding' } : { ok: true, value: { fileName, text } };
}
