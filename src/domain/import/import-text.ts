import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

/** Longer than any field, even when it is decomposed. Normalising a run of combining marks takes quadratic time. */
const MAX_NORMALIZED_LENGTH = 2000;
/** The limit of Unicode's Stream-Safe Text Format, which no language exceeds. */
const EXCESS_MARKS_PATTERN = /(\p{M}{30})\p{M}+/gu;

/** Composes decomposed Hangul and accents in the start of `text`, and drops the rest. */
export function normalizeText(text: string): string {
  return text.slice(0, MAX_NORMALIZED_LENGTH).replace(EXCESS_MARKS_PATTERN, '$1').normalize('NFC');
}

/** Like `normalizeText`, and collapses whitespace and control characters to single spaces. */
export function normalizeLine(text: string): string {
  return normalizeText(text)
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
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
}

/** Returns `text`, or its leading graphemes and an ellipsis, in at most `maxLength` code points. */
export function shortenText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const prefix = takeGraphemes(splitGraphemes(text), maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}
