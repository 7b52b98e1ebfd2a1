import type { Result } from '@/domain/common/result';
import type { Weekday } from '@/domain/time/date';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { hasClasses } from './body-rows';
import { type ClassCell, parseClassCell } from './class-cell';
import { type ClockTime, resolveEndMin, resolveStartMin } from './clock-time';
import type { GridError } from './grid-error';
import type { LabelledRow } from './labelled-rows';
import type { PeriodSpan } from './row-label';

/** A row has a `span`, a `startMin` or both. */
export type ParsedRow = {
  span?: PeriodSpan;
  startMin?: number;
  endMin?: number;
  isBreak: boolean;
  classes: (ClassCell & { weekday: Weekday })[];
};

/** Returns 0 when `rows` has a period 0, and otherwise 1. */
export function getFirstPeriodNumber(rows: readonly { span?: PeriodSpan }[]): number {
  return rows.some(({ span }) => span?.first === 0) ? 0 : 1;
}

/** Converts the labels of `rows` to minutes, and their texts to classes. */
export function resolveRows(
  rows: readonly LabelledRow[],
  weekdays: readonly Weekday[],
): Result<ParsedRow[], GridError> {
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
    const { span, times } = row.label;
    const [start, end] = times;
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
