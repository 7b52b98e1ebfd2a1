import {
  buildData,
  buildSchedule,
  buildSession,
  buildSessionDraft,
  buildTimetable,
  NOW,
  TIMETABLE_ID,
} from '@test/support/builders';
import { launchStore } from '@test/support/launch-store';

import { getRotationWeek } from '@/domain/schedule/rotation';
import { deleteSession } from '@/domain/timetable/session-deletion';
import { addSessions } from '@/domain/timetable/session-edits';

const FRIDAY_SESSION = buildSession({ weekday: 5 });

/** Week A starts on 22 February, and the days off on Monday 1 March. Today is 10 March. */
function launchAfterDaysOff(endDate) {
  const timetable = buildTimetable({
    weekRotation: { anchorDate: '2027-02-22', pausesOverBreaks: true },
    excludedDateRanges: [{ startDate: '2027-03-01', endDate }],
  });
  return launchStore({ data: buildData({ timetables: [timetable], sessions: [buildSession(), FRIDAY_SESSION] }) });
}

const getCurrentWeek = (data) => getRotationWeek(buildSchedule(data, TIMETABLE_ID), '2027-03-10');

test('adding a Saturday class keeps the letter that follows a break from Monday to Friday', async () => {
  const { store, getData } = await launchAfterDaysOff('2027-03-05');

  store.tryEdit((data) => addSessions(data, TIMETABLE_ID, [buildSessionDraft({ weekday: 6 })]));

  expect(getCurrentWeek(getData())).toBe('B');
});

test('deleting the only class of a past short week keeps the current letter', async () => {
  const { store, getData } = await launchAfterDaysOff('2027-03-04');

  store.applyEdit((data) => deleteSession(data, FRIDAY_SESSION.id, NOW));

  expect(getCurrentWeek(getData())).toBe('A');
});
