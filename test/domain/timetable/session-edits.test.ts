import { buildData, buildSchedule, buildSession, buildSessionDraft, NOW, TIMETABLE_ID } from '@test/support/builders';

import { updateSchedule } from '@/domain/timetable/schedule-edits';
import { deleteSession, purgeSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';

const MATH = buildSession({ teacher: 'Head of maths', note: 'Bring workbook' });
const DATA = buildData({ sessions: [MATH] });

function addSession(data, fields) {
  return updateSchedule(data, TIMETABLE_ID, (schedule) => addSessions(schedule, [buildSessionDraft(fields)]));
}

describe('addSessions', () => {
  test('trims text', () => {
    expect(addSessions(buildSchedule(), [buildSessionDraft({ subject: ' Art ' })]).value.sessions[0].subject).toBe(
      'Art',
    );
  });

  test('accepts a class that ends at midnight', () => {
    expect(addSession(buildData(), { startMin: 1380, durationMin: 60 }).ok).toBe(true);
  });

  test.each([
    ['subjectRequired', { subject: '  ' }],
    ['textTooLong', { subject: 'x'.repeat(41) }],
    ['invalidDuration', { durationMin: 4 }],
    ['invalidDuration', { durationMin: 301 }],
    ['pastMidnight', { startMin: 1400 }],
  ])('returns %s for %j', (code, fields) => {
    expect(addSession(buildData(), fields).error.code).toBe(code);
  });

  test('refuses every weekday when one of them overlaps', () => {
    const drafts = [2, 1].map((weekday) => buildSessionDraft({ weekday }));

    expect(addSessions(buildSchedule({ sessions: [MATH] }), drafts).error).toMatchObject({
      code: 'overlap',
      session: MATH,
    });
  });

  test('refuses the 301st class', () => {
    const sessions = Array.from({ length: 300 }, (_, index) =>
      buildSession({ weekday: 2 + (index % 5), startMin: index, durationMin: 5 }),
    );

    expect(addSession(buildData({ sessions })).error).toEqual({ code: 'limitExceeded', limit: 'repeatingSessions' });
  });
});

describe('updateSession', () => {
  const otherMath = buildSession({ weekday: 2, location: 'Lab' });
  const exam = buildSession({ date: '2027-03-20', location: 'Hall' });
  const schedule = buildSchedule({ sessions: [MATH, otherMath, exam] });

  test('does not compare a class with itself', () => {
    expect(updateSession(schedule, MATH.id, { time: { ...MATH.time, startMin: 550 } }).ok).toBe(true);
  });

  test('leaves the other classes of the subject without shared fields', () => {
    expect(updateSession(schedule, MATH.id, { subject: 'Algebra' }).value.sessions[1]).toBe(otherMath);
  });

  test('copies only the shared fields', () => {
    const result = updateSession(schedule, MATH.id, { subject: 'Algebra', location: 'Library' }, ['subject']);

    expect(result.value.sessions[1]).toEqual({ ...otherMath, subject: 'Algebra' });
  });

  test('an exam takes a shared name and keeps its own room', () => {
    const result = updateSession(schedule, MATH.id, { subject: 'Algebra', location: 'Library' }, [
      'subject',
      'location',
    ]);

    expect(result.value.sessions[2]).toEqual({ ...exam, subject: 'Algebra' });
  });
});

describe('deletion', () => {
  const deletedData = deleteSession(DATA, TIMETABLE_ID, MATH.id, NOW);

  test('restoreSession brings back every field', () => {
    expect(restoreSession(deletedData, TIMETABLE_ID, MATH.id).value).toEqual(DATA);
  });

  test('restoreSession refuses a slot that was filled since', () => {
    expect(restoreSession(addSession(deletedData, { subject: 'Art' }).value, TIMETABLE_ID, MATH.id).error.code).toBe(
      'overlap',
    );
  });

  test('purgeSession removes a deleted class', () => {
    expect(purgeSession(deletedData, TIMETABLE_ID, MATH.id)).toEqual(buildData());
  });

  test('purgeSession keeps a class that was restored', () => {
    expect(purgeSession(DATA, TIMETABLE_ID, MATH.id)).toBe(DATA);
  });
});

describe('deleting a class that has a moved occurrence', () => {
  const movedFrom = { sessionId: MATH.id, date: '2027-03-15' };
  const data = buildData({
    sessions: [MATH, buildSession({ recurrence: { kind: 'singleDate', date: '2027-03-16', movedFrom } })],
  });
  const deletedData = deleteSession(data, TIMETABLE_ID, MATH.id, NOW);

  test('deletes that occurrence', () => {
    expect(purgeSession(deletedData, TIMETABLE_ID, MATH.id)).toEqual(buildData());
  });

  test('is undone for both', () => {
    expect(restoreSession(deletedData, TIMETABLE_ID, MATH.id).value).toEqual(data);
  });
});
