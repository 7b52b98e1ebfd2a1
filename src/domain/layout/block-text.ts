import type { SessionDraft } from '@/domain/schedule/types';

import { type FittedText, fitText, LINE_HEIGHT_RATIO, type Size, truncateText } from './fit-text';
import { measureText } from './measure-text';

/** The subject is bold and the location is medium. Text that has no space has no lines. */
type BlockText = { subject: FittedText; location: FittedText };

const SUBJECT_FONT_SIZE = 12;
const LOCATION_FONT_SIZE = 11;
const MIN_FONT_SIZE = 10;
const MIN_LINE_HEIGHT = MIN_FONT_SIZE * LINE_HEIGHT_RATIO;
const MIN_BUILDING_WIDTH_EM = 2;

/** Rewrites a truncated location so that its trailing room number stays visible: `Engin… 1002`. */
function keepRoomNumber(location: string, fitted: FittedText, width: number): FittedText {
  const [, building, room] = /^(.+)\s+(\S*\d\S*)$/.exec(location) ?? [];
  if (!fitted.isTruncated || fitted.lines.length === 0 || !building || !room) return fitted;

  const maxWidth = width / fitted.fontSize;
  const roomLine = truncateText(room, maxWidth, 'medium');
  if (fitted.lines.length > 1) return { ...fitted, lines: [truncateText(building, maxWidth, 'medium'), roomLine] };
  const buildingWidth = maxWidth - measureText(` ${room}`, 'medium');
  if (buildingWidth < MIN_BUILDING_WIDTH_EM) return { ...fitted, lines: [roomLine] };
  return { ...fitted, lines: [`${truncateText(building, buildingWidth, 'medium')} ${room}`] };
}

/** Fits a class's text to the content box of its block. A box with space for two lines reserves one for the location. */
export function fitBlockText(
  session: Pick<SessionDraft, 'subject' | 'location'>,
  { width, height }: Size,
  fontScale = 1,
): BlockText {
  const reservedHeight = session.location !== '' && height >= 2 * MIN_LINE_HEIGHT ? MIN_LINE_HEIGHT : 0;
  const subject = fitText(session.subject, {
    width,
    height: height - reservedHeight,
    weight: 'bold',
    maxFontSize: Math.round(SUBJECT_FONT_SIZE * fontScale),
    minFontSize: MIN_FONT_SIZE,
  });
  const location = fitText(session.location, {
    width,
    height: height - subject.lines.length * subject.lineHeight,
    weight: 'medium',
    maxFontSize: Math.min(Math.round(LOCATION_FONT_SIZE * fontScale), subject.fontSize),
    minFontSize: MIN_FONT_SIZE,
  });
  return { subject, location: keepRoomNumber(session.location, location, width) };
}
