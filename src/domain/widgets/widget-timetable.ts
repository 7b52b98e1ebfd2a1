import { countDaysBetween, isDateInRanges, type IsoDate, type Weekday } from '@/domain/date';
import { findNextOccurrence, listOccurrences } from '@/domain/occurrences';
import { getVacationRange, type Schedule } from '@/domain/schedule';
import type { ClassSession } from '@/domain/schemas';
import { joinText } from '@/domain/session-text';
import { describeIdleDay, describeUpcomingDay } from '@/domain/status-card';
import { MINUTES_PER_DAY } from '@/domain/time';

import type { BuildContext } from './build-context';
import { buildEmptyEntry, buildIdleEntry, buildVacationEntry, type NextSchoolDay } from './closing-entries';
import { buildDayTemplate } from './day-template';
import { getEpochDay } from './epoch';
import { createInternTable } from './memoize';
import type { WidgetDayTemplate, WidgetEntry, WidgetTimetable } from './snapshot-format';
import { buildWeeks } from './weeks';

/** Returns, for each key of `occurrencesByDate` in order, the first later date that has a class. */
function listNextSchoolDates(
  schedule: Schedule,
  occurrencesByDate: Map<IsoDate, ClassSession[]>,
): (IsoDate | undefined)[] {
  const descendingDates = [...occurrencesByDate.keys()].reverse();
  let nextDate = findNextOccurrence(schedule, descendingDates[0]!, MINUTES_PER_DAY)?.date;
  const nextDates = [];
  for (const date of descendingDates) {
    nextDates.push(nextDate);
    if (occurrencesByDate.get(date)?.length) nextDate = date;
  }
  return nextDates.reverse();
}

export function buildWidgetTimetable(schedule: Schedule, context: BuildContext): WidgetTimetable {
  const { timetable, vacation } = schedule;
  const { localizer } = context;
  const occurrencesByDate = new Map(context.days.map(({ date }) => [date, listOccurrences(schedule, date)]));
  const vacationRanges = vacation ? [getVacationRange(vacation)] : [];
  const templates = createInternTable<WidgetDayTemplate>();
  const closingEntries = createInternTable<WidgetEntry>();

  function getOccurrences(date: IsoDate): ClassSession[] {
    return occurrencesByDate.get(date) ?? listOccurrences(schedule, date);
  }

  function internTemplate(weekday: Weekday, sessions: ClassSession[]): number {
    const key = [weekday, sessions.map(({ id }) => id)].join();
    return templates.intern(key, () => buildDayTemplate(weekday, sessions, timetable.periods, context));
  }

  function getNextSchoolDay(date: IsoDate, nextDate: IsoDate): NextSchoolDay {
    const sessions = getOccurrences(nextDate);
    const session = sessions[0]!;
    const day = describeUpcomingDay(nextDate, getEpochDay(nextDate) - getEpochDay(date), localizer);
    return { session, day, templateIndex: internTemplate(session.weekday, sessions) };
  }

  function internClosingEntry(date: IsoDate, templateIndex: number, nextDate: IsoDate | undefined): number {
    if (vacation && isDateInRanges(date, vacationRanges)) {
      const { resumeDate } = vacation;
      return closingEntries.intern(date, () =>
        buildVacationEntry(resumeDate, countDaysBetween(date, resumeDate), localizer),
      );
    }
    if (schedule.sessions.length === 0) return closingEntries.intern('empty', () => buildEmptyEntry(localizer));
    const sessions = getOccurrences(date);
    const heading = describeIdleDay(schedule, date, sessions.length > 0 ? 'done' : 'noClasses', localizer);
    const next = nextDate ? getNextSchoolDay(date, nextDate) : null;
    const key = [templateIndex, heading, next?.templateIndex, next?.day].join();
    return closingEntries.intern(key, () => buildIdleEntry(sessions, heading, next, localizer));
  }

  const nextDates = listNextSchoolDates(schedule, occurrencesByDate);
  const { weekIndexes, weeks, grids } = buildWeeks(schedule, getOccurrences, context);
  const days = context.days.map(({ date, weekday }, dayIndex) => {
    const templateIndex = internTemplate(weekday, getOccurrences(date));
    const closingIndex = internClosingEntry(date, templateIndex, nextDates[dayIndex]);
    return { templateIndex, closingIndex, weekIndex: weekIndexes[dayIndex]! };
  });

  return {
    id: timetable.id,
    title: joinText([timetable.label, timetable.name]),
    label: timetable.label,
    url: `weekglass://timetable/${encodeURIComponent(timetable.id)}`,
    days,
    templates: templates.values,
    closingEntries: closingEntries.values,
    weeks,
    grids,
  };
}
