import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fitText } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';

import { CAP_HEIGHT, type Rect, type TextLine } from './geometry';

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

/** Sets `name` in capitals like a poster, from the top of `frame`: each line is as wide as the frame allows. */
export function layOutBigText(name: string, frame: Rect): TextLine[] {
  const fittedText = fitText(name.toUpperCase().replace(/\S+/g, splitLongWord), {
    ...frame,
    weight: 'black',
    maxFontSize: Math.floor(frame.height),
    minFontSize: 1,
    lineHeightRatio: 1,
  });
  const lines = fittedText.lines.map((text) => ({
    text,
    fontSize: Math.min(frame.width / measureText(text, 'black'), fittedText.fontSize * MAX_LINE_GROWTH),
    ...getVerticalExtent(text),
  }));
  const gap = fittedText.fontSize * LINE_GAP_EM;
  const totalHeight = lines.reduce((sum, line) => sum + (line.ascent + line.descent) * line.fontSize + gap, -gap);
  const scale = Math.min(1, frame.height / totalHeight);

  let top = frame.y;
  return lines.map((line) => {
    const fontSize = line.fontSize * scale;
    const y = top + line.ascent * fontSize;
    top = y + line.descent * fontSize + gap * scale;
    return { text: line.text, fontSize, weight: 'black', x: frame.x + frame.width / 2, y };
  });
}
