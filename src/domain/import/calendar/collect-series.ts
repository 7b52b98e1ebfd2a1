import { groupByKey } from '@/domain/common/group-by-key';
import { findTimeProblem } from '@/domain/import/class-candidate';
import { normalizeLine } from '@/domain/import/import-text';
import type { AddNotice, NoticeReason } from '@/domain/import/notice-list';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import { normalizeSubject } from '@/domain/timetable/subjects';

import type { CalendarTime } from './calendar-time';
import { getDayOfMinute, getWeekdayOfDay, getWeekOfDay } from './epoch';
import { type EventTimes, expandEvent, hasSupportedDates } from './event-times';
import type { CalendarEvent } from './events';
import type { Calendar } from './read-calendar';
import { type Series, sortAscending } from './series';
import type { Steps } from './steps';

/** `zoneId` is the zone of the timetable, or null for the device's zone. */
type SeriesOptions = { today: number; zoneId: string | null; addNotice: AddNotice };

const MAX_OCCURRENCE_COUNT = 500_000;

function findOmissionReason(event: CalendarEvent): NoticeReason | null {
  if (event.isCancelled) return 'cancelled';
  if (event.start.isDate) return 'allDay';
  if (event.rules.some(({ frequency }) => frequency === null)) return 'notWeekly';
  return hasSupportedDates(event) ? null : 'otherTerm';
}

function findDurationProblem({ start }: CalendarEvent, durationMin: number): NoticeReason | null {
  if (durationMin < 0) return 'unreadable';
  if (start.minute % MINUTES_PER_DAY === 0 && durationMin >= MINUTES_PER_DAY - 1) return 'allDay';
  return findTimeProblem({ startMin: 0, durationMin });
}

function addOccurrences(
  seriesByKey: Map<string, Series>,
  event: CalendarEvent,
  { title, durationMin, startMinutes, isOpenEnded }: EventTimes & Pick<Series, 'title' | 'durationMin'>,
): void {
  const { exportedFields } = event;
  const eventKey = `${durationMin} ${exportedFields ? event.uid : normalizeSubject(title)}`;
  for (const minute of startMinutes) {
    const day = getDayOfMinute(minute);
    const weekday = getWeekdayOfDay(day);
    const startMin = minute - day * MINUTES_PER_DAY;
    const key = `${weekday} ${startMin} ${eventKey}`;
    let series = seriesByKey.get(key);
    if (!series) {
      series = {
        title,
        weekday,
        startMin,
        durationMin,
        weeks: [],
        eventsByWeek: new Map(),
        hasRule: false,
        isOpenEnded,
        exportedFields,
      };
      seriesByKey.set(key, series);
    }
    series.eventsByWeek.set(getWeekOfDay(day), event);
    series.hasRule ||= event.rules.length > 0;
    series.isOpenEnded ||= isOpenEnded;
  }
}

/** Expands the events and groups their occurrences. Returns null past `MAX_OCCURRENCE_COUNT`. */
export function* collectSeries(
  { events, convertMinute }: Calendar,
  { today, zoneId, addNotice }: SeriesOptions,
): Steps<Series[] | null> {
  const replacements = events.filter(({ replacedTime }) => replacedTime !== null);
  const replacementsByUid = groupByKey(replacements, ({ uid }) => uid);
  const recurringEvents = events.filter(({ uid, replacedTime }) => !replacedTime && replacementsByUid.has(uid));
  const recurringTitlesByUid = new Map(recurringEvents.map(({ uid, title }) => [uid, title]));
  const context = { today, zoneId, convertMinute, replacementsByUid };
  const seriesByKey = new Map<string, Series>();
  let occurrenceCount = 0;

  for (const [index, event] of events.entries()) {
    yield index / events.length;
    const { start, end, replacedTime } = event;
    const countMinutesFromStart = (time: CalendarTime): number =>
      convertMinute(time.minute, time.zoneId, start.zoneId) - start.minute;
    const recurringTitle = recurringTitlesByUid.get(event.uid) ?? '';
    const omissionReason = findOmissionReason(event);
    const durationMin = omissionReason ? 0 : countMinutesFromStart(end);
    const reason = omissionReason ?? findDurationProblem(event, durationMin);
    if (reason) {
      addNotice(reason, event.title || recurringTitle);
      continue;
    }

    const { startMinutes, isOpenEnded } = expandEvent(event, context);
    if (startMinutes.length === 0 && !replacementsByUid.has(event.uid)) addNotice('notWeekly', event.title);
    occurrenceCount += startMinutes.length;
    if (occurrenceCount > MAX_OCCURRENCE_COUNT) return null;

    // An occurrence that was renamed but not moved, such as "Maths (test)", still belongs to its class.
    const isUnmoved = replacedTime && countMinutesFromStart(replacedTime) === 0;
    const title = normalizeLine((isUnmoved && recurringTitle) || event.title);
    addOccurrences(seriesByKey, event, { title, durationMin, startMinutes, isOpenEnded });
  }

  for (const series of seriesByKey.values()) {
    series.weeks = sortAscending(series.eventsByWeek.keys());
    yield 1;
  }
  return [...seriesByKey.values()];
}
