import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';
/** A label such as "Building:" in a location that lists several fields. */
const FIELD_LABEL_PATTERN = /(?:^|[,;]? )[^\s\d:,;]+: /g;
const ROOM_PATTERN = /\b(?:room|rm|raum|salle|sala|aula)\b[.:]? ?\S*\d[^\s,;]*|\d+호/i;
/** A word with a digit that ends the first part of a location, as in "Hall B204, 12 High Street, 60637". */
const LEADING_ROOM_PATTERN = /^[^,;]*\d[^\s,;]*(?=[,;])/;

/** Composes decomposed Hangul and accents, and collapses whitespace and control characters to single spaces. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

function takeGraphemes(graphemes: Iterable<string>, maxLength: number): string[] {
  const takenGraphemes: string[] = [];
  let length = 0;
  for (const grapheme of graphemes) {
    length += [...grapheme].length;
    if (length > maxLength) break;
    takenGraphemes.push(grapheme);
  }
  return takenGraphemes;
}

/** The schemas count code points, and a code point has at most two UTF-16 units. */
function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
}

/** Returns `text`, or its leading graphemes and an ellipsis, in at most `maxLength` code points. */
export function shortenText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const prefix = takeGraphemes(splitGraphemes(text), maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}

function removeLeadingText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const graphemes = [...splitGraphemes(text.slice(-4 * maxLength))].reverse();
  const suffix = takeGraphemes(graphemes, maxLength - ELLIPSIS.length)
    .reverse()
    .join('');
  return ELLIPSIS + (text.endsWith(` ${suffix}`) ? suffix : suffix.replace(/^\S* /, ''));
}

/** Shortens `location` to `maxLength` code points that include the room, which is usually the last number. */
export function shortenLocation(location: string, maxLength: number): string {
  if (isWithinLength(location, maxLength)) return location;
  const room = ROOM_PATTERN.exec(location) ?? LEADING_ROOM_PATTERN.exec(location) ?? /^.*\d[^\s,;]*/.exec(location);
  if (!room || room[0].includes('://')) return shortenText(location, maxLength);
  const fields = location.slice(0, room.index + room[0].length).split(FIELD_LABEL_PATTERN);
  return removeLeadingText(fields.filter(Boolean).join(', '), maxLength);
}
