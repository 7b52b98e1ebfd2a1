import { buildData, buildSession, buildSessionDraft, buildTimetable } from '@test/support/builders';
import { buildDraft } from '@test/support/links';

import { replaceTimetable, undoReplacement } from '@/domain/import/replace-timetable';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { deleteTimetable } from '@/domain/timetable/timetable-edits';
import { endVacation, setVacation } from '@/domain/timetable/vacation';

const CHILD_TIMETABLE = buildTimetable({ id: 'child', kind: 'imported', label: 'Child' });
const DATA = buildData({
  timetables: [buildTimetable(), CHILD_TIMETABLE],
  sessions: [buildSession(), buildSession({ timetableId: 'child', note: 'Bring a ruler' })],
  settings: { activeTimetableId: 'child', remindTimetableIds: ['child'] },
});
const DRAFT = buildDraft({
  sessions: [buildSessionDraft({ subject: 'Art' })],
  periods: [{ startMin: 540, durationMin: 50 }],
});
const REPLACED_DATA = replaceTimetable(DATA, 'child', DRAFT);

test('replaces the sessions of one timetable only', () => {
  expect(REPLACED_DATA.sessions).toMatchObject([DATA.sessions[0], { subject: 'Art', timetableId: 'child' }]);
});

test('changes only the periods of the timetable record', () => {
  expect(REPLACED_DATA.timetables[1]).toEqual({ ...CHILD_TIMETABLE, periods: DRAFT.periods });
});

test('keeps the reminders of the timetable', () => {
  expect(REPLACED_DATA.settings.remindTimetableIds).toEqual(['child']);
});

test('keeps the date range of an enabled vacation', () => {
  const vacations = [{ timetableId: 'child', enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-22' }];

  const { timetables } = replaceTimetable({ ...DATA, vacations }, 'child', DRAFT);

  expect(timetables[1].excludedDateRanges).toEqual([{ startDate: '2027-03-10', endDate: '2027-03-21' }]);
});

test('an undo restores the previous content and keeps a later edit', () => {
  const editedData = updateSettings(REPLACED_DATA, { leadMin: 30 });

  expect(undoReplacement(editedData, DATA, 'child')).toEqual(updateSettings(DATA, { leadMin: 30 }));
});

test('an undo changes nothing after the timetable was deleted', () => {
  const { value } = deleteTimetable(REPLACED_DATA, 'child');

  expect(undoReplacement(value, DATA, 'child')).toBe(value);
});

describe('during a vacation', () => {
  const TODAY = '2027-03-10';
  const ON_VACATION = setVacation(DATA, 'child', TODAY, '2027-03-22');

  test('days off of the draft with the same dates outlast the vacation', () => {
    const excludedDateRanges = [{ startDate: TODAY, endDate: '2027-03-21' }];

    const replaced = replaceTimetable(ON_VACATION, 'child', { ...DRAFT, excludedDateRanges });

    expect(endVacation(replaced, 'child', TODAY).timetables[1].excludedDateRanges).toEqual(excludedDateRanges);
  });

  test('an undo does not restore the dates of a vacation that has since ended', () => {
    const ended = endVacation(replaceTimetable(ON_VACATION, 'child', DRAFT), 'child', TODAY);

    expect(undoReplacement(ended, ON_VACATION, 'child').timetables[1].excludedDateRanges).toEqual([]);
  });
});
