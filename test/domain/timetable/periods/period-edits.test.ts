import { buildBellSchedule, buildLocalizer, buildSchedule, buildSession, parseTimeRange } from '@test/support/builders';
import fc from 'fast-check';

import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { applySuggestedNames } from '@/domain/timetable/periods/bell-names';
import {
  adjustPeriod,
  appendPeriod,
  insertPeriodBefore,
  removePeriod,
} from '@/domain/timetable/periods/period-changes';
import {
  compareSessionTimes,
  countOrphans,
  findBlockedMove,
  savePeriods,
} from '@/domain/timetable/periods/period-edits';
import { changePattern } from '@/domain/timetable/periods/period-setup';
import {
  addBellDraft,
  createPeriodsDraft,
  listBellDrafts,
  removeBellDraft,
  updateBellDraft,
} from '@/domain/timetable/periods/periods-draft';

const MONDAY = '2027-03-08';
const WEDNESDAY = '2027-03-10';
const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50']);
const LATE = buildBellSchedule(['10:30-11:10', '11:15-11:55', '12:00-12:40'], {
  id: 'late',
  name: 'Late',
  weekdays: [3],
});
const LATE_MONDAY = { date: MONDAY, sourceDate: null, bellScheduleId: 'late' };
const localizer = buildLocalizer();

const buildSchool = (fields) => buildSchedule({ bellSchedules: [USUAL, LATE], ...fields });
const listTimes = (schedule, date = MONDAY) => resolveDay(schedule, date).occurrences.map(localizer.formatTimeRange);

/** Returns a draft edit that applies `changeSetup` to the bell schedule `id`. */
const editSetup =
  (changeSetup, id = 'usual') =>
  (draft) => {
    const { setup } = listBellDrafts(draft).find((bellDraft) => bellDraft.id === id);
    return updateBellDraft(draft, id, { setup: changeSetup(setup) ?? setup });
  };
const editPattern = (changes, id) => editSetup((setup) => changePattern(setup, changes), id);
const createDraft = (schedule, edits) => edits.reduce((draft, edit) => edit(draft), createPeriodsDraft(schedule));

function saveEdits(schedule, edits, orphanPolicy = 'delete') {
  return savePeriods(schedule, { draft: createDraft(schedule, edits), original: schedule, orphanPolicy });
}

test.each([
  ['a single period takes its new time', { periods: [1] }, '09:25–10:10'],
  ['a double period follows both of its periods', { periods: [0, 1] }, '08:30–10:10'],
  ['a class at a clock time within a period stays', { startMin: 630, durationMin: 75 }, '10:30–11:45'],
  ['an evening class stays', { startMin: 1140 }, '19:00–19:50'],
])('when the periods change, %s', (_, fields, expected) => {
  const schedule = buildSchool({ sessions: [buildSession(fields)] });

  expect(listTimes(saveEdits(schedule, [editPattern({ startMin: 510, durationMin: 45 })]))).toEqual([expected]);
});

test('new periods take over only the classes that match them exactly', () => {
  const schedule = buildSchedule({ sessions: [buildSession(), buildSession({ startMin: 630 })] });

  expect(saveEdits(schedule, []).sessions.map(({ time }) => time.kind)).toEqual(['periods', 'clock']);
});

test('hour rows change nothing else', () => {
  const schedule = buildSchool({ sessions: [buildSession({ periods: [1] })] });

  const edited = saveEdits(schedule, [(draft) => ({ ...draft, prefersHourRows: true })]);

  expect(edited).toEqual({ ...schedule, prefersHourRows: true });
});

describe('findBlockedMove', () => {
  test('allows a move into the time that another class vacates', () => {
    const schedule = buildSchool({ sessions: [buildSession({ periods: [0] }), buildSession({ periods: [1] })] });

    expect(findBlockedMove(schedule, saveEdits(schedule, [editPattern({ startMin: 600 })]))).toBeNull();
  });

  test('reports a move onto a class at a clock time', () => {
    const sessions = [buildSession({ periods: [2] }), buildSession({ subject: 'Club', startMin: 715 })];
    const schedule = buildSchool({ sessions });

    const move = findBlockedMove(schedule, saveEdits(schedule, [editPattern({ startMin: 550 })]));

    expect(move).toMatchObject({ session: { subject: 'Math' }, overlap: { session: { subject: 'Club' } } });
  });
});

test('compareSessionTimes reports a class whose period is no longer held', () => {
  const schedule = buildSchool({ sessions: [buildSession({ weekday: 3, periods: [2] })] });

  const edited = saveEdits(schedule, [editSetup((setup) => adjustPeriod(setup, 2, null), 'late')]);

  expect(compareSessionTimes(schedule, edited)).toEqual({ movedSessions: [], unheldSessions: schedule.sessions });
});

describe('a removed period', () => {
  const truncatePeriods = editPattern({ periodCount: 2 });
  const schedule = buildSchool({ sessions: [buildSession({ weekday: 3, periods: [2] })] });

  test('has its classes counted', () => {
    expect(countOrphans(schedule, createDraft(schedule, [truncatePeriods]))).toBe(1);
  });

  test('can take its classes with it', () => {
    expect(saveEdits(schedule, [truncatePeriods], 'delete').sessions).toEqual([]);
  });

  test('can leave its classes at the time of their own weekday', () => {
    expect(listTimes(saveEdits(schedule, [truncatePeriods], 'keepTime'), WEDNESDAY)).toEqual(['12:00–12:40']);
  });

  test('regains its classes and other times when the count is raised again', () => {
    expect(saveEdits(schedule, [truncatePeriods, editPattern({ periodCount: 3 })])).toEqual(schedule);
  });

  test('shortens a double period', () => {
    const edited = saveEdits(buildSchool({ sessions: [buildSession({ periods: [1, 2] })] }), [truncatePeriods]);

    expect(listTimes(edited)).toEqual(['10:00–10:50']);
  });

  test('leaves an occurrence that was moved to it at that time', () => {
    const overrides = [{ date: MONDAY, time: { kind: 'periods', firstIndex: 2, lastIndex: 2 } }];

    const edited = saveEdits(buildSchool({ sessions: [buildSession({ periods: [0], overrides })] }), [truncatePeriods]);

    expect(listTimes(edited)).toEqual(['11:00–11:50']);
  });
});

test('any insertions and deletions leave each class at its time under every bell schedule', () => {
  const overrides = [{ date: MONDAY, time: { kind: 'periods', firstIndex: 1, lastIndex: 1 } }];
  const sessions = [
    buildSession({ periods: [0], overrides }),
    buildSession({ date: MONDAY, periods: [2] }),
    ...[0, 1, 2].map((index) => buildSession({ weekday: 3, periods: [index] })),
  ];
  const schedule = buildSchool({ sessions });
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(insertPeriodBefore, removePeriod), fc.nat(3)));

  const property = fc.property(stepsArbitrary, (steps) => {
    const edits = steps.map(([changeSetup, index]) =>
      editSetup((setup) => changeSetup(setup, index % setup.periods.length)),
    );
    const edited = saveEdits(schedule, edits, 'keepTime');

    expect(isScheduleConsistent(edited)).toBe(true);
    for (const date of [MONDAY, WEDNESDAY]) expect(listTimes(edited, date)).toEqual(listTimes(schedule, date));
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

describe('other times', () => {
  const addOtherTimes =
    (changes = {}, id = 'new') =>
    (draft) =>
      updateBellDraft(addBellDraft(draft, id), id, changes);

  test('start as a copy of the usual ones', () => {
    expect(saveEdits(buildSchool(), [addOtherTimes()]).bellSchedules[2].periods).toEqual(USUAL.periods);
  });

  test('take a weekday from the times that had it', () => {
    const { bellSchedules } = saveEdits(buildSchool(), [addOtherTimes({ weekdays: [3] })]);

    expect(bellSchedules.map(({ weekdays }) => weekdays)).toEqual([[], [], [3]]);
  });

  test('take a date from the times that had it', () => {
    const edited = saveEdits(buildSchool({ dayOverrides: [LATE_MONDAY] }), [addOtherTimes({ dates: [MONDAY] })]);

    expect(edited.dayOverrides).toEqual([{ ...LATE_MONDAY, bellScheduleId: 'new' }]);
  });

  test('leave the rest of a day override when they are deleted', () => {
    const schedule = buildSchool({ dayOverrides: [{ ...LATE_MONDAY, sourceDate: WEDNESDAY }] });

    const edited = saveEdits(schedule, [(draft) => removeBellDraft(draft, 'late')]);

    expect(edited.dayOverrides).toEqual([{ date: MONDAY, sourceDate: WEDNESDAY, bellScheduleId: null }]);
  });

  test('can have a period that the usual ones do not hold', () => {
    const { bellSchedules } = saveEdits(buildSchool(), [editSetup(appendPeriod, 'late')]);

    expect(bellSchedules.map(({ periods }) => periods[3])).toEqual([null, parseTimeRange('12:45-13:25')]);
  });

  test('that another screen added while the draft was open are kept, with the new period indexes', () => {
    const original = buildSchedule({ bellSchedules: [USUAL] });
    const draft = createDraft(original, [editSetup((setup) => removePeriod(setup, 0))]);

    const edited = savePeriods(buildSchool({ dayOverrides: [LATE_MONDAY] }), {
      draft,
      original,
      orphanPolicy: 'delete',
    });

    expect(resolveDay(edited, MONDAY).periods).toEqual(LATE.periods.slice(1));
  });

  test.each([
    ['Late start', [addOtherTimes({ weekdays: [5] }), editPattern({ startMin: 600 }, 'new')]],
    ['Friday', [addOtherTimes({ weekdays: [5] })]],
    ['Tue, Thu', [addOtherTimes({ weekdays: [2, 4] })]],
    ['Special day 2', [addOtherTimes(), addOtherTimes({}, 'second')]],
  ])('without a name are called %s', (expected, edits) => {
    expect(applySuggestedNames(createDraft(buildSchool(), edits), localizer).bellDrafts.at(-1).name).toBe(expected);
  });
});
