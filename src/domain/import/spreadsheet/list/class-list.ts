import { getShownText, listColumnIndexes, type TableRow } from '@/domain/import/spreadsheet/table/table';
import { parseDayHeadings } from '@/domain/import/spreadsheet/values/day-heading';
import { mentionsTerm } from '@/domain/import/spreadsheet/values/headings';
import { parseTimeRange } from '@/domain/import/spreadsheet/values/time-label';
import { joinText } from '@/domain/text/join-text';
import { WEEKDAY_CODES } from '@/domain/time/date';

import { parseMeetings } from './meeting';

/** `day`, `time`, `period` and `end` all accept days and times. They differ in what a bare number means. */
export const COLUMN_ROLES = [
  'subject',
  'day',
  'time',
  'end',
  'period',
  'duration',
  'weeks',
  'location',
  'teacher',
  'note',
  'group',
  'unused',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** `cells` has one text for each row of the list. `isWeekdayColumn` marks a column headed by a weekday. */
export type ListColumn = { heading: string; cells: string[]; isWeekdayColumn: boolean };

/** A table with one class per row. */
export type ClassList = { columns: ListColumn[]; header: TableRow | null; rows: TableRow[]; titles: string[] };

const MAX_TITLE_ROW_COUNT = 30;
const MIN_HEADING_COUNT = 2;
const HEADING_TERMS = ['subject', 'name', 'activity', 'day', 'time', 'end', 'period', 'location', 'teacher'] as const;
const CHECK_MARK_PATTERN = /^(?:[xyo1✓✔●○mtwrfs]|yes|true)$/i;
const UNCHECKED_PATTERN = /^(?:[n0-]|no|false)$/i;

function hasDayOrTime({ cells }: TableRow): boolean {
  return cells.some((cell) => /\d/.test(cell) && parseMeetings(cell, 'period').length > 0);
}

function countHeadings({ cells }: TableRow): number {
  return cells.filter(
    (cell) => cell !== '' && !/\d/.test(cell) && HEADING_TERMS.some((term) => mentionsTerm(cell, term)),
  ).length;
}

/** Returns the row with the most known headings or, without one, the first row that is about as wide as the widest. */
function findFirstRowIndex(rows: readonly TableRow[]): number {
  const dataFlags = rows.map(hasDayOrTime);
  const lastDataIndex = dataFlags.includes(true) ? dataFlags.lastIndexOf(true) : rows.length;
  const headingCounts = rows.map((row, index) => (dataFlags[index] || index > lastDataIndex ? 0 : countHeadings(row)));
  const maxHeadingCount = Math.max(...headingCounts);
  if (maxHeadingCount >= MIN_HEADING_COUNT) return headingCounts.indexOf(maxHeadingCount);
  const cellCounts = rows.map(({ cells }) => cells.filter(Boolean).length);
  return cellCounts.findIndex((count) => count > Math.max(...cellCounts) / 2);
}

/** Rewrites a column that has ticks or times below a weekday, so that each cell names that weekday. */
function expandWeekdayColumn(weekdayCode: string, cells: readonly string[]): string[] | null {
  const texts = cells.map((cell) => {
    if (cell === '' || UNCHECKED_PATTERN.test(cell)) return '';
    if (CHECK_MARK_PATTERN.test(cell)) return weekdayCode;
    return parseTimeRange(cell).length > 0 ? `${weekdayCode} ${cell.replaceAll('\n', ' ')}` : null;
  });
  return texts.every((text) => text !== null) ? texts : null;
}

/** `tableRows` must not be empty. */
export function createClassList(tableRows: readonly TableRow[]): ClassList {
  const firstIndex = findFirstRowIndex(tableRows.slice(0, MAX_TITLE_ROW_COUNT));
  const header = hasDayOrTime(tableRows[firstIndex]!) ? null : tableRows[firstIndex]!;
  const headerText = header?.cells.join();
  // A printed list repeats its header on each page.
  const rows = tableRows.slice(firstIndex).filter(({ cells }) => cells.join() !== headerText);
  const dayHeadings = parseDayHeadings(header?.cells ?? []);
  const columns = listColumnIndexes(rows).map((index) => {
    const cells = rows.map((row) => getShownText(row, index));
    const weekday = dayHeadings[index]?.weekday;
    const weekdayCells = weekday ? expandWeekdayColumn(WEEKDAY_CODES[weekday - 1]!, cells) : null;
    return {
      heading: header?.cells[index] ?? '',
      cells: weekdayCells ?? cells,
      isWeekdayColumn: weekdayCells !== null,
    };
  });
  return { columns, header, rows, titles: tableRows.slice(0, firstIndex).map(({ cells }) => joinText(cells)) };
}
