import { groupByKey } from '@/domain/common/group-by-key';
import type { DatedEvent } from '@/domain/import/dated/dated-event';
import type { AddNotice } from '@/domain/import/notice-list';
import type { Steps } from '@/domain/import/steps';
import type { DaysOff } from '@/domain/schedule/types';
import { convertDateToDay, convertDayToDate, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

import type { CalendarTime } from './calendar-time';
import { getDayOfMinute } from './epoch';
import { expandEvent, type ExpansionContext, hasSupportedDates } from './event-times';
import type { CalendarEvent } from './events';
import type { Calendar } from './read-calendar';

/** `zoneId` is the zone of the timetable, or null for the device's zone. */
type ExpansionOptions = { today: IsoDate; zoneId: string | null; addNotice: AddNotice };

type ExpandedCalendar = { events: DatedEvent[]; allDayEvents: DaysOff[] };

/** `source` gives the text, status and length of the occurrence that starts at `minute`. */
type Instance = { source: CalendarEvent; minute: number };

const MAX_OCCURRENCE_COUNT = 100_000;
/** How far after today, or after the first event if that is later, the file is read. */
const HORIZON_DAY_COUNT = 2 * 366;

function getDateOfMinute(minute: number): IsoDate {
  return convertDayToDate(getDayOfMinute(minute));
}

/** Applies the latest of `replacements` that starts at or before `minute` and also replaces later occurrences. */
function resolveInstance(
  instance: Instance,
  replacements: readonly CalendarEvent[],
  context: ExpansionContext,
): Instance {
  const convertTime = ({ minute, zoneId }: CalendarTime): number =>
    context.convertMinute(minute, zoneId, context.zoneId);
  const source = replacements.filter(({ replacedTime }) => convertTime(replacedTime!) <= instance.minute).at(-1);
  if (!source) return instance;
  return { source, minute: instance.minute + convertTime(source.start) - convertTime(source.replacedTime!) };
}

/** Lists every occurrence of `calendar`. Returns null past `MAX_OCCURRENCE_COUNT`. */
export function* expandCalendar(
  calendar: Calendar,
  { today, zoneId, addNotice }: ExpansionOptions,
): Steps<ExpandedCalendar | null> {
  const { convertMinute } = calendar;
  const firstMinute = calendar.events.reduce((minMinute, { start }) => Math.min(minMinute, start.minute), Infinity);
  const horizonDay = Math.max(convertDateToDay(today), getDayOfMinute(firstMinute)) + HORIZON_DAY_COUNT;
  const context = { horizonDay, zoneId, convertMinute };
  const replacementsByUid = groupByKey(
    calendar.events.filter((event) => event.uid !== '' && event.replacedTime && hasSupportedDates(event)),
    ({ uid }) => uid,
  );
  const recurringEvents = calendar.events.filter(
    ({ uid, replacedTime }) => !replacedTime && replacementsByUid.has(uid),
  );
  const subjectsByUid = new Map(recurringEvents.map(({ uid, details }) => [uid, details.subject]));
  const expanded: ExpandedCalendar = { events: [], allDayEvents: [] };
  let occurrenceCount = 0;

  function addInstance(
    { source, minute }: Instance,
    repetition: Pick<DatedEvent, 'isRecurring' | 'isOpenEnded'>,
  ): void {
    const { uid, details, start, end } = source;
    const subject = details.subject || (subjectsByUid.get(uid) ?? '');
    const date = getDateOfMinute(minute);
    const durationMin = convertMinute(end.minute, end.zoneId, start.zoneId) - start.minute;
    if (source.isCancelled) {
      addNotice('cancelled', subject, date);
    } else if (start.isDate || durationMin >= MINUTES_PER_DAY - 1) {
      const endDate = getDateOfMinute(minute + Math.max(0, durationMin - 1));
      expanded.allDayEvents.push({ startDate: date, endDate, name: subject });
    } else {
      expanded.events.push({
        ...details,
        ...repetition,
        subject,
        date,
        startMin: minute % MINUTES_PER_DAY,
        durationMin,
      });
    }
  }

  for (const [index, event] of calendar.events.entries()) {
    yield index / calendar.events.length;
    const { details, start, rules } = event;
    if (!hasSupportedDates(event) || getDayOfMinute(start.minute) > horizonDay) {
      addNotice('otherTerm', details.subject, getDateOfMinute(start.minute));
      continue;
    }
    const replacements = event.replacedTime ? [] : (replacementsByUid.get(event.uid) ?? []);
    const replacedTimes = replacements.map(({ replacedTime }) => replacedTime!);
    const { startMinutes, isOpenEnded } = expandEvent(event, replacedTimes, context);
    occurrenceCount += startMinutes.length + replacements.length;
    if (occurrenceCount > MAX_OCCURRENCE_COUNT) return null;

    const hasNoDate = startMinutes.length + replacements.length + event.excludedTimes.length === 0;
    if (hasNoDate) addNotice('unreadable', details.subject, getDateOfMinute(start.minute));
    if (event.hasInvalidException) addNotice('unreadableException', details.subject, getDateOfMinute(start.minute));

    // Some exporters give every exam a rule with one date, whereas a Weekglass export gives a rule only to a class.
    const hasSeveralDates = startMinutes.length > 1 || details.exportedClassId !== undefined;
    const isRecurring =
      hasSeveralDates && rules.some(({ frequency }) => frequency === 'WEEKLY' || frequency === 'DAILY');
    const rangeReplacements = replacements
      .filter(({ replacesLaterTimes }) => replacesLaterTimes)
      .sort((first, second) => first.replacedTime!.minute - second.replacedTime!.minute);
    for (const minute of startMinutes)
      addInstance(resolveInstance({ source: event, minute }, rangeReplacements, context), { isRecurring, isOpenEnded });
  }
  return expanded;
}
