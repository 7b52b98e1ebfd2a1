import { readFileSync } from 'node:fs';

import { importText, listClasses, listSubjectWeeks } from '@test/support/calendar-files';
import { SCHEDULE_RANGE, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import fc from 'fast-check';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { joinText } from '@/domain/text/join-text';
import { listDates } from '@/domain/time/date';

const FIELDS = ['startMin', 'durationMin', 'subject', 'location', 'teacher', 'color', 'isTest'];

function serializeOccurrences(schedule) {
  return listDates(SCHEDULE_RANGE).flatMap((date) =>
    resolveDay(schedule, date)
      .occurrences.map((occurrence) =>
        [
          date,
          ...FIELDS.map((field) => occurrence[field]),
          joinText([occurrence.note, occurrence.dateNote], '\n'),
        ].join(),
      )
      .sort(),
  );
}

test('export then import keeps every occurrence', () => {
  const { startDate, endDate } = SCHEDULE_RANGE;
  const options = { endDate, now: new Date(`${startDate}T07:00`), timeZoneId: 'Europe/Berlin' };
  const property = fc.property(scheduleArbitrary, (schedule) => {
    const expected = serializeOccurrences(schedule);
    fc.pre(expected.length > 0);

    const { draft, notices } = importText(buildCalendarFile({ name: 'Spring', schedule }, options), startDate).value;

    expect(serializeOccurrences(draft.schedule)).toEqual(expected);
    expect(notices).toEqual([]);
    expect(isScheduleConsistent(draft.schedule)).toBe(true);
  });
  fc.assert(property, { seed: 8, numRuns: 60 });
});

describe('a file exported by version 1', () => {
  const { draft, notices } = importText(readFileSync(require.resolve('@test/fixtures/calendar-v1.ics'), 'utf8')).value;

  test('keeps every class with its week letter', () => {
    expect(listClasses(draft).sort()).toEqual([
      'Mon 09:00 Math',
      'Mon 12:00 Lunch',
      'Tue 09:00 R&amp;D; "studio" A',
      'Tue 09:00 국어 B',
    ]);
    expect(notices).toEqual([]);
  });

  test('keeps the teacher, note and colour', () => {
    expect(draft.schedule.sessions).toContainEqual(
      expect.objectContaining({ teacher: 'Head of maths', note: 'Bring a ruler\nand a compass', color: '#86CBFA' }),
    );
  });

  test('keeps skipped dates, days off and the paused week', () => {
    expect(listSubjectWeeks(draft, 'Math', 9)).toEqual([0, 2, 4, 5, 6]);
    expect(listSubjectWeeks(draft, '국어', 9)).toEqual([0, 2, 5]);
  });
});
