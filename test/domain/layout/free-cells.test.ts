import { buildBellSchedule, buildSchedule, buildSession } from '@test/support/builders';

import { listDatedColumns } from '@/domain/layout/dated-week';
import { listFreeCells } from '@/domain/layout/free-cells';
import { computeWeekLayout } from '@/domain/layout/week-layout';

const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50']);

function listMondayCells(fields) {
  const schedule = buildSchedule(fields);
  const layout = computeWeekLayout(schedule, listDatedColumns(schedule, '2027-03-08'));
  return listFreeCells(layout).filter(({ columnIndex }) => columnIndex === 0);
}

test('offers only the free period', () => {
  expect(listMondayCells({ bellSchedules: [USUAL], sessions: [buildSession({ periods: [0] })] })).toMatchObject([
    { time: { kind: 'periods', firstIndex: 1, lastIndex: 1 } },
  ]);
});

test('offers the held periods at the times of their day', () => {
  const lateStart = buildBellSchedule(['10:30-11:10', null], { id: 'late', weekdays: [1] });

  expect(listMondayCells({ bellSchedules: [USUAL, lateStart] })).toMatchObject([{ startMin: 630 }]);
});

test('starts a partly occupied hour at the end of its class', () => {
  expect(listMondayCells({ sessions: [buildSession({ durationMin: 30 })] })[0].time).toMatchObject({
    kind: 'clock',
    startMin: 570,
  });
});

test('ends at the start of the next class', () => {
  expect(listMondayCells({ sessions: [buildSession({ startMin: 570 })] })[0].time).toMatchObject({
    startMin: 540,
    durationMin: 30,
  });
});

test('omits a remainder of ten minutes', () => {
  expect(listMondayCells({ sessions: [buildSession()] })[0].startMin).toBe(600);
});
