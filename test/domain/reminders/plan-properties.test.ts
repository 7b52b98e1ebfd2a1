import { buildData, buildLocalizer, buildSchedule, buildTimetable } from '@test/support/builders';
import { buildSchoolWeek } from '@test/support/reminder-builders';
import { addWeeks } from 'date-fns/addWeeks';
import fc from 'fast-check';

import { planReminders } from '@/domain/reminders/plan-reminders';
import { listOccurrences } from '@/domain/schedule/occurrences';
import { addDays, getLocalInstant } from '@/domain/time/date';

/** The clocks go back 13 days later. */
const FIRST_DATE = '2027-10-18';
const DATES = Array.from({ length: 23 }, (_, index) => addDays(FIRST_DATE, index));
const localizer = buildLocalizer();

const timetableArbitrary = fc.record({
  firstStartMin: fc.constantFrom(0, 510, 540),
  daysOff: fc.subarray(DATES, { maxLength: 3 }),
  sessionFields: fc.array(
    fc.record({
      rotationWeek: fc.constantFrom(null, null, 'A', 'B'),
      excludedDates: fc.subarray(DATES, { maxLength: 2 }),
    }),
    { maxLength: 35, size: 'max' },
  ),
});

const dataArbitrary = fc
  .tuple(fc.array(timetableArbitrary, { minLength: 1, maxLength: 5 }), fc.constantFrom('everyClass', 'firstClass'))
  .map(([entries, reminderScope]) => {
    const timetables = entries.map(({ daysOff }, index) =>
      buildTimetable({
        id: String(index),
        weekRotation: { anchorDate: FIRST_DATE, pausesOverBreaks: true },
        excludedDateRanges: daysOff.map((date) => ({ startDate: date, endDate: date })),
      }),
    );
    const sessions = entries.flatMap(({ firstStartMin, sessionFields }, timetableIndex) => {
      const week = buildSchoolWeek({ timetableId: String(timetableIndex), firstStartMin });
      return sessionFields.map((fields, index) => ({ ...week[index], ...fields, subject: week[index].id }));
    });
    return buildData({
      timetables,
      sessions,
      settings: { reminderScope, remindTimetableIds: timetables.map(({ id }) => id) },
    });
  });

function listExpectedEntries(data) {
  const dailyCount = data.settings.reminderScope === 'firstClass' ? 1 : undefined;
  return data.timetables
    .map(({ id }) => buildSchedule(data, id))
    .flatMap((schedule) =>
      DATES.map((date) => ({ date, sessions: listOccurrences(schedule, date).slice(0, dailyCount) })),
    )
    .flatMap(({ date, sessions }) =>
      sessions.map(({ subject, startMin }) => ({ subject, instant: getLocalInstant(date, startMin - 10) })),
    );
}

function listPlannedEntries(reminders) {
  return reminders.flatMap(({ title, timestamp, repeatsWeekly }) =>
    (repeatsWeekly ? [0, 1] : [0]).flatMap((weekCount) =>
      title.split(' · ').map((subject) => ({ subject, instant: addWeeks(timestamp, weekCount) })),
    ),
  );
}

test('reminds of exactly the occurrences of the next two weeks, or of those up to the request for a tap', () => {
  const property = fc.property(dataArbitrary, fc.nat(7 * 144), (data, stepCount) => {
    const now = getLocalInstant(FIRST_DATE, stepCount * 10);
    const { reminders } = planReminders(data, { now, localizer, replansOnDelivery: true });
    const endTimestamp = Math.min(
      addWeeks(now, 2),
      reminders.find(({ body }) => body.includes('Tap'))?.timestamp ?? Infinity,
    );
    const listKeys = (entries) =>
      entries
        .filter(({ instant }) => now < instant && instant <= endTimestamp)
        .map(({ instant, subject }) => `${instant.toISOString()} ${subject}`)
        .sort();

    expect(reminders.length).toBeLessThanOrEqual(60);
    expect(listKeys(listPlannedEntries(reminders))).toEqual(listKeys(listExpectedEntries(data)));
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
