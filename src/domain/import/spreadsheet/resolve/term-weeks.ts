import type { Entry, TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import { addDays, type DateRange, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';

/** Joins consecutive weeks of the ascending `weekNumbers`. */
function listDateRanges(weekNumbers: readonly number[], weekOneMonday: IsoDate): DateRange[] {
  const ranges: DateRange[] = [];
  for (const [index, weekNumber] of weekNumbers.entries()) {
    const startDate = addDays(weekOneMonday, (weekNumber - 1) * DAYS_PER_WEEK);
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    if (weekNumbers[index - 1] === weekNumber - 1) ranges.at(-1)!.endDate = endDate;
    else ranges.push({ startDate, endDate });
  }
  return ranges;
}

/** Week numbers that are too high for a rotation count the weeks of a term. Asks for a date, and converts them to dates. */
export function resolveTermWeeks(content: TableContent, { firstWeekDate }: Answers): Resolution<TableContent> {
  const weekNumbers = new Set(content.entries.flatMap(({ weeks }) => (weeks && !weeks.isCyclic ? weeks.numbers : [])));
  const weekNumber = Math.min(...weekNumbers);
  const lastWeekNumber = Math.max(...weekNumbers);
  if (lastWeekNumber <= ROTATION_LENGTH_RANGES.week.max) return { status: 'resolved', value: content };
  if (!firstWeekDate) return { status: 'asking', question: { kind: 'firstWeek', weekNumber, lastWeekNumber } };

  const weekOneMonday = addDays(getMonday(firstWeekDate), (1 - weekNumber) * DAYS_PER_WEEK);
  const termNumbers = Array.from({ length: lastWeekNumber - weekNumber + 1 }, (_, index) => weekNumber + index);
  const entries = content.entries.map((entry): Entry => {
    const { weeks } = entry;
    if (!weeks) return entry;
    const numbers = weeks.isCyclic
      ? termNumbers.filter((number) => weeks.numbers.some((cyclicNumber) => cyclicNumber % 2 === number % 2))
      : weeks.numbers;
    return { ...entry, weeks: undefined, dateRanges: listDateRanges(numbers, weekOneMonday) };
  });
  return { status: 'resolved', value: { ...content, entries } };
}
