import {
  buildBellSchedule,
  buildData,
  buildDaysOff,
  buildSchedule,
  buildSession,
  buildSessionDraft,
  NOW,
  TIMETABLE_ID,
} from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { addDays } from '@/domain/time/date';
import { addDaysOff } from '@/domain/timetable/days-off';
import { startTimetable } from '@/domain/timetable/new-timetable';
import { addSessions, removeSession } from '@/domain/timetable/session-edits';
import { setTermBound } from '@/domain/timetable/term-edits';
import { addTimetable, deleteTimetable } from '@/domain/timetable/timetable-edits';

function buildLongSessions(sessionCount) {
  return Array.from({ length: sessionCount }, () => buildSession({ date: '2020-01-01', note: '가'.repeat(500) }));
}

const addClass = (schedule) => addSessions(schedule, [buildSessionDraft()]);

test('refuses an edit that grows a stored value past 1.8 MB', async () => {
  const { store } = await launchStore({ data: buildData({ sessions: buildLongSessions(1100) }) });

  expect(store.editSchedule(TIMETABLE_ID, addClass).error).toEqual({ code: 'storageFull' });
});

test('accepts an edit that shrinks a stored value which is past 1.8 MB', async () => {
  const sessions = buildLongSessions(1100);
  const { store } = await launchStore({ data: buildData({ sessions }) });

  expect(store.editSchedule(TIMETABLE_ID, (schedule) => removeSession(schedule, sessions[0].id)).ok).toBe(true);
});

describe('with 401 ranges of days off, as version 1 allowed', () => {
  const data = buildData({
    daysOff: Array.from({ length: 401 }, (_, index) => buildDaysOff(addDays('2020-01-01', index))),
  });

  test('refuses another range', async () => {
    const { store } = await launchStore({ data });

    const { error } = store.editSchedule(TIMETABLE_ID, (schedule) => addDaysOff(schedule, buildDaysOff('2027-03-11')));

    expect(error).toEqual({ code: 'limitExceeded', limit: 'daysOff' });
  });

  test('accepts a class', async () => {
    expect((await launchStore({ data })).store.editSchedule(TIMETABLE_ID, addClass).ok).toBe(true);
  });
});

test('a wallpaper edit neither plans reminders nor writes the snapshot', async () => {
  const { store, adapters } = await launchStore({ data: buildData({ sessions: [buildSession()] }) });
  const spies = [jest.spyOn(adapters.scheduler, 'getPermissions'), jest.spyOn(adapters.widgetBridge, 'writeSnapshot')];
  spies.forEach((spy) => spy.mockClear());

  store.applyEdit((data) => ({ ...data, wallpaper: { ...data.wallpaper, theme: 'mono' } }));
  await new Promise((resolve) => setTimeout(resolve));

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test.each([
  ['a day off in 2100', { daysOff: [buildDaysOff('2100-01-04')] }],
  [
    'a course from 1999',
    { sessions: [buildSession({ dateRanges: [{ startDate: '1999-12-27', endDate: '2027-07-16' }] })] },
  ],
])('refuses an edit with %s, which the next launch could not read', async (_, fields) => {
  const { store } = await launchStore({ data: buildData() });

  expect(store.editSchedule(TIMETABLE_ID, () => buildSchedule(fields)).error).toEqual({ code: 'outOfRange' });
});

test.each([
  ['a period of two minutes', { bellSchedules: [buildBellSchedule(['09:00-09:02'])] }],
  ['a class in a missing period', { sessions: [buildSession({ periods: [0] })] }],
])('refuses a new timetable with %s, which the next launch could not read', async (_, fields) => {
  const { store } = await launchStore({ data: buildData() });
  const draft = { name: 'Fall', schedule: buildSchedule(fields) };

  expect(store.tryEdit((data) => addTimetable(data, draft, {}, NOW))).toEqual({ code: 'outOfRange' });
});

describe('the first day of a term that took over', () => {
  async function moveFirstDay(fromDate, toDate, previousEndDate = null) {
    const options = { startDate: fromDate, previousTimetableId: TIMETABLE_ID, isReminded: true };
    const previousData = buildData({ term: { startDate: null, endDate: previousEndDate } });
    const data = startTimetable(previousData, { name: 'Fall', schedule: buildSchedule() }, options, NOW).value;
    const { store, getData } = await launchStore({ data });
    const outcome = store.editSchedule(data.settings.activeTimetableId, (schedule) =>
      setTermBound(schedule, 'startDate', toDate),
    );
    return { store, ...outcome.value, getPreviousEndDate: () => getData().timetables[0].schedule.term.endDate };
  }

  test.each([
    ['2027-03-29', '2027-03-28'],
    ['2027-03-15', '2027-03-14'],
    ['2027-03-01', '2027-03-09'],
    [null, '2027-03-09'],
  ])('when moved to %s, ends the previous term on %s', async (startDate, expectedEndDate) => {
    expect((await moveFirstDay('2027-03-22', startDate)).getPreviousEndDate()).toBe(expectedEndDate);
  });

  test('does not extend the previous term past its own last day', async () => {
    expect((await moveFirstDay('2027-03-22', '2027-04-05', '2027-03-26')).getPreviousEndDate()).toBe('2027-03-26');
  });

  test('does not restart the previous term once the new one has begun', async () => {
    expect((await moveFirstDay('2027-01-11', '2027-09-06')).getPreviousEndDate()).toBe('2027-01-10');
  });

  test('moves the previous last day back on undo', async () => {
    const { undoEdit, getPreviousEndDate } = await moveFirstDay('2027-03-22', '2027-03-01');

    undoEdit();

    expect(getPreviousEndDate()).toBe('2027-03-21');
  });

  test('leaves a handover that a deletion takes back', async () => {
    const { store, getPreviousEndDate } = await moveFirstDay('2027-03-22', '2027-03-29');

    store.tryEdit((data) => deleteTimetable(data, data.settings.activeTimetableId, '2027-03-10'));

    expect(getPreviousEndDate()).toBeNull();
  });
});
