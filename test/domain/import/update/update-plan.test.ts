import {
  buildBellSchedule,
  buildData,
  buildDaysOff,
  buildLocalizer,
  buildSchedule,
  buildSession,
  buildTimetable,
} from '@test/support/builders';
import { buildLink } from '@test/support/links';
import { listAllOccurrences, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import fc from 'fast-check';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { applyUpdate, keepRemovals, planUpdate, undoUpdate } from '@/domain/import/update/update-plan';
import { summarizeUpdate } from '@/domain/import/update/update-summary';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { mergeSchedules } from '@/domain/timetable/merge/merge-schedules';

const MONDAY = '2027-03-15';
const MATH = buildSession();
const MUSIC = buildSession({ subject: 'Music', weekday: 5 });
const PIANO = buildSession({ subject: 'Piano', weekday: 2, startMin: 1020 });
const BREAK = buildDaysOff('2027-04-05', '2027-04-09', 'Spring break');
const RECEIVED = buildSchedule({ sessions: [MATH, MUSIC] });

const WITH_ADDITIONS = {
  daysOff: [BREAK],
  sessions: [
    buildSession({ id: MATH.id, teacher: 'Head of maths', note: 'Ruler', cancelledDates: [MONDAY] }),
    MUSIC,
    PIANO,
  ],
};
const WITH_NEW_ROOM = { sessions: [buildSession({ location: 'Room 12' }), MUSIC] };

function planLinkUpdate(currentFields, sentFields, baseline = RECEIVED) {
  const timetable = buildTimetable({ ...RECEIVED, ...currentFields, kind: 'imported', baseline });
  return planUpdate(timetable, decodeShareLink(buildLink({ ...RECEIVED, ...sentFields })).value);
}

function applyPlan(plan, keptRemovals = plan.removals.filter(({ isKeptByDefault }) => isKeptByDefault)) {
  return applyUpdate(buildData({ timetables: [plan.timetable] }), plan, keptRemovals).value.timetables[0];
}

describe.each([
  ['a baseline', RECEIVED],
  ['version 1 data', null],
])('with %s', (_, baseline) => {
  test("takes the sender's change and keeps everything that the receiver added", () => {
    expect(applyPlan(planLinkUpdate(WITH_ADDITIONS, WITH_NEW_ROOM, baseline)).schedule).toMatchObject({
      daysOff: [BREAK],
      sessions: [{ ...WITH_ADDITIONS.sessions[0], location: 'Room 12' }, MUSIC, PIANO],
    });
  });

  test('removes a class that the sender has replaced', () => {
    const plan = planLinkUpdate({}, { sessions: [MATH, buildSession({ subject: 'Drama', weekday: 5 })] }, baseline);

    expect(applyPlan(plan).schedule.sessions).toMatchObject([{ subject: 'Math' }, { subject: 'Drama' }]);
  });

  test('the same link changes nothing the second time', () => {
    const updated = applyPlan(planLinkUpdate(WITH_ADDITIONS, WITH_NEW_ROOM, baseline));

    expect(applyPlan(planLinkUpdate(updated.schedule, WITH_NEW_ROOM, updated.baseline))).toEqual(updated);
  });
});

test('with version 1 data, the user decides on what the link lacks', () => {
  expect(applyPlan(planLinkUpdate(WITH_ADDITIONS, {}, null), []).schedule).toMatchObject({
    daysOff: [],
    sessions: [{ subject: 'Math' }, { subject: 'Music' }],
  });
});

test.each([
  ['a one-date class of a known subject', { sessions: [MATH, MUSIC, buildSession({ date: '2027-03-16' })] }],
  [
    'course dates',
    { sessions: [buildSession({ id: MATH.id, dateRanges: [{ startDate: MONDAY, endDate: '2027-04-30' }] }), MUSIC] },
  ],
  ['a choice of rows and period numbers', { prefersHourRows: true, firstPeriodNumber: 0 }],
])('with version 1 data, keeps %s, which no link of that version had', (_, fields) => {
  expect(applyPlan(planLinkUpdate(fields, {}, null)).schedule).toMatchObject(fields);
});

test('offers to keep a removed class that the receiver has annotated', () => {
  expect(planLinkUpdate(WITH_ADDITIONS, { sessions: [MUSIC] }).removals).toMatchObject([
    { session: { note: 'Ruler' } },
  ]);
});

test('a note follows its class to another day', () => {
  const plan = planLinkUpdate(WITH_ADDITIONS, { sessions: [buildSession({ weekday: 4 }), MUSIC] });

  expect(applyPlan(plan).schedule.sessions[0]).toMatchObject({ note: 'Ruler', recurrence: { weekday: 4 } });
});

test('a class that the receiver deleted stays deleted', () => {
  expect(applyPlan(planLinkUpdate({ sessions: [MATH] }, {})).schedule.sessions).toEqual([MATH]);
});

test('a class that both sides added is stored once', () => {
  const fields = { sessions: [MATH, MUSIC, PIANO] };

  expect(applyPlan(planLinkUpdate(fields, fields)).schedule.sessions).toEqual(fields.sessions);
});

test('days off that the sender has withdrawn are removed', () => {
  const baseline = { ...RECEIVED, daysOff: [BREAK] };

  expect(applyPlan(planLinkUpdate(baseline, {}, baseline)).schedule.daysOff).toEqual([]);
});

test("the sender's new class keeps its time after the receiver has inserted a period", () => {
  const baseline = { ...RECEIVED, bellSchedules: [buildBellSchedule(['11:00-11:50'])] };
  const currentFields = { bellSchedules: [buildBellSchedule(['10:00-10:50', '11:00-11:50'])] };
  const sent = { ...baseline, sessions: [buildSession({ subject: 'Drama', periods: [0] })] };

  expect(applyPlan(planLinkUpdate(currentFields, sent, baseline)).schedule.sessions[0].time.firstIndex).toBe(1);
});

test('a link keeps the teacher and note that a file gave', () => {
  const baseline = buildSchedule({ sessions: [{ ...MATH, teacher: 'Head of maths', note: 'Ruler' }, MUSIC] });

  expect(applyPlan(planLinkUpdate(baseline, {}, baseline)).schedule).toEqual(baseline);
});

test("the receiver's last day stays when the sender sets a first day", () => {
  const plan = planLinkUpdate(
    { term: { startDate: null, endDate: '2027-07-16' } },
    { term: { startDate: '2027-03-02', endDate: null } },
  );

  expect(applyPlan(plan).schedule.term).toEqual({ startDate: '2027-03-02', endDate: '2027-07-16' });
});

test("the receiver's last day goes when the sender's term starts after it", () => {
  const term = { startDate: '2027-09-01', endDate: null };
  const plan = planLinkUpdate({ term: { startDate: null, endDate: '2027-07-16' } }, { term });

  expect(applyPlan(plan).schedule.term).toEqual(term);
});

test('undo restores the timetable', () => {
  const plan = planLinkUpdate(WITH_ADDITIONS, { ...WITH_NEW_ROOM, name: 'Summer' });
  const updated = applyPlan(plan);

  expect(undoUpdate(buildData({ timetables: [updated] }), plan.timetable, updated).value.timetables).toEqual([
    plan.timetable,
  ]);
});

test('lists changed, new and removed classes', () => {
  const plan = planLinkUpdate(
    {},
    { sessions: [buildSession({ location: 'Room 12' }), buildSession({ subject: 'Drama', weekday: 3 })] },
  );

  expect(summarizeUpdate(plan, MONDAY, buildLocalizer()).changes).toMatchObject([
    { status: 'changed', title: 'Math', dayText: 'Mon', timeText: '09:00', previousText: 'Room 3', text: 'Room 12' },
    { status: 'added', title: 'Drama' },
    { status: 'removed', title: 'Music' },
  ]);
});

test('lists a removed class beside its replacement, and coming dates after the week', () => {
  const music = buildSession({ subject: 'Music', weekday: 5, cancelledDates: ['2027-03-12', '2027-03-19'] });
  const plan = planLinkUpdate({}, { sessions: [music, buildSession({ subject: 'Drama' })] });

  expect(summarizeUpdate(plan, MONDAY, buildLocalizer()).changes).toMatchObject([
    { status: 'removed', title: 'Math' },
    { status: 'added', title: 'Drama' },
    { title: 'Music', dayText: '19 Mar', text: 'Cancelled' },
  ]);
});

test('describes a moved class at the bell times of its weekday', () => {
  const lateStart = buildBellSchedule(['10:00-10:30', '10:40-11:10'], {
    id: 'late',
    name: 'Late start',
    weekdays: [1],
  });
  const bellSchedules = [buildBellSchedule(['09:00-09:50', '10:00-10:50']), lateStart];
  const baseline = buildSchedule({ bellSchedules, sessions: [buildSession({ periods: [0] })] });
  const plan = planLinkUpdate(baseline, { ...baseline, sessions: [buildSession({ periods: [1] })] }, baseline);

  expect(summarizeUpdate(plan, MONDAY, buildLocalizer()).changes).toMatchObject([
    { previousText: '10:00–10:30', text: '10:40–11:10' },
  ]);
});

test('lists what the receiver added', () => {
  const { additions } = summarizeUpdate(planLinkUpdate(WITH_ADDITIONS, WITH_NEW_ROOM), MONDAY, buildLocalizer());

  expect(additions.map(({ title }) => title)).toEqual([
    'Piano',
    '1 note and 1 teacher',
    '1 change to a date',
    'Spring break',
  ]);
});

test("an unedited timetable takes exactly the sender's occurrences", () => {
  const fields = ['startMin', 'durationMin', 'subject', 'location', 'teacher', 'isTest'];
  const receivedArbitrary = scheduleArbitrary.map((schedule) => ({ ...schedule, vacation: null }));
  fc.assert(
    fc.property(receivedArbitrary, receivedArbitrary, (baseline, schedule) => {
      const plan = planUpdate(buildTimetable({ ...baseline, baseline }), { name: 'Spring', schedule });

      expect(listAllOccurrences(applyPlan(plan).schedule, fields)).toEqual(listAllOccurrences(schedule, fields));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('any three versions merge into a consistent schedule that can be summarised', () => {
  fc.assert(
    fc.property(fc.option(scheduleArbitrary), scheduleArbitrary, scheduleArbitrary, (baseline, current, schedule) => {
      const plan = planUpdate(buildTimetable({ ...current, baseline }), { name: 'Summer', schedule });

      expect(isScheduleConsistent(mergeSchedules(keepRemovals(plan, plan.removals)))).toBe(true);
      expect(summarizeUpdate(plan, MONDAY, buildLocalizer()).changes[0].text).toBe('Summer');
    }),
    { seed: 1, numRuns: 100 },
  );
});
