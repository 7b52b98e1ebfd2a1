import { buildData, buildDaysOff, buildSession, buildSessionDraft, TIMETABLE_ID } from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { addDays } from '@/domain/time/date';
import { addDaysOff } from '@/domain/timetable/days-off';
import { addSessions, removeSession } from '@/domain/timetable/session-edits';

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
