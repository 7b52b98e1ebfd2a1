import {
  type BlockText,
  fitBlockText,
  getTextHeight,
  MIN_FONT_SIZE,
  MIN_LINE_HEIGHT,
} from '@/domain/layout/block-text';
import type { FittedText } from '@/domain/layout/fit-text';
import { type FontWeight, measureText } from '@/domain/layout/measure-text';
import { enlargeShortBlocks } from '@/domain/layout/short-blocks';
import { getBlockCaption, type GridBlock, type WeekLayout } from '@/domain/layout/week-layout';

import { insetRect, positionText, type Rect, type TextLine } from './geometry';
import { getCoverage, type SceneClass, type SceneOptions } from './scene-timetable';

/** `labelledMinutes` are the start times that the axis prints. */
type BlockOptions = SceneOptions & { body: Rect; subjects: string[]; labelledMinutes: number[] };

const BLOCK_MARGIN = 1.25;
const TEXT_PADDING = { width: 2.5, height: 0.75 };
/** The narrow columns of a seven-day week need their width for text. */
const MAX_PADDING_FRACTION = 0.04;
/** The size of a cell per unit of font scale: a width per em of the subject, and a height. */
const LARGE_TEXT = { maxFontScale: 1.35, widthPerEm: 15, height: 44 };
const MARKER = { width: 18, height: 2.5, inset: 3 };
/** A position between hour lines gives a start time only roughly. */
const APPROXIMATE_TIME_COVERAGE = 0.5;

/** Returns the height of a cell for `lineCount` lines at the minimum font size. */
export function getCellHeight(lineCount: number): number {
  return lineCount * MIN_LINE_HEIGHT + 2 * (BLOCK_MARGIN + TEXT_PADDING.height);
}

function getBlockRect({ left, top, width, height }: GridBlock, { body }: BlockOptions): Rect {
  const cell = {
    x: body.x + left * body.width,
    y: body.y + top * body.height,
    width: width * body.width,
    height: height * body.height,
  };
  // A very small block gives up its margin before its colour.
  return insetRect(cell, Math.min(BLOCK_MARGIN, cell.width / 8, cell.height / 8));
}

function getTextBox(rect: Rect): Rect {
  return insetRect(rect, Math.min(TEXT_PADDING.width, rect.width * MAX_PADDING_FRACTION), TEXT_PADDING.height);
}

function getRequiredCaption(block: GridBlock, { showsTimes, localizer }: BlockOptions): string {
  return getBlockCaption({ ...block, showsTime: showsTimes && block.showsTime }, localizer);
}

function countPreferredLines(block: GridBlock, options: BlockOptions): number {
  const { subject, location } = block.occurrence;
  const { width } = getTextBox(getBlockRect(block, options));
  const subjectLineCount = measureText(subject, 'bold') * MIN_FONT_SIZE > width ? 2 : 1;
  return (
    subjectLineCount + [options.showsLocations && location, getRequiredCaption(block, options)].filter(Boolean).length
  );
}

/** The marker moves up to the block's edge, and then gets thinner, when the text needs the space. */
function layOutMarker(rect: Rect, freeHeight: number): Rect {
  const width = Math.min(MARKER.width, rect.width / 2);
  const height = Math.min(MARKER.height, freeHeight + TEXT_PADDING.height);
  const y = rect.y + Math.max(0, Math.min(MARKER.inset, freeHeight - height));
  return { x: rect.x + (rect.width - width) / 2, y, width, height };
}

function layOutBlock(block: GridBlock, fontScale: number, options: BlockOptions): SceneClass {
  const { schedule, subjects, showsTimes, showsLocations, labelledMinutes, localizer } = options;
  const { subject, location, color, startMin, periodSpan } = block.occurrence;
  const details = { subject, location: showsLocations ? location : '' };
  const rect = getBlockRect(block, options);
  const fitWithCaption = (caption: string): BlockText =>
    fitBlockText(details, getTextBox(rect), fontScale, { caption, subjects });

  // A start time that the axis lacks is added where it displaces nothing.
  const lacksTime = showsTimes && (block.showsTime || !labelledMinutes.includes(startMin));
  let text = fitWithCaption(getRequiredCaption(block, options));
  const isInPeriodRow = periodSpan !== null && block.periodNumber === null && !schedule.prefersHourRows;
  if (lacksTime && !block.showsTime && !isInPeriodRow && !text.subject.isTruncated) {
    const timedText = fitWithCaption(getBlockCaption({ ...block, showsTime: true }, localizer));
    if (getCoverage(details, timedText, 0) >= getCoverage(details, text, 0)) text = timedText;
  }

  const freeHeight =
    (rect.height - getTextHeight(text.caption) - getTextHeight(text.subject) - getTextHeight(text.location)) / 2;
  const subjectTop = rect.y + freeHeight + getTextHeight(text.caption);
  const stackLines = ({ lines, fontSize, lineHeight }: FittedText, weight: FontWeight, top: number): TextLine[] =>
    lines.map((line, index) =>
      positionText({ text: line, fontSize, weight }, rect.x + rect.width / 2, top + (index + 0.5) * lineHeight),
    );
  return {
    subject,
    color,
    rect,
    marker: layOutMarker(rect, freeHeight),
    subjectLines: stackLines(text.subject, 'bold', subjectTop),
    detailLines: [
      ...stackLines(text.caption, 'medium', rect.y + freeHeight),
      ...stackLines(text.location, 'medium', subjectTop + getTextHeight(text.subject)),
    ],
    lacksLocation: details.location !== '' && text.location.lines.length === 0,
    coverage: getCoverage(details, text, lacksTime && text.caption.lines.length === 0 ? APPROXIMATE_TIME_COVERAGE : 1),
  };
}

/** Positions the classes of `week` inside `options.body`. When every subject is short, all text is set larger. */
export function layOutBlocks(week: WeekLayout, options: BlockOptions): SceneClass[] {
  const { body } = options;
  const getHeight = (lineCount: number): number => getCellHeight(lineCount) / body.height;
  // On period rows, a block that reached into a free period would read as a longer class.
  const hasHourRows = week.rows.some(({ kind }) => kind === 'hour');
  const { blocks } = enlargeShortBlocks(week, getHeight(1), (block) =>
    getHeight(hasHourRows ? countPreferredLines(block, options) : 1),
  );
  const fontScaleLimits = blocks.flatMap(({ occurrence, width, height }) => [
    (height * body.height) / LARGE_TEXT.height,
    (width * body.width) / (measureText(occurrence.subject, 'bold') * LARGE_TEXT.widthPerEm),
  ]);
  const fontScale = Math.max(1, Math.min(LARGE_TEXT.maxFontScale, ...fontScaleLimits));
  return blocks.map((block) => layOutBlock(block, fontScale, options));
}
