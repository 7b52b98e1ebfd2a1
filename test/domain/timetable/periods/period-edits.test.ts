import { buildData, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';

import { savePeriods } from '@/domain/timetable/periods/period-edits';
import {
  adjustPeriod,
  changePattern,
  createSetup,
  insertPeriodBefore,
  removePeriod,
} from '@/domain/timetable/periods/period-setup';

const PERIODS = [540, 600, 660].map((startMin) => ({ startMin, durationMin: 50 }));
const SETUP = createSetup(PERIODS);

function saveSetup({ periods }, sessions) {
  return savePeriods(
    buildData({ timetables: [buildTimetable({ periods: PERIODS })], sessions }),
    TIMETABLE_ID,
    periods,
  );
}

test.each([
  ['a single period takes its new time', [600, 50], [565, 45]],
  ['a double period follows both of its periods', [540, 110], [510, 100]],
  ['a class that ends within a period keeps its length', [540, 30], [510, 30]],
  ['a class that starts within a period keeps its offset', [610, 20], [575, 20]],
  ['an evening class stays', [1140, 60], [1140, 60]],
])('when the periods change, %s', (_, [startMin, durationMin], expected) => {
  const setup = changePattern(SETUP, { startMin: 510, durationMin: 45 });

  const [session] = saveSetup(setup, [buildSession({ startMin, durationMin })]).value.sessions;

  expect([session.startMin, session.durationMin]).toEqual(expected);
});

test('moves a class into the time that another moved class vacates', () => {
  const sessions = [buildSession(), buildSession({ startMin: 600 })];

  const result = saveSetup(changePattern(SETUP, { startMin: 600 }), sessions);

  expect(result.value.sessions.map(({ startMin }) => startMin)).toEqual([600, 660]);
});

test('refuses a move onto a class outside the periods', () => {
  const sessions = [buildSession({ startMin: 660 }), buildSession({ subject: 'Club', startMin: 715 })];

  const result = saveSetup(adjustPeriod(SETUP, 2, { startMin: 670, durationMin: 50 }, false), sessions);

  expect(result.error).toMatchObject({
    session: { subject: 'Math' },
    cause: { code: 'overlap', session: { subject: 'Club' } },
  });
});

test.each([
  ['adding a period', insertPeriodBefore(SETUP, 0)],
  ['removing a period', removePeriod(SETUP, 0)],
  ['returning to hour rows', { periods: [] }],
])('%s moves no class', (_, setup) => {
  const sessions = [buildSession(), buildSession({ startMin: 600 })];

  expect(saveSetup(setup, sessions).value.sessions).toEqual(sessions);
});

test('stores only the start and length of each period', () => {
  expect(saveSetup(SETUP, []).value.timetables[0].periods).toEqual(PERIODS);
});
