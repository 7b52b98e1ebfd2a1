import { buildData, buildSession, buildSessionDraft, NOW, TIMETABLE_ID } from '@test/support/builders';

import { deleteSession, purgeSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';

const MATH = buildSession({ teacher: 'Head of maths', note: 'Bring workbook' });
const DATA = buildData({ sessions: [MATH] });

function addSession(data, overrides) {
  return addSessions(data, TIMETABLE_ID, [buildSessionDraft(overrides)]);
}

describe('addSessions', () => {
  test('trims text', () => {
    expect(addSession(buildData(), { subject: ' Art ' }).value.sessions[0].subject).toBe('Art');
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
  ])('returns %s for %j', (code, overrides) => {
    expect(addSession(buildData(), overrides).error.code).toBe(code);
  });

  test('refuses every weekday when one of them overlaps', () => {
    const drafts = [2, 1].map((weekday) => buildSessionDraft({ weekday }));

    expect(addSessions(DATA, TIMETABLE_ID, drafts)).toEqual({ ok: false, error: { code: 'overlap', session: MATH } });
  });

  test('ignores the classes of another timetable', () => {
    expect(addSession(buildData({ sessions: [buildSession({ timetableId: 'other' })] })).ok).toBe(true);
  });

  test('refuses the 301st class', () => {
    const sessions = Array.from({ length: 300 }, (_, index) =>
      buildSession({ weekday: 2 + (index % 5), startMin: index, durationMin: 5 }),
    );

    expect(addSession(buildData({ sessions })).error.code).toBe('tooManySessions');
  });
});

describe('updateSession', () => {
  const otherMath = buildSession({ weekday: 2, location: 'Lab' });
  const data = buildData({ sessions: [MATH, otherMath] });

  test('does not compare a class with itself', () => {
    expect(updateSession(data, MATH.id, { ...MATH, startMin: 550 }, 'session').ok).toBe(true);
  });

  test('leaves the other classes of the subject with scope session', () => {
    expect(updateSession(data, MATH.id, { ...MATH, subject: 'Algebra' }, 'session').value.sessions[1]).toBe(otherMath);
  });

  test('copies only the changed fields with scope subject', () => {
    const result = updateSession(data, MATH.id, { ...MATH, subject: 'Algebra', startMin: 600 }, 'subject');

    expect(result.value.sessions[1]).toEqual({ ...otherMath, subject: 'Algebra' });
  });
});

describe('deletion', () => {
  const deletedData = deleteSession(DATA, MATH.id, NOW);

  test('restoreSession brings back every field', () => {
    expect(restoreSession(deletedData, MATH.id).value).toEqual(DATA);
  });

  test('restoreSession refuses a slot that was filled since', () => {
    expect(restoreSession(addSession(deletedData, { subject: 'Art' }).value, MATH.id).error.code).toBe('overlap');
  });

  test('purgeSession removes a deleted class', () => {
    expect(purgeSession(deletedData, MATH.id).sessions).toEqual([]);
  });

  test('purgeSession keeps a class that was restored', () => {
    expect(purgeSession(DATA, MATH.id).sessions).toEqual([MATH]);
  });
});
