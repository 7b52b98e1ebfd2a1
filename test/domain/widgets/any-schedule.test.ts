import { buildData, buildLocalizer } from '@test/support/builders';
import { SCHEDULE_RANGE, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import { lookUpState } from '@test/support/widget-state';
import fc from 'fast-check';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { getWeekday, listDates } from '@/domain/time/date';
import { buildSingleDayTimetable } from '@/domain/widgets/previews';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

const ENGLISH = buildLocalizer();
const DATES = listDates(SCHEDULE_RANGE);

function checkSnapshots(checkSnapshot) {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const data = buildData(schedule);
    const snapshot = await buildWidgetSnapshot(data, new Date(`${DATES[0]}T08:00`), ENGLISH);
    checkSnapshot(data.timetables[0], (date) => lookUpState(snapshot, `${date}T23:59`));
  });
  return fc.assert(property, { seed: 20270310, numRuns: 25 });
}

test('every date has the classes that the schedule resolves', async () => {
  const describeClass = ({ startMin, subject, location }) => [startMin, subject, location].join();

  await checkSnapshots(({ schedule }, getState) => {
    expect(DATES.map((date) => getState(date).rows.map(({ row }) => describeClass(row)))).toEqual(
      DATES.map((date) => resolveDay(schedule, date).occurrences.map(describeClass)),
    );
  });
});

test('a week that reuses an earlier layout equals that week built alone', async () => {
  const mondays = DATES.filter((date) => getWeekday(date) === 1);

  await checkSnapshots((timetable, getState) => {
    const expectedBlocks = mondays
      .map((monday) => buildSingleDayTimetable(timetable, monday, ENGLISH))
      .map(({ weeks, blocks }) => weeks[0].blockIndexes.map((index) => blocks[index]));

    expect(mondays.map((monday) => getState(monday).blocks.map(({ block }) => block))).toEqual(expectedBlocks);
  });
});
