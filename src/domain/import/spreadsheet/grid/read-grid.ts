import { groupByKey } from '@/domain/common/group-by-key';
import type { Result } from '@/domain/common/result';
import type { Entry, TableContent } from '@/domain/import/spreadsheet/entry';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { getShownText, type TableRow, transposeRows } from '@/domain/import/spreadsheet/table/table';
import { parseNamedWeeks } from '@/domain/import/spreadsheet/values/weeks';
import { joinText } from '@/domain/text/join-text';

import { collectBlockContent } from './block-content';
import { parseBodyRows } from './body-rows';
import { type GridBlock, padHeader, splitBlocks } from './grid-blocks';
import { classifyColumns } from './grid-columns';
import { resolveSlotRows } from './slot-rows';
import { listVariants, mergeVariants } from './variant';

type ContentResult = Result<TableContent, SpreadsheetError>;

/** Holds the grids of all the groups in a school. */
const MAX_GRID_CELL_COUNT = 20_000;

function readBlock(block: GridBlock): ContentResult {
  const columns = classifyColumns(block);
  if (!columns.ok) return columns;
  const rows = resolveSlotRows(parseBodyRows(columns.value));
  if (!rows.ok) return rows;
  const content = collectBlockContent(rows.value, columns.value.dayColumns);
  return { ok: true, value: { ...content, unusedTexts: [...columns.value.unusedTexts, ...content.unusedTexts] } };
}

/** A block is named in its corner cell or in the row above it. */
function getBlockName({ titleRows, header }: GridBlock): string {
  const names = [joinText(titleRows.at(-1)?.cells ?? []), header.cells[0] ?? ''];
  return names.find(parseNamedWeeks) ?? names.find(Boolean) ?? '';
}

/** Blocks for different days, such as Day 1 to 5 and Day 6 to 10, form one timetable. */
function haveCommonDay(contents: readonly TableContent[]): boolean {
  const getKey = ({ weekday, rotationDay, writtenDates }: Entry): string =>
    `${weekday} ${rotationDay} ${writtenDates[0]?.text}`;
  const keys = contents.flatMap(({ entries }) => [...new Set(entries.filter(({ weeks }) => !weeks).map(getKey))]);
  return new Set(keys).size < keys.length;
}

/** The dates above a single week only say when it was printed. */
function removeSingleWeekDates(entries: Entry[]): Entry[] {
  const entriesByWeekday = groupByKey(entries, ({ weekday }) => weekday);
  const isSingleWeek = [...entriesByWeekday].every(
    ([weekday, dayEntries]) =>
      weekday && new Set(dayEntries.map(({ writtenDates }) => writtenDates[0]?.text)).size === 1,
  );
  return isSingleWeek ? entries.map((entry) => ({ ...entry, writtenDates: [] })) : entries;
}

function readBlocks(blocks: readonly GridBlock[]): ContentResult {
  const cellCount = blocks
    .flatMap(({ body }) => body)
    .reduce((count, row) => count + row.cells.filter((_, index) => getShownText(row, index)).length, 0);
  if (cellCount > MAX_GRID_CELL_COUNT) return { ok: false, error: { code: 'tooManyClasses' } };

  const contents: TableContent[] = [];
  for (const block of blocks) {
    const result = readBlock(block);
    if (!result.ok) return result;
    contents.push(result.value);
  }
  const variants = haveCommonDay(contents) ? listVariants(blocks.map(getBlockName), blocks.length) : [];
  const entries = contents.flatMap((content, index) =>
    content.entries.map((entry) => ({ ...entry, ...mergeVariants([variants[index], entry]) })),
  );
  if (entries.length === 0) return { ok: false, error: { code: 'noClasses' } };

  const groups = new Set(entries.map(({ group }) => group));
  const hasWeeks = entries.some(({ weeks }) => weeks);
  const isUnused = (title: string): boolean => !groups.has(title) && !(hasWeeks && parseNamedWeeks(title));
  const titles = blocks.flatMap(({ titleRows }) => titleRows.map(({ cells }) => joinText(cells.filter(isUnused))));
  return {
    ok: true,
    value: {
      entries: removeSingleWeekDates(entries),
      slots: contents.flatMap(({ slots }) => slots),
      unusedTexts: [...titles, ...contents.flatMap(({ unusedTexts }) => unusedTexts.filter(isUnused))],
      periodNumberBeforeLunch: contents[0]?.periodNumberBeforeLunch,
      rotationDayCount: Math.max(...contents.map(({ rotationDayCount = 0 }) => rotationDayCount)),
    },
  };
}

/** Reads `rows` that have days across the top, and times or period numbers down the side. */
export function readGrid(rows: readonly TableRow[]): ContentResult {
  return readBlocks(splitBlocks(rows).map(padHeader));
}

/** Reads `rows` that have days down the side, and times or period numbers across the top. */
export function readTransposedGrid(rows: readonly TableRow[]): ContentResult {
  const result = readBlocks(splitBlocks(transposeRows(rows)));
  if (result.ok || !('rowNumber' in result.error && 'value' in result.error)) return result;
  // The row number of the error is that of a column.
  const { error } = result;
  const row = rows.find(({ cells }) => cells.some((cell) => cell !== '' && error.value.endsWith(cell)));
  return { ok: false, error: { ...error, rowNumber: row?.rowNumber ?? 1 } };
}
