import type { WidgetDayTemplate, WidgetEntry, WidgetLabels, WidgetRow, WidgetTimetable } from './snapshot-format';

/** An `ongoing` class is running, but collides with the `current` one, which started later. */
type RowStatus = 'done' | 'ongoing' | 'current' | 'next' | 'later' | 'cancelled';

export type RowState = { row: WidgetRow; status: RowStatus; statusText: string };

/** Returns true when `entry` counts down a class with the times of `range`. */
export function isCurrentRange(
  range: { startMin: number; endMin: number },
  { phase, countdown }: WidgetEntry,
): boolean {
  return phase === 'inClass' && range.startMin === countdown?.startMin && range.endMin === countdown.endMin;
}

function getStatusText({ tagText }: WidgetRow, status: RowStatus, labels: WidgetLabels): string {
  if (status === 'current' || status === 'ongoing') return labels.statusCurrent;
  return tagText || (status === 'next' ? labels.statusNext : labels.statusLater);
}

/** Returns the rows of `template`, which is today's, without the cancelled classes whose time has passed. */
export function listTodayRows(timetable: WidgetTimetable, template: WidgetDayTemplate, entry: WidgetEntry): RowState[] {
  const rows = template.rowIndexes
    .map((rowIndex) => timetable.rows[rowIndex]!)
    .filter((row) => !row.isCancelled || row.endMin > entry.startMin);
  const currentIndex = rows.map((row) => !row.isCancelled && isCurrentRange(row, entry)).lastIndexOf(true);
  const nextIndex = rows.findIndex((row) => !row.isCancelled && row.startMin > entry.startMin);

  function getStatus(row: WidgetRow, index: number): RowStatus {
    if (row.isCancelled) return 'cancelled';
    if (row.endMin <= entry.startMin) return 'done';
    if (row.startMin <= entry.startMin) return index === currentIndex ? 'current' : 'ongoing';
    return index === nextIndex ? 'next' : 'later';
  }

  return rows.map((row, index) => {
    const status = getStatus(row, index);
    return { row, status, statusText: getStatusText(row, status, timetable.labels) };
  });
}

/** Returns the rows of `template`, which is that of the next school day. */
export function listUpcomingRows(
  timetable: WidgetTimetable,
  template: WidgetDayTemplate,
  entry: WidgetEntry,
): RowState[] {
  return template.rowIndexes.map((rowIndex) => {
    const row = timetable.rows[rowIndex]!;
    return { row, status: row.isCancelled ? 'cancelled' : 'later', statusText: row.tagText || entry.dayText };
  });
}

/**
 * Returns at most `capacity` of `rows`, and the number of later classes that do not fit. Rows that are done are dropped
 * first, and then cancelled ones if they would leave no place for a class that happens.
 */
export function selectVisibleRows(rows: RowState[], capacity: number): { rows: RowState[]; hiddenCount: number } {
  const droppedRows = rows.filter(({ status }) => status === 'done').slice(0, Math.max(0, rows.length - capacity));
  const keptRows = rows.filter((row) => !droppedRows.includes(row));
  const isHeld = ({ status }: RowState): boolean => status !== 'cancelled';
  const candidates = keptRows.slice(0, capacity).some(isHeld) ? keptRows : keptRows.filter(isHeld);
  return { rows: candidates.slice(0, capacity), hiddenCount: candidates.slice(capacity).filter(isHeld).length };
}
