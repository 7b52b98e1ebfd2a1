import { findAnchorDate, getRotationWeek, listPausedMondays } from '@/domain/schedule/rotation';
import { convertDayToDate, type DateRange, type IsoDate } from '@/domain/time/date';
import type { RotationWeek, WeekRotation } from '@/domain/timetable/schemas';

import { getDayInWeek } from './epoch';
import { getWeekLetter, type WeekBlock } from './week-letters';

type TermDates = {
  weekRotation: WeekRotation | null;
  excludedDateRanges: DateRange[];
  /** The weeks from `fromWeek` to the last class that are not days off. */
  schoolWeeks: { week: number; letter: RotationWeek | null }[];
};

type TermOptions = {
  blocks: readonly WeekBlock[];
  /** The distinct `rotationWeek` values of the classes. */
  classLetters: ReadonlySet<RotationWeek | null>;
  /** The first week about which the file is informative. */
  fromWeek: number;
};

/** The weeks without classes between two blocks. */
type Gap = { firstWeek: number; weekCount: number; firstLetter: RotationWeek; resumingLetter: RotationWeek };

function getMondayOfWeek(week: number): IsoDate {
  return convertDayToDate(getDayInWeek(week, 1));
}

function listGaps(blocks: readonly WeekBlock[]): Gap[] {
  return blocks.slice(1).map((block, index) => {
    const previousBlock = blocks[index] ?? block;
    const firstWeek = previousBlock.lastWeek + 1;
    const firstLetter = getWeekLetter(previousBlock, firstWeek);
    return { firstWeek, weekCount: block.firstWeek - firstWeek, firstLetter, resumingLetter: block.firstLetter };
  });
}

function isFollowingCalendar({ weekCount, firstLetter, resumingLetter }: Gap): boolean {
  return (weekCount % 2 === 0) === (firstLetter === resumingLetter);
}

/** Returns the rotation and the days off under which every week of `blocks` gets its letter. */
export function computeTermDates({ blocks, classLetters, fromWeek }: TermOptions): TermDates {
  const { firstWeek = fromWeek, firstLetter = 'A' } = blocks[0] ?? {};
  const gaps = listGaps(blocks);
  const pausesOverBreaks = !gaps.every(isFollowingCalendar);

  function countWeeksOff(gap: Gap): number {
    // When a pausing rotation advances by a letter over a gap, the last week of the gap must count as a school week.
    if (pausesOverBreaks) return gap.firstLetter === gap.resumingLetter ? gap.weekCount : gap.weekCount - 1;
    const isFreeWeek = gap.weekCount === 1 && !classLetters.has(null) && !classLetters.has(gap.firstLetter);
    return isFreeWeek ? 0 : gap.weekCount;
  }

  const breaks = [
    { firstWeek: fromWeek, weekCount: firstWeek > fromWeek + 1 ? firstWeek - fromWeek : 0 },
    ...gaps.map((gap) => ({ firstWeek: gap.firstWeek, weekCount: countWeeksOff(gap) })),
  ].filter(({ weekCount }) => weekCount > 0);
  const excludedDateRanges = breaks.map((weeks) => ({
    startDate: getMondayOfWeek(weeks.firstWeek),
    endDate: convertDayToDate(getDayInWeek(weeks.firstWeek + weeks.weekCount - 1, 7)),
  }));

  const firstMonday = getMondayOfWeek(firstWeek);
  const pausedMondays = listPausedMondays({
    weekRotation: { anchorDate: firstMonday, pausesOverBreaks },
    excludedDateRanges,
    sessions: [],
  });
  const hasRotation = classLetters.has('A') || classLetters.has('B');
  const weekRotation = hasRotation
    ? { anchorDate: findAnchorDate(pausedMondays, firstMonday, firstLetter), pausesOverBreaks }
    : null;

  const schoolWeeks: TermDates['schoolWeeks'] = [];
  for (let week = fromWeek; week <= (blocks.at(-1)?.lastWeek ?? 0); week++) {
    if (breaks.some((weeks) => weeks.firstWeek <= week && week < weeks.firstWeek + weeks.weekCount)) continue;
    schoolWeeks.push({ week, letter: getRotationWeek({ weekRotation, pausedMondays }, getMondayOfWeek(week)) });
  }
  return { weekRotation, excludedDateRanges, schoolWeeks };
}
