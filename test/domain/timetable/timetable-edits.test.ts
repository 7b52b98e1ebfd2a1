import { buildData, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';

import { createEmptyDraft } from '@/domain/timetable/app-data';
import { moveRemindersToActiveTimetable, updateSettings } from '@/domain/timetable/settings-edits';
import { createDuplicateDraft } from '@/domain/timetable/timetable-draft';
import { addTimetable, deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';

const OWN_TIMETABLE_FIELDS = { kind: 'own', label: null };
const DATA = buildData({
  timetables: [buildTimetable(), buildTimetable({ id: 'child', kind: 'imported', label: 'Child' })],
  sessions: [buildSession()],
  vacations: [{ timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-22' }],
  settings: { remindTimetableIds: ['child', TIMETABLE_ID] },
});

test('addTimetable refuses the 21st timetable', () => {
  const timetables = Array.from({ length: 20 }, (_, index) => buildTimetable({ id: `timetable-${index}` }));

  expect(addTimetable(buildData({ timetables }), createEmptyDraft('Fall'), OWN_TIMETABLE_FIELDS, NOW).error).toBe(
    'tooManyTimetables',
  );
});

test('a duplicate has its own session ids', () => {
  const { sessions, settings } = addTimetable(
    DATA,
    createDuplicateDraft(DATA, TIMETABLE_ID, 'Fall'),
    OWN_TIMETABLE_FIELDS,
    NOW,
  ).value;

  expect(sessions[1]).toEqual({
    ...sessions[0],
    id: expect.not.stringMatching(sessions[0].id),
    timetableId: settings.activeTimetableId,
  });
});

test('moving reminders keeps those of imported timetables', () => {
  const { settings } = moveRemindersToActiveTimetable(
    addTimetable(DATA, createEmptyDraft('Fall'), OWN_TIMETABLE_FIELDS, NOW).value,
  );

  expect(settings.remindTimetableIds).toEqual(['child', settings.activeTimetableId]);
});

test('deleteTimetable removes its classes, vacation and reminders', () => {
  expect(deleteTimetable(DATA, TIMETABLE_ID).value).toMatchObject({
    sessions: [],
    vacations: [],
    settings: { remindTimetableIds: ['child'] },
  });
});

test('deleting the active timetable activates another one', () => {
  expect(deleteTimetable(DATA, TIMETABLE_ID).value.settings.activeTimetableId).toBe('child');
});

test('deleteTimetable refuses the last timetable', () => {
  expect(deleteTimetable(buildData(), TIMETABLE_ID).error).toBe('lastTimetable');
});

test('restoreTimetable reverses the deletion and keeps later edits', () => {
  const editedData = updateSettings(deleteTimetable(DATA, TIMETABLE_ID).value, { leadMin: 30 });

  expect(restoreTimetable(editedData, DATA, TIMETABLE_ID).value).toEqual(updateSettings(DATA, { leadMin: 30 }));
});
