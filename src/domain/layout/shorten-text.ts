import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { groupByKey } from '@/domain/common/group-by-key';
import { memoize, memoizeByIdentity } from '@/domain/common/memoize';

import { ELLIPSIS, splitWords } from './wrap-text';

/** Returns a shorter form of `text`, which grows with `length`. */
type Shortener = (text: string, length: number) => string;

/** A word such as `to` or `and` between two others. */
const CONNECTIVE_PATTERN = / (?:[a-z]{2,3}|&)(?= )/g;

/** A bisection splits the same subject, and each of its peers, many times. */
const listGraphemes = memoize((text: string): readonly string[] => Array.from(splitGraphemes(text)));

function takeGraphemes(text: string, count: number): string {
  return listGraphemes(text).slice(0, count).join('').trimEnd();
}

/** `Introduct…` */
function keepStart(text: string, length: number): string {
  return takeGraphemes(text, length) + ELLIPSIS;
}

/** `Intro. Psych.` */
function abbreviateWords(text: string, length: number): string {
  return splitWords(text.replace(CONNECTIVE_PATTERN, ''))
    .map((word) => {
      const graphemes = listGraphemes(word);
      const isKept = graphemes.length <= length + 1 || /\d/.test(word);
      return isKept ? word : `${graphemes.slice(0, length).join('')}.`;
    })
    .join(' ');
}

/** `Microec…ics2` */
function keepEnds(text: string, length: number): string {
  const endLength = Math.ceil(length / 3);
  return keepStart(text, length - endLength) + listGraphemes(text).slice(-endLength).join('');
}

/** Finds the longest form that fits by bisection. Its `length` is 0 when none does. */
function findLongestForm(
  text: string,
  shorten: Shortener,
  canFit: (form: string) => boolean,
): { form: string; length: number } {
  let longest = { form: '', length: 0 };
  let maxLength = text.length;
  while (longest.length < maxLength) {
    const length = Math.ceil((longest.length + maxLength) / 2);
    const form = shorten(text, length);
    if (canFit(form)) longest = { form, length };
    else maxLength = length - 1;
  }
  return longest;
}

/** Cached, so that the cost of a grid is linear in its number of subjects. */
const groupByForm = memoizeByIdentity((texts: readonly string[]) =>
  memoize((shorten: Shortener) => memoize((length: number) => groupByKey(texts, (text) => shorten(text, length)))),
);

/**
 * Returns a form of `text` for which `canFit` is true and that no other of `peerTexts` has. As a last resort it ends in
 * the position of `text` among them. It is empty when nothing fits.
 */
export function shortenText(text: string, peerTexts: readonly string[], canFit: (form: string) => boolean): string {
  for (const shorten of [keepStart, abbreviateWords, keepEnds]) {
    const { form, length } = findLongestForm(text, shorten, canFit);
    if (length === 0) continue;
    const matchingTexts = groupByForm(peerTexts)(shorten)(length).get(form) ?? [];
    if (matchingTexts.every((other) => other === text)) return form;
  }
  const appendNumber: Shortener = (_, length) => `${takeGraphemes(text, length)}#${peerTexts.indexOf(text) + 1}`;
  return peerTexts.includes(text) ? findLongestForm(text, appendNumber, canFit).form : '';
}
