import { getLocalDate } from '@/domain/date';
import {
  createImportedTimetable,
  type ImportedTimetable,
  type ImportedTimetableError,
  type NameSources,
} from '@/domain/file-import/imported-timetable';
import { createNoticeList } from '@/domain/file-import/notice-list';
import { MAX_SESSION_COUNT } from '@/domain/limits';
import type { Result } from '@/domain/result';

import { findClasses } from './cadence';
import { isCalendarComplete, isCalendarText } from './calendar-markers';
import { collectSeries } from './collect-series';
import { convertDateToDay } from './epoch';
import { readCalendar } from './read-calendar';
import { isSample } from './sample-weeks';
import { scaleProgress, type Steps } from './steps';
import { buildTermContent } from './term-content';
import { selectTermClasses } from './terms';
import { mergeTitledLessons } from './titled-lessons';

export type CalendarImportError =
  ImportedTimetableError | { code: 'notCalendar' | 'incomplete' | 'noEvents' | 'tooManyOccurrences' };

export type CalendarImportResult = Result<ImportedTimetable, CalendarImportError>;

type ImportOptions = Omit<NameSources, 'title'> & { now: Date };

/** Finds the classes of one term in the iCalendar file `text`, at their times in the device's time zone. */
export function* importCalendar(text: string, { now, ...nameSources }: ImportOptions): Steps<CalendarImportResult> {
  if (!isCalendarText(text)) return { ok: false, error: { code: 'notCalendar' } };
  if (!isCalendarComplete(text)) return { ok: false, error: { code: 'incomplete' } };
  const today = convertDateToDay(getLocalDate(now));
  const { notices, addNotice } = createNoticeList();

  const calendar = yield* scaleProgress(readCalendar(text, addNotice), 0, 0.6);
  if (calendar.events.length === 0 && notices.length === 0) return { ok: false, error: { code: 'noEvents' } };
  const exactSeries = yield* scaleProgress(collectSeries(calendar, today, addNotice), 0.6, 0.9);
  if (!exactSeries) return { ok: false, error: { code: 'tooManyOccurrences' } };
  const seriesList = yield* scaleProgress(mergeTitledLessons(exactSeries), 0.9, 0.93);
  const classes = yield* scaleProgress(findClasses(seriesList, addNotice), 0.93, 0.98);

  const isSampleFile = isSample(seriesList);
  const isOneTerm = isSampleFile || classes.every(({ exportedFields }) => exportedFields !== null);
  const termClasses = new Set(isOneTerm ? classes : selectTermClasses(classes, today));
  if (termClasses.size > MAX_SESSION_COUNT) return { ok: false, error: { code: 'tooManyClasses' } };
  for (const series of classes) {
    if (!termClasses.has(series)) addNotice('otherTerm', series.title);
    yield 0.98;
  }
  if (termClasses.size === 0) return { ok: false, error: { code: 'noClasses', notices } };

  const contentOptions = { today, isSample: isSampleFile, addNotice };
  const content = yield* scaleProgress(buildTermContent([...termClasses], contentOptions), 0.98, 1);
  return createImportedTimetable({ ...nameSources, ...content, title: calendar.title, notices });
}
