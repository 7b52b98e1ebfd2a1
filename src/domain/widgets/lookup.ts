// The reference for the Swift and Kotlin lookups. All three follow test/fixtures/widget-cases.generated.json.

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/domain/time/minutes';

import { WIDGET_SCHEMA_VERSION, type WidgetSnapshot, type WidgetTimetable } from './snapshot-format';
import { createWidgetState, type EntryPosition, type WidgetState } from './widget-state';

type WidgetQuery = {
  /** Null, or the id of a deleted timetable, selects the active timetable. */
  timetableId: string | null;
  instantMs: number;
  /** Returns the time zone's offset from UTC at `instantMs`, positive to the east. */
  getOffsetMs: (instantMs: number) => number;
};

type TimedState = WidgetState & {
  /** The first instant with another day or entry. */
  nextChangeMs: number;
  /** Later than `nextChangeMs` when a colliding class starts or ends during the current one. */
  countdownEndMs: number | null;
};

/** Returns the indexes in `entries` of the day at `dayIndex`, in time order. There are none for a day not covered. */
function listEntryIndexes({ days, templates }: WidgetTimetable, dayIndex: number): number[] {
  const day = days[dayIndex];
  return day ? [...templates[day.templateIndex]!.entryIndexes, day.closingIndex] : [];
}

export function findEntryIndex(timetable: WidgetTimetable, dayIndex: number, minute: number): number | undefined {
  return listEntryIndexes(timetable, dayIndex)
    .filter((entryIndex) => timetable.entries[entryIndex]!.startMin <= minute)
    .at(-1);
}

function findPosition(timetable: WidgetTimetable, { instantMs, getOffsetMs }: WidgetQuery): EntryPosition | null {
  const epochMinute = Math.floor((instantMs + getOffsetMs(instantMs)) / MILLISECONDS_PER_MINUTE);
  const dayIndex = Math.floor(epochMinute / MINUTES_PER_DAY) - timetable.firstEpochDay;
  const entryIndex = findEntryIndex(timetable, dayIndex, epochMinute % MINUTES_PER_DAY);
  return entryIndex === undefined ? null : { dayIndex, entryIndex };
}

/** Stepping by minutes needs no special case for clock changes. */
function findNextChangeMs(timetable: WidgetTimetable, query: WidgetQuery, current: EntryPosition): number {
  let instantMs = query.instantMs - (query.instantMs % MILLISECONDS_PER_MINUTE);
  let position: EntryPosition | null;
  do {
    instantMs += MILLISECONDS_PER_MINUTE;
    position = findPosition(timetable, { ...query, instantMs });
  } while (position?.dayIndex === current.dayIndex && position.entryIndex === current.entryIndex);
  return instantMs;
}

function findCountdownEndMs({ timetable, dayIndex, entry }: WidgetState, nextChangeMs: number): number | null {
  const followingEntry = listEntryIndexes(timetable, dayIndex)
    .map((entryIndex) => timetable.entries[entryIndex]!)
    .find(({ startMin }) => startMin > entry.startMin);
  if (!entry.countdown || !followingEntry) return null;
  return nextChangeMs + (entry.countdown.endMin - followingEntry.startMin) * MILLISECONDS_PER_MINUTE;
}

/** Returns null when `snapshot` is stale, for which a widget shows "Open the app". */
export function findWidgetState(snapshot: WidgetSnapshot, query: WidgetQuery): TimedState | null {
  if (snapshot.schemaVersion !== WIDGET_SCHEMA_VERSION) return null;
  const { timetables, activeTimetableId } = snapshot;
  const timetable =
    timetables.find(({ id }) => id === query.timetableId) ?? timetables.find(({ id }) => id === activeTimetableId);
  const position = timetable && findPosition(timetable, query);
  if (!position) return null;
  const state = createWidgetState(timetable, position);
  const nextChangeMs = findNextChangeMs(timetable, query, position);
  return { ...state, nextChangeMs, countdownEndMs: findCountdownEndMs(state, nextChangeMs) };
}
