import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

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
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength);
}

/** Returns `text`, or its leading graphemes and an ellipsis, in at most `maxLength` code points. */
export function shortenText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const prefix = takeGraphemes(splitGraphemes(text), maxLength - ELLIPSIS.length).join('');
  return prefix.trimEnd() + ELLIPSIS;
}
