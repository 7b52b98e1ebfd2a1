import type { Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';

import { type BuildContext, createBuildContext } from './build-context';
import type { WidgetTimetable } from './snapshot-format';

/** The inputs and results of the previous build. An empty object is an empty cache. */
export type SnapshotCache = {
  shared?: { firstDate: IsoDate; localizer: Localizer; context: BuildContext };
  builds?: { schedule: Schedule; context: BuildContext; timetable: WidgetTimetable }[];
};

/** Returns the context in `cache`, after replacing it if `firstDate` or `localizer` changed. */
export function getBuildContext(cache: SnapshotCache, firstDate: IsoDate, localizer: Localizer): BuildContext {
  if (cache.shared?.firstDate !== firstDate || cache.shared.localizer !== localizer) {
    cache.shared = { firstDate, localizer, context: createBuildContext(firstDate, localizer) };
  }
  return cache.shared.context;
}

/** Compares by identity, which suffices because an edit shares every entity that it does not change. */
function areSchedulesIdentical(first: Schedule, second: Schedule): boolean {
  return (
    first.timetable === second.timetable &&
    first.vacation === second.vacation &&
    first.sessions.length === second.sessions.length &&
    first.sessions.every((session, index) => session === second.sessions[index])
  );
}

export function findCachedTimetable(
  cache: SnapshotCache,
  schedule: Schedule,
  context: BuildContext,
): WidgetTimetable | undefined {
  return cache.builds?.find((build) => build.context === context && areSchedulesIdentical(build.schedule, schedule))
    ?.timetable;
}
