import { TERM_START } from '@test/support/calendar-files';
import { buildDay, importDays, listSchoolDates, USUAL_TIMES } from '@test/support/dated-events';
import fc from 'fast-check';

import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays, listDates } from '@/domain/time/date';

const OTHER_TIMES = [
  ['10:00-10:40', '10:50-11:30', '11:40-12:20', '13:20-14:00'],
  ['08:30-10:40', '11:00-12:00', '12:10-12:50', '15:00-16:00'],
];

const dayArbitrary = fc.record({
  subjects: fc.array(fc.constantFrom(...'ABCDE-'), { minLength: 2, maxLength: 4 }),
  times: fc.constantFrom(USUAL_TIMES, USUAL_TIMES, ...OTHER_TIMES),
  location: fc.constantFrom('Room 3', 'Lab'),
});

/** A cycle of days, of which some are replaced by any other day or by none. */
const eventsArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 12 }),
    fc.array(dayArbitrary, { minLength: 1, maxLength: 10 }),
    fc.array(fc.tuple(fc.nat(59), fc.option(dayArbitrary, { nil: { subjects: [] } })), { maxLength: 30, size: 'max' }),
  )
  .map(([weekCount, cycle, replacements]) =>
    listSchoolDates(weekCount).flatMap((date, index) => {
      const { subjects, times, location } = new Map(replacements).get(index) ?? cycle[index % cycle.length];
      return buildDay(date, subjects, times).map((event) => ({ ...event, location }));
    }),
  )
  .filter((events) => events.length > 0);

test('shows exactly the events of the file on every date, whatever pattern it finds', () => {
  const property = fc.property(eventsArbitrary, (events) => {
    const { schedule } = importDays(events);

    const endDate = addDays(events.at(-1).date, schedule.term.endDate ? 28 : 0);
    const occurrences = listDates({ startDate: TERM_START, endDate }).flatMap((date) =>
      resolveDay(schedule, date).occurrences.map((occurrence) => ({ ...occurrence, date })),
    );
    expect(occurrences).toMatchObject(events);
    expect(isScheduleConsistent(schedule)).toBe(true);
  });
  fc.assert(property, { seed: 3, numRuns: 80 });
});
