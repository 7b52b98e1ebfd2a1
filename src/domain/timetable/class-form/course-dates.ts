import { listTermWeeks, type TermWeek } from '@/domain/schedule/term-weeks';
import type { Term } from '@/domain/schedule/types';
import { addDays, areDateRangesOverlapping, type DateRange, getMonday, type IsoDate } from '@/domain/time/date';
import { clipDateRanges, getEnclosingRange, mergeDateRanges, subtractDateRanges } from '@/domain/time/date-ranges';

/** The dates within which a class repeats. Null is the whole term. */
export type CourseDates = DateRange[] | null;

type WeekPreset = { name: 'all' | 'odd' | 'even' | 'firstHalf' | 'secondHalf'; dateRanges: CourseDates };

/** A course needs a last date, which is this far from its first when the term has none. */
const DEFAULT_COURSE_DAY_COUNT = 364;

export function listWeekPresets(term: Term): WeekPreset[] {
  const weeks = listTermWeeks(term);
  const halfCount = Math.ceil(weeks.length / 2);
  const presets: WeekPreset[] = [{ name: 'all', dateRanges: null }];
  if (weeks.length < 2) return presets;
  presets.push(
    { name: 'odd', dateRanges: mergeDateRanges(weeks.filter(({ number }) => number % 2 === 1)) },
    { name: 'even', dateRanges: mergeDateRanges(weeks.filter(({ number }) => number % 2 === 0)) },
  );
  if (term.endDate === null) return presets;
  return presets.concat(
    { name: 'firstHalf', dateRanges: mergeDateRanges(weeks.slice(0, halfCount)) },
    { name: 'secondHalf', dateRanges: mergeDateRanges(weeks.slice(halfCount)) },
  );
}

/** No week is selected while the class runs for the whole term, so that one tap selects a single week. */
export function isWeekSelected(dateRanges: CourseDates, week: TermWeek): boolean {
  return dateRanges?.some((range) => areDateRangesOverlapping(range, week)) ?? false;
}

export function toggleWeek(dateRanges: CourseDates, week: TermWeek): CourseDates {
  if (!dateRanges || !isWeekSelected(dateRanges, week)) return mergeDateRanges([...(dateRanges ?? []), week]);
  const remainingRanges = subtractDateRanges(dateRanges, [week]);
  return remainingRanges.length > 0 ? remainingRanges : null;
}

/** Returns the first and last date of the course within `term`. */
export function getCourseBounds(dateRanges: CourseDates, term: Term): Term {
  const range = getEnclosingRange(dateRanges ?? []);
  if (!range) return term;
  const termRange = { startDate: term.startDate ?? range.startDate, endDate: term.endDate ?? range.endDate };
  return clipDateRanges([range], termRange)[0] ?? range;
}

/** Clips or extends the course to `bounds`, and keeps the gaps between them. */
function resizeCourse(dateRanges: CourseDates, bounds: DateRange): DateRange[] {
  const previousBounds = dateRanges && getEnclosingRange(dateRanges);
  if (!previousBounds) return [bounds];
  const ranges = mergeDateRanges([
    ...clipDateRanges(dateRanges, bounds),
    ...subtractDateRanges([bounds], [previousBounds]),
  ]);
  return ranges.length > 0 ? ranges : [bounds];
}

export function setCourseStart(dateRanges: CourseDates, startDate: IsoDate, term: Term): DateRange[] {
  const endDates = [getEnclosingRange(dateRanges ?? [])?.endDate, term.endDate];
  const endDate = endDates.find((date) => date && date >= startDate) ?? addDays(startDate, DEFAULT_COURSE_DAY_COUNT);
  return resizeCourse(dateRanges, { startDate, endDate });
}

export function setCourseEnd(dateRanges: CourseDates, endDate: IsoDate, term: Term, today: IsoDate): DateRange[] {
  const startDates = [getEnclosingRange(dateRanges ?? [])?.startDate, term.startDate, getMonday(today)];
  const startDate = startDates.find((date) => date && date <= endDate) ?? addDays(endDate, -DEFAULT_COURSE_DAY_COUNT);
  return resizeCourse(dateRanges, { startDate, endDate });
}
