import { compareSlots, type WeeklySlot } from '@/domain/schedule/overlap';
import type { Localizer } from '@/domain/text/localizer';
import { MONDAY_TO_FRIDAY, type Weekday, WEEKDAYS } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';
import type { Period, SessionDraft } from '@/domain/timetable/schemas';

import { listGridRows, type RowSpec } from './grid-rows';

/** A rectangle in fractions, from 0 to 1, of the grid's body. */
export type GridRect = { left: number; top: number; width: number; height: number };
export type GridColumn = { weekday: Weekday; left: number; width: number };
export type GridRow = RowSpec & { top: number; height: number };
export type GridBlock<Session = SessionDraft> = GridRect & { session: Session };

export type WeekLayout<Session = SessionDraft> = {
  columns: GridColumn[];
  rows: GridRow[];
  /** Ordered by weekday and start minute. */
  blocks: GridBlock<Session>[];
  /** The body's height in units of one period or hour row. */
  totalWeight: number;
};

/** With fewer rows than this, the rest of the body stays empty instead of stretching them. */
const MIN_TOTAL_WEIGHT = 4;

/** Returns the vertical fraction of `minute`. Minutes between two rows map to their shared edge. */
function getMinuteOffset(rows: readonly GridRow[], minute: number): number {
  const row = rows.find((candidate) => minute < getEndMin(candidate)) ?? rows.at(-1)!;
  const elapsedMin = Math.min(Math.max(0, minute - row.startMin), row.durationMin);
  return row.top + (row.height * elapsedMin) / row.durationMin;
}

/** Lays out one week of `sessions`. A weekday outside `baseWeekdays` has a column only while it holds a session. */
export function computeWeekLayout<Session extends WeeklySlot>(
  sessions: readonly Session[],
  periods: readonly Period[],
  baseWeekdays: readonly Weekday[] = MONDAY_TO_FRIDAY,
): WeekLayout<Session> {
  const weekdays = WEEKDAYS.filter(
    (weekday) => baseWeekdays.includes(weekday) || sessions.some((session) => session.weekday === weekday),
  );
  const width = 1 / weekdays.length;
  const columns = weekdays.map((weekday, index) => ({ weekday, left: index * width, width }));

  const rowSpecs = listGridRows(sessions, periods);
  const rowWeight = rowSpecs.reduce((sum, row) => sum + row.weight, 0);
  const totalWeight = Math.max(rowWeight, MIN_TOTAL_WEIGHT);
  const rows: GridRow[] = [];
  let precedingWeight = 0;
  for (const row of rowSpecs) {
    rows.push({ ...row, top: precedingWeight / totalWeight, height: row.weight / totalWeight });
    precedingWeight += row.weight;
  }

  const blocks = [...sessions].sort(compareSlots).map((session) => {
    const top = getMinuteOffset(rows, session.startMin);
    const height = getMinuteOffset(rows, getEndMin(session)) - top;
    return { session, left: weekdays.indexOf(session.weekday) * width, width, top, height };
  });
  return { columns, rows, blocks, totalWeight };
}

/** Returns the axis text of `row`: a number, a start time, both or neither. */
export function getRowLabel(row: GridRow, localizer: Localizer): { number?: string; time?: string } {
  switch (row.kind) {
    case 'hour':
      return { number: localizer.formatHour(row.startMin) };
    case 'period':
      return { number: String(row.periodNumber), time: localizer.formatShortTime(row.startMin) };
    case 'extra':
      return { time: localizer.formatShortTime(row.startMin) };
    case 'break':
      return {};
  }
}
