import type { Weekday } from '@/domain/date';
import { MAX_PERIOD_COUNT } from '@/domain/limits';
import type { Result } from '@/domain/result';

import { type ClassCell, parseClassCell } from './class-cell';
import { type ClockTime, resolveEndMin, resolveStartMin } from './clock-time';
import { classifyColumns } from './grid-columns';
import type { GridError } from './grid-error';
import { type GridTable, readGridTable } from './grid-table';
import { hasClasses, type LabelledRow, parseLabelledRows } from './labelled-rows';
import type { PeriodSpan } from './row-label';

/** A row has a `span`, a `startMin` or both. */
export type ParsedRow = {
  span?: PeriodSpan;
  startMin?: number;
  endMin?: number;
  isBreak: boolean;
  classes: (ClassCell & { weekday: Weekday })[];
};

export type ParsedGrid = { rows: ParsedRow[]; omittedTexts: string[]; periodNumberBeforeLunch?: number };

/** Returns 0 when `rows` has a period 0, and otherwise 1. */
export function getFirstPeriodNumber(rows: readonly { span?: PeriodSpan }[]): number {
  return rows.some(({ span }) => span?.first === 0) ? 0 : 1;
}

function resolveRows(rows: readonly LabelledRow[], weekdays: readonly Weekday[]): Result<ParsedRow[], GridError> {
  const labels = rows.map(({ label }) => label);
  const hasTimedPeriods = labels.some(({ span, times }) => span && times.length > 0);
  const uses24HourClock = labels.some(({ times }) => times.some(({ is24HourTime }) => is24HourTime));
  const maxPeriodNumber = getFirstPeriodNumber(labels) + MAX_PERIOD_COUNT - 1;
  const parsedRows: ParsedRow[] = [];
  let previousStartMin = 0;

  function getStartMin(start: ClockTime, end: ClockTime | undefined): number {
    if (!uses24HourClock) return resolveStartMin(start, end, previousStartMin);
    // On a 24-hour clock, 9:00 below 14:00 is a row out of order and not an evening class.
    return start.hasLeadingZero ? start.minute : resolveStartMin(start, end, 0);
  }

  for (const row of rows) {
    const {
      span,
      times: [start, end],
    } = row.label;
    const source = { rowNumber: row.rowNumber, value: row.labelText };
    if (!start && !hasClasses(row)) continue;
    if (!start && hasTimedPeriods) return { ok: false, error: { code: 'missingTime', ...source } };
    if (!start && span && span.last > maxPeriodNumber)
      return { ok: false, error: { code: 'periodTooHigh', ...source } };

    const startMin = start && getStartMin(start, end);
    previousStartMin = startMin ?? previousStartMin;
    const endMin = end && resolveEndMin(end, previousStartMin);
    if (endMin !== undefined && endMin <= previousStartMin)
      return { ok: false, error: { code: 'endBeforeStart', ...source } };

    const classes = weekdays.flatMap((weekday, index) => {
      const text = row.classTexts[index];
      return text ? { ...parseClassCell(text), weekday } : [];
    });
    parsedRows.push({ span, startMin, endMin, isBreak: row.isBreak, classes });
  }
  return { ok: true, value: parsedRows };
}

function parseTable(table: GridTable): Result<ParsedGrid, GridError> {
  const columns = classifyColumns(table);
  if (!columns.ok) return columns;
  const body = parseLabelledRows(table, columns.value);
  if (!body.ok) return body;
  if (!body.value.rows.some(hasClasses)) return { ok: false, error: { code: 'noClasses' } };

  // A footer such as `Printed 14:32` has a time, but is not a row of the day.
  const dayRows = body.value.rows.filter((row) => hasClasses(row) || row.isBreak || row.label.words.length === 0);
  const rows = resolveRows(
    dayRows,
    columns.value.dayColumns.map(({ weekday }) => weekday),
  );
  if (!rows.ok) return rows;
  const periodNumberBeforeLunch = dayRows.find(({ precedesLunch }) => precedesLunch)?.label.span?.last;
  return { ok: true, value: { rows: rows.value, omittedTexts: body.value.omittedTexts, periodNumberBeforeLunch } };
}

/** Parses delimited `text` that has weekdays on one axis, and times or period numbers on the other. */
export function parseGrid(text: string): Result<ParsedGrid, GridError> {
  const table = readGridTable(text);
  if (!table.ok) return table;
  const result = parseTable(table.value);
  // Weekdays down the side may as well be a list of classes, and the row numbers would be those of columns.
  return !result.ok && table.value.isTransposed ? { ok: false, error: { code: 'weekdaysInColumn' } } : result;
}
