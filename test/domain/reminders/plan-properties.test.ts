import { buildDaysOff, buildRotation, buildSession, buildTimetable } from '@test/support/builders';
import { buildRemindedData, createPlan } from '@test/support/reminder-builders';
import { scheduleArbitrary } from '@test/support/schedule-arbitrary';
import { addWeeks } from 'date-fns/addWeeks';
import fc from 'fast-check';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays, getLocalInstant } from '@/domain/time/date';

/** The clocks go back 13 days later. */
const FIRST_DATE = '2027-10-18';
const MINUTES_PER_DAY = 1440;
const DATES = Array.from({ length: 23 }, (_, index) => addDays(FIRST_DATE, index));

const timetableArbitrary = fc.record({
  firstStartMin: fc.constantFrom(0, 510, 540),
  daysOff: fc.subarray(DATES, { maxLength: 3 }),
  sessionFields: fc.array(
    fc.record({
      rotationIndexes: fc.constantFrom(null, null, [0], [1]),
      cancelledDates: fc.subarray(DATES, { maxLength: 2 }),
    }),
    { maxLength: 35, size: 'max' },
  ),
});

const dataArbitrary = fc
  .tuple(fc.array(timetableArbitrary, { minLength: 1, maxLength: 5 }), fc.constantFrom('everyClass', 'firstClass'))
  .map(([entries, reminderScope]) => {
    const timetables = entries.map(({ firstStartMin, daysOff, sessionFields }, timetableIndex) =>
      buildTimetable({
        id: String(timetableIndex),
        rotation: buildRotation({ pausesOverBreaks: true }),
        daysOff: daysOff.map((date) => buildDaysOff(date)),
        sessions: sessionFields.map((fields, index) =>
          buildSession({
            subject: `Subject ${timetableIndex}-${index}`,
            weekday: Math.floor(index / 7) + 1,
            startMin: firstStartMin + (index % 7) * 60,
            ...fields,
          }),
        ),
      }),
    );
    return buildRemindedData(timetables, { reminderScope });
  });

function listExpectedEntries(data) {
  const dailyCount = data.settings.reminderScope === 'firstClass' ? 1 : undefined;
  return data.timetables
    .flatMap(({ schedule }) => DATES.map((date) => resolveDay(schedule, date)))
    .flatMap(({ date, occurrences }) =>
      occurrences
        .slice(0, dailyCount)
        .map(({ subject, startMin }) => ({ subject, instant: getLocalInstant(date, startMin - 10) })),
    );
}

function listPlannedEntries(reminders) {
  return reminders.flatMap(({ title, time, repeatsWeekly }) =>
    (repeatsWeekly ? [0, 1] : [0]).flatMap((weekCount) =>
      title.split(' · ').map((subject) => ({ subject, instant: addWeeks(time, weekCount) })),
    ),
  );
}

test('reminds of exactly the occurrences of the next two weeks, or of those up to the request for a tap', async () => {
  const property = fc.asyncProperty(dataArbitrary, fc.nat(7 * 144), async (data, stepCount) => {
    const now = getLocalInstant(FIRST_DATE, stepCount * 10);
    const { reminders } = await createPlan(data, { now, replansOnDelivery: true });
    const endTimestamp = Math.min(
      addWeeks(now, 2),
      ...reminders.filter(({ body }) => body.includes('Tap')).map(({ time }) => Date.parse(time)),
    );
    const listKeys = (entries) =>
      entries
        .filter(({ instant }) => now < instant && instant <= endTimestamp)
        .map(({ instant, subject }) => `${instant.toISOString()} ${subject}`)
        .sort();

    expect(reminders.length).toBeLessThanOrEqual(60);
    expect(listKeys(listPlannedEntries(reminders))).toEqual(listKeys(listExpectedEntries(data)));
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

function listDeliveriesBefore(reminders, endMinute) {
  const deliveries = [];
  for (const { wallClockMinute, repeatsWeekly, title, body, timetableId } of reminders) {
    for (let minute = wallClockMinute; minute < endMinute; minute += repeatsWeekly ? 7 * MINUTES_PER_DAY : Infinity)
      deliveries.push([minute, title, body, timetableId].join());
  }
  return deliveries.sort();
}

test('the pending reminders equal those of the renewal until two days after renewFrom', async () => {
  const schedulesArbitrary = fc.array(scheduleArbitrary, { minLength: 1, maxLength: 2 });
  const property = fc.asyncProperty(schedulesArbitrary, fc.boolean(), async (schedules, hasEveningSummary) => {
    const timetables = schedules.map((schedule, index) =>
      buildTimetable({ id: String(index), label: `Child ${index}`, ...schedule }),
    );

    const { reminders, renewal } = await createPlan(buildRemindedData(timetables, { hasEveningSummary }));

    fc.pre(renewal !== null);
    const endMinute = renewal.renewFrom + 2 * MINUTES_PER_DAY;
    expect(listDeliveriesBefore(reminders, endMinute)).toEqual(listDeliveriesBefore(renewal.reminders, endMinute));
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
