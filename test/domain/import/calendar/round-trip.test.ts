import { buildDraftSchedule, importText, TERM_START } from '@test/support/calendar-files';
import fc from 'fast-check';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { CLASS_COLORS } from '@/domain/layout/color';
import { listOccurrences } from '@/domain/schedule/occurrences';
import { addDays } from '@/domain/time/date';

const dateArbitrary = fc.nat(120).map((offset) => addDays(TERM_START, offset));
const textArbitrary = fc.constantFrom('Math', '자료구조', 'R&amp;D', 'a, b; c\\n', 'END:VEVENT', '🧪 Lab');
const optionalTextArbitrary = fc.oneof(fc.constant(''), textArbitrary);

const sessionArbitrary = fc.record({
  subject: textArbitrary,
  location: optionalTextArbitrary,
  teacher: optionalTextArbitrary,
  note: fc.array(textArbitrary, { maxLength: 12 }).map((lines) => lines.join('\n')),
  color: fc.constantFrom(...CLASS_COLORS),
  weekday: fc.integer({ min: 1, max: 7 }),
  startMin: fc.constantFrom(0, 485, 720, 1350),
  durationMin: fc.constantFrom(5, 50, 90),
  rotationWeek: fc.constantFrom(null, 'A', 'B'),
  excludedDates: fc.array(dateArbitrary, { maxLength: 10 }),
});

function isOverlapping(first, second) {
  const isSharingWeek = !first.rotationWeek || !second.rotationWeek || first.rotationWeek === second.rotationWeek;
  return first.weekday === second.weekday && first.startMin === second.startMin && isSharingWeek;
}

const draftArbitrary = fc.record({
  sessions: fc.uniqueArray(sessionArbitrary, { minLength: 1, maxLength: 8, comparator: isOverlapping }),
  weekRotation: fc.record({ anchorDate: fc.constantFrom(TERM_START, '2027-03-08'), pausesOverBreaks: fc.boolean() }),
  excludedDateRanges: fc.array(
    fc
      .tuple(dateArbitrary, fc.nat(25))
      .map(([startDate, length]) => ({ startDate, endDate: addDays(startDate, length) })),
    { maxLength: 3 },
  ),
});

/** Returns each occurrence with the fields that do not depend on how its dates are stored. */
function listDatedClasses(schedule, startDate, endDate) {
  const occurrences = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    for (const session of listOccurrences(schedule, date)) {
      occurrences.push({ ...session, date, id: null, excludedDates: [] });
    }
  }
  return occurrences;
}

test('export then import gives the same classes on the same dates', () => {
  const property = fc.property(draftArbitrary, fc.nat(20), fc.nat(140), (draft, startOffset, dayCount) => {
    const today = addDays(TERM_START, startOffset);
    const endDate = addDays(today, dayCount);
    const schedule = buildDraftSchedule(draft);
    const expected = listDatedClasses(schedule, today, endDate);
    fc.pre(expected.length > 0);

    const text = buildCalendarFile(schedule, { endDate, now: new Date(`${today}T07:00`), timeZoneId: 'Europe/Berlin' });
    const { value } = importText(text, today);
    expect(value.notices).toEqual([]);
    expect(listDatedClasses(buildDraftSchedule(value.draft), today, expected.at(-1).date)).toEqual(expected);
  });
  fc.assert(property, { seed: 8, numRuns: 100 });
});
