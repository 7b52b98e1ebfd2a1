import type { TableRow } from '@/domain/import/spreadsheet/table/table';
import { countDays, parseDayHeadings } from '@/domain/import/spreadsheet/values/day-heading';
import { isPeriodOrTime } from '@/domain/import/spreadsheet/values/time-label';

/** One grid of a table. `header` names its days. */
export type GridBlock = { titleRows: TableRow[]; header: TableRow; body: TableRow[] };

/** A title can name two weekdays, and so can a row of one-letter Korean subjects. */
export const MIN_HEADER_DAY_COUNT = 3;
const MAX_TITLE_ROW_COUNT = 30;

/** The header is the first row with enough days, or else with the most. `dayCount` is 0 when there is none. */
export function findHeader(rows: readonly TableRow[]): { index: number; dayCount: number } {
  let header = { index: 0, dayCount: 0 };
  for (const [index, { cells }] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const dayCount = countDays(cells);
    if (dayCount > header.dayCount) header = { index, dayCount };
    if (dayCount >= MIN_HEADER_DAY_COUNT) break;
  }
  return header;
}

/** Restores the empty cells above the row labels, which are lost when pasted text is trimmed. */
export function padHeader(block: GridBlock): GridBlock {
  const { header, body } = block;
  if (!body[0] || !parseDayHeadings(header.cells)[0]) return block;
  const labelCount = [...body[0].cells, ''].findIndex((cell) => !isPeriodOrTime(cell));
  return { ...block, header: { ...header, cells: [...Array<string>(labelCount).fill(''), ...header.cells] } };
}

function isTitleRow({ cells }: TableRow): boolean {
  const texts = cells.filter(Boolean);
  return texts.length === 1 && !texts.some(isPeriodOrTime);
}

/** Starts a block at the header, and at each later row that names about as many days. */
export function splitBlocks(rows: readonly TableRow[]): GridBlock[] {
  const { index, dayCount } = findHeader(rows);
  const minDayCount = Math.max(2, Math.min(dayCount, MIN_HEADER_DAY_COUNT), dayCount - 1);
  const blocks: GridBlock[] = [{ titleRows: rows.slice(0, index), header: rows[index]!, body: [] }];
  for (const row of rows.slice(index + 1)) {
    const { body } = blocks.at(-1)!;
    const previousRow = body.at(-1);
    // A row of dates directly below the weekdays belongs to their header.
    if (previousRow && countDays(row.cells) >= minDayCount) {
      blocks.push({ titleRows: isTitleRow(previousRow) ? body.splice(-1) : [], header: row, body: [] });
    } else {
      body.push(row);
    }
  }
  return blocks;
}
