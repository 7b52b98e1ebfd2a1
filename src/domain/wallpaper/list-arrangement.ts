import { MIN_FONT_SIZE } from '@/domain/layout/block-text';
import { type FontWeight, measureText } from '@/domain/layout/measure-text';

import { type Rect, sumValues } from './geometry';
import { countGroupLines, limitGroup, type ListGroup, removePeriodNumbers } from './list-groups';

/** Where the parts of a row are, in ems from the left edge of its column. The number and the time end there. */
export type ListTabs = {
  periodNumber: number;
  time: number;
  marker: number;
  subject: number;
  inlineEnd: number;
  stackedEnd: number;
};

type ListArrangement = {
  columns: ListGroup[][];
  columnWidth: number;
  tabs: ListTabs;
  /** True when each location is below its subject instead of beside it. */
  isStacked: boolean;
  /** The largest font size at which the highest column fits. */
  maxFontSizeByHeight: number;
  /** The largest font size at which, in addition, no text is shortened. It may be below the minimum. */
  fontSize: number;
};

/** In ems, at the closest spacing. */
export const LIST_SPACING = { row: 1.22, stackedRow: 2.5, groupGap: 0.6, weekHeading: 2, locationGap: 0.7 };
export const DETAIL_FONT_RATIO = 0.92;
export const COLUMN_GAP_FRACTION = 0.04;
const TAB_GAPS = { text: 0.55, marker: 0.5, subject: 1.25 };
const MAX_FONT_SIZE = 14;
const COLUMN_WIDTH_RANGE = { min: 150, max: 520 };

function measureWidest(texts: string[], weight: FontWeight): number {
  return Math.max(0, ...[...new Set(texts)].map((text) => measureText(text, weight)));
}

function measureTabs(groups: ListGroup[]): ListTabs {
  const rows = groups.flatMap((group) => group.rows);
  const addGap = (width: number): number => (width > 0 ? width + TAB_GAPS.text : 0);
  const dayNameWidth = measureWidest(
    groups.map(({ dayName }) => dayName),
    'bold',
  );
  const periodNumber =
    dayNameWidth +
    addGap(
      measureWidest(
        rows.map((row) => row.periodNumber),
        'bold',
      ),
    );
  const time =
    periodNumber +
    addGap(
      measureWidest(
        rows.map((row) => row.time),
        'medium',
      ),
    );
  const subject = time + TAB_GAPS.subject;
  const widths = rows.map((row) => [measureText(row.subject, 'bold'), measureText(row.location, 'medium')]);
  return {
    periodNumber,
    time,
    marker: time + TAB_GAPS.marker,
    subject,
    inlineEnd: subject + Math.max(0, ...widths.map(sumValues)) + LIST_SPACING.locationGap,
    stackedEnd: subject + Math.max(0, ...widths.flat()),
  };
}

export function getGroupHeightEm(group: ListGroup, isStacked: boolean): number {
  const { row, stackedRow, groupGap, weekHeading } = LIST_SPACING;
  return countGroupLines(group) * (isStacked ? stackedRow : row) + groupGap + (group.weekName ? weekHeading : 0);
}

/** Gives each week a column when their numbers match. Otherwise a group goes to the column that its middle falls in. */
function distributeGroups(groups: ListGroup[], columnCount: number): ListGroup[][] {
  const columns = Array.from({ length: columnCount }, (): ListGroup[] => []);
  const hasColumnPerWeek = groups.filter(({ weekName }) => weekName).length === columnCount;
  const linesPerColumn = sumValues(groups.map(countGroupLines)) / columnCount;
  let weekIndex = -1;
  let lineCount = 0;
  for (const group of groups) {
    if (group.weekName) weekIndex++;
    columns[hasColumnPerWeek ? weekIndex : Math.floor((lineCount + countGroupLines(group) / 2) / linesPerColumn)]!.push(
      group,
    );
    lineCount += countGroupLines(group);
  }
  return columns.filter((column) => column.length > 0);
}

function listArrangements(groups: ListGroup[], tabs: ListTabs, frame: Rect): ListArrangement[] {
  const minColumnCount = Math.ceil(frame.width / COLUMN_WIDTH_RANGE.max);
  const maxColumnCount = Math.max(minColumnCount, Math.floor(frame.width / COLUMN_WIDTH_RANGE.min));

  return Array.from({ length: maxColumnCount - minColumnCount + 1 }, (_, index) =>
    distributeGroups(groups, minColumnCount + index),
  ).flatMap((columns) =>
    [false, true].map((isStacked) => {
      const columnWidth = frame.width * ((1 + COLUMN_GAP_FRACTION) / columns.length - COLUMN_GAP_FRACTION);
      const heights = columns.map((column) => sumValues(column.map((group) => getGroupHeightEm(group, isStacked))));
      const maxFontSizeByHeight = frame.height / Math.max(0, ...heights);
      const fontSize = Math.min(
        MAX_FONT_SIZE,
        maxFontSizeByHeight,
        columnWidth / (isStacked ? tabs.stackedEnd : tabs.inlineEnd),
      );
      return { columns, columnWidth, tabs, isStacked, maxFontSizeByHeight, fontSize: Math.floor(fontSize * 2) / 2 };
    }),
  );
}

/** Returns the arrangement with the largest text. When none holds every class, the longest days are cut short. */
function findArrangement(groups: ListGroup[], frame: Rect): ListArrangement {
  const tabs = measureTabs(groups);
  const maxLineCount = Math.min(Math.max(...groups.map(countGroupLines)), Math.floor(frame.height / MIN_FONT_SIZE));
  for (let lineCount = maxLineCount; lineCount > 0; lineCount--) {
    const [arrangement] = listArrangements(
      groups.map((group) => limitGroup(group, lineCount)),
      tabs,
      frame,
    )
      .filter(({ maxFontSizeByHeight }) => maxFontSizeByHeight >= MIN_FONT_SIZE)
      .sort((first, second) => second.fontSize - first.fontSize);
    if (arrangement) return arrangement;
  }
  return {
    columns: [],
    tabs,
    columnWidth: frame.width,
    isStacked: false,
    maxFontSizeByHeight: MIN_FONT_SIZE,
    fontSize: MIN_FONT_SIZE,
  };
}

/** Period numbers give way to start times, subjects and locations. */
export function arrangeList(groups: ListGroup[], frame: Rect): ListArrangement {
  const arrangement = findArrangement(groups, frame);
  return arrangement.fontSize >= MIN_FONT_SIZE ? arrangement : findArrangement(groups.map(removePeriodNumbers), frame);
}
