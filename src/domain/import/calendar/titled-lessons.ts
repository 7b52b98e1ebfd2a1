import { addToGroup } from '@/domain/common/group-by-key';

import { getFirstWeek, listActiveWeeks, type Series } from './series';
import type { Steps } from './steps';

/** Fewer events that start with the same words are more often exams than lessons. */
const MIN_LESSON_COUNT = 4;

function getLessonKey(series: Series): string {
  const { title, weekday, startMin, durationMin, eventsByWeek } = series;
  const location = eventsByWeek.get(getFirstWeek(series))?.location;
  return `${weekday} ${startMin} ${durationMin} ${title.split(' ', 1)[0]} ${location}`;
}

function findCommonWords(lessons: readonly [Series, ...Series[]]): string {
  let words = lessons[0].title.split(' ');
  for (const { title } of lessons) {
    const otherWords = title.split(' ');
    const differenceIndex = words.findIndex((word, index) => word !== otherWords[index]);
    if (differenceIndex >= 0) words = words.slice(0, differenceIndex);
  }
  return words.join(' ').replace(/ ?[-–—:,|#]$/, '');
}

/** Merges single events in one slot and room, such as "Ethics: Kant" and "Ethics: Mill", under their common words. */
export function* mergeTitledLessons(seriesList: readonly Series[]): Steps<Series[]> {
  const mergedSeries: Series[] = [];
  const lessonsByKey = new Map<string, [Series, ...Series[]]>();
  for (const [index, series] of seriesList.entries()) {
    if (series.hasRule || series.weeks.length > 1) mergedSeries.push(series);
    else addToGroup(lessonsByKey, getLessonKey(series), series);
    yield index / seriesList.length;
  }
  for (const lessons of lessonsByKey.values()) {
    const weeks = lessons.length < MIN_LESSON_COUNT ? [] : listActiveWeeks(lessons);
    if (weeks.length === lessons.length) {
      const eventsByWeek = new Map(lessons.flatMap((lesson) => [...lesson.eventsByWeek]));
      mergedSeries.push({
        ...lessons[0],
        title: findCommonWords(lessons),
        fullTitle: lessons[0].title,
        weeks,
        eventsByWeek,
      });
    } else {
      for (const lesson of lessons) mergedSeries.push(lesson);
    }
    yield 1;
  }
  return mergedSeries;
}
