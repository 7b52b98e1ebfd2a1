import { groupByFrequency } from '@/domain/common/most-frequent';
import { createImportedTimetable, type ImportResult, type NameSources } from '@/domain/import/imported-timetable';
import type { NoticeList } from '@/domain/import/notice-list';
import { scaleProgress, type Steps } from '@/domain/import/steps';
import type { DaysOff, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { addDays, clampDate, countDaysBetween, type IsoDate } from '@/domain/time/date';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import { applyAllDayEvents } from './all-day-events';
import { buildSchedule } from './build-schedule';
import { type DatedEvent, getClassKey, type Lesson } from './dated-event';
import { listLessons } from './lessons';
import { createSchoolDays, isShortFile } from './school-days';
import { assignSeries } from './series';

type DatedContent = NameSources &
  Partial<Pick<Schedule, 'firstPeriodNumber'>> & {
    today: IsoDate;
    events: readonly DatedEvent[];
    allDayEvents?: readonly DaysOff[];
    /** The usual periods, when the file states them. */
    periods?: PeriodTimes;
  };

/** Terms are further apart than this. */
const MAX_BREAK_DAY_COUNT = 28;
const MAX_PAST_DAY_COUNT = 366;

/**
 * Returns the dates from which to import, in order of preference: the start of the current or next term, and `today` in
 * case the whole term exceeds the limits. Of a file that has ended, it is the last year.
 */
function listStartDates(lessons: readonly Lesson[], today: IsoDate): IsoDate[] {
  let index = lessons.findIndex(({ date }) => date >= today);
  if (index < 0) return [addDays(lessons.at(-1)!.date, -MAX_PAST_DAY_COUNT)];
  while (index > 0 && countDaysBetween(lessons[index - 1]!.date, lessons[index]!.date) <= MAX_BREAK_DAY_COUNT) index--;
  const termStartDate = lessons[index]!.date;
  if (termStartDate >= today) return [today];
  return [clampDate(termStartDate, addDays(today, -MAX_PAST_DAY_COUNT), today), today];
}

/** A repeating class covers one subject, time and room, so this refuses a file before its pattern is searched. */
function hasTooManyClasses(lessons: readonly Lesson[]): boolean {
  const groups = groupByFrequency(lessons, (lesson) => `${getClassKey(lesson)}\n${lesson.location}`);
  return groups.slice(SCHEDULE_LIMITS.repeatingSessions).flat().length > SCHEDULE_LIMITS.datedChanges;
}

/** Returns a timetable that has the timed `events`, and nothing else, on every date from `today` to the last of them. */
export function* createDatedTimetable(content: DatedContent, noticeList: NoticeList): Steps<ImportResult> {
  const { today, events, allDayEvents = [], periods, ...otherFields } = content;
  const { addNotice, listNotices } = noticeList;
  const allLessons = yield* scaleProgress(listLessons(events, addNotice), 0, 0.2);
  if (allLessons.length === 0) {
    for (const { name, startDate } of allDayEvents) addNotice('allDay', name, startDate);
    return { ok: false, error: { code: 'noClasses', notices: listNotices() } };
  }

  for (const startDate of listStartDates(allLessons, today)) {
    const lessons = allLessons.filter(({ date }) => date >= startDate);
    if (hasTooManyClasses(lessons)) continue;
    for (const { subject, date } of allLessons) if (date < startDate) addNotice('otherTerm', subject, date);

    yield* scaleProgress(assignSeries(lessons), 0.2, 0.2);
    const days = createSchoolDays(lessons, isShortFile(allLessons));
    const { schedule, candidates } = yield* scaleProgress(buildSchedule(days, periods), 0.2, 1);
    const { daysOff, offers } = applyAllDayEvents(schedule, days, allDayEvents, addNotice);
    const result = createImportedTimetable({ ...schedule, ...otherFields, daysOff, candidates }, noticeList);
    if (!result.ok) continue;
    const repeatsAfterDate = days.isShort ? days.range.endDate : undefined;
    return { ok: true, value: { ...result.value, notices: [...offers, ...result.value.notices], repeatsAfterDate } };
  }
  return { ok: false, error: { code: 'tooManyClasses' } };
}
