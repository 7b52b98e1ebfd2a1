import { buildData, buildSchedule, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';
import fc from 'fast-check';

import { hasOverlap } from '@/domain/schedule/overlap';
import { planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { applyChange, findSessionLosingDetails, invertChange } from '@/domain/timetable/quick-fill/session-change';

const PERIODS = [540, 600, 660].map((startMin) => ({ startMin, durationMin: 50 }));
const TIMETABLE = buildTimetable({
  periods: PERIODS,
  weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: true },
});
const MATH = { subject: 'Math', location: 'Room 3', teacher: '', color: '#86CBFA' };
const ART = { subject: 'Art', location: '', teacher: '', color: '#FF9A90' };

function planTap(sessions, { preset = MATH, periodIndex = 0, rotationWeek = null } = {}) {
  const schedule = buildSchedule({ timetables: [TIMETABLE], sessions, vacations: [] }, TIMETABLE_ID);
  return planCellTap(schedule, { ...PERIODS[periodIndex], weekday: 1, rotationWeek }, preset);
}

const applyToSessions = (sessions, change) => applyChange(buildData({ sessions }), change).value.sessions;
const tapCell = (sessions, options) => applyToSessions(sessions, planTap(sessions, options));

test('fills an empty cell with the subject, room and colour', () => {
  expect(tapCell([])).toMatchObject([{ ...MATH, weekday: 1, startMin: 540, durationMin: 50 }]);
});

test('clears a cell that has the subject', () => {
  expect(tapCell([buildSession()])).toEqual([]);
});

test('replaces another subject', () => {
  expect(tapCell([buildSession()], { preset: ART })).toMatchObject([ART]);
});

test('keeps the teacher and note when only the room changes', () => {
  const details = { teacher: 'Ms Lee', note: 'Calculator' };

  expect(tapCell([buildSession({ ...details, location: 'Room 9' })])).toMatchObject([
    { ...details, location: 'Room 3' },
  ]);
});

test('refuses a class beyond the limit', () => {
  const sessions = Array.from({ length: 300 }, () => buildSession({ weekday: 2 }));

  expect(applyChange(buildData({ sessions }), planTap(sessions)).error).toEqual({ code: 'tooManySessions' });
});

describe('a class of several periods', () => {
  test.each([
    [0, 600],
    [1, 540],
  ])('keeps its other half and its note when period index %i is cleared', (periodIndex, startMin) => {
    const sessions = tapCell([buildSession({ durationMin: 110, note: 'Lab coat' })], { periodIndex });

    expect(sessions).toMatchObject([{ startMin, durationMin: 50, note: 'Lab coat' }]);
  });

  test('splits when its middle period is cleared', () => {
    expect(tapCell([buildSession({ durationMin: 170 })], { periodIndex: 1 })).toMatchObject([PERIODS[0], PERIODS[2]]);
  });
});

describe('A/B weeks', () => {
  test('filling week A leaves an every-week class in week B', () => {
    expect(tapCell([buildSession()], { preset: ART, rotationWeek: 'A' })).toMatchObject([
      { subject: 'Math', rotationWeek: 'B' },
      { subject: 'Art', rotationWeek: 'A' },
    ]);
  });

  test('the same class in both weeks becomes one every-week class', () => {
    expect(tapCell([buildSession({ rotationWeek: 'A' })], { rotationWeek: 'B' })).toMatchObject([
      { rotationWeek: null },
    ]);
  });

  test('filling every week replaces the classes of both weeks', () => {
    const sessions = [buildSession({ rotationWeek: 'A' }), buildSession({ ...ART, rotationWeek: 'B' })];

    expect(tapCell(sessions)).toMatchObject([{ subject: 'Math', rotationWeek: null }]);
  });
});

describe('findSessionLosingDetails', () => {
  test.each([{ note: 'Calculator' }, { teacher: 'Ms Lee' }])('returns a cleared class with %j', (details) => {
    const session = buildSession(details);

    expect(findSessionLosingDetails(planTap([session]), [MATH])).toBe(session);
  });

  test('ignores a teacher that the subject restores', () => {
    const change = planTap([buildSession({ teacher: 'Ms Lee' })]);

    expect(findSessionLosingDetails(change, [{ ...MATH, teacher: 'Ms Lee' }])).toBeUndefined();
  });

  test('ignores a note that the other half of a double period keeps', () => {
    const change = planTap([buildSession({ note: 'Lab coat', durationMin: 110 })]);

    expect(findSessionLosingDetails(change, [MATH])).toBeUndefined();
  });
});

describe('any sequence of taps', () => {
  const initialSessions = [buildSession({ startMin: 530, durationMin: 190, note: 'Lab coat' })];
  const tapsArbitrary = fc.array(
    fc.record({
      preset: fc.constantFrom(MATH, ART),
      periodIndex: fc.nat(2),
      rotationWeek: fc.constantFrom('A', 'B', null),
    }),
  );

  function checkSequences(assertOutcome) {
    const property = fc.property(tapsArbitrary, (taps) => {
      let sessions = initialSessions;
      const changes = [];
      for (const tap of taps) {
        changes.push(planTap(sessions, tap));
        sessions = applyToSessions(sessions, changes.at(-1));
      }
      assertOutcome(sessions, changes);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  }

  test('leaves no overlap', () => {
    checkSequences((sessions) => expect(hasOverlap(sessions)).toBe(false));
  });

  test('can be undone to the initial classes', () => {
    checkSequences((sessions, changes) => {
      expect(changes.map(invertChange).reduceRight(applyToSessions, sessions)).toEqual(initialSessions);
    });
  });
});
