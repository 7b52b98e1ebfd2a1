import { groupByKey } from '@/domain/common/group-by-key';
import type { TableRow } from '@/domain/import/spreadsheet/table/table';
import { type DayHeading, getDayKey, parseDayHeadings } from '@/domain/import/spreadsheet/values/day-heading';
import { findFieldTerm } from '@/domain/import/spreadsheet/values/headings';

import { listVariants, parseVariant, type Variant } from './variant';

/** `fieldName` is a heading such as `Room`, or empty. */
type Source = { index: number; fieldName: string };

/** A day has several `sources` when its heading was merged across columns, such as a subject and a room. */
export type DayColumn = { day: DayHeading; variant?: Variant; sources: [Source, ...Source[]] };

/** Gives a column of its own to each source that `subheader` names as a group or a week. */
function splitColumn({ day, sources }: DayColumn, subheader: TableRow): DayColumn[] {
  const columns: DayColumn[] = [];
  for (const { index } of sources) {
    const name = subheader.cells[index] ?? '';
    const isField = name === '' || findFieldTerm(name) !== undefined;
    const source = { index, fieldName: isField ? name : '' };
    const previousColumn = columns.at(-1);
    if (isField && previousColumn) previousColumn.sources.push(source);
    else columns.push({ day, variant: isField ? undefined : parseVariant(name), sources: [source] });
  }
  return columns;
}

/** Applies a second header row, which has the dates or the same names below each day. Returns null for any other `row`. */
export function applySubheader(columns: readonly DayColumn[], row: TableRow): DayColumn[] | null {
  const headings = parseDayHeadings(columns.map(({ sources }) => row.cells[sources[0].index] ?? ''));
  if (headings.every(Boolean))
    return columns.map((column, index) => ({
      ...column,
      day: { ...headings[index], ...column.day, date: column.day.date ?? headings[index]?.date },
    }));

  const dayCount = new Set(columns.map(({ day }) => getDayKey(day))).size;
  const names = columns.flatMap(({ sources }) => sources.flatMap(({ index }) => row.cells[index] || []));
  const distinctCount = new Set(names).size;
  const isRepeatedPerDay = distinctCount > 1 && names.length === distinctCount * dayCount;
  return isRepeatedPerDay ? columns.flatMap((column) => splitColumn(column, row)) : null;
}

/** Gives a variant to the columns that repeat a day, as two weeks side by side do. `titleRow` may name them. */
export function distinguishRepeatedDays(columns: readonly DayColumn[], titleRow: TableRow | undefined): DayColumn[] {
  const getKey = ({ day, variant }: DayColumn): string => JSON.stringify([day, variant]);
  const columnsByDay = groupByKey(columns, getKey);
  const repeatCount = Math.max(...[...columnsByDay.values()].map(({ length }) => length));
  if (repeatCount === 1) return [...columns];
  const variants = listVariants(titleRow?.cells.filter(Boolean) ?? [], repeatCount);
  return columns.map((column) => ({ ...column, variant: variants[columnsByDay.get(getKey(column))!.indexOf(column)] }));
}
