import { buildData, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';

import { createEmptyDraft } from '@/domain/timetable/app-data';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { addTimetable, deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';

const TODAY = '2027-03-10';
const DATA = buildData({
  timetables: [
    buildTimetable({ sessions: [buildSession()] }),
    buildTimetable({ id: 'older' }),
    buildTimetable({ id: 'younger' }),
  ],
  settings: { remindTimetableIds: ['older', TIMETABLE_ID], recentTimetableIds: ['younger'] },
});

test('addTimetable refuses the 21st timetable', () => {
  const timetables = Array.from({ length: 20 }, (_, index) => buildTimetable({ id: `timetable-${index}` }));

  expect(addTimetable(buildData({ timetables }), createEmptyDraft('Fall'), {}, NOW).error.code).toBe(
    'tooManyTimetables',
  );
});

test('deleteTimetable removes only its own reminders', () => {
  expect(deleteTimetable(DATA, TIMETABLE_ID, TODAY).value.settings.remindTimetableIds).toEqual(['older']);
});

test('deleting the active timetable returns to the one used before', () => {
  expect(deleteTimetable(DATA, TIMETABLE_ID, TODAY).value.settings.activeTimetableId).toBe('younger');
});

test('deleteTimetable refuses the last timetable', () => {
  expect(deleteTimetable(buildData(), TIMETABLE_ID, TODAY).error.code).toBe('lastTimetable');
});

test('restoreTimetable reverses the deletion and keeps later edits', () => {
  const editedData = updateSettings(deleteTimetable(DATA, TIMETABLE_ID, TODAY).value, { leadMin: 30 });

  expect(restoreTimetable(editedData, DATA, TIMETABLE_ID, TODAY).value).toEqual(updateSettings(DATA, { leadMin: 30 }));
});
