import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { type FontWeight, measureText } from './measure-text';

export const ELLIPSIS = '…';
const HYPHEN = '-';
/** Hangul, kana and CJK ideographs break between any two characters, without a hyphen. */
const HYPHENATED_SCRIPT_PATTERN = /[a-z\u00c0-\u052f]$/i;
/** A consonant before a vowel, which usually starts a syllable. */
const SYLLABLE_PATTERN = /^[bcdfgj-np-tvwz][aeiouy\u00e0-\u00fc]./i;
const MIN_PART_LENGTH = 3;

/** Returns the longest prefix of whole graphemes that fits `maxWidth` ems. */
function takePrefix(text: string, maxWidth: number, weight: FontWeight): string {
  let prefix = '';
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    width += measureText(grapheme, weight);
    if (width > maxWidth) break;
    prefix += grapheme;
  }
  return prefix;
}

/** Returns `text` if it fits `maxWidth` ems, otherwise a prefix that ends in an ellipsis. */
export function truncateText(text: string, maxWidth: number, weight: FontWeight): string {
  if (measureText(text, weight) <= maxWidth) return text;
  const prefixWidth = maxWidth - measureText(ELLIPSIS, weight);
  return prefixWidth < 0 ? '' : takePrefix(text, prefixWidth, weight).trimEnd() + ELLIPSIS;
}

/** Returns where to break `word` within its first `maxLength` code units: after punctuation, or before a syllable. */
function findBreakIndex(word: string, maxLength: number): number {
  const indexes = Array.from({ length: maxLength - MIN_PART_LENGTH + 1 }, (_, offset) => maxLength - offset);
  return (
    indexes.find((index) => '-/'.includes(word.charAt(index - 1))) ??
    indexes.slice(0, MIN_PART_LENGTH).find((index) => SYLLABLE_PATTERN.test(word.slice(index))) ??
    maxLength
  );
}

/** Returns `word` without the last graphemes, which stay together so that no line has a lone letter. */
function removeEnding(word: string): string {
  const graphemes = [...splitGraphemes(word)];
  return graphemes.slice(0, Math.max(graphemes.length - MIN_PART_LENGTH, Math.ceil(graphemes.length / 2))).join('');
}

/** A part is wider than `maxWidth` only when not even one grapheme fits. */
function breakWord(word: string, maxWidth: number, weight: FontWeight): string[] {
  if (measureText(word, weight) <= maxWidth) return [word];
  const breakIndex = findBreakIndex(
    word,
    takePrefix(removeEnding(word), maxWidth - measureText(HYPHEN, weight), weight).length,
  );
  if (breakIndex === 0) return [word];
  const part = word.slice(0, breakIndex);
  return [
    HYPHENATED_SCRIPT_PATTERN.test(part) ? part + HYPHEN : part,
    ...breakWord(word.slice(breakIndex), maxWidth, weight),
  ];
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** Wraps `text` between words to `maxWidth` ems. A wider word starts a line and is broken. */
export function wrapText(text: string, maxWidth: number, weight: FontWeight): string[] {
  const lines: string[] = [];
  for (const word of splitWords(text)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureText(extendedLine, weight) <= maxWidth) lines[lines.length - 1] = extendedLine;
    else lines.push(...breakWord(word, maxWidth, weight));
  }
  return lines;
}
