import type { Result } from '@/domain/common/result';
import {
  createImportedTimetable,
  type ImportedTimetable,
  type ImportedTimetableError,
  type NameSources,
} from '@/domain/import/imported-timetable';
import { createNoticeList, type NoticeList } from '@/domain/import/notice-list';
import { convertDateToDay, getLocalDate } from '@/domain/time/date';
import { MAX_SESSION_COUNT } from '@/domain/timetable/limits';

import { findClasses } from './cadence';
import { isCalendarComplete, isCalendarText } from './calendar-markers';
import { collectSeries } from './collect-series';
import { readCalendar } from './read-calendar';
import { isSample } from './sample-weeks';
import type { Series } from './series';
import { scaleProgress, type Steps } from './steps';
import { buildTermContent } from './term-content';
import { selectTermClasses } from './terms';
import { mergeTitledLessons } from './titled-lessons';
import { findZoneDifference, type ZoneDifference } from './zone-difference';

export type CalendarImportError =
  ImportedTimetableError | { code: 'notCalendar' | 'incomplete' | 'noEvents' | 'tooManyOccurrences' };

/** With a `zoneDifference`, the result depends on the `zoneId` option, which the user has to choose. */
type CalendarImportResult = Result<ImportedTimetable, CalendarImportError> & { zoneDifference?: ZoneDifference | null };

type ImportOptions = Omit<NameSources, 'title'> & {
  now: Date;
  /** The IANA name of the device's time zone. */
  deviceZoneId: string;
  /** The zone whose wall-clock times the classes get. Null, the default, is the device's zone. */
  zoneId?: string | null;
};

type TimetableOptions = { today: number; nameSources: NameSources; noticeList: NoticeList };

/** Finds the classes among `exactSeries`, and builds the timetable of one term. */
function* buildTimetable(
  exactSeries: readonly Series[],
  { today, nameSources, noticeList }: TimetableOptions,
): Steps<Result<ImportedTimetable, ImportedTimetableError>> {
  const { notices, addNotice } = noticeList;
  const seriesList = yield* scaleProgress(mergeTitledLessons(exactSeries), 0, 0.3);
  const classes = yield* scaleProgress(findClasses(seriesList, addNotice), 0.3, 0.8);

  const isSampleFile = isSample(seriesList);
  const isOneTerm = isSampleFile || classes.every(({ exportedFields }) => exportedFields !== null);
  const termClasses = new Set(isOneTerm ? classes : selectTermClasses(classes, today));
  if (termClasses.size > MAX_SESSION_COUNT) return { ok: false, error: { code: 'tooManyClasses' } };
  for (const series of classes) {
    if (!termClasses.has(series)) addNotice('otherTerm', series.title);
    yield 0.8;
  }
  if (termClasses.size === 0) return { ok: false, error: { code: 'noClasses', notices } };

  const contentOptions = { today, isSample: isSampleFile, addNotice };
  const content = yield* scaleProgress(buildTermContent([...termClasses], contentOptions), 0.8, 1);
  return createImportedTimetable({ ...nameSources, ...content }, noticeList);
}

/** Converts the iCalendar file `text` to events, the events to series, and the series to a timetable. */
export function* importCalendar(
  text: string,
  { now, deviceZoneId, zoneId = null, ...names }: ImportOptions,
): Steps<CalendarImportResult> {
  if (!isCalendarText(text)) return { ok: false, error: { code: 'notCalendar' } };
  if (!isCalendarComplete(text)) return { ok: false, error: { code: 'incomplete' } };
  const today = convertDateToDay(getLocalDate(now));
  const noticeList = createNoticeList();
  const { notices, addNotice } = noticeList;

  const calendar = yield* scaleProgress(readCalendar(text, deviceZoneId, addNotice), 0, 0.6);
  if (calendar.events.length === 0 && notices.length === 0) return { ok: false, error: { code: 'noEvents' } };

  const seriesList = yield* scaleProgress(collectSeries(calendar, { today, zoneId, addNotice }), 0.6, 0.9);
  if (!seriesList) return { ok: false, error: { code: 'tooManyOccurrences' } };
  if (seriesList.length === 0) return { ok: false, error: { code: 'noClasses', notices } };

  const nameSources = { ...names, title: calendar.title };
  const result = yield* scaleProgress(buildTimetable(seriesList, { today, nameSources, noticeList }), 0.9, 1);
  return { ...result, zoneDifference: findZoneDifference(calendar) };
}
