import { buildData, buildSchedule, NOW, TIMETABLE_ID } from '@test/support/builders';

import { duplicateTimetable } from '@/domain/timetable/timetable-edits';
import { endVacation, setVacation } from '@/domain/timetable/vacation';

const TODAY = '2027-03-10';
const ON_VACATION = setVacation(buildData(), TIMETABLE_ID, TODAY, '2027-03-22');
const DUPLICATED = duplicateTimetable(ON_VACATION, TIMETABLE_ID, 'Fall', NOW).value;
const COPY_ID = DUPLICATED.timetables[1].id;

test('a duplicate made during a vacation is on that vacation', () => {
  expect(buildSchedule(DUPLICATED, COPY_ID).vacation).toMatchObject({ resumeDate: '2027-03-22' });
});

test('ending the vacation of the duplicate leaves it no days off', () => {
  expect(buildSchedule(endVacation(DUPLICATED, COPY_ID, TODAY), COPY_ID).excludedDateRanges).toEqual([]);
});
