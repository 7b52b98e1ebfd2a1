import { buildData, buildSchedule, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';

import { getRotationWeek } from '@/domain/schedule/rotation';
import { saveRotation } from '@/domain/timetable/periods/rotation-edits';

const SETUP = { isEnabled: true, currentWeek: 'A', pausesOverBreaks: true, keptWeek: 'A' };
const HOLIDAY_WEEK = { startDate: '2027-02-15', endDate: '2027-02-19' };

const getLetter = (data, date) => getRotationWeek(buildSchedule(data, TIMETABLE_ID), date);

test('the week after A week 2026-12-28 is B', () => {
  const data = saveRotation(buildData(), TIMETABLE_ID, SETUP, '2026-12-28');

  expect(getLetter(data, '2027-01-04')).toBe('B');
});

test('with pausing, the week after a B week and a holiday week is A', () => {
  const data = buildData({ timetables: [buildTimetable({ excludedDateRanges: [HOLIDAY_WEEK] })] });

  const savedData = saveRotation(data, TIMETABLE_ID, { ...SETUP, currentWeek: 'B' }, '2027-02-10');

  expect(getLetter(savedData, '2027-02-22')).toBe('A');
});

test('enabling pausing after a holiday keeps the letter of the current week', () => {
  const weekRotation = { anchorDate: '2027-02-08', pausesOverBreaks: false };
  const data = buildData({ timetables: [buildTimetable({ weekRotation, excludedDateRanges: [HOLIDAY_WEEK] })] });

  expect(getLetter(saveRotation(data, TIMETABLE_ID, SETUP, '2027-02-22'), '2027-02-22')).toBe('A');
});

describe('disabling the rotation', () => {
  const disableRotation = (sessions) =>
    saveRotation(buildData({ sessions }), TIMETABLE_ID, { ...SETUP, isEnabled: false, keptWeek: 'B' }, '2027-03-10');

  test('repeats the kept week every week and removes the other', () => {
    const sessions = [buildSession({ rotationWeek: 'A' }), buildSession({ subject: 'Art', rotationWeek: 'B' })];

    expect(disableRotation(sessions).sessions).toMatchObject([{ subject: 'Art', rotationWeek: null }]);
  });

  test('keeps every-week classes and those of other timetables', () => {
    const sessions = [buildSession(), buildSession({ timetableId: 'other', rotationWeek: 'A' })];

    expect(disableRotation(sessions).sessions).toEqual(sessions);
  });
});
