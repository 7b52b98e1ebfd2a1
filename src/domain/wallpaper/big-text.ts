import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fitText } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';

import { CAP_HEIGHT, type Rect, sumValues, type TextLine } from './geometry';

/** The first line is the headline above the card, and the others are behind the card. */
type BigText = { lines: TextLine[]; headlineBottom: number; bottom: number };

/** A wider word is split, because on one line it would no longer be large. */
const MAX_WORD_WIDTH_EM = 10;
/** A short line grows towards the full width, up to this multiple of the longest line's font size. */
const MAX_LINE_GROWTH = 1.8;
const LINE_GAP_EM = 0.09;

function splitLongWord(word: string): string {
  const graphemes = [...splitGraphemes(word)];
  const partCount = Math.ceil(measureText(word, 'black') / MAX_WORD_WIDTH_EM);
  const partLength = Math.ceil(graphemes.length / partCount);
  return graphemes.map((grapheme, index) => (index % partLength === 0 ? ` ${grapheme}` : grapheme)).join('');
}

/** Returns how far the glyphs of `text` reach above and below the baseline, in ems. */
function getVerticalExtent(text: string): { ascent: number; descent: number } {
  if (/^[A-PR-Z\d .&'-]*$/.test(text)) return { ascent: CAP_HEIGHT + 0.02, descent: 0.02 };
  if (/^[ -~\uac00-\ud7a3]*$/.test(text)) return { ascent: 0.84, descent: 0.14 };
  return { ascent: 1, descent: 0.25 };
}

/**
 * Sets `name` in capitals like a poster, from the top of `frame`: each line is as wide as the frame allows, and the first
 * is at most `maxHeadlineHeight` high. A name of one line is set twice, so that it also shows behind the timetable.
 */
export function layOutBigText(name: string, frame: Rect, maxHeadlineHeight: number): BigText {
  const fittedText = fitText(name.toUpperCase().replace(/\S+/g, splitLongWord), {
    ...frame,
    weight: 'black',
    maxFontSize: Math.floor(maxHeadlineHeight / CAP_HEIGHT),
    minFontSize: 1,
    lineHeightRatio: 1,
  });
  const texts = fittedText.lines.length === 1 ? [...fittedText.lines, ...fittedText.lines] : fittedText.lines;
  const lines = texts.map((text, index) => {
    const { ascent, descent } = getVerticalExtent(text);
    const maxFontSize = index === 0 ? maxHeadlineHeight / (ascent + descent) : fittedText.fontSize * MAX_LINE_GROWTH;
    return { text, ascent, descent, fontSize: Math.min(frame.width / measureText(text, 'black'), maxFontSize) };
  });
  const gap = fittedText.fontSize * LINE_GAP_EM;
  const heights = lines.map(({ ascent, descent, fontSize }) => (ascent + descent) * fontSize);
  const totalHeight = sumValues(heights) + (lines.length - 1) * gap;
  const scale = Math.min(1, frame.height / totalHeight);

  const textLines = lines.map(({ text, ascent, fontSize }, index): TextLine => {
    const y = frame.y + (sumValues(heights.slice(0, index)) + index * gap + ascent * fontSize) * scale;
    return { text, fontSize: fontSize * scale, weight: 'black', anchor: 'middle', x: frame.x + frame.width / 2, y };
  });
  return {
    lines: textLines,
    headlineBottom: frame.y + (heights[0] ?? 0) * scale,
    bottom: frame.y + totalHeight * scale,
  };
}
