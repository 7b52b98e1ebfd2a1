import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';

import { buildSession, TIMETABLE_ID } from './builders';

export function formatLocalTime(instant) {
  return format(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Returns 35 sessions, hourly from `firstStartMin` on Monday to Friday, each with its own subject. */
export function buildSchoolWeek({ timetableId = TIMETABLE_ID, firstStartMin = 540 } = {}) {
  return Array.from({ length: 35 }, (_, index) =>
    buildSession({
      timetableId,
      subject: `Subject ${index}`,
      weekday: Math.floor(index / 7) + 1,
      startMin: firstStartMin + (index % 7) * 60,
    }),
  );
}

/** Returns the time and title of a reminder 10 minutes before each session, without using the domain's date logic. */
export function listExpectedDeliveries(sessions, firstDate, lastDate) {
  return eachDayOfInterval({ start: `${firstDate}T00:00`, end: `${lastDate}T00:00` })
    .flatMap((day) =>
      sessions
        .filter(({ weekday }) => weekday === day.getDay())
        .map(({ startMin, subject }) => ({
          time: formatLocalTime(new Date(day).setMinutes(startMin - 10)),
          title: subject,
        })),
    )
    .sort((first, second) => first.time.localeCompare(second.time));
}
