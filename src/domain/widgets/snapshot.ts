import { listDatedColumns } from '@/domain/layout/dated-week';
import type { Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { getLocalDate, getMonday, getWeekday, type IsoDate } from '@/domain/time/date';
import { type AppData, getActiveTimetable } from '@/domain/timetable/app-data';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import type { BuildContext } from './build-context';
import { findCachedTimetable, getBuildContext, type SnapshotCache } from './snapshot-cache';
import {
  WIDGET_SCHEMA_VERSION,
  type WidgetSession,
  type WidgetSnapshot,
  type WidgetTimetable,
} from './snapshot-format';
import { createTimetableBuilder, type TimetableSource } from './timetable-builder';

type BuildOptions = {
  /** Pass the same object to each build, so that unchanged timetables are reused. */
  cache?: SnapshotCache;
  /** Awaited before each step of the build, so that the caller can yield to the interface. */
  waitForIdle?: () => Promise<void>;
};

async function buildTimetable(
  source: TimetableSource,
  context: BuildContext,
  waitForIdle: BuildOptions['waitForIdle'],
): Promise<WidgetTimetable> {
  const builder = createTimetableBuilder(source, context);
  do {
    await waitForIdle?.();
  } while (builder.runStep());
  return builder.getTimetable();
}

/** Returns the classes of the week of `today`, with the usual ones on a closed date. Every widget decodes them. */
function listWeekSessions(schedule: Schedule, today: IsoDate): WidgetSession[] {
  const sessions = listDatedColumns(schedule, getMonday(today)).flatMap(({ day }) =>
    [...day.occurrences, ...day.suspendedOccurrences].map(({ subject, location, startMin, durationMin, color }) => ({
      subject,
      location,
      weekday: getWeekday(day.date),
      startMin,
      durationMin,
      color,
    })),
  );
  return sessions.slice(0, SCHEDULE_LIMITS.repeatingSessions);
}

/** Returns everything that the widgets draw for up to 400 days, translated and laid out. */
export async function buildWidgetSnapshot(
  data: AppData,
  now: Date,
  localizer: Localizer,
  { cache = {}, waitForIdle }: BuildOptions = {},
): Promise<WidgetSnapshot> {
  const today = getLocalDate(now);
  await waitForIdle?.();
  const context = getBuildContext(cache, today, localizer);
  const builds = [];
  for (const source of data.timetables) {
    const timetable =
      findCachedTimetable(cache, source, context) ?? (await buildTimetable(source, context, waitForIdle));
    builds.push({ source, context, timetable });
  }
  cache.builds = builds;

  const { id, name, schedule } = getActiveTimetable(data);
  return {
    schemaVersion: WIDGET_SCHEMA_VERSION,
    generatedAt: now.toISOString(),
    timetableName: name,
    sessions: listWeekSessions(schedule, today),
    vacationResumeDate: schedule.vacation?.resumeDate ?? null,
    activeTimetableId: id,
    timetables: builds.map(({ timetable }) => timetable),
  };
}
