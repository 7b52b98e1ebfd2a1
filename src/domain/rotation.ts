import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getMonday,
  isDateInRanges,
  type IsoDate,
  MONDAY_TO_FRIDAY,
} from './date';
import type { WeeklySlot } from './overlap';
import type { RotationWeek, WeekRotation } from './schemas';

type PauseInput = { weekRotation: WeekRotation | null; excludedDateRanges: DateRange[]; sessions: WeeklySlot[] };
type RotationCalendar = { weekRotation: WeekRotation | null; pausedMondays: IsoDate[] };

/** Returns the Monday of each week that does not advance the rotation because all of its class days are off. */
export function listPausedMondays({ weekRotation, excludedDateRanges, sessions }: PauseInput): IsoDate[] {
  if (!weekRotation?.pausesOverBreaks) return [];
  const classWeekdays = sessions.length > 0 ? [...new Set(sessions.map(({ weekday }) => weekday))] : MONDAY_TO_FRIDAY;
  return listIntersectedMondays(excludedDateRanges).filter((monday) =>
    classWeekdays.every((weekday) => isDateInRanges(addDays(monday, weekday - 1), excludedDateRanges)),
  );
}

/** Returns the Monday of each week that intersects `ranges`, once. */
function listIntersectedMondays(ranges: DateRange[]): IsoDate[] {
  const mondays: IsoDate[] = [];
  let monday = '';
  for (const range of [...ranges].sort((first, second) => (first.startDate < second.startDate ? -1 : 1))) {
    const firstMonday = getMonday(range.startDate);
    if (firstMonday > monday) monday = firstMonday;
    while (monday <= range.endDate) {
      mondays.push(monday);
      monday = addDays(monday, DAYS_PER_WEEK);
    }
  }
  return mondays;
}

/** Returns null when there is no rotation. A paused week has the letter that school resumes with. */
export function getRotationWeek({ weekRotation, pausedMondays }: RotationCalendar, date: IsoDate): RotationWeek | null {
  if (!weekRotation) return null;
  const monday = getMonday(date);
  const { anchorDate } = weekRotation;
  const [fromMonday, toMonday] = anchorDate <= monday ? [anchorDate, monday] : [monday, anchorDate];
  const weekCount = countDaysBetween(fromMonday, toMonday) / DAYS_PER_WEEK;
  const pausedWeekCount = pausedMondays.filter((paused) => fromMonday <= paused && paused < toMonday).length;
  return (weekCount - pausedWeekCount) % 2 === 0 ? 'A' : 'B';
}

/** Returns the `anchorDate` for which the week of `date` is `rotationWeek`. */
export function findAnchorDate(pausedMondays: IsoDate[], date: IsoDate, rotationWeek: RotationWeek): IsoDate {
  let monday = getMonday(date);
  if (rotationWeek === 'A') return monday;
  do {
    monday = addDays(monday, -DAYS_PER_WEEK);
  } while (pausedMondays.includes(monday));
  return monday;
}

export function getOtherRotationWeek(rotationWeek: RotationWeek): RotationWeek {
  return rotationWeek === 'A' ? 'B' : 'A';
}

/** Returns the sessions that belong to `rotationWeek` or to every week. */
export function filterByRotationWeek<Session extends WeeklySlot>(
  sessions: readonly Session[],
  rotationWeek: RotationWeek | null,
): Session[] {
  return sessions.filter((session) => session.rotationWeek === null || session.rotationWeek === rotationWeek);
}
