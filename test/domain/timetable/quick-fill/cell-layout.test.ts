import { buildBellSchedule, buildLocalizer, buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import { computeCellLayout } from '@/domain/timetable/quick-fill/cell-layout';
import { listRotationDayPages, listWeekdayColumns } from '@/domain/timetable/quick-fill/columns';

const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50']);
const REVERSED_MONDAY = buildBellSchedule(['13:00-13:50', '08:00-08:50'], { id: 'reversed', weekdays: [1] });

function computeLayout(fields) {
  const schedule = buildSchedule({ bellSchedules: [USUAL], ...fields });
  return computeCellLayout(schedule, listWeekdayColumns(schedule, null, false), '2027-03-08', buildLocalizer());
}

test.each([
  ['hour rows', { prefersHourRows: true }],
  ['a day in another order', { bellSchedules: [USUAL, REVERSED_MONDAY] }],
])('has a cell for each period of each day with %s', (_, fields) => {
  expect(computeLayout(fields).cells).toHaveLength(10);
});

test('shows the real time of a class on a day with other times', () => {
  const { blocks } = computeLayout({
    bellSchedules: [USUAL, REVERSED_MONDAY],
    sessions: [buildSession({ periods: [0] })],
  });

  expect(blocks).toMatchObject([{ top: 0, showsTime: true, occurrence: { startMin: 780 } }]);
});

test('marks a period that its weekday holds only on a date with other times', () => {
  const block = buildBellSchedule(['09:00-10:30', null], { id: 'block', weekdays: [1, 2] });
  const dayOverrides = [{ date: '2027-03-09', sourceDate: null, bellScheduleId: 'usual' }];

  const { cells } = computeLayout({ bellSchedules: [USUAL, block], dayOverrides });

  expect(cells.filter(({ range }) => range === null)).toMatchObject([
    { slot: { weekday: 1 }, isHeldOnSomeDates: false },
    { slot: { weekday: 2 }, isHeldOnSomeDates: true },
  ]);
});

test('names the weeks of each class in a cell of every week', () => {
  const sessions = [[0, 2], [1]].map((rotationIndexes) => buildSession({ periods: [0], rotationIndexes }));

  const { blocks } = computeLayout({ rotation: buildRotation({ length: 3 }), sessions });

  expect(blocks.map(({ occurrence }) => occurrence.location)).toEqual(['Week A/C', 'Week B']);
});

test.each([
  [6, [6]],
  [7, [4, 3]],
  [12, [6, 6]],
])('divides %i rotation days evenly into pages of at most six', (length, expected) => {
  const schedule = buildSchedule({ rotation: buildRotation({ unit: 'day', length }) });

  expect(listRotationDayPages(schedule, 6).map((indexes) => indexes.length)).toEqual(expected);
});
