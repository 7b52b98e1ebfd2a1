import { groupByKey } from '@/domain/common/group-by-key';
import { DAYS_PER_WEEK } from '@/domain/time/date';

import {
  type Cadence,
  getFirstDay,
  getFirstWeek,
  getLastDay,
  getLastWeek,
  listActiveWeeks,
  type Series,
} from './series';

const MAX_SAMPLE_WEEK_COUNT = 3;
/** Fewer events on a date are appointments and not a school day. */
const MIN_SCHOOL_DAY_EVENT_COUNT = 3;

/** A sample lists a few weeks of a timetable without rules, so a class may occur in it only once. */
export function isSample(seriesList: readonly Series[]): boolean {
  let firstWeek = Infinity;
  let lastWeek = -Infinity;
  for (const series of seriesList) {
    firstWeek = Math.min(firstWeek, getFirstWeek(series));
    lastWeek = Math.max(lastWeek, getLastWeek(series));
    if (series.hasRule || lastWeek - firstWeek >= MAX_SAMPLE_WEEK_COUNT) return false;
  }
  return true;
}

function getSlotKey({ weekday, startMin }: Series, week: number): string {
  return `${weekday} ${startMin} ${week % 2}`;
}

/** Returns the series that share their slot with another series in alternate weeks. */
function findAlternatingSeries(sample: readonly Series[]): Set<Series> {
  const candidates = sample.filter(({ weeks }) => !weeks.some((week) => weeks.includes(week + 1)));
  const slotKeys = new Set(candidates.map((series) => getSlotKey(series, getFirstWeek(series))));
  return new Set(candidates.filter((series) => slotKeys.has(getSlotKey(series, getFirstWeek(series) + 1))));
}

/** Returns the weekdays for which `sample` has one school day, because it is short or the others were holidays. */
function listSingleDateWeekdays(sample: readonly Series[]): number[] {
  const firstDay = sample.reduce((minDay, series) => Math.min(minDay, getFirstDay(series)), Infinity);
  const lastDay = sample.reduce((maxDay, series) => Math.max(maxDay, getLastDay(series)), -Infinity);
  return [...groupByKey(sample, ({ weekday }) => weekday)].flatMap(([weekday, seriesList]) => {
    const day = getFirstDay(seriesList[0]);
    const isCoveredOnce = day - DAYS_PER_WEEK < firstDay && lastDay < day + DAYS_PER_WEEK;
    const hasOneSchoolDay = seriesList.length >= MIN_SCHOOL_DAY_EVENT_COUNT && listActiveWeeks(seriesList).length === 1;
    return isCoveredOnce || hasOneSchoolDay ? [weekday] : [];
  });
}

export function createSampleClassifier(sample: readonly Series[]): (series: Series) => Cadence | null {
  const singleDateWeekdays = listSingleDateWeekdays(sample);
  const alternatingSeries = findAlternatingSeries(sample);
  const hasRotation = alternatingSeries.size >= sample.length / 2;

  return (series) => {
    const { weeks, weekday } = series;
    if (hasRotation) return weeks.some((week) => weeks.includes(week + 1)) ? 'weekly' : 'fortnightly';
    // A lesson and its substitute both become classes, so that the user can resolve their overlap.
    return weeks.length > 1 || alternatingSeries.has(series) || singleDateWeekdays.includes(weekday) ? 'weekly' : null;
  };
}
