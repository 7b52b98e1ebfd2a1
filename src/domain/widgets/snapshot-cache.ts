import type { Timetable } from '@/domain/timetable/app-data';
import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';

import { type BuildContext, createBuildContext } from './build-context';
import type { WidgetTimetable } from './snapshot-format';

/** The inputs and results of the previous build. An empty object is an empty cache. */
export type SnapshotCache = {
  shared?: { firstDate: IsoDate; localizer: Localizer; context: BuildContext };
  builds?: { source: Timetable; context: BuildContext; timetable: WidgetTimetable }[];
};

/** Returns the context in `cache`, after replacing it if `firstDate` or `localizer` changed. */
export function getBuildContext(cache: SnapshotCache, firstDate: IsoDate, localizer: Localizer): BuildContext {
  if (cache.shared?.firstDate !== firstDate || cache.shared.localizer !== localizer) {
    cache.shared = { firstDate, localizer, context: createBuildContext(firstDate, localizer) };
  }
  return cache.shared.context;
}

export function findCachedTimetable(
  cache: SnapshotCache,
  source: Timetable,
  context: BuildContext,
): WidgetTimetable | undefined {
  return cache.builds?.find((build) => build.context === context && build.source === source)?.timetable;
}
