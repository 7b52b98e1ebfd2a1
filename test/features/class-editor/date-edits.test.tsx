import { buildSession } from '@test/support/builders';
import { enterText, pressControl } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { FRIDAY_MATH, MATH, openEditor } from './open-editor';

const getBlock = (name) => screen.getByRole('button', { name });

async function openFriday() {
  const app = await openEditor(/^Math, Friday/);
  await pressControl('Only 12 March', 'radio');
  return app;
}

async function moveToNextTuesday() {
  await pressControl(/^Date and time/);
  await pressControl('Tuesday 16 March', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');
}

test('cancels one date', async () => {
  const { getSessions } = await openFriday();

  await pressControl('Cancelled', 'switch');
  await pressControl('Save');

  expect(getSessions()[1].overrides).toEqual([{ date: '2027-03-12', isCancelled: true, isTest: false }]);
});

test('marks a test with a note for its date', async () => {
  const { getSessions } = await openFriday();

  await pressControl('Test', 'switch');
  await pressControl('Note for this date');
  enterText('Also shown in widgets and reminders', 'Chapter 4');
  await pressControl('Done');
  await pressControl('Save');

  expect(getSessions()[1]).toMatchObject({ note: '', overrides: [{ isTest: true, note: 'Chapter 4' }] });
});

test('a room that is typed before the date is chosen applies to that date', async () => {
  const { getSessions } = await openEditor(/^Math, Friday/);

  enterText('Location', 'Lab');
  await pressControl('Only 12 March', 'radio');
  await pressControl('Save');

  expect(getSessions()[1]).toMatchObject({ location: 'Room 3', overrides: [{ location: 'Lab' }] });
});

test('closes without a question when only the scope has changed', async () => {
  await openFriday();

  await pressControl('Close');

  expect(screen.queryByText('Edit class', { includeHiddenElements: true })).toBeNull();
});

test('resets a class whose time has passed', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/, {
    sessions: [buildSession({ cancelledDates: ['2027-03-08'] }), FRIDAY_MATH],
  });

  await pressControl('Reset');

  expect(getSessions()[0].overrides).toEqual([]);
});

test('home follows a class that moves to another week', async () => {
  await openFriday();

  await moveToNextTuesday();

  expect(getBlock(/^Math, Tuesday/)).toBeOnTheScreen();
});

test('resets from the moved class', async () => {
  const { getSessions } = await openFriday();
  await moveToNextTuesday();

  await pressControl(/^Math, Tuesday/);
  await pressControl('Reset');

  expect(getSessions()).toEqual([MATH, FRIDAY_MATH]);
});

test('asks before another weekday removes a coming test', async () => {
  const session = buildSession({ weekday: 5, overrides: [{ date: '2027-03-19', isTest: true }] });
  const { getSessions } = await openEditor(/^Math, Friday/, { sessions: [session] });
  await pressControl('Thursday', 'radio');

  await pressControl('Save');
  expect(getSessions()).toEqual([session]);
  await pressControl('Remove and save');

  expect(getSessions()).toMatchObject([{ recurrence: { weekday: 4 }, overrides: [] }]);
});

test.each([
  ['Cancel Math that day', [{ date: '2027-03-12', isCancelled: true }]],
  ['Keep both', []],
])('a one-date class over another is saved with "%s"', async (answer, expectedOverrides) => {
  const { getSessions } = await openEditor('Friday 12 March');
  await pressControl('Add once');
  enterText('Subject', 'Exam');
  await pressControl('Save');

  await pressControl(answer);

  expect(getBlock(/^Exam, Friday/)).toBeOnTheScreen();
  expect(getSessions()[1].overrides).toMatchObject(expectedOverrides);
});
