import { memoize } from '@/domain/common/memoize';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { findCountdownDate } from '@/domain/schedule/term-status';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { describeIdleDay, describeUpcomingDay } from '@/domain/text/status-card';
import { countDaysBetween, getWeekday, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';

import type { BuildContext } from './build-context';
import { buildEmptyEntry, buildIdleEntry, buildVacationEntry, type NextSchoolDay } from './closing-entries';
import { buildDayTemplate } from './day-template';
import { createInternTable } from './intern-table';
import type { WidgetDayTemplate, WidgetEntry, WidgetTimetable } from './snapshot-format';
import { buildWeeks } from './weeks';

/** Returns, for each of `dates`, the first later date that has a class. */
function listNextSchoolDates(
  schedule: Schedule,
  getOccurrences: (date: IsoDate) => Occurrence[],
  dates: IsoDate[],
): (IsoDate | undefined)[] {
  let nextDate = findNextOccurrence(schedule, dates.at(-1)!, MINUTES_PER_DAY)?.date;
  const nextDates = [];
  for (const date of [...dates].reverse()) {
    nextDates.push(nextDate);
    if (getOccurrences(date).length > 0) nextDate = date;
  }
  return nextDates.reverse();
}

export function buildWidgetTimetable(timetable: Timetable, context: BuildContext): WidgetTimetable {
  const { schedule } = timetable;
  const { localizer } = context;
  const templates = createInternTable<WidgetDayTemplate>();
  const closingEntries = createInternTable<WidgetEntry>();
  const getOccurrences = (date: IsoDate): Occurrence[] => resolveDay(schedule, date).occurrences;

  const internTemplate = memoize((date: IsoDate): number => {
    const weekday = getWeekday(date);
    const sessions = getOccurrences(date);
    const key = JSON.stringify([weekday, sessions]);
    return templates.intern(key, () => buildDayTemplate(weekday, sessions, schedule.firstPeriodNumber, localizer));
  });

  function getNextSchoolDay(date: IsoDate, nextDate: IsoDate): NextSchoolDay {
    const day = describeUpcomingDay(nextDate, countDaysBetween(date, nextDate), localizer);
    return { session: getOccurrences(nextDate)[0]!, day, templateIndex: internTemplate(nextDate) };
  }

  function internClosingEntry(date: IsoDate, templateIndex: number, nextDate: IsoDate | undefined): number {
    const resumeDate = findCountdownDate(schedule, date);
    if (resumeDate && getOccurrences(date).length === 0) {
      return closingEntries.intern(date, () =>
        buildVacationEntry(resumeDate, countDaysBetween(date, resumeDate), localizer),
      );
    }
    if (schedule.sessions.length === 0) return closingEntries.intern('empty', () => buildEmptyEntry(localizer));
    const sessions = getOccurrences(date);
    const heading = describeIdleDay(schedule, date, sessions.length > 0 ? 'done' : 'noClasses', localizer);
    const nextSchoolDay = nextDate ? getNextSchoolDay(date, nextDate) : null;
    const key = `${templateIndex},${heading},${nextSchoolDay?.templateIndex},${nextSchoolDay?.day}`;
    return closingEntries.intern(key, () => buildIdleEntry(sessions, heading, nextSchoolDay, localizer));
  }

  const nextDates = listNextSchoolDates(schedule, getOccurrences, context.dates);
  const { weekIndexes, weeks, grids } = buildWeeks(schedule, context);
  const days = context.dates.map((date, dayIndex) => {
    const templateIndex = internTemplate(date);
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
