import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import type { PatternColumn } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { addDays, convertDateToDay, getLocalDate } from '@/domain/time/date';
import { type AppData, getActiveTimetable } from '@/domain/timetable/app-data';

import { findCachedTimetable, getBuildContext, type SnapshotCache } from './snapshot-cache';
import { WIDGET_SCHEMA_VERSION, type WidgetLabels, type WidgetSession, type WidgetSnapshot } from './snapshot-format';
import { buildWidgetTimetable } from './widget-timetable';

/** A change of time zone can move the local date back by up to two days. */
const PAST_DAY_COUNT = 2;

type BuildOptions = {
  /** Pass the same object to each build, so that unchanged timetables are reused. */
  cache?: SnapshotCache;
  /** Awaited first, and before each timetable that has to be built, so that the caller can yield to the interface. */
  waitForIdle?: () => Promise<void>;
};

function buildLabels({ translate }: Localizer): WidgetLabels {
  return {
    today: translate('widgets.today'),
    countCaption: translate('common.today'),
    boardTime: translate('widgets.board.time'),
    boardSubject: translate('widgets.board.subject'),
    boardLocation: translate('widgets.board.location'),
    boardStatus: translate('widgets.board.status'),
    statusCurrent: translate('widgets.status.current'),
    statusNext: translate('widgets.status.next'),
    statusLater: translate('widgets.status.later'),
  };
}

function listSessions({ weekday, occurrences }: PatternColumn): WidgetSession[] {
  return weekday === null
    ? []
    : occurrences.map(({ subject, location, startMin, durationMin, color }) => ({
        subject,
        location,
        weekday,
        startMin,
        durationMin,
        color,
      }));
}

/** Returns everything that the widgets draw for 400 days, translated and laid out. */
export async function buildWidgetSnapshot(
  data: AppData,
  now: Date,
  localizer: Localizer,
  { cache = {}, waitForIdle }: BuildOptions = {},
): Promise<WidgetSnapshot> {
  const firstDate = addDays(getLocalDate(now), -PAST_DAY_COUNT);
  await waitForIdle?.();
  const context = getBuildContext(cache, firstDate, localizer);
  const builds = [];
  for (const source of data.timetables) {
    let timetable = findCachedTimetable(cache, source, context);
    if (!timetable) {
      await waitForIdle?.();
      timetable = buildWidgetTimetable(source, context);
    }
    builds.push({ source, context, timetable });
  }
  cache.builds = builds;

  const { activeTimetableId } = data.settings;
  const { name, schedule } = getActiveTimetable(data);
  return {
    schemaVersion: WIDGET_SCHEMA_VERSION,
    generatedAt: now.toISOString(),
    timetableName: name,
    sessions: resolvePattern(schedule, getLocalDate(now))[0]!.columns.flatMap(listSessions),
    vacationResumeDate: schedule.vacation?.resumeDate ?? null,
    activeTimetableId,
    firstEpochDay: convertDateToDay(firstDate),
    dateTexts: context.dateTexts,
    labels: buildLabels(context.localizer),
    timetables: builds.map(({ timetable }) => timetable),
  };
}
