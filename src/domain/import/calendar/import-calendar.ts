import type { Result } from '@/domain/common/result';
import { createDatedTimetable } from '@/domain/import/dated/dated-timetable';
import type { ImportedTimetable, ImportedTimetableError, NameSources } from '@/domain/import/imported-timetable';
import { createNoticeList } from '@/domain/import/notice-list';
import { scaleProgress, type Steps } from '@/domain/import/steps';
import { getLocalDate } from '@/domain/time/date';

import { hasTooManyEvents, isCalendarComplete, isCalendarText } from './calendar-markers';
import { expandCalendar } from './expand-calendar';
import { readCalendar } from './read-calendar';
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

/** Converts the iCalendar file `text` to events, the events to their occurrences, and those to a timetable. */
export function* importCalendar(
  text: string,
  { now, deviceZoneId, zoneId = null, ...names }: ImportOptions,
): Steps<CalendarImportResult> {
  if (!isCalendarText(text)) return { ok: false, error: { code: 'notCalendar' } };
  if (!isCalendarComplete(text)) return { ok: false, error: { code: 'incomplete' } };
  if (hasTooManyEvents(text)) return { ok: false, error: { code: 'tooManyClasses' } };
  const today = getLocalDate(now);
  const noticeList = createNoticeList();
  const { addNotice, listNotices } = noticeList;

  const calendar = yield* scaleProgress(readCalendar(text, deviceZoneId, addNotice), 0, 0.4);
  if (calendar.events.length === 0 && listNotices().length === 0) return { ok: false, error: { code: 'noEvents' } };

  const occurrences = yield* scaleProgress(expandCalendar(calendar, { today, zoneId, addNotice }), 0.4, 0.5);
  if (!occurrences) return { ok: false, error: { code: 'tooManyOccurrences' } };

  const content = { ...names, ...occurrences, title: calendar.title, today };
  const result = yield* scaleProgress(createDatedTimetable(content, noticeList), 0.5, 1);
  return result.ok ? { ...result, zoneDifference: findZoneDifference(calendar) } : result;
}
