// The reference for the Swift and Kotlin lookups. All three follow test/fixtures/widget-cases.generated.json.

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/domain/time/minutes';

import {
  WIDGET_SCHEMA_VERSION,
  type WidgetDayTemplate,
  type WidgetEntry,
  type WidgetGrid,
  type WidgetLabels,
  type WidgetRow,
  type WidgetSnapshot,
  type WidgetTimetable,
  type WidgetWeek,
} from './snapshot-format';

type WidgetQuery = {
  /** Null, or the id of a deleted timetable, selects the active timetable. */
  timetableId: string | null;
  instantMs: number;
  /** Returns the time zone's offset from UTC at `instantMs`, positive to the east. */
  getOffsetMs: (instantMs: number) => number;
};

export type RowState = { row: WidgetRow; status: 'done' | 'current' | 'next' | 'later'; statusText: string };

export type WidgetState = {
  labels: WidgetLabels;
  timetable: WidgetTimetable;
  dayIndex: number;
  dateText: string;
  template: WidgetDayTemplate;
  entry: WidgetEntry;
  /** Today's classes. */
  rows: RowState[];
  /** Today's remaining classes or, when none remains, those of the next school day. */
  boardRows: RowState[];
  week: WidgetWeek;
  grid: WidgetGrid;
};

function listRowStates({ rows }: WidgetDayTemplate, entry: WidgetEntry, labels: WidgetLabels): RowState[] {
  const nextIndex = entry.phase === 'inClass' ? entry.doneCount + 1 : entry.doneCount;
  return rows.map((row, index) => {
    if (index < entry.doneCount) return { row, status: 'done', statusText: '' };
    if (index < nextIndex) return { row, status: 'current', statusText: labels.statusCurrent };
    if (index === nextIndex) return { row, status: 'next', statusText: labels.statusNext };
    return { row, status: 'later', statusText: labels.statusLater };
  });
}

function listBoardRows(timetable: WidgetTimetable, entry: WidgetEntry, todayRows: RowState[]): RowState[] {
  if (entry.nextTemplateIndex === null) return todayRows.slice(entry.doneCount);
  const { rows } = timetable.templates[entry.nextTemplateIndex]!;
  return rows.map((row) => ({ row, status: 'later', statusText: entry.dayText }));
}

/** Returns null when `snapshot` is stale, for which a widget shows "Open the app". */
export function findWidgetState(
  snapshot: WidgetSnapshot,
  { timetableId, instantMs, getOffsetMs }: WidgetQuery,
): WidgetState | null {
  if (snapshot.schemaVersion !== WIDGET_SCHEMA_VERSION) return null;
  const { labels, timetables, activeTimetableId } = snapshot;
  const timetable =
    timetables.find(({ id }) => id === timetableId) ?? timetables.find(({ id }) => id === activeTimetableId);
  const epochMinute = Math.floor((instantMs + getOffsetMs(instantMs)) / MILLISECONDS_PER_MINUTE);
  const dayIndex = Math.floor(epochMinute / MINUTES_PER_DAY) - snapshot.firstEpochDay;
  const day = timetable?.days[dayIndex];
  if (!timetable || !day) return null;

  const template = timetable.templates[day.templateIndex]!;
  const entries = [...template.entries, timetable.closingEntries[day.closingIndex]!];
  const entry = entries.filter(({ startMin }) => startMin <= epochMinute % MINUTES_PER_DAY).at(-1)!;
  const rows = listRowStates(template, entry, labels);
  const week = timetable.weeks[day.weekIndex]!;
  return {
    labels,
    timetable,
    dayIndex,
    dateText: snapshot.dateTexts[dayIndex]!,
    template,
    entry,
    rows,
    boardRows: listBoardRows(timetable, entry, rows),
    week,
    grid: timetable.grids[week.gridIndex]!,
  };
}

/**
 * Returns the first instant after `query.instantMs` with another day or entry, or null when `snapshot` is stale.
 * Stepping by minutes needs no special case for clock changes.
 */
export function findNextChangeMs(snapshot: WidgetSnapshot, query: WidgetQuery): number | null {
  const current = findWidgetState(snapshot, query);
  if (!current) return null;
  let instantMs = query.instantMs - (query.instantMs % MILLISECONDS_PER_MINUTE);
  let state: WidgetState | null;
  do {
    instantMs += MILLISECONDS_PER_MINUTE;
    state = findWidgetState(snapshot, { ...query, instantMs });
  } while (state?.dayIndex === current.dayIndex && state.entry.startMin === current.entry.startMin);
  return instantMs;
}
