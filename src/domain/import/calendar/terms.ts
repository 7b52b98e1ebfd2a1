import { getWeekOfDay } from './epoch';
import { type ClassSeries, getFirstWeek, getLastDay, getLastWeek, sortAscending } from './series';

/** A class that ended up to this many weeks ago is still part of the timetable. */
const MAX_WEEKS_SINCE_END = 2;
/** A class that starts up to this many weeks ahead is already part of the timetable. */
const MAX_WEEKS_UNTIL_START = 12;

function countValues(values: readonly number[]): (value: number) => number {
  const counts = new Map<number, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return (value) => counts.get(value) ?? 0;
}

/** A term starts where both the classes that have ended and those that start outnumber those that continue. */
function listTermStartWeeks(classes: readonly ClassSeries[]): number[] {
  const boundedClasses = classes.filter(({ isOpenEnded }) => !isOpenEnded);
  const firstWeeks = classes.map(getFirstWeek);
  const endWeeks = boundedClasses.map((series) => getLastWeek(series) + 1);
  const countStarts = countValues(firstWeeks);
  const countBoundedStarts = countValues(boundedClasses.map(getFirstWeek));
  const countEnds = countValues(endWeeks);

  const startWeeks: number[] = [];
  let runningCount = 0;
  let endedCount = 0;
  for (const week of sortAscending(new Set([...firstWeeks, ...endWeeks]))) {
    runningCount -= countEnds(week);
    endedCount += countEnds(week);
    // A term that starts midweek, or has A/B weeks, takes two weeks to start all of its classes.
    const startingCount = countStarts(week) > 0 ? countStarts(week) + countStarts(week + 1) : 0;
    if (startWeeks.length === 0 || Math.min(endedCount, startingCount) > runningCount) {
      startWeeks.push(week);
      endedCount = 0;
    }
    runningCount += countBoundedStarts(week);
  }
  return startWeeks;
}

function getMedian(values: readonly number[]): number {
  return sortAscending(values)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Returns the classes of the current or next term, or of the latest term when all have ended. */
export function selectTermClasses(classes: readonly ClassSeries[], today: number): ClassSeries[] {
  const currentWeek = getWeekOfDay(today);
  const startWeeks = listTermStartWeeks(classes);
  // The term is the first one in which a class has yet to end, or else the last one.
  const nextEndWeek = classes
    .filter((series) => !series.isOpenEnded && getLastDay(series) >= today)
    .reduce((minWeek, series) => Math.min(minWeek, getLastWeek(series)), Infinity);
  const startWeek = startWeeks.filter((week) => week <= nextEndWeek).at(-1) ?? 0;
  const endWeek = startWeeks.find((week) => week > startWeek) ?? Infinity;
  const termClasses = classes.filter((series) => getFirstWeek(series) < endWeek && getLastWeek(series) >= startWeek);

  // Half-year courses among a majority of full-year courses start no term of their own.
  const minLastWeek = Math.min(currentWeek, getMedian(termClasses.map(getLastWeek))) - MAX_WEEKS_SINCE_END;
  const maxFirstWeek = Math.max(currentWeek, getMedian(termClasses.map(getFirstWeek))) + MAX_WEEKS_UNTIL_START;
  return termClasses.filter((series) => getLastWeek(series) >= minLastWeek && getFirstWeek(series) <= maxFirstWeek);
}
