import { buildData, buildDaysOff, buildSchedule, buildSession, NOW, TIMETABLE_ID } from '@test/support/builders';

import { createEmptyDraft } from '@/domain/timetable/app-data';
import { copySchedule } from '@/domain/timetable/copy-schedule';
import { findNextTerm, removeUntouchedTimetable, startTimetable } from '@/domain/timetable/new-timetable';
import { deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';

const TODAY = '2027-03-10';
const DATA = buildData({ sessions: [buildSession()] });
const HANDOVER = { startDate: '2027-03-22', previousTimetableId: TIMETABLE_ID };

function startFall(options = {}, data = DATA) {
  const defaults = { startDate: null, previousTimetableId: null, isReminded: true };
  return startTimetable(data, createEmptyDraft('Fall'), { ...defaults, ...options }, NOW).value;
}

const listTerms = (data) => data.timetables.map(({ schedule }) => schedule.term);
const deleteActive = (data, today = TODAY) => deleteTimetable(data, data.settings.activeTimetableId, today).value;

test('a second timetable leaves the reminders of the first on', () => {
  const { settings } = startFall();

  expect(settings.remindTimetableIds).toEqual([TIMETABLE_ID, settings.activeTimetableId]);
});

test('a handover ends the previous term on the day before the new one', () => {
  expect(listTerms(startFall(HANDOVER))).toEqual([
    { startDate: null, endDate: '2027-03-21' },
    { startDate: '2027-03-22', endDate: null },
  ]);
});

test('a handover does not extend a term that ends earlier', () => {
  const term = { startDate: null, endDate: '2027-03-12' };

  expect(listTerms(startFall(HANDOVER, buildData({ term })))[0]).toEqual(term);
});

test.each([
  ['beside the first', {}],
  ['with a handover', HANDOVER],
])('creating a timetable %s and deleting it changes nothing', (_, options) => {
  expect(deleteActive(startFall(options))).toEqual(DATA);
});

test('deleting a term after it has begun does not restart the previous one', () => {
  expect(listTerms(deleteActive(startFall(HANDOVER), '2027-04-01'))[0].endDate).toBe('2027-03-21');
});

test('undoing the deletion applies the handover again', () => {
  const data = startFall(HANDOVER);

  expect(restoreTimetable(deleteActive(data), data, data.settings.activeTimetableId, TODAY).value).toEqual(data);
});

test.each([
  ['untouched', {}, 1],
  ['renamed', { name: 'Mine' }, 2],
  ['given a day off', { daysOff: [buildDaysOff(TODAY)] }, 2],
])('with a first timetable that is %s, an import leaves the expected count', (_, fields, expectedCount) => {
  expect(removeUntouchedTimetable(startFall({}, buildData(fields)), 'Spring').timetables).toHaveLength(expectedCount);
});

test('a copy for a later term leaves out the one-date classes before it', () => {
  const sessions = [buildSession(), buildSession({ subject: 'Exam', date: '2027-03-18' })];

  expect(copySchedule(buildSchedule({ sessions }), '2027-03-22').sessions).toMatchObject([{ subject: 'Math' }]);
});

test.each([
  ['after the term repeats the weeks of each course', '2027-09-06', { startDate: '2027-09-13', endDate: '2027-10-31' }],
  ['within the term keeps the dates of each course', '2027-03-22', { startDate: '2027-03-08', endDate: '2027-04-25' }],
])('a copy that starts %s', (_, startDate, expectedRange) => {
  const source = buildSchedule({
    term: { startDate: '2027-03-02', endDate: '2027-06-18' },
    sessions: [buildSession({ dateRanges: [{ startDate: '2027-03-08', endDate: '2027-04-25' }] })],
  });

  expect(copySchedule(source, startDate).sessions[0].recurrence.dateRanges).toEqual([expectedRange]);
});

test("another person's later timetable is not the next term", () => {
  const endedData = buildData({ sessions: [buildSession()], term: { startDate: null, endDate: '2027-03-12' } });
  const data = startFall({ startDate: '2027-03-22', label: 'Child' }, endedData);

  expect(findNextTerm(data, data.timetables[0])).toBeUndefined();
});
