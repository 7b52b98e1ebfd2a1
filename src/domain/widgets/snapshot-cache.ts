import type { Localizer } from '@/domain/text/localizer';
import { addDays, type IsoDate } from '@/domain/time/date';

import { type BuildContext, createBuildContext } from './build-context';
import type { WidgetTimetable } from './snapshot-format';
import type { TimetableSource } from './timetable-builder';

const COVERED_DAY_COUNT = 400;
/** A change of time zone can move the local date back by up to two days. */
const PAST_DAY_COUNT = 2;

/** The inputs and results of the previous build. An empty object is an empty cache. */
export type SnapshotCache = {
  context?: BuildContext;
  builds?: { source: TimetableSource; context: BuildContext; timetable: WidgetTimetable }[];
};

/** Returns the context in `cache`, after replacing it if `today` or `localizer` changed. */
export function getBuildContext(cache: SnapshotCache, today: IsoDate, localizer: Localizer): BuildContext {
  const firstDate = addDays(today, -PAST_DAY_COUNT);
  if (cache.context?.localizer !== localizer || cache.context.dates[0] !== firstDate) {
    cache.context = createBuildContext(firstDate, COVERED_DAY_COUNT, localizer);
  }
  return cache.context;
}

/** They can be compared by identity, because an edit shares everything that it does not change. */
export function listSourceValues({ id, name, label, schedule }: TimetableSource): unknown[] {
  return [id, name, label, schedule];
}

export function findCachedTimetable(
  cache: SnapshotCache,
  source: TimetableSource,
  context: BuildContext,
): WidgetTimetable | undefined {
  const values = listSourceValues(source);
  return cache.builds?.find(
    (build) =>
      build.context === context && listSourceValues(build.source).every((value, index) => value === values[index]),
  )?.timetable;
}
