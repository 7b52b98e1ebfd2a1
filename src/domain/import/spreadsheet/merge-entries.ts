import { groupByKey } from '@/domain/common/group-by-key';
import { mergeDateRanges } from '@/domain/time/date-ranges';
import { MAX_DURATION_MIN } from '@/domain/timetable/limits';

import { type Entry, getEntryDayKey } from './entry';

function getTextKey({ parts }: Entry): string {
  return parts.map(({ text }) => text).join('\n');
}

/** Joins a class that is repeated in consecutive rows of a time axis. The result is in order of start time. */
export function mergeAdjacentEntries(entries: readonly Entry[]): Entry[] {
  const mergedEntries: Entry[] = [];
  const latestEntries = new Map<string, Entry>();
  for (const entry of [...entries].sort((first, second) => first.slot.startMin! - second.slot.startMin!)) {
    const key = `${getEntryDayKey(entry)} ${getTextKey(entry)}`;
    const previous = latestEntries.get(key);
    const { startMin, endMin } = entry.slot;
    if (previous && previous.slot.endMin === startMin && endMin! - previous.slot.startMin! <= MAX_DURATION_MIN) {
      previous.slot = { startMin: previous.slot.startMin, endMin };
    } else if (previous?.slot.endMin !== endMin) {
      const mergedEntry = { ...entry };
      mergedEntries.push(mergedEntry);
      latestEntries.set(key, mergedEntry);
    }
  }
  return mergedEntries;
}

/** Joins the entries of a course that differ only in their dates, such as those before and after a break. */
export function mergeCourseDates(entries: readonly Entry[]): Entry[] {
  const getKey = (entry: Entry): string | Entry =>
    entry.dateRanges
      ? JSON.stringify([getTextKey(entry), entry.weekday, entry.rotationDay, entry.rotationIndexes, entry.slot])
      : entry;
  return [...groupByKey(entries, getKey).values()].map((sameEntries) => {
    if (sameEntries.length === 1) return sameEntries[0];
    return {
      ...sameEntries[0],
      dateRanges: mergeDateRanges(sameEntries.flatMap(({ dateRanges }) => dateRanges ?? [])),
    };
  });
}
