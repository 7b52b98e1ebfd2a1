import type { Overlap } from '@/domain/schedule/overlap';
import { getCourseDates } from '@/domain/schedule/recurrence';
import { getWeekNumber } from '@/domain/schedule/term-weeks';
import type { Schedule, Term } from '@/domain/schedule/types';
import type { DateRange, IsoDate } from '@/domain/time/date';
import { getEnclosingRange, intersectDateRanges, mergeDateRanges } from '@/domain/time/date-ranges';
import type { FormValues } from '@/domain/timetable/class-form/form-values';

import { joinText } from './join-text';
import type { Localizer } from './localizer';
import { describeRotationIndex } from './rotation-text';

/** Fewer alternating weeks than this read better as a list. */
const MIN_ALTERNATING_WEEK_COUNT = 4;

type WeekRun = { first: number; last: number };

function listWeekRuns(dateRanges: readonly DateRange[], termStartDate: IsoDate): WeekRun[] {
  const runs: WeekRun[] = [];
  for (const { startDate, endDate } of mergeDateRanges(dateRanges)) {
    const run = { first: getWeekNumber(termStartDate, startDate), last: getWeekNumber(termStartDate, endDate) };
    const previousRun = runs.at(-1);
    if (previousRun && run.first <= previousRun.last + 1) previousRun.last = run.last;
    else runs.push(run);
  }
  return runs;
}

/** Returns `Weeks 1–4, 7` or `Odd weeks 1–15`, or null when some of the weeks have no number. */
function describeWeekNumbers(dateRanges: readonly DateRange[], term: Term, { translate }: Localizer): string | null {
  const runs = term.startDate === null ? [] : listWeekRuns(dateRanges, term.startDate);
  const first = runs[0]?.first ?? 0;
  const last = runs.at(-1)?.last ?? 0;
  if (first < 1) return null;
  if (first === last) return translate('week.number', { number: first });
  const isAlternating = runs.every((run, index) => run.first === run.last && run.first === first + 2 * index);
  if (isAlternating && runs.length >= MIN_ALTERNATING_WEEK_COUNT)
    return translate(first % 2 === 1 ? 'classEditor.weeks.oddRange' : 'classEditor.weeks.evenRange', { first, last });
  const numbers = runs.map((run) => (run.first === run.last ? run.first : `${run.first}–${run.last}`)).join(', ');
  return translate('classEditor.weeks.list', { numbers });
}

/** Returns `All weeks`, the week numbers, or else the first and last date. */
export function describeCourseDates(
  dateRanges: readonly DateRange[] | null,
  term: Term,
  today: IsoDate,
  localizer: Localizer,
): string {
  const bounds = dateRanges && getEnclosingRange(dateRanges);
  if (!bounds) return localizer.translate('classEditor.weeks.allWeeks');
  return describeWeekNumbers(dateRanges, term, localizer) ?? localizer.formatDateRange(bounds, today);
}

/** Returns the sentence that says when two classes overlap, or null when that is every date of the form's only day. */
export function describeOverlapDays(
  schedule: Schedule,
  overlap: Overlap,
  values: FormValues,
  today: IsoDate,
  localizer: Localizer,
): string | null {
  const { session, weekday, rotationIndex } = overlap;
  const otherRanges = getCourseDates(session.recurrence);
  const hasSeveralDays = values.weekdays.length + values.rotationDays.length > 1;
  if (!hasSeveralDays && rotationIndex === null && otherRanges === null) return null;
  const sharedRanges = otherRanges && intersectDateRanges(otherRanges, values.dateRanges ?? otherRanges);
  const parts = [
    weekday && localizer.formatWeekday(weekday, 'long'),
    describeRotationIndex(schedule, rotationIndex, localizer),
    sharedRanges && describeCourseDates(sharedRanges, schedule.term, today, localizer),
  ];
  return localizer.translate('classEditor.overlapDays', { days: joinText(parts, ', ') });
}
