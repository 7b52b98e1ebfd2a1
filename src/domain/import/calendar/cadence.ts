import type { AddNotice } from '@/domain/import/notice-list';

import { createSampleClassifier, isSample } from './sample-weeks';
import { type Cadence, type ClassSeries, groupWeeksByField, listActiveWeeks, type Series } from './series';
import type { Steps } from './steps';

/** Numbers the weeks that have classes consecutively, so that a holiday is no gap. */
type WeekIndexes = ReadonlyMap<number, number>;

/** In a longer file, two events with one title are more often tests or substitutions than a class. */
const MAX_WEEK_COUNT_FOR_PAIRS = 5;
/** The share of its gaps that a fortnightly class may have at one week, because of a moved occurrence. */
const MAX_ONE_WEEK_GAP_RATIO = 0.2;

function findCadence({ weeks, hasRule }: Series, weekIndexes: WeekIndexes): Cadence | null {
  if (weeks.length < (hasRule || weekIndexes.size <= MAX_WEEK_COUNT_FOR_PAIRS ? 2 : 3)) return null;
  const gaps = weeks.slice(1).map((week, index) => {
    const previousWeek = weeks[index] ?? week;
    return {
      weekCount: week - previousWeek,
      activeWeekCount: (weekIndexes.get(week) ?? 0) - (weekIndexes.get(previousWeek) ?? 0),
    };
  });
  const getGapRatio = (length: number): number =>
    gaps.filter((gap) => gap.weekCount === length || gap.activeWeekCount === length).length / gaps.length;
  const oneWeekGapRatio = gaps.filter((gap) => gap.weekCount === 1).length / gaps.length;

  if (oneWeekGapRatio <= MAX_ONE_WEEK_GAP_RATIO && getGapRatio(2) >= 0.5) return 'fortnightly';
  // The weeks that such a class misses become its skipped dates.
  const shortGapRatio = gaps.filter((gap) => gap.activeWeekCount <= 2).length / gaps.length;
  return oneWeekGapRatio > 0 && shortGapRatio > 0.5 ? 'weekly' : null;
}

/** A weekly class that alternates between two rooms is one class in week A and another in week B. */
function splitByRoom(series: Series, weekIndexes: WeekIndexes): ClassSeries[] | null {
  const rooms = groupWeeksByField(series, 'location');
  if (rooms.length !== 2) return null;
  const parts = rooms.map(({ weeks }) => ({ ...series, weeks, cadence: 'fortnightly' as const }));
  return parts.every((part) => findCadence(part, weekIndexes) === 'fortnightly') ? parts : null;
}

/** Returns the series that are weekly or fortnightly classes. */
export function* findClasses(seriesList: readonly Series[], addNotice: AddNotice): Steps<ClassSeries[]> {
  const activeWeeks = listActiveWeeks(seriesList.filter(({ weeks }) => weeks.length > 1));
  const weekIndexes = new Map(activeWeeks.map((week, index) => [week, index]));
  const findSampleCadence = isSample(seriesList) ? createSampleClassifier(seriesList) : null;

  function classifySeries(series: Series): ClassSeries[] {
    if (series.exportedFields)
      return [{ ...series, cadence: series.exportedFields.rotationWeek ? 'fortnightly' : 'weekly' }];
    const cadence = findSampleCadence ? findSampleCadence(series) : findCadence(series, weekIndexes);
    if (cadence === null) return [];
    return (cadence === 'weekly' && splitByRoom(series, weekIndexes)) || [{ ...series, cadence }];
  }

  const classes: ClassSeries[] = [];
  for (const [index, series] of seriesList.entries()) {
    const seriesClasses = classifySeries(series);
    if (seriesClasses.length === 0) addNotice(series.weeks.length === 1 ? 'happensOnce' : 'notWeekly', series.title);
    classes.push(...seriesClasses);
    yield index / seriesList.length;
  }
  return classes;
}
