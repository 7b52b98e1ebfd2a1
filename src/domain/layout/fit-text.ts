import { memoizeByIdentity, memoizeByKey } from '@/domain/common/memoize';

import { type FontWeight, measureText } from './measure-text';
import { shortenText } from './shorten-text';
import { splitWords, wrapText } from './wrap-text';

export type Size = { width: number; height: number };

type FitOptions = Size & {
  weight: FontWeight;
  maxFontSize: number;
  minFontSize: number;
  lineHeightRatio?: number;
  /** The texts that are shown together, including this one. No two of them are shortened to the same form. */
  peerTexts?: readonly string[];
};

export type FittedText = { lines: string[]; fontSize: number; lineHeight: number; isTruncated: boolean };

export const LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZE_STEP = 0.5;
/** Absorbs floating-point error when `height` is an exact multiple of the line height. */
const EPSILON = 1e-6;

export function countLines(height: number, lineHeight: number): number {
  return Math.floor(Math.max(0, height) / lineHeight + EPSILON);
}

function computeFittedText(text: string, options: FitOptions): FittedText {
  const { width, height, weight, maxFontSize, minFontSize, lineHeightRatio = LINE_HEIGHT_RATIO } = options;
  const minMetrics = { fontSize: minFontSize, lineHeight: minFontSize * lineHeightRatio };
  const maxLineCount = countLines(height, minMetrics.lineHeight);
  if (maxLineCount === 0) return { lines: [], ...minMetrics, isTruncated: text.trim() !== '' };

  const maxWordWidth = Math.max(...splitWords(text).map((word) => measureText(word, weight)));

  for (let fontSize = maxFontSize; fontSize > minFontSize; fontSize -= FONT_SIZE_STEP) {
    const lineHeight = fontSize * lineHeightRatio;
    if (maxWordWidth > width / fontSize) continue;
    const lines = wrapText(text, width / fontSize, weight);
    if (lines.length <= countLines(height, lineHeight)) return { lines, fontSize, lineHeight, isTruncated: false };
  }

  const maxWidth = width / minFontSize;
  function canFit(form: string): boolean {
    const lines = wrapText(form, maxWidth, weight);
    return lines.length <= maxLineCount && lines.every((line) => measureText(line, weight) <= maxWidth);
  }
  const isTruncated = !canFit(text);
  const shownText = isTruncated ? shortenText(text, options.peerTexts ?? [], canFit) : text;
  return { lines: wrapText(shownText, maxWidth, weight), ...minMetrics, isTruncated };
}

function getFitKey([text, options]: [string, FitOptions]): string {
  const { width, height, weight, maxFontSize, minFontSize, lineHeightRatio } = options;
  // Equal rows differ in height by floating-point error.
  return [width, Math.round(height / EPSILON), weight, maxFontSize, minFontSize, lineHeightRatio, text].join();
}

/** A grid shows each subject several times in boxes of one size. The cache is released with the grid's `peerTexts`. */
const getCachedFitter = memoizeByIdentity(() =>
  memoizeByKey(([text, options]: [string, FitOptions]) => computeFittedText(text, options), getFitKey),
);

/**
 * Wraps `text` between words, shrinks it to `minFontSize`, breaks a word that is still too wide, and only then shortens
 * it. The result never exceeds the box.
 */
export function fitText(text: string, options: FitOptions): FittedText {
  return options.peerTexts ? getCachedFitter(options.peerTexts)([text, options]) : computeFittedText(text, options);
}
