import type { ClassCandidate } from '@/domain/import/class-candidate';
import type { AddNotice } from '@/domain/import/notice-list';
import { convertDayToDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { getDayInWeek, getWeekOfDay } from './epoch';
import { type ClassSeries, getFirstDay, getFirstWeek, getLastDay, getLastWeek, groupWeeksByField } from './series';
import type { Steps } from './steps';
import { computeTermDates } from './term-dates';
import { assignWeekLetters } from './week-letters';

type TermContent = Pick<TimetableDraft, 'weekRotation' | 'excludedDateRanges'> & { candidates: ClassCandidate[] };

/** `isSample` means that the file says nothing about the days before its first class. */
type ContentOptions = { today: number; isSample: boolean; addNotice: AddNotice };

/** Fewer remaining occurrences in another room are exceptions and not a permanent change. */
const MIN_ROOM_CHANGE_COUNT = 3;

/** Returns the room of most remaining occurrences, or else the most frequent one. */
function findUsualLocation(series: ClassSeries, currentWeek: number): string | undefined {
  const countRemaining = (weeks: readonly number[]): number => weeks.filter((week) => week >= currentWeek).length;
  const minCount = Math.max(MIN_ROOM_CHANGE_COUNT, countRemaining(series.weeks) / 2);
  const rooms = groupWeeksByField(series, 'location').filter(({ text }) => text !== '');
  return (rooms.find(({ weeks }) => countRemaining(weeks) >= minCount) ?? rooms[0])?.text;
}

function createCandidate(series: ClassSeries, currentWeek: number): ClassCandidate {
  const { title, weekday, startMin, durationMin, exportedFields } = series;
  const location = findUsualLocation(series, currentWeek);
  // A description that most occurrences do not share is about one lesson and not about the class.
  const description =
    groupWeeksByField(series, 'description').find(({ weeks }) => weeks.length > series.weeks.length / 2)?.text ?? '';
  const candidate = { subject: title, location, weekday, startMin, durationMin };
  if (!exportedFields) return { ...candidate, note: description === title ? '' : description };
  const { teacher, color } = exportedFields;
  return {
    ...candidate,
    teacher,
    color,
    note: description.slice(description.startsWith(teacher) ? teacher.length : 0),
  };
}

/** Orders the classes for overlaps: running before not running, then long-running before brief, then by start time. */
function sortByPriority(classes: readonly ClassSeries[], currentWeek: number): ClassSeries[] {
  const getSpan = (series: ClassSeries): number => getLastWeek(series) - getFirstWeek(series);
  const maxSpan = Math.max(...classes.map(getSpan));
  const rankedClasses = classes.map((series) => {
    const margin = series.cadence === 'fortnightly' ? 1 : 0;
    const isRunning = getFirstWeek(series) - margin <= currentWeek && currentWeek <= getLastWeek(series);
    return { series, isRunning, isLongRunning: getSpan(series) >= maxSpan / 2 };
  });
  rankedClasses.sort(
    (first, second) =>
      Number(second.isRunning) - Number(first.isRunning) ||
      Number(second.isLongRunning) - Number(first.isLongRunning) ||
      first.series.weekday - second.series.weekday ||
      first.series.startMin - second.series.startMin ||
      getFirstWeek(first.series) - getFirstWeek(second.series),
  );
  return rankedClasses.map(({ series }) => series);
}

/** Expresses `classes` as a timetable that has the file's occurrences from `today` to the end of the term. */
export function* buildTermContent(
  classes: readonly ClassSeries[],
  { today, isSample, addNotice }: ContentOptions,
): Steps<TermContent> {
  const currentWeek = getWeekOfDay(today);
  const fromDay = isSample ? Math.max(today, Math.min(...classes.map(getFirstDay))) : today;
  const termEndDay = Math.max(...classes.filter(({ isOpenEnded }) => !isOpenEnded).map(getLastDay));

  const { blocks, getClassLetter } = assignWeekLetters(classes);
  const classLetters = new Set(classes.map(getClassLetter));
  const { schoolWeeks, ...dates } = computeTermDates({ blocks, classLetters, fromWeek: getWeekOfDay(fromDay) });

  const candidates: ClassCandidate[] = [];
  for (const series of sortByPriority(classes, currentWeek)) {
    yield candidates.length / classes.length;
    const rotationWeek = getClassLetter(series);
    const weeks = new Set(series.weeks);
    const toDay = series.isOpenEnded ? getLastDay(series) : termEndDay;
    const excludedDates = [];
    for (const { week, letter } of schoolWeeks) {
      const day = getDayInWeek(week, series.weekday);
      const isDue = rotationWeek === null || rotationWeek === letter;
      if (isDue && !weeks.has(week) && fromDay <= day && day <= toDay) excludedDates.push(convertDayToDate(day));
      if (!isDue && weeks.has(week)) addNotice('happensOnce', series.title);
    }
    if (series.fullTitle) addNotice('textShortened', series.fullTitle);
    candidates.push({ ...createCandidate(series, currentWeek), rotationWeek, excludedDates });
  }
  return { ...dates, candidates };
}
