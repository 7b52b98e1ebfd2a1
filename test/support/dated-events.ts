import { createDatedTimetable } from '@/domain/import/dated/dated-timetable';
import { createNoticeList } from '@/domain/import/notice-list';
import { runSteps } from '@/domain/import/steps';
import { addDays, getWeekday, listDates } from '@/domain/time/date';

import { parseTimeRange } from './builders';
import { TERM_START } from './calendar-files';

export const USUAL_TIMES = ['08:30-09:30', '09:40-10:40', '11:00-12:00', '13:00-14:00'];

/** Returns Monday to Friday of `weekCount` weeks from `TERM_START`. */
export function listSchoolDates(weekCount, excludedDates = []) {
  const dates = listDates({ startDate: TERM_START, endDate: addDays(TERM_START, weekCount * 7 - 1) });
  return dates.filter((date) => getWeekday(date) <= 5 && !excludedDates.includes(date));
}

/** Each letter of `subjects` is the lesson at that index of `times`, and a dash is a free period. */
export function buildDay(date, subjects, times = USUAL_TIMES) {
  return [...subjects].flatMap((subject, index) =>
    subject === '-' ? [] : { date, subject, ...parseTimeRange(times[index]) },
  );
}

export function importDays(days, fields = {}) {
  const content = {
    title: 'Spring',
    fileName: null,
    defaultName: '',
    today: TERM_START,
    events: days.flat(),
    ...fields,
  };
  const { draft, notices } = runSteps(createDatedTimetable(content, createNoticeList())).value;
  return { schedule: draft.schedule, notices };
}
