import { importCalendar } from '@/domain/import/calendar/import-calendar';
import { compareSlots, describeSlot } from '@/domain/import/session-slot';
import { runSteps } from '@/domain/import/steps';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays } from '@/domain/time/date';

import { buildLocalizer } from './builders';

/** The Monday of week 0. In the tests' time zone, the clocks change at the end of week 3. */
export const TERM_START = '2027-03-01';

/** Math in Room 3 on `TERM_START`, 09:00–09:50. A key may include parameters, and a null value removes a property. */
export function buildEvent(properties = {}) {
  const hasStart = Object.keys(properties).some((name) => name.startsWith('DTSTART'));
  const defaults = {
    SUMMARY: 'Math',
    LOCATION: 'Room 3',
    DTSTART: hasStart ? null : '20270301T090000',
    DURATION: 'PT50M',
  };
  const lines = Object.entries({ ...defaults, ...properties })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}:${value}`);
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

export function buildWeeklyEvent(properties = {}) {
  return buildEvent({ RRULE: 'FREQ=WEEKLY;COUNT=10', ...properties });
}

/** Returns one event without a rule for each of `weeks`. */
export function buildSingleEvents(weeks, { weekday = 1, time = '090000', ...properties } = {}) {
  return weeks.map((week) => {
    const date = addDays(TERM_START, week * 7 + weekday - 1);
    return buildEvent({ DTSTART: `${date.replaceAll('-', '')}T${time}`, ...properties });
  });
}

export function buildCalendar(...components) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

export function importText(text, today = TERM_START, zoneId = null) {
  const steps = importCalendar(text, {
    deviceZoneId: 'Europe/Berlin',
    now: new Date(`${today}T07:00`),
    zoneId,
    fileName: 'term.ics',
    defaultName: 'Imported',
  });
  return runSteps(steps);
}

/** Returns the draft, its schedule and the notices of a calendar that must import. */
export function importEvents(components, today = TERM_START) {
  const result = importText(buildCalendar(...components), today);
  if (!result.ok) throw new Error(`components must import, received ${JSON.stringify(result.error)}`);
  return { ...result.value, schedule: result.value.draft.schedule };
}

/** Returns lines such as `Mon 09:00 Math`, `Tue 10:00 Art A` and `Fri 5 March · 09:00 Exam`. */
export function listClasses({ schedule }) {
  const localizer = buildLocalizer();
  return [...schedule.sessions]
    .sort((first, second) => compareSlots(schedule, first, second))
    .map((session) => {
      const [start] = describeSlot(schedule, session, localizer).split('–');
      const letters = session.recurrence.rotationIndexes?.map((index) => 'ABCD'[index]) ?? [];
      return [start, session.subject, ...letters].join(' ');
    });
}

/** Returns the weeks from 0 to `lastWeek` in which the app would show `subject`. */
export function listSubjectWeeks({ schedule }, subject, lastWeek) {
  const dayOffsets = [...Array((lastWeek + 1) * 7).keys()];
  return dayOffsets
    .filter((offset) =>
      resolveDay(schedule, addDays(TERM_START, offset)).occurrences.some((other) => other.subject === subject),
    )
    .map((offset) => Math.floor(offset / 7));
}
