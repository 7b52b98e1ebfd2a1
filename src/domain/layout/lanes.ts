import { getEndMin, type TimeRange } from '@/domain/time/minutes';

export type Lane = { index: number; count: number };

/** Returns a lane for each of `ranges`, which are ordered by start, so that overlapping ranges are side by side. */
export function assignLanes(ranges: readonly TimeRange[]): Lane[] {
  // A cluster is a run of transitively overlapping ranges, with the end minute of each of its lanes.
  let laneEndMinutes: number[] = [];
  const assignments = ranges.map((range) => {
    if (laneEndMinutes.every((endMin) => endMin <= range.startMin)) laneEndMinutes = [];
    const freeIndex = laneEndMinutes.findIndex((endMin) => endMin <= range.startMin);
    const index = freeIndex < 0 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[index] = getEndMin(range);
    return { index, cluster: laneEndMinutes };
  });
  return assignments.map(({ index, cluster }) => ({ index, count: cluster.length }));
}
