import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { type FontWeight, measureText } from './measure-text';

export type Size = { width: number; height: number };

type FitOptions = Size & { weight: FontWeight; maxFontSize: number; minFontSize: number; lineHeightRatio?: number };

export type FittedText = { lines: string[]; fontSize: number; lineHeight: number; isTruncated: boolean };

/** `width` is in ems. */
type TextRun = { text: string; width: number };

export const LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZE_STEP = 0.5;
const ELLIPSIS = '…';
/** Absorbs floating-point error when `height` is an exact multiple of the line height. */
const EPSILON = 1e-6;
/** Hangul, kana and CJK ideographs, which can break between any two characters. */
const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7a3]/;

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

/** A word wider than `maxWidth` ems gets a line of its own, which overflows. */
function wrapWords(words: readonly TextRun[], maxWidth: number, spaceWidth: number): TextRun[] {
  const lines: TextRun[] = [];
  for (const word of words) {
    const line = lines[lines.length - 1];
    if (line && line.width + spaceWidth + word.width <= maxWidth) {
      line.text += ` ${word.text}`;
      line.width += spaceWidth + word.width;
    } else {
      lines.push({ text: word.text, width: word.width });
    }
  }
  return lines;
}

function breakCjkLine(line: string, maxWidth: number, weight: FontWeight): string[] {
  const prefix = CJK_PATTERN.test(line) ? takePrefix(line, maxWidth, weight) : line;
  if (prefix === line || prefix === '') return [line];
  return [prefix, ...breakCjkLine(line.slice(prefix.length), maxWidth, weight)];
}

/** Wraps `text` between words, shrinks it to `minFontSize`, then truncates it. The result never exceeds the box. */
export function fitText(text: string, options: FitOptions): FittedText {
  const { width, height, weight, maxFontSize, minFontSize, lineHeightRatio = LINE_HEIGHT_RATIO } = options;
  const getMaxLineCount = (fontSize: number): number =>
    Math.floor(Math.max(0, height) / (fontSize * lineHeightRatio) + EPSILON);
  const minMetrics = { fontSize: minFontSize, lineHeight: minFontSize * lineHeightRatio };
  if (getMaxLineCount(minFontSize) === 0) return { ...minMetrics, lines: [], isTruncated: text.trim() !== '' };

  const wordTexts = text.split(/\s+/).filter(Boolean);
  const words = wordTexts.map((word) => ({ text: word, width: measureText(word, weight) }));
  const spaceWidth = measureText(' ', weight);
  const maxWordWidth = Math.max(...words.map((word) => word.width));

  for (let fontSize = maxFontSize; fontSize >= minFontSize; fontSize -= FONT_SIZE_STEP) {
    if (maxWordWidth * fontSize > width) continue;
    const lines = wrapWords(words, width / fontSize, spaceWidth).map((line) => line.text);
    if (lines.length <= getMaxLineCount(fontSize)) {
      return { lines, fontSize, lineHeight: fontSize * lineHeightRatio, isTruncated: false };
    }
  }

  const maxWidth = width / minFontSize;
  const allLines = wrapWords(words, maxWidth, spaceWidth).flatMap((line) => breakCjkLine(line.text, maxWidth, weight));
  const visibleLines = allLines.slice(0, getMaxLineCount(minFontSize));
  const lines: string[] = [];
  let remainingText = wordTexts.join(' ');
  for (const [index, line] of visibleLines.entries()) {
    lines.push(truncateText(index === visibleLines.length - 1 ? remainingText : line, maxWidth, weight));
    remainingText = remainingText.slice(line.length).trimStart();
  }
  const isTruncated = allLines.some((line, index) => line !== lines[index]);
  return { ...minMetrics, lines, isTruncated };
}
