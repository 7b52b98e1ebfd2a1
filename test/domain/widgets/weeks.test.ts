import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildBellSchedule, buildDaysOff, buildRotation, buildSession } from '@test/support/builders';
import { getWidgetState } from '@test/support/widget-state';

import { BLOCK_LINE_HEIGHT, WEEK_BODY_SIZE } from '@/domain/widgets/week-blocks';

const MONDAY = '2027-03-15';

async function listBlocks(fields, date = MONDAY) {
  return (await getWidgetState(fields, `${date}T07:00`)).blocks.map(({ block }) => block);
}

test.each([
  ['an ordinary week', '2027-03-10', []],
  ['a week with a cancellation', MONDAY, ['English']],
  ['the weekend before a cancellation', '2027-03-13', ['English']],
])('%s strikes out its cancelled classes', async (_name, date, expectedTitles) => {
  const blocks = await listBlocks(FAMILY_DATA.timetables[0].schedule, date);

  expect(blocks.filter(({ style }) => style === 'cancelled').map(({ title }) => title)).toEqual(expectedTitles);
});

test('a day off has its name in place of its classes', async () => {
  const sessions = [buildSession(), buildSession({ subject: 'Art', weekday: 5 })];

  const blocks = await listBlocks({ daysOff: [buildDaysOff(MONDAY, MONDAY, 'Staff day')], sessions });

  expect(blocks).toMatchObject([{ title: 'Staff day', style: 'muted', left: 0, top: 0, height: 1 }, { title: 'Art' }]);
});

test('a test is marked only in its own week', async () => {
  const sessions = [buildSession({ overrides: [{ date: MONDAY, isTest: true }] })];

  expect(await listBlocks({ sessions })).toMatchObject([{ caption: 'Test' }]);
  expect(await listBlocks({ sessions }, '2027-03-22')).toMatchObject([{ caption: '' }]);
});

test('a test in a block of one line has a mark instead of a caption', async () => {
  const sessions = [buildSession({ durationMin: 20, overrides: [{ date: MONDAY, isTest: true }] })];

  expect(await listBlocks({ sessions })).toMatchObject([{ shortTitle: '', caption: '', isMarked: true }]);
});

test('a day off without a name says that there is no school', async () => {
  expect(await listBlocks({ daysOff: [buildDaysOff(MONDAY)] })).toMatchObject([{ title: 'No school' }]);
});

test('a date with other times prints them in its blocks', async () => {
  const bellSchedules = [buildBellSchedule(['09:00-09:50']), buildBellSchedule(['10:30-11:00'], { id: 'late' })];
  const dayOverrides = [{ date: MONDAY, sourceDate: null, bellScheduleId: 'late' }];

  const blocks = await listBlocks({ bellSchedules, dayOverrides, sessions: [buildSession({ periods: [0] })] });

  expect(blocks).toMatchObject([{ caption: '10:30' }]);
});

test('colliding classes are side by side', async () => {
  expect(await listBlocks({ sessions: [buildSession(), buildSession({ date: MONDAY })] })).toMatchObject([
    { left: 0, width: 0.1 },
    { left: 0.1, width: 0.1 },
  ]);
});

test('each column names its rotation day', async () => {
  const fields = { rotation: buildRotation({ unit: 'day', length: 6 }), sessions: [buildSession({ weekday: 5 })] };

  const { week } = await getWidgetState(fields, `${MONDAY}T07:00`);

  expect(week.columns.map(({ caption }) => caption)).toEqual(['Day 6', 'Day 1', 'Day 2', 'Day 3', 'Day 4']);
});

test('the coming week has no column for today', async () => {
  const { week } = await getWidgetState({ sessions: [buildSession()] }, '2027-03-10T07:00');

  expect(week).toMatchObject({ heading: 'Next week', hasToday: false });
});

test('a ten-minute class has the height of its name', async () => {
  const [block] = await listBlocks({ sessions: [buildSession({ durationMin: 10 })] });

  expect(block.height * WEEK_BODY_SIZE.height).toBeGreaterThan(BLOCK_LINE_HEIGHT);
});

test('two subjects with the same beginning are shortened differently', async () => {
  const sessions = ['Introduction to Psychology', 'Introduction to Sociology'].map((subject, index) =>
    buildSession({ subject, weekday: index + 1, durationMin: 20 }),
  );

  const [first, second] = await listBlocks({ sessions });

  expect(first.shortTitle).not.toBe(second.shortTitle);
});
