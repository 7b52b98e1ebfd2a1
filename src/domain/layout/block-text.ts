import { memoizeByIdentity } from '@/domain/common/memoize';
import type { ClassDetails } from '@/domain/schedule/types';

import { countLines, type FittedText, fitText, LINE_HEIGHT_RATIO, type Size } from './fit-text';
import { measureText } from './measure-text';
import { truncateText } from './wrap-text';

/** From top to bottom. The subject is bold and the others are medium. Text that has no space has no lines. */
export type BlockText = { caption: FittedText; subject: FittedText; location: FittedText };

type BlockTextOptions = {
  /** The result of `getBlockCaption`. */
  caption?: string;
  /** The result of `listSubjects`. */
  subjects?: readonly string[];
};

export const MIN_FONT_SIZE = 10;
export const MIN_LINE_HEIGHT = MIN_FONT_SIZE * LINE_HEIGHT_RATIO;
const SUBJECT_FONT_SIZE = 12;
const LOCATION_FONT_SIZE = 11;
const MIN_PREFIX_WIDTH_EM = 2;

/** Returns the distinct subjects of `blocks` in a stable order. */
export const listSubjects = memoizeByIdentity((blocks: readonly { occurrence: { subject: string } }[]): string[] =>
  [...new Set(blocks.map(({ occurrence }) => occurrence.subject))].sort(),
);

/** Fits a location or caption. When it is shortened, its trailing number stays visible: `Engin… 1002`. */
export function fitDetailText(text: string, box: Size, maxFontSize: number): FittedText {
  const fitted = fitText(text, { ...box, weight: 'medium', maxFontSize, minFontSize: MIN_FONT_SIZE });
  const [, prefix, number] = (fitted.isTruncated && /^(.+)\s+(\S*\d\S*)$/.exec(text)) || [];
  if (fitted.lines.length === 0 || !prefix || !number) return fitted;

  const maxWidth = box.width / fitted.fontSize;
  const numberLine = truncateText(number, maxWidth, 'medium');
  if (fitted.lines.length > 1) return { ...fitted, lines: [truncateText(prefix, maxWidth, 'medium'), numberLine] };
  const prefixWidth = maxWidth - measureText(` ${number}`, 'medium');
  if (prefixWidth < MIN_PREFIX_WIDTH_EM) return { ...fitted, lines: [numberLine] };
  return { ...fitted, lines: [`${truncateText(prefix, prefixWidth, 'medium')} ${number}`] };
}

/**
 * Fits a class's text to the content box of its block. The first line goes to the subject, the next ones to the caption
 * and the location, and the rest to the subject.
 */
export function fitBlockText(
  details: Pick<ClassDetails, 'subject' | 'location'>,
  { width, height }: Size,
  fontScale = 1,
  { caption: captionText = '', subjects }: BlockTextOptions = {},
): BlockText {
  const spareLineCount = countLines(height, MIN_LINE_HEIGHT) - 1;
  const hasCaption = captionText !== '' && spareLineCount > 0;
  const hasLocation = details.location !== '' && spareLineCount > Number(hasCaption);
  const captionHeight = hasCaption ? MIN_LINE_HEIGHT : 0;
  const locationHeight = hasLocation ? MIN_LINE_HEIGHT : 0;

  const subject = fitText(details.subject, {
    width,
    height: height - captionHeight - locationHeight,
    weight: 'bold',
    maxFontSize: Math.round(SUBJECT_FONT_SIZE * fontScale),
    minFontSize: MIN_FONT_SIZE,
    peerTexts: subjects,
  });
  const getDetailFontSize = (fontSize: number): number => Math.min(Math.round(fontSize * fontScale), subject.fontSize);
  const freeHeight = height - getTextHeight(subject);
  const location = fitDetailText(
    hasLocation ? details.location : '',
    { width, height: freeHeight - captionHeight },
    getDetailFontSize(LOCATION_FONT_SIZE),
  );
  const captionFontSize = getDetailFontSize(MIN_FONT_SIZE);
  const caption = fitDetailText(
    hasCaption ? captionText : '',
    {
      width,
      height: Math.min(
        freeHeight - getTextHeight(location),
        Math.max(MIN_LINE_HEIGHT, captionFontSize * LINE_HEIGHT_RATIO),
      ),
    },
    captionFontSize,
  );
  return { caption, subject, location };
}

export function getTextHeight({ lines, lineHeight }: FittedText): number {
  return lines.length * lineHeight;
}
