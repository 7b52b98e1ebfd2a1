import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildBellSchedule, buildDaysOff, buildLocalizer, buildRotation, buildSession } from '@test/support/builders';
import { getWidgetState } from '@test/support/widget-state';

const { schedule: SCHOOL } = FAMILY_DATA.timetables[0];
const MONDAY = '2027-03-15';

async function getMondayEntry(override, time = '09:10') {
  const sessions = [buildSession({ teacher: 'Usual teacher', overrides: [{ date: MONDAY, ...override }] })];
  return (await getWidgetState({ sessions }, `${MONDAY}T${time}`)).entry;
}

test('an entry in class has the period, the countdown and the following class', async () => {
  expect((await getWidgetState(SCHOOL, '2027-03-10T11:32')).entry).toMatchObject({
    periodText: 'Period 3',
    subtitle: 'Lab 2',
    countdown: { startMin: 660, endMin: 710, prefix: '', suffix: ' left' },
    footer: '12:00 Math · Room 3',
    inlineText: 'Math 12:00, Room 3',
    spokenText: 'Now: Chemistry, Lab 2, until 11:50.',
  });
});

test.each([
  ['en', { prefix: 'in ', suffix: '' }],
  ['ko', { prefix: '', suffix: ' 후' }],
])('the countdown of a break has the word order of %s', async (languageTag, affixes) => {
  const { entry } = await getWidgetState(SCHOOL, '2027-03-10T11:55', buildLocalizer({ languageTag }));

  expect(entry.countdown).toEqual({ startMin: 710, endMin: 720, ...affixes });
});

test('the end of a day is spoken with the next class and its day', async () => {
  const { spokenText } = await getWidgetState(SCHOOL, '2027-03-12T19:00');

  expect(spokenText).toBe('Done for today. Next: History, Monday at 09:00.');
});

test('days off that outlast the covered days still name the next class', async () => {
  const fields = { daysOff: [buildDaysOff('2027-01-01', '2029-12-31')], sessions: [buildSession()] };

  const { entry } = await getWidgetState(fields, '2027-03-10T11:32');

  expect(entry).toMatchObject({ title: 'Math', dayText: expect.stringContaining('Mon 7 January') });
});

test.each([
  ['a room change', { location: 'Library' }, { tagText: 'Changed', subtitle: 'Library', note: '' }],
  ['a substitute', { teacher: 'Cover teacher' }, { tagText: 'Changed', note: 'Cover teacher' }],
  ['a test in another room', { isTest: true, location: 'Hall' }, { tagText: 'Test', subtitle: 'Hall' }],
  ['a note of two lines', { note: 'Chapter 4\nChapter 5' }, { tagText: '', note: 'Chapter 4 Chapter 5' }],
])('an entry shows %s', async (_name, override, expected) => {
  expect(await getMondayEntry(override)).toMatchObject(expected);
});

test('a long note is cut to one line', async () => {
  expect((await getMondayEntry({ note: 'Revise '.repeat(70) })).note).toMatch(/^.{30,70}…$/);
});

test('a late start keeps the period numbers, from 0, at the real times', async () => {
  const lateStart = buildBellSchedule(['10:30-11:00', '11:05-11:35'], { id: 'late', name: 'Late', weekdays: [1] });
  const bellSchedules = [buildBellSchedule(['08:00-08:50', '09:00-09:50']), lateStart];
  const fields = { bellSchedules, firstPeriodNumber: 0, sessions: [buildSession({ periods: [0, 1] })] };

  const { rows } = await getWidgetState(fields, `${MONDAY}T08:10`);

  expect(rows).toMatchObject([{ row: { periodText: 'P0–1', startText: '10:30', endText: '11:35' }, status: 'next' }]);
});

test.each([
  ['2027-03-10T08:00', 'Day 3 · Math 09:00, Room 3'],
  ['2027-03-09T19:00', 'Tomorrow (Day 3) 09:00 Math'],
])('the lock screen at %s names the rotation day of its class', async (localTime, expectedText) => {
  const fields = {
    rotation: buildRotation({ unit: 'day', length: 6 }),
    sessions: [buildSession({ rotationIndex: 2 })],
  };

  expect((await getWidgetState(fields, localTime)).inlineText).toBe(expectedText);
});

test.each([
  ['2027-03-13T12:00', 'D-9'],
  ['2027-03-14T12:00', 'Resit'],
  ['2027-03-15T09:10', 'Resit'],
  ['2027-03-15T09:50', 'D-7'],
])('a vacation with a one-date class on 15 March shows, at %s, %s', async (localTime, expectedTitle) => {
  const vacation = { startDate: '2027-03-10', resumeDate: '2027-03-22' };
  const sessions = [buildSession(), buildSession({ subject: 'Resit', date: MONDAY })];

  expect((await getWidgetState({ vacation, sessions }, localTime)).entry.title).toBe(expectedTitle);
});
